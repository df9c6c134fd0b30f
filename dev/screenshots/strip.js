import sharp from 'sharp';

// In output pixels. The insets stand for a phone's status bar and home bar.
const MARGIN = 80;
const GAP = 52;
const TOP_INSET = 36;
const BOTTOM_INSET = 18;
const CORNER_RADIUS = 62;
const BEZEL_WIDTH = 10;

const createSvg = (width, height, content) =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`);

async function roundCorners(screenshot) {
  const { data, info } = await sharp(screenshot)
    .extend({ top: TOP_INSET, bottom: BOTTOM_INSET, extendWith: 'copy' })
    .toBuffer({ resolveWithObject: true });
  const mask = createSvg(info.width, info.height, `<rect width="100%" height="100%" rx="${CORNER_RADIUS}"/>`);
  return sharp(data)
    .composite([{ input: mask, blend: 'dest-in' }])
    .toBuffer();
}

const BACKGROUND = `<linearGradient id="background" x2="1" y2="1">
  <stop stop-color="#065F46"/><stop offset="1" stop-color="#12263F"/>
</linearGradient>
<rect width="100%" height="100%" rx="48" fill="url(#background)"/>`;

const drawBezel = ({ left, top }, width, height) => `<rect
  x="${left - BEZEL_WIDTH}" y="${top - BEZEL_WIDTH}" rx="${CORNER_RADIUS + BEZEL_WIDTH}"
  width="${width + 2 * BEZEL_WIDTH}" height="${height + 2 * BEZEL_WIDTH}"
  fill="#020409" stroke="#4B5563" stroke-width="3"/>`;

/** Frames equally sized PNG `screenshots` as phones in a row, and returns the sharp pipeline. */
export async function composeStrip(screenshots) {
  const screens = await Promise.all(screenshots.map(roundCorners));
  const { width, height } = await sharp(screens[0]).metadata();
  const layers = screens.map((input, index) => ({
    input,
    left: MARGIN + index * (width + GAP),
    top: MARGIN,
  }));
  const bezels = layers.map((layer) => drawBezel(layer, width, height)).join('');
  const canvas = createSvg(layers.at(-1).left + width + MARGIN, height + 2 * MARGIN, BACKGROUND + bezels);
  return sharp(canvas).composite(layers);
}
