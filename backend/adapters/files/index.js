import { createWriteStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import Tinypool from 'tinypool';

// Processes, not threads: a decoder's crash spares the server, and an idle one gives all its memory back.
const DECODER_POOL_OPTIONS = {
  filename: new URL('./prepare.js', import.meta.url).href,
  runtime: 'child_process',
  execArgv: [],
  minThreads: 0,
  maxThreads: availableParallelism() >= 4 ? 2 : 1,
  // A decoder takes about a second to start, so it waits for the host's next photo.
  idleTimeout: 60_000,
};

const PDF_PAGES_MODULE = new URL('./pdf-pages.js', import.meta.url).href;
const PDF_TIMEOUT_MS = 15_000;

/** Files on disk. Each `storagePath` is a directory under `mediaDir`, with a file for each size. */
export function createFiles({ mediaDir }) {
  const getDirectory = (storagePath) => resolve(mediaDir, storagePath);
  const getUploadPath = (storagePath) => join(getDirectory(storagePath), 'upload');
  const decoders = new Tinypool(DECODER_POOL_OPTIONS);

  // The timeout ends the decoder process, so one slow PDF cannot block uploads.
  const runPdfTask = (name, storagePath, pageIndex) =>
    decoders.run(
      { path: join(getDirectory(storagePath), 'full'), pageIndex },
      { filename: PDF_PAGES_MODULE, name, signal: AbortSignal.timeout(PDF_TIMEOUT_MS) },
    );

  return {
    async receive(storagePath, stream) {
      await mkdir(getDirectory(storagePath), { recursive: true, mode: 0o700 });
      await pipeline(stream, createWriteStream(getUploadPath(storagePath)));
    },

    /** Converts the received file to its stored sizes. Returns its metadata, or `{ fault }` when it is invalid. */
    prepare: (storagePath, types) =>
      decoders.run({ uploadPath: getUploadPath(storagePath), directory: getDirectory(storagePath), types }),

    async read(storagePath, size) {
      const file = await open(join(getDirectory(storagePath), size));
      return { length: (await file.stat()).size, stream: file.createReadStream() };
    },

    countPdfPages: (storagePath) => runPdfTask('countPages', storagePath),

    /** Returns a JPEG buffer, or null when the PDF has no page at the zero-based `pageIndex`. */
    async renderPdfPage(storagePath, pageIndex) {
      const base64 = await runPdfTask('renderPage', storagePath, pageIndex);
      return base64 && Buffer.from(base64, 'base64');
    },

    remove: (storagePath) => rm(getDirectory(storagePath), { recursive: true, force: true }),

    close: () => decoders.destroy(),
  };
}
