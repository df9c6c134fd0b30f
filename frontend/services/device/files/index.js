import { Platform } from 'react-native';
import { openBrowserDirectory } from './browser';
import { openPhoneDirectory } from './phone';

/**
 * `openDirectory(name, { isPersistent })` stores files by key. A phone may purge one that is not persistent.
 *
 * - `keys()`, `remove(keys)`, and `getUri(key)`, which is null for a missing file.
 * - `take(key, picked)` moves a picked file in, and `download(key, url, headers)` fetches one.
 * - `shrink(key, mimeType)` downscales an image to the size that the server stores.
 * - `buildUploadRequest(key, fields)` returns the axios config that sends the file as a multipart form.
 */
export const openDirectory = Platform.OS === 'web' ? openBrowserDirectory : openPhoneDirectory;
