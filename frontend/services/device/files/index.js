import { Platform } from 'react-native';
import { openBrowserDirectory } from './browser';
import { openPhoneDirectory } from './phone';

/**
 * `openDirectory(name, { lasting })` keeps files by key. A phone may empty a folder that is not `lasting`.
 *
 * - `keys()`, `remove(keys)`, and `uriOf(key)`, which is null for a file that is not there.
 * - `take(key, picked)` moves a picked file in, and `download(key, url, headers)` fetches one.
 * - `shrink(key, mimeType)` brings an image down to the size that the server keeps.
 * - `asUpload(key, fields)` gives the part of an axios request that sends the file in a form.
 */
export const openDirectory = Platform.OS === 'web' ? openBrowserDirectory : openPhoneDirectory;
