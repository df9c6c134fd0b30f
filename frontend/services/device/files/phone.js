import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getDownscaledSize } from '#domain/rules/files.js';
import { buildFormRequest } from './form';

/** The URI of a downscaled copy, or null when none is needed. */
async function downscaleImage(uri, mimeType) {
  const context = ImageManipulator.manipulate(uri);
  const rendered = [];
  try {
    rendered.push(await context.renderAsync());
    const size = getDownscaledSize(rendered[0]);
    if (!size) return null;
    rendered.push(await context.resize(size).renderAsync());
    // As a JPEG, what is transparent would turn black.
    const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
    return (await rendered[1].saveAsync({ format, compress: 0.9 })).uri;
  } finally {
    // Each holds a whole bitmap, which the garbage collector is slow to notice.
    for (const resource of [context, ...rendered]) resource.release();
  }
}

// Only keys are stored: iOS moves an app's directories when it is updated.
export function openPhoneDirectory(name, { isPersistent } = {}) {
  const directory = new Directory(isPersistent ? Paths.document : Paths.cache, name);
  const getFile = (key) => new File(directory, key);
  const createDirectory = () => directory.create({ idempotent: true });

  async function take(key, { uri }) {
    createDirectory();
    await new File(uri).move(getFile(key), { overwrite: true });
  }

  return {
    keys: async () => (directory.exists ? directory.list().map((file) => file.name) : []),

    getUri: async (key) => (getFile(key).exists ? getFile(key).uri : null),

    take,

    async download(key, url, headers) {
      createDirectory();
      // Android leaves a partial file when a download fails, so it gets its key only when complete.
      await take(
        key,
        await File.downloadFileAsync(url, getFile(`${key}.part`), { headers, idempotent: true }),
      );
    },

    async shrink(key, mimeType) {
      const uri = await downscaleImage(getFile(key).uri, mimeType);
      if (uri) await take(key, { uri });
    },

    buildUploadRequest: async (key, fields) =>
      buildFormRequest(fields, { uri: getFile(key).uri, name: key, type: 'application/octet-stream' }),

    async remove(keys) {
      for (const file of keys.map(getFile)) if (file.exists) file.delete();
    },
  };
}
