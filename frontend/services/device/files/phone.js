import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { shrunkSize } from '#domain/rules/files.js';
import { formRequest } from './form';

/** The address of a smaller copy, or null when none is needed. */
async function shrunk(uri, mimeType) {
  const context = ImageManipulator.manipulate(uri);
  const rendered = [];
  try {
    rendered.push(await context.renderAsync());
    const size = shrunkSize(rendered[0]);
    if (!size) return null;
    rendered.push(await context.resize(size).renderAsync());
    // As a JPEG, what is transparent would turn black.
    const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
    return (await rendered[1].saveAsync({ format, compress: 0.9 })).uri;
  } finally {
    // Each holds a whole bitmap, which the garbage collector is slow to notice.
    for (const held of [context, ...rendered]) held.release();
  }
}

// Only keys are ever stored: iOS moves an app's folders when it is updated.
export function openPhoneFolder(name, { lasting } = {}) {
  const folder = new Directory(lasting ? Paths.document : Paths.cache, name);
  const fileAt = (key) => new File(folder, key);
  const makeFolder = () => folder.create({ idempotent: true });

  async function take(key, { uri }) {
    makeFolder();
    await new File(uri).move(fileAt(key), { overwrite: true });
  }

  return {
    keys: async () => (folder.exists ? folder.list().map((file) => file.name) : []),

    uriOf: async (key) => (fileAt(key).exists ? fileAt(key).uri : null),

    take,

    async download(key, url, headers) {
      makeFolder();
      // Android leaves half a file when a download breaks off, so it gets its name only once it is whole.
      await take(
        key,
        await File.downloadFileAsync(url, fileAt(`${key}.part`), { headers, idempotent: true }),
      );
    },

    async shrink(key, mimeType) {
      const uri = await shrunk(fileAt(key).uri, mimeType);
      if (uri) await take(key, { uri });
    },

    asUpload: async (key, fields) =>
      formRequest(fields, { uri: fileAt(key).uri, name: key, type: 'application/octet-stream' }),

    async remove(keys) {
      for (const file of keys.map(fileAt)) if (file.exists) file.delete();
    },
  };
}
