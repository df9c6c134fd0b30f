import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import WebSocket from 'ws';
import { createDirectories } from './directories';

export const SERVER_URL = process.env.TEST_SERVER_URL;

/** An axios adapter over Node's own HTTP, since the phone's networking is native code. */
export async function overNodeHttp({ method, baseURL = SERVER_URL, url, params = {}, headers, data }) {
  const query = new URLSearchParams(Object.entries(params).filter(([, value]) => value != null)).toString();
  const answer = await new Promise((resolve, reject) =>
    request(
      `${baseURL}${url}${query && `?${query}`}`,
      { method, headers: JSON.parse(JSON.stringify(headers)) },
      resolve,
    )
      .on('error', reject)
      .end(data),
  );
  const response = {
    status: answer.statusCode,
    headers: answer.headers,
    data: JSON.parse(await text(answer)),
  };
  if (response.status >= 300) throw Object.assign(new Error(JSON.stringify(response.data)), { response });
  return response;
}

/** A phone's services, in memory. What it stores outlives the app, and `setOnline` is its flight mode. */
export function createPhone() {
  const [settings, cache, listeners] = [new Map(), new Map(), new Set()];
  let secret = null;
  let online = true;

  return {
    apiUrl: SERVER_URL,
    name: 'Test phone',
    timeZone: 'Europe/Lisbon',
    region: 'PT',
    language: 'en',
    newId: randomUUID,
    settings: {
      getAllKeys: async () => [...settings.keys()],
      getItem: async (key) => settings.get(key) ?? null,
      setItem: async (key, value) => settings.set(key, value),
      removeItem: async (key) => settings.delete(key),
    },
    cache: {
      keys: async () => [...cache.keys()],
      read: async (keys) => keys.map((key) => cache.get(key)),
      write: async (pairs) => pairs.forEach((pair) => cache.set(...pair)),
      remove: async (keys) => keys.forEach((key) => cache.delete(key)),
    },
    keychain: {
      read: async () => secret,
      write: async (token) => (secret = token),
      clear: async () => (secret = null),
    },
    claimStorage: () => true,
    httpAdapter: (config) => (online ? overNodeHttp(config) : Promise.reject(new Error('Offline'))),
    // The default closeTimeout would keep Jest running for 30 s after the last test.
    openSocket: (url) => new WebSocket(url, { closeTimeout: 500 }).on('error', () => {}),
    watchNetwork(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    hapticTick: jest.fn(),
    sharePdf: jest.fn(async () => {}),
    copy: jest.fn(async () => true),
    openMaps: jest.fn(async () => true),
    openDirectory: createDirectories(() => online),
    pickFiles: jest.fn(async () => ({ files: [] })),
    takePendingFiles: jest.fn(async () => []),
    deletePickedFile: jest.fn(),
    deleteTemporaryFiles: jest.fn(),
    exportFile: jest.fn(async () => {}),
    openDialer: jest.fn(async () => 'opened'),
    watchDrops: () => undefined,
    openSettings: jest.fn(async () => {}),
    openPage: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
    setPageLanguage: jest.fn(),
    warnOnClose: () => undefined,
    takeOpeningPath: () => undefined,

    setOnline(isOnline) {
      online = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
