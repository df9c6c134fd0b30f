// Runs in a decoder's process, so the server itself never loads the image libraries.
import { readFile, rm, writeFile } from 'node:fs/promises';
import { constants, setPriority } from 'node:os';
import { join } from 'node:path';
import { fileTypeFromBuffer } from 'file-type';
import { PDF } from '#domain/rules/files.js';
import { renderImage } from './images.js';

setPriority(constants.priority.PRIORITY_LOW);

const DAMAGED = { fault: 'damaged' };

async function renderFile(bytes, types) {
  const mimeType = (await fileTypeFromBuffer(bytes))?.mime;
  if (!types.includes(mimeType)) return { fault: 'wrong_type' };
  if (mimeType !== PDF) return renderImage(bytes, mimeType);
  return bytes.includes('%%EOF') ? { mimeType, sizes: { full: bytes } } : DAMAGED;
}

export default async function prepareFile({ uploadPath, directory, types }) {
  const { sizes, ...metadata } = await renderFile(await readFile(uploadPath), types).catch(() => DAMAGED);
  if (metadata.fault) return metadata;
  await rm(uploadPath);
  await Promise.all(
    Object.entries(sizes).map(([size, bytes]) => writeFile(join(directory, size), bytes, { flush: true })),
  );
  return { ...metadata, sizeBytes: sizes.full.length };
}
