import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { modelName, osName } from 'expo-device';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { DEVICE_NAMES } from '#domain/records/access.js';
import { openDialer } from './dialer';
import { openPage, shareText } from './links';
import { openMaps } from './maps';
import { openDirectory } from './files';
import { hapticTick } from './haptics';
import { watchNetwork } from './network';
import { rememberOpeningPath, setPageLanguage, warnOnClose } from './page';
import { sharePdf } from './pdf';
import { openSettings, pickFiles, takePendingFiles, watchDrops } from './pickers';
import { deletePickedFile, deleteTemporaryFiles, exportFile } from './private-files';
import { claimStorage, keychain, openCacheStorage } from './storage';

const DEVICE_NAME =
  Platform.OS === 'web'
    ? [DEVICE_NAMES.browser, osName].filter(Boolean).join(' · ')
    : (modelName ?? undefined);

/** Everything that the app needs from the phone or browser. A browser's server is its own origin. */
export const createDevice = ({ apiUrl }) => ({
  apiUrl: Platform.OS === 'web' ? window.location.origin : apiUrl?.replace(/\/+$/, ''),
  name: DEVICE_NAME,
  timeZone: getCalendars()[0].timeZone,
  region: getLocales()[0].regionCode,
  language: getLocales()[0].languageCode,
  newId: randomUUID,
  settings: AsyncStorage,
  cache: openCacheStorage(),
  keychain,
  claimStorage,
  watchNetwork,
  openSocket: (url) => new WebSocket(url),
  copy: setStringAsync,
  openDialer,
  openMaps,
  openPage,
  shareText,
  sharePdf,
  hapticTick,
  openDirectory,
  pickFiles,
  takePendingFiles,
  deletePickedFile,
  deleteTemporaryFiles,
  exportFile,
  watchDrops,
  openSettings,
  warnOnClose,
  setPageLanguage,
  takeOpeningPath: rememberOpeningPath(),
});
