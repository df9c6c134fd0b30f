import { outlook } from './outdoors.js';
import {
  at,
  bothSides,
  box,
  clipped,
  darker,
  disc,
  faint,
  HEIGHT,
  INK,
  lighter,
  line,
  shape,
  times,
  wash,
  WHITE,
  WIDTH,
} from './shapes.js';

export const FLOOR = 590;
const TILE = 50;

/** Rows of wall tiles from `top` down, painted in homes that have azulejos and glazed plain in the rest. */
export function tiles(p, top, rows) {
  const painted = [
    box(1, 1, 48, 48, WHITE),
    shape('M25 4q4 17 21 21q-17 4-21 21q-4-17-21-21q17-4 21-21z', lighter(p.main, 0.3)),
    disc(25, 25, 4, p.accent),
  ];
  const glazed = (i) => box(1, 1, 48, 48, lighter(p.main, 0.5 + ((i * 7) % 5) * 0.035), 3);
  const across = WIDTH / TILE;
  return [
    box(0, top, WIDTH, rows * TILE, lighter(p.main, 0.8)),
    times(rows * across, (i) =>
      at((i % across) * TILE, top + Math.floor(i / across) * TILE, p.tiled ? painted : glazed(i)),
    ),
  ];
}

export const floor = (colour, { paved } = {}) => [
  wash(0, FLOOR, WIDTH, HEIGHT - FLOOR, [darker(colour, 0.07), lighter(colour, 0.08)]),
  faint(0.09, [
    times(17, (i) => line(`M${i * 75} ${FLOOR}L${i * 125 - 400} ${HEIGHT}`, INK, 2)),
    paved && [32, 78, 140].map((depth) => line(`M0 ${FLOOR + depth}h${WIDTH}`, INK, 2)),
  ]),
];

export const wall = (p) => wash(0, 0, WIDTH, FLOOR, [lighter(p.wall, 0.18), darker(p.wall, 0.03)]);

export const emptyRoom = (p) => [
  wall(p),
  p.tiled && [tiles(p, FLOOR - 168, 3), box(0, FLOOR - 176, WIDTH, 9, p.main)],
  floor(p.floor),
  [box(0, 0, WIDTH, 22, WHITE), box(0, FLOOR - 18, WIDTH, 20, WHITE)],
];

export const sunlight = () => faint(0.2, bothSides(shape('M6 0h120l110 210h-224z', '#FFF6DA')));

/** Drawn around the middle of its sill. */
export function windowOn(p, width, height) {
  const half = width / 2;
  const frame = p.arched
    ? `M${-half} 0V${half - height}a${half} ${half} 0 0 1 ${width} 0V0z`
    : `M${-half} 0V${-height}h${width}V0z`;
  const scale = height / 680;
  return [
    clipped(frame, at(-600 * scale, -height, outlook(p), scale)),
    line(frame, WHITE, 15),
    line(`M0 0V${-height}M${-half} ${p.arched ? half - height : -height * 0.74}h${width}`, WHITE, 7),
    faint(0.08, box(-half - 14, 16, width + 28, 9, INK)),
    box(-half - 20, 0, width + 40, 16, WHITE, 4),
  ];
}

/** Drawn around the middle of their rail. */
export function curtains(p, half, drop) {
  const cloth = lighter(p.accent, 0.5);
  const panel = at(half, 0, [
    shape(`M-34 0h84v${drop}h-62q16-90 22-${drop * 0.36}q-40-${drop * 0.2} -44-${drop * 0.64}z`, cloth),
    faint(
      0.08,
      line(
        `M-6 8q4 ${drop * 0.4} 30 ${drop * 0.62}l-10 ${drop * 0.34}M26 8l10 ${drop * 0.62}v${drop * 0.34}`,
        INK,
        4,
      ),
    ),
    box(6, drop * 0.62, 46, 10, p.clay, 5),
  ]);
  return [bothSides(panel), line(`M${-half - 62} 0H${half + 62}`, p.wood, 8)];
}
