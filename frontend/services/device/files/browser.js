import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { getDownscaledSize } from '#domain/rules/files.js';
import { buildFormRequest } from './form';

// expo-image-manipulator resamples in JavaScript here, which freezes the page for a second a photo.
async function downscaleImage(blob) {
  const bitmap = await createImageBitmap(blob);
  try {
    const size = getDownscaledSize(bitmap);
    if (!size) return null;
    const canvas = new OffscreenCanvas(size.width, size.height);
    const context = Object.assign(canvas.getContext('2d'), {
      fillStyle: 'white',
      imageSmoothingQuality: 'high',
    });
    context.fillRect(0, 0, size.width, size.height);
    context.drawImage(bitmap, 0, 0, size.width, size.height);
    return await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
  } finally {
    bitmap.close();
  }
}

export function openBrowserDirectory(name) {
  const store = createStore(`innlet.${name}`, 'files');
  const uris = new Map();

  function createObjectUrl(key, blob) {
    if (blob && !uris.has(key)) uris.set(key, URL.createObjectURL(blob));
    return uris.get(key) ?? null;
  }

  return {
    keys: () => keys(store),

    getUri: async (key) => uris.get(key) ?? createObjectUrl(key, await get(key, store)),

    // Its bytes, since a picked File only points at a file that may be moved or changed before it is sent.
    take: async (key, { file }) => set(key, new Blob([await file.arrayBuffer()], { type: file.type }), store),

    async download(key, url, headers) {
      const response = await fetch(url, { headers });
      if (!response.ok) throw new Error(`The download was answered with ${response.status}.`);
      const blob = await response.blob();
      createObjectUrl(key, blob);
      // When storage is full, the object URL still shows the photo.
      await set(key, blob, store).catch(() => {});
    },

    async shrink(key) {
      const downscaled = await downscaleImage(await get(key, store));
      if (downscaled) await set(key, downscaled, store);
    },

    buildUploadRequest: async (key, fields) => buildFormRequest(fields, await get(key, store)),

    remove(removedKeys) {
      for (const key of removedKeys) {
        URL.revokeObjectURL(uris.get(key));
        uris.delete(key);
      }
      return delMany(removedKeys, store);
    },
  };
}
