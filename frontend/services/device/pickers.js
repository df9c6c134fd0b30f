import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Linking, Platform } from 'react-native';
import { movePickedAssets } from './private-files';

const inBrowser = Platform.OS === 'web';

const PICKERS = {
  camera: async () =>
    (await requestCameraPermissionsAsync()).granted ? launchCameraAsync() : { denied: true },
  // The system's own pickers hand over just what was chosen, and so ask for no permission.
  library: () => launchImageLibraryAsync({ allowsMultipleSelection: true, orderedSelection: true }),
  file: (types) =>
    // Browsers on Windows and Linux know a HEIC only by its extension.
    getDocumentAsync({
      type: inBrowser ? [...types, '.heic', '.heif'] : types,
      multiple: true,
      base64: false,
    }),
};

const fromBrowser = (file) => ({ file, name: file.name, size: file.size, mimeType: file.type });

function fromPhone({ uri, name, fileName, mimeType }) {
  const copy = new File(uri);
  return { uri, name: name ?? fileName ?? copy.name, size: copy.size, mimeType: mimeType ?? copy.type };
}

/** Opens the 'camera', the photo 'library' or the 'file' picker. Returns `{ files, denied }`. */
export async function pickFiles(source, types) {
  try {
    const { assets, denied } = await PICKERS[source](types);
    if (inBrowser) return { files: (assets ?? []).map(({ file }) => fromBrowser(file)), denied };
    return { files: (await movePickedAssets(assets ?? [])).map(fromPhone), denied };
  } catch (error) {
    if (/PERMISSION/.test(error.code)) return { files: [], denied: true };
    throw error;
  }
}

/** The files that the camera or photo library returned after Android had destroyed the app. */
export async function takePendingFiles() {
  const result = await getPendingResultAsync();
  return (await movePickedAssets(result?.assets ?? [])).map(fromPhone);
}

/** Only a phone calls this, since a browser's pickers need no permission. */
export const openSettings = () => Linking.openSettings();

/** Reports files that are dragged over `view` in a browser, or dropped on it. Returns the unsubscribe function. */
export function watchDrops(view, { onHover, onDrop }) {
  if (!inBrowser) return undefined;
  const stopper = new AbortController();
  const on = (name, handle) => {
    const listener = (event) => {
      if (!event.dataTransfer.types.includes('Files')) return;
      event.preventDefault();
      handle(event);
    };
    // On the whole page, or a near miss would leave the app for the dropped file.
    document.addEventListener(name, listener, { signal: stopper.signal });
  };
  on('dragover', ({ target }) => onHover(view.contains(target)));
  on('dragleave', ({ relatedTarget }) => onHover(view.contains(relatedTarget)));
  on('drop', ({ target, dataTransfer }) => {
    onHover(false);
    if (view.contains(target)) onDrop([...dataTransfer.files].map(fromBrowser));
  });
  return () => stopper.abort();
}
