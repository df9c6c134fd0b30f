import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';

const BOUNDARY = 'test-phone';

const formPart = (name, value, more = '') => [
  `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"${more}\r\n\r\n`,
  value,
  '\r\n',
];

/** The device's `openDirectory`, in memory. A picked file brings its own `bytes`. */
export function createDirectories(isOnline) {
  const directories = {};
  return (name) => {
    const files = (directories[name] ??= new Map());
    return {
      keys: async () => [...files.keys()],
      getUri: async (key) => (files.has(key) ? `file:///${name}/${key}` : null),
      take: async (key, { bytes }) => files.set(key, bytes),
      readBytes: (key) => files.get(key),
      shrink: async () => {},
      remove: async (keys) => keys.forEach((key) => files.delete(key)),

      async download(key, url, headers) {
        if (!isOnline()) throw new Error('Offline');
        const answer = await new Promise((resolve, reject) =>
          get(url, { headers }, resolve).on('error', reject),
        );
        const bytes = await buffer(answer);
        if (answer.statusCode !== 200) throw new Error(`response has status: ${answer.statusCode}`);
        files.set(key, bytes);
      },

      async buildUploadRequest(key, fields) {
        const pieces = [
          ...Object.entries(fields).flatMap((field) => formPart(...field)),
          ...formPart('file', files.get(key), `; filename="${key}"`),
          `--${BOUNDARY}--\r\n`,
        ];
        return {
          data: Buffer.concat(pieces.map((piece) => Buffer.from(piece))),
          headers: { 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}` },
        };
      },
    };
  };
}
