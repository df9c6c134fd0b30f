import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

// A picked or shared file may be a guest's passport, so no temporary copy of it may stay in the phone's cache.

const isWeb = Platform.OS === 'web';
const TEMPORARY_DIRECTORY = 'private-files';
// Where expo-image-picker and expo-document-picker write. Android's camera leaves a second, unreported copy there.
const PICKER_DIRECTORIES = ['ImagePicker', 'DocumentPicker'];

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

async function shareDownload({ url, headers, fileName, mimeType }) {
  const directory = createTemporaryDirectory();
  try {
    const { uri } = await File.downloadFileAsync(url, new File(directory, fileName), { headers });
    await shareAsync(uri, { mimeType });
  } finally {
    deleteIfExists(directory);
  }
}

/** Offers a server file in the phone's share sheet. A browser opens it in a new tab, authorised by its cookie. */
export const exportFile = isWeb ? ({ url }) => Linking.openURL(url) : shareDownload;
