// Runs in a decoder process, like prepare.js.
import { readFile } from 'node:fs/promises';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';
import { IMAGE_SIZES } from '#domain/rules/files.js';

const JPEG_QUALITY = 84;

// Each call gets its own WebAssembly instance, so a malformed PDF cannot affect the next one.
async function loadPdf(path) {
  const library = await PDFiumLibrary.init();
  return library.loadDocument(await readFile(path));
}

export async function countPages({ path }) {
  return (await loadPdf(path)).getPageCount();
}

/** Returns the page at the zero-based `pageIndex` as a base64 JPEG, or null when there is no such page. */
export async function renderPage({ path, pageIndex }) {
  const pdf = await loadPdf(path);
  if (pageIndex >= pdf.getPageCount()) return null;
  const page = pdf.getPage(pageIndex);
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = IMAGE_SIZES.full / Math.max(originalWidth, originalHeight);
  const { data, width, height } = await page.render({ scale, render: 'bitmap', renderFormFields: true });
  const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
  // Results cross the process boundary as JSON.
  return jpeg.toString('base64');
}
