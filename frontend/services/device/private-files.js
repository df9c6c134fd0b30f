import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

// A picked or shared file may be a guest's passport, so no temporary copy of it may stay in the phone's cache.

const isWeb = Platform.OS === 'web';
const TEMPORARY_DIRECTORY = 'private-files';
// Where expo-image-picker and expo-document-picker write. Android's camera leaves a second, unreported copy there.
const PICKER_DIRECTORIES = ['ImagePicker', 'DocumentPicker'];
const MAX_STEM_LENGTH = 60;
const ANDROID_SHARE_TIMEOUT_MS = 10 * 60_000;

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

const deleteCacheDirectories = (names) =>
  names.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));

function createTemporaryDirectory() {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY, randomUUID());
  directory.create({ intermediates: true });
  return directory;
}

/** Moves a phone picker's `assets` to the temporary directory, and deletes whatever else the picker wrote. */
export async function movePickedAssets(assets) {
  const movedAssets = [];
  for (const asset of assets) {
    const source = new File(asset.uri);
    const destination = new File(createTemporaryDirectory(), source.name);
    await source.move(destination);
    movedAssets.push({ ...asset, uri: destination.uri });
  }
  deleteCacheDirectories(PICKER_DIRECTORIES);
  return movedAssets;
}

/** Deletes the temporary copy of a picked file that will not be uploaded. A browser makes no copies. */
export function deletePickedFile({ uri }) {
  if (!isWeb) deleteIfExists(new File(uri));
}

/** Deletes every temporary copy, including those that a crash left. */
export function deleteTemporaryFiles() {
  if (!isWeb) deleteCacheDirectories([TEMPORARY_DIRECTORY, ...PICKER_DIRECTORIES]);
}

/** `fileName` within the 255 bytes of a path segment, and without the characters that Android's URI parser rejects. */
function toLocalFileName(fileName) {
  const extensionIndex = fileName.lastIndexOf('.');
  const stem = [...fileName.slice(0, extensionIndex)].slice(0, MAX_STEM_LENGTH).join('');
  return stem.replace(/[/\\:*?"<>|^[\]]/g, '_') + fileName.slice(extensionIndex);
}

/** Opens the share sheet for a temporary file that `writeFile(file)` creates. `fileName` must have an extension. */
export async function shareTemporaryFile({ fileName, mimeType }, writeFile) {
  const directory = createTemporaryDirectory();
  try {
    const file = new File(directory, toLocalFileName(fileName));
    await writeFile(file);
    await shareAsync(file.uri, { mimeType });
  } finally {
    // Android's share sheet can close before the receiving app has read the file.
    if (Platform.OS === 'android') setTimeout(() => deleteIfExists(directory), ANDROID_SHARE_TIMEOUT_MS);
    else deleteIfExists(directory);
  }
}

const shareDownload = ({ url, headers, ...description }) =>
  shareTemporaryFile(description, (file) => File.downloadFileAsync(url, file, { headers }));

/** Offers a server file in the phone's share sheet. A browser opens it in a new tab, authorised by its cookie. */
export const exportFile = isWeb ? ({ url }) => Linking.openURL(url) : shareDownload;
