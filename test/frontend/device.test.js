import { nativeModules, writeCacheFile } from './support/native-modules';
import NetInfo from '@react-native-community/netinfo';
import NativeClipboard from 'expo-clipboard/build/ExpoClipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { AppState, Linking, NativeModules, Platform, Share } from 'react-native';
import { createDevice } from '@/services/device';
import { createHttp } from '@/services/http';

jest.mock('expo-sqlite/kv-store', () => require('./support/sqlite-store'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const { ExponentImagePicker, ExpoDocumentPicker, ExpoSharing, ExpoSecureStore } = nativeModules;
const device = createDevice({ apiUrl: 'https://innlet.example/' });
const CANCELLED_RESULT = { canceled: true, assets: null };

const listFiles = (directory) =>
  directory.list().flatMap((entry) => (entry instanceof Directory ? listFiles(entry) : entry.uri));

async function takePhoto(size = { width: 800, height: 600 }) {
  const uri = writeCacheFile('ImagePicker', 'jpg', JSON.stringify(size));
  const asset = { uri, fileName: null, mimeType: 'image/jpeg' };
  ExponentImagePicker.launchCameraAsync.mockResolvedValueOnce({ canceled: false, assets: [asset] });
  return (await device.pickFiles('camera')).files[0];
}

afterEach(() => {
  jest.useRealTimers();
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
});

describe('pickers', () => {
  test('a camera photo, which has no file name on iOS, is named after its file', async () => {
    expect(await takePhoto()).toMatchObject({ name: expect.stringMatching(/\.jpg$/), size: 26 });
  });

  test('a second copy that the camera wrote is deleted', async () => {
    writeCacheFile('ImagePicker', 'jpg', 'passport');
    const { uri } = await takePhoto();
    expect(listFiles(Paths.cache)).toEqual([uri]);
  });

  test('a photo that the camera returned to a destroyed app is a pending file', async () => {
    const asset = {
      uri: writeCacheFile('ImagePicker', 'jpg', 'photo'),
      fileName: 'bed.jpg',
      mimeType: 'image/jpeg',
    };
    ExponentImagePicker.getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets: [asset] });
    expect(await device.takePendingFiles()).toMatchObject([{ name: 'bed.jpg', size: 5 }]);
  });

  test('deleteTemporaryFiles deletes a picked file', async () => {
    await takePhoto();
    device.deleteTemporaryFiles();
    expect(listFiles(Paths.cache)).toEqual([]);
  });

  test('a refused camera permission is reported as denied', async () => {
    ExponentImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    expect(await device.pickFiles('camera')).toEqual({ files: [], denied: true });
  });

  test('a refused storage permission, which Android 9 asks for at launch, is reported as denied', async () => {
    const error = Object.assign(new Error('User rejected permissions'), {
      code: 'ERR_USER_REJECTED_PERMISSIONS',
    });
    ExponentImagePicker.launchCameraAsync.mockRejectedValueOnce(error);
    expect(await device.pickFiles('camera')).toEqual({ files: [], denied: true });
  });

  test('a cancelled library picker returns no files', async () => {
    ExponentImagePicker.launchImageLibraryAsync.mockResolvedValueOnce(CANCELLED_RESULT);
    expect(await device.pickFiles('library')).toEqual({ files: [] });
  });

  test('a picked document keeps its name and type', async () => {
    const asset = {
      uri: writeCacheFile('DocumentPicker', 'pdf', '%PDF'),
      name: 'Contrato 1.pdf',
      mimeType: 'application/pdf',
    };
    ExpoDocumentPicker.getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [asset] });
    const { files } = await device.pickFiles('file', ['application/pdf']);
    expect(files).toMatchObject([{ name: 'Contrato 1.pdf', mimeType: 'application/pdf', size: 4 }]);
  });
});

describe('files', () => {
  const uploadDirectory = device.openDirectory('uploads', { isPersistent: true });

  test('a waiting upload moves out of the cache, which the system may purge', async () => {
    await uploadDirectory.take('1.upload', await takePhoto());
    expect(listFiles(Paths.cache)).toEqual([]);
    expect(listFiles(Paths.document)).toEqual([await uploadDirectory.getUri('1.upload')]);
  });

  test('a large photo is replaced by its resized copy', async () => {
    await uploadDirectory.take('1.upload', await takePhoto({ width: 3000, height: 4000 }));
    await uploadDirectory.shrink('1.upload', 'image/jpeg');
    expect(await new File(await uploadDirectory.getUri('1.upload')).json()).toEqual({
      width: 1500,
      height: 2000,
    });
    expect(listFiles(Paths.cache)).toEqual([]);
  });

  /** Uploads a photo through axios and XMLHttpRequest, and returns what the native networking module receives. */
  async function captureNativeUpload() {
    await uploadDirectory.take('1.upload', await takePhoto());
    const upload = await uploadDirectory.buildUploadRequest('1.upload', { kind: 'photo' });
    const nativeArguments = await new Promise((resolve, reject) => {
      NativeModules.Networking.sendRequest.mockImplementationOnce((...received) => resolve(received));
      createHttp(device)({ ...upload, method: 'post', url: '/media' }).catch(reject);
    });
    if (Platform.OS === 'ios') return nativeArguments[0];
    const [, url, , headerPairs, data] = nativeArguments;
    return { url, headers: Object.fromEntries(headerPairs), data };
  }

  test('an upload is sent as form parts, with the file by its URI and with a type', async () => {
    const { url, data } = await captureNativeUpload();
    expect(url).toBe('https://innlet.example/media');
    expect(data.formData).toMatchObject([
      { fieldName: 'kind', string: 'photo' },
      { fieldName: 'file', uri: await uploadDirectory.getUri('1.upload'), type: 'application/octet-stream' },
    ]);
  });

  test('an upload leaves its content type, and so the multipart boundary, to the native side', async () => {
    expect((await captureNativeUpload()).headers).not.toHaveProperty('content-type');
  });

  test('a partial download is not stored under its key', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (url, destination) => {
      destination.write('partial');
      throw new Error('unexpected end of stream');
    });
    const photoDirectory = device.openDirectory('photos');
    await expect(photoDirectory.download('1.jpg', `${device.apiUrl}/media/1`, {})).rejects.toThrow();
    expect(await photoDirectory.getUri('1.jpg')).toBeNull();
  });

  test('a photo is downloaded with its authorization header', async () => {
    const downloadFile = jest.spyOn(File, 'downloadFileAsync');
    const photoDirectory = device.openDirectory('photos');
    await photoDirectory.download('1.jpg', `${device.apiUrl}/media/1`, { Authorization: 'Bearer token' });
    expect(downloadFile.mock.lastCall[2].headers).toEqual({ Authorization: 'Bearer token' });
    expect(await photoDirectory.keys()).toEqual(['1.jpg']);
  });
});

describe('sharing', () => {
  beforeEach(() => jest.useFakeTimers());

  const getSharedFile = () => new File(ExpoSharing.shareAsync.mock.lastCall[0]);
  const exportFile = (fileName) => device.exportFile({ url: `${device.apiUrl}/media/1`, fileName });

  test('a shared file outlives the share sheet only on Android, where the receiving app reads it later', async () => {
    await exportFile('contract.pdf');
    expect(getSharedFile().exists).toBe(Platform.OS === 'android');
  });

  test('no copy of a shared file remains after ten minutes', async () => {
    await exportFile('contract.pdf');
    jest.advanceTimersByTime(10 * 60_000);
    expect(listFiles(Paths.cache)).toEqual([]);
  });

  test('a shared file’s URI has only characters that java.net.URI accepts', async () => {
    await exportFile('Scan [1] | {a}^`#?100%.pdf');
    expect(getSharedFile().uri).toMatch(/^file:\/\/[\w/%.-]+\.pdf$/);
  });

  test('a long name is cut to the 255 bytes that a file system allows', async () => {
    await exportFile(`${'契'.repeat(120)}.pdf`);
    expect(Buffer.byteLength(getSharedFile().name)).toBeLessThanOrEqual(255);
  });

  test('a printed PDF is shared under its title', async () => {
    let sharedContent;
    ExpoSharing.shareAsync.mockImplementationOnce((uri) => (sharedContent = new File(uri).textSync()));
    await device.sharePdf({ title: 'Shopping list · Thu 15 Jul', html: '<h1>List</h1>' });
    expect([getSharedFile().name, sharedContent]).toEqual([
      'Shopping list · Thu 15 Jul.pdf',
      '<h1>List</h1>',
    ]);
  });

  test('a dismissed share sheet is not an error', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: Share.dismissedAction });
    await device.shareText('6 sponges');
    expect(share).toHaveBeenCalledWith({ message: '6 sponges' });
  });

  test('text is copied to the clipboard', async () => {
    await device.copy('4821');
    expect(NativeClipboard.setStringAsync.mock.lastCall[0]).toBe('4821');
  });
});

describe('storage', () => {
  test('the refresh token is stored until it is cleared', async () => {
    await device.keychain.write('token');
    expect(await device.keychain.read()).toBe('token');
    await device.keychain.clear();
    expect(await device.keychain.read()).toBeNull();
  });

  test('the refresh token cannot be restored to another device', async () => {
    await device.keychain.write('token');
    const [, , { keychainAccessible }] = ExpoSecureStore.setValueWithKeyAsync.mock.lastCall;
    expect(keychainAccessible).toBe(ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
  });

  test('one workspace’s cache can be erased while another’s is written', async () => {
    await device.cache.write([['previous', '1']]);
    await Promise.all([device.cache.remove(['previous']), device.cache.write([['next', '2']])]);
    expect(await device.cache.read(await device.cache.keys())).toEqual(['2']);
  });
});

describe('the dialer', () => {
  test('openDialer trusts openURL over canOpenURL', async () => {
    Linking.openURL.mockResolvedValueOnce(true);
    Linking.canOpenURL.mockResolvedValue(false);
    expect(await device.openDialer('+447700900101')).toBe('opened');
  });

  test('openDialer tells a cancelled iOS prompt from a missing dialer', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
    Linking.canOpenURL.mockResolvedValue(true);
    expect(await device.openDialer('+447700900101')).toBe(
      Platform.OS === 'ios' ? 'cancelled' : 'unavailable',
    );
  });
});

describe('the network', () => {
  test('a return from the background prompts a reconnect', () => {
    const listener = jest.fn();
    device.watchNetwork(listener);
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;
    for (const appState of ['inactive', 'background', 'active']) emitAppState(appState);
    expect(listener.mock.calls).toEqual([[true]]);
  });

  test('an unknown connection state counts as online', () => {
    const listener = jest.fn();
    device.watchNetwork(listener);
    const [emitNetworkState] = NetInfo.addEventListener.mock.lastCall;
    for (const isConnected of [null, false]) emitNetworkState({ isConnected });
    expect(listener.mock.calls).toEqual([[true], [false]]);
  });
});
