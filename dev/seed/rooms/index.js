import { bathroom, showerRoom } from './bathroom.js';
import { bedroom, twinRoom } from './bedroom.js';
import { diningRoom, kitchen } from './kitchen.js';
import { livingRoom, readingCorner } from './living-room.js';
import { at, flatten, flipped, HEIGHT, WIDTH } from './shapes.js';
import { terrace, view } from './terrace.js';

export { PALETTES } from './palettes.js';

const ROOMS = {
  livingRoom,
  readingCorner,
  bedroom,
  twinRoom,
  kitchen,
  diningRoom,
  bathroom,
  showerRoom,
  terrace,
  view,
};

/** One of a home's rooms, as an SVG document. */
export function drawRoom(room, palette, { mirrored } = {}) {
  const drawing = ROOMS[room](palette);
  const body = flatten(mirrored ? at(WIDTH, 0, flipped(drawing)) : drawing);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${body}</svg>`;
}
