// The native side of the libraries behind frontend/services/device, after their Swift and Kotlin sources. The
// libraries' own JavaScript runs on top of it, so import this file before them. expo-file-system and
// expo-clipboard ship their own mocks.
import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import NativeXMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

/** Writes a file to a directory in the app's cache, as native modules do, and returns its URI. */
export function writeCacheFile(directoryName, extension, content) {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, `${randomUUID()}.${extension}`);
  file.write(content);
  return file.uri;
}

/** An image file's content is its size as JSON. */
class ImageManipulatorContext {
  constructor(uri) {
    this.size = JSON.parse(new File(uri).textSync());
  }

  resize(size) {
    this.size = size;
    return this;
  }

  async renderAsync() {
    const content = JSON.stringify(this.size);
    const saveAsync = async ({ format }) => ({ uri: writeCacheFile('ImageManipulator', format, content) });
    return { ...this.size, saveAsync, release() {} };
  }

  release() {}
}

const keychainItems = new Map();

export const nativeModules = {
  ExponentImagePicker: {
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true, status: 'granted' })),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
    getPendingResultAsync: jest.fn(async () => null),
  },
  ExpoDocumentPicker: { getDocumentAsync: jest.fn() },
  ExpoImageManipulator: {
    Context: ImageManipulatorContext,
    manipulate: (uri) => new ImageManipulatorContext(uri),
  },
  ExpoPrint: {
    printToFileAsync: jest.fn(async ({ html }) => ({ uri: writeCacheFile('Print', 'pdf', html) })),
  },
  ExpoSharing: { shareAsync: jest.fn() },
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: async (key) => keychainItems.get(key) ?? null,
    setValueWithKeyAsync: jest.fn(async (value, key) => void keychainItems.set(key, value)),
    deleteValueWithKeyAsync: async (key) => void keychainItems.delete(key),
  },
};

Object.assign(globalThis.expo.modules, nativeModules);
Object.assign(globalThis, { FormData: NativeFormData, XMLHttpRequest: NativeXMLHttpRequest });
