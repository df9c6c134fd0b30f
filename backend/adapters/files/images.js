import { encode } from 'blurhash';
import sharp from 'sharp';
import { IMAGE_SIZES, MAX_PIXELS } from '#domain/rules/files.js';

const QUALITY = { thumb: 70, medium: 74, full: 84 };

sharp.cache(false);

const getResizeOptions = (side) => ({ width: side, height: side, fit: 'inside', withoutEnlargement: true });

/** The builds of sharp on npm can't decode the HEVC inside a phone's HEIC. libheif gives it upright. */
async function openHeic(buffer) {
  const { default: heic } = await import('heic-decode');
  const images = await heic.all({ buffer });
  try {
    const [{ width, height, decode }] = images;
    if (width * height > MAX_PIXELS) return null;
    return sharp((await decode()).data, { raw: { width, height, channels: 4 } });
  } finally {
    images.dispose();
  }
}

async function openPlain(bytes) {
  // Many phones write JPEGs that decode well but with a warning.
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata();
  return width * height > MAX_PIXELS ? null : image;
}

async function encodeBlurhash(image) {
  const { data, info } = await image
    .resize(getResizeOptions(32))
    .ensureAlpha()
    .toBuffer({ resolveWithObject: true });
  return encode(new Uint8ClampedArray(data), info.width, info.height, 4, 3);
}

/** An image as upright sRGB JPEGs in every size. They are made from its bare pixels, so no metadata is left. */
export async function renderImage(bytes, mimeType) {
  const image = await (mimeType.startsWith('image/hei') ? openHeic(bytes) : openPlain(bytes));
  if (!image) return { fault: 'too_many_pixels' };
  const { data, info } = await image
    .resize(getResizeOptions(IMAGE_SIZES.full))
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const openPixels = () => sharp(data, { raw: { width, height, channels } });
  const sizes = await Promise.all(
    Object.entries(IMAGE_SIZES).map(async ([size, side]) => [
      size,
      await openPixels()
        .resize(getResizeOptions(side))
        .jpeg({ quality: QUALITY[size], progressive: true })
        .toBuffer(),
    ]),
  );
  const blurhash = await encodeBlurhash(openPixels());
  return { mimeType: 'image/jpeg', width, height, blurhash, sizes: Object.fromEntries(sizes) };
}
