// Usage: node backend/precompress.js <directory>
// Writes a `.br` file beside each script and font. Brotli's best quality is too slow to run for each request.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';

const COMPRESSIBLE_FILE = /\.(js|ttf)$/;

async function compressFile(path) {
  await writeFile(`${path}.br`, await promisify(brotliCompress)(await readFile(path)));
}

const directory = process.argv[2];
const names = await readdir(directory, { recursive: true });
await Promise.all(
  names.filter((name) => COMPRESSIBLE_FILE.test(name)).map((name) => compressFile(join(directory, name))),
);
