import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { shrunkSize } from '#domain/rules/files.js';
import { formRequest } from './form';

// expo-image-manipulator resamples in JavaScript here, which freezes the page for a second a photo.
async function shrunk(blob) {
  const picture = await createImageBitmap(blob);
  try {
    const size = shrunkSize(picture);
    if (!size) return null;
    const canvas = new OffscreenCanvas(size.width, size.height);
    const pen = Object.assign(canvas.getContext('2d'), { fillStyle: 'white', imageSmoothingQuality: 'high' });
    pen.fillRect(0, 0, size.width, size.height);
    pen.drawImage(picture, 0, 0, size.width, size.height);
    return await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
  } finally {
    picture.close();
  }
}

export function openBrowserFolder(name) {
  const store = createStore(`innlet.${name}`, 'files');
  const uris = new Map();

  function show(key, blob) {
    if (blob && !uris.has(key)) uris.set(key, URL.createObjectURL(blob));
    return uris.get(key) ?? null;
  }

  return {
    keys: () => keys(store),

    uriOf: async (key) => uris.get(key) ?? show(key, await get(key, store)),

    // Its bytes, since a picked File only points at a file that may be moved or changed before it is sent.
    take: async (key, { file }) => set(key, new Blob([await file.arrayBuffer()], { type: file.type }), store),

    async download(key, url, headers) {
      const response = await fetch(url, { headers });
      if (!response.ok) throw new Error(`The download was answered with ${response.status}.`);
      const blob = await response.blob();
      show(key, blob);
      // With no room to keep it, it can still be looked at.
      await set(key, blob, store).catch(() => {});
    },

    async shrink(key) {
      const smaller = await shrunk(await get(key, store));
      if (smaller) await set(key, smaller, store);
    },

    asUpload: async (key, fields) => formRequest(fields, await get(key, store)),

    remove(gone) {
      for (const key of gone) {
        URL.revokeObjectURL(uris.get(key));
        uris.delete(key);
      }
      return delMany(gone, store);
    },
  };
}
