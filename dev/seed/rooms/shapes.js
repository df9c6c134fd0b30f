// A drawing is SVG text, or nested lists of it. Furniture is drawn around the point where it meets the floor.

export const WIDTH = 1200;
export const HEIGHT = 800;
export const WHITE = '#FCFAF5';
export const INK = '#2E2A33';
export const BRASS = '#C99B4B';

export const flatten = (drawing) => [drawing].flat(Infinity).filter(Boolean).join('');
export const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index));

export const box = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
export const oval = (x, y, rx, ry, fill) =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
export const disc = (x, y, radius, fill) => oval(x, y, radius, radius, fill);
export const shape = (path, fill) => `<path d="${path}" fill="${fill}"/>`;
export const line = (path, colour, width) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

const group = (attributes, drawing) => `<g ${attributes}>${flatten(drawing)}</g>`;
export const at = (x, y, drawing, scale = 1) =>
  group(`transform="translate(${x} ${y}) scale(${scale})"`, drawing);
export const turned = (degrees, drawing) => group(`transform="rotate(${degrees})"`, drawing);
export const flipped = (drawing) => group('transform="scale(-1 1)"', drawing);
export const bothSides = (drawing) => [drawing, flipped(drawing)];
export const faint = (opacity, drawing) =>
  group(`fill-opacity="${opacity}" stroke-opacity="${opacity}"`, drawing);
export const shadow = (halfWidth) => faint(0.13, oval(0, 0, halfWidth, 6 + halfWidth / 28, INK));

const idFor = (...values) => values.join('_').replace(/\W/g, '_');

export function clipped(path, drawing) {
  const id = idFor(path);
  return [`<clipPath id="${id}"><path d="${path}"/></clipPath>`, group(`clip-path="url(#${id})"`, drawing)];
}

/** A box that fades from one colour at its top to another at its foot. */
export function wash(x, y, width, height, [top, foot]) {
  const id = idFor('wash', top, foot);
  return [
    `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${foot}"/></linearGradient>`,
    box(x, y, width, height, `url(#${id})`),
  ];
}

export function mix(from, to, share) {
  const channel = (colour, index) => parseInt(colour.slice(1 + index * 2, 3 + index * 2), 16);
  const mixed = times(3, (index) =>
    Math.round(channel(from, index) * (1 - share) + channel(to, index) * share),
  );
  return `#${Buffer.from(mixed).toString('hex')}`;
}
export const darker = (colour, share = 0.14) => mix(colour, '#1F1626', share);
export const lighter = (colour, share = 0.2) => mix(colour, '#FFFFFF', share);

/** Looks random, from 0 up to 1, and is the same on every run. */
export const scatter = (seed) => Math.abs(Math.sin(seed * 91.7 + 3) * 4375.85) % 1;
