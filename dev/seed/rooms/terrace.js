import { fruitBowl, plant, pot } from './decor.js';
import { chair, wineGlass } from './kitchen.js';
import { lemonTree, outlook } from './outdoors.js';
import {
  at,
  bothSides,
  box,
  darker,
  disc,
  INK,
  lighter,
  line,
  oval,
  scatter,
  shadow,
  shape,
  times,
  WHITE,
  WIDTH,
} from './shapes.js';
import { FLOOR, floor } from './shell.js';

/** A whitewashed wall from `top` down, with a painted frieze. */
const parapet = (p, top) => [
  [box(0, top, WIDTH, 200, '#F7EFE1'), box(0, top + 16, WIDTH, 7, '#E4D8C4'), box(0, top, WIDTH, 16, WHITE)],
  times(31, (i) =>
    shape(`M${i * 40} ${top + 38}l12 12l-12 12l-12-12z`, lighter(i % 2 ? p.main : p.accent, 0.3)),
  ),
];

const parasol = (p) => [
  line('M0 0v-540', p.wood, 8),
  times(6, (i) =>
    shape(
      `M0-530Q${(i - 3) * 60} -510 ${(i - 3) * 90} -420q45 34 90 0Q${(i - 2) * 60} -510 0-530z`,
      i % 2 ? WHITE : p.main,
    ),
  ),
];

const cafeTable = (p) => [
  [shadow(110), line('M-64 0l110-160M64 0l-110-160', INK, 7), box(-124, -172, 248, 16, p.wood, 8)],
  [at(-62, -172, fruitBowl(p), 0.85), at(48, -172, wineGlass()), at(88, -172, wineGlass())],
];

/** Grows from a top corner, and thins out along the edge. */
const bougainvillea = (p) =>
  times(130, (i) => {
    const along = scatter(i) ** 1.5;
    const [x, y] = [along * 400, scatter(i + 200) * (210 - along * 190)];
    return i < 60
      ? oval(x, y, 24, 15, i % 2 ? p.leaf : darker(p.leaf))
      : disc(x, y, 8 + (i % 3) * 3, lighter('#D63C86', (i % 4) * 0.12));
  });

const flowerBox = (p) => [
  times(12, (i) => disc(-110 + i * 20, -10 - scatter(i) * 20, 22, i % 2 ? p.leaf : darker(p.leaf))),
  times(13, (i) => disc(-114 + i * 19, -18 - scatter(i + 9) * 36, 9, i % 3 ? '#E5484D' : WHITE)),
  [shape('M-130 0h260l-14 62h-232z', p.clay), box(-136, -4, 272, 14, darker(p.clay), 5)],
];

export const terrace = (p) => [
  [at(0, -80, outlook(p)), parapet(p, FLOOR - 105), floor('#DDA47C', { paved: true })],
  at(640, 710, [parasol(p), bothSides(at(-205, 0, chair(p, p.accent))), cafeTable(p)]),
  [at(160, 690, [at(0, -70, lemonTree(p), 0.9), pot(p.clay)], 1.1), at(1075, 680, plant(p), 0.95)],
  bougainvillea(p),
];

export const view = (p) => [
  outlook(p),
  parapet(p, 725),
  at(230, 712, flowerBox(p)),
  at(970, 712, flowerBox(p)),
];
