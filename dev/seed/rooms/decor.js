import {
  at,
  bothSides,
  box,
  BRASS,
  darker,
  disc,
  faint,
  INK,
  lighter,
  line,
  oval,
  shadow,
  shape,
  times,
  turned,
  WHITE,
} from './shapes.js';

const GLOW = '#FFF3C9';

export const pot = (colour) => [
  shadow(48),
  shape('M-42-76h84l-11 76h-62z', colour),
  box(-47, -86, 94, 18, darker(colour, 0.1), 5),
];

export function plant(p) {
  const leaf = (length, colour) => [
    line(`M0 0v${-length / 2}`, darker(p.leaf), 4),
    shape(
      `M0 ${-length * 0.3}q-58 ${-length * 0.35} 0 ${-length * 0.7}q58 ${length * 0.35} 0 ${length * 0.7}`,
      colour,
    ),
    faint(0.25, line(`M0 ${-length * 0.32}v${-length * 0.55}`, WHITE, 2)),
  ];
  const shades = [darker(p.leaf), p.leaf, lighter(p.leaf, 0.14)];
  const leaves = [-44, 42, -24, 22, -8, 7].map((angle, i) =>
    turned(angle, leaf(250 - Math.abs(angle) * 2.2 - (i % 2) * 22, shades[i % 3])),
  );
  return [at(0, -76, leaves), pot(p.clay)];
}

export function vase(p) {
  const sprig = [
    line('M0 0v-78', darker(p.leaf), 2),
    times(4, (i) => oval(i % 2 ? 8 : -8, -32 - i * 15, 10, 6, p.leaf)),
  ];
  return [
    at(
      0,
      -44,
      [-24, 2, 26].map((angle) => turned(angle, sprig)),
    ),
    shape('M-9-54h18v12q24 26 7 42h-32q-17-16 7-42z', p.clay),
  ];
}

export const books = (p) => [
  box(-38, -12, 76, 12, p.main, 2),
  box(-31, -22, 66, 10, WHITE, 2),
  box(-34, -32, 60, 10, p.accent, 2),
];

export const fruitBowl = (p) => [
  [disc(-18, -27, 14, '#F09A3A'), disc(18, -27, 14, '#F09A3A'), disc(0, -35, 14, '#F7D43F')],
  shape('M-44-25h88q-8 25-32 25h-24q-24 0-32-25z', p.main),
];

export const cushion = (colour, tilt) =>
  turned(tilt, [
    box(-42, -80, 84, 80, colour, 18),
    faint(0.12, line('M-24-52h48M-24-40h48M-24-28h48', INK, 3)),
  ]);

const lampshade = () => [
  faint(0.22, [disc(0, -30, 84, GLOW), disc(0, -30, 60, GLOW)]),
  shape('M-28-60h56l16 60h-88z', '#FFF8E3'),
];

export const tableLamp = (p) => [
  box(-3, -66, 6, 30, BRASS),
  at(0, -62, lampshade(), 0.85),
  oval(0, -23, 21, 23, p.clay),
];

export const floorLamp = (p) => [
  shadow(48),
  at(0, -280, lampshade(), 1.25),
  line('M0-278l-38 278M0-278l38 278M0-278v270', p.wood, 6),
];

/** Hangs from the ceiling, down to the point where it is placed. */
export const pendant = (colour) => [
  line('M0-400v356', INK, 3),
  faint(0.3, disc(0, 4, 40, GLOW)),
  disc(0, 2, 14, GLOW),
  shape('M-54 0a54 48 0 0 1 108 0z', colour),
];

const MOTIFS = {
  sun: (p) => [
    disc(8, -22, 22, p.accent),
    shape('M-42 56v-38q22-26 44-4t40-6v48z', p.main),
    shape('M-42 56v-12q40-22 84 0v12z', p.clay),
  ],
  arches: (p) =>
    [p.main, p.clay, p.accent].map((colour, i) =>
      line(`M${-30 + i * 12} 40v-44a1 1 0 0 1 ${60 - i * 24} 0v44`, colour, 8),
    ),
  sardines: (p) =>
    [p.main, p.clay, p.main].map((colour, i) =>
      at(0, -32 + i * 32, [
        shape('M-35 0q26-20 54-3l15-9v24l-15-9q-28 17-54-3z', colour),
        disc(-23, -1, 2.5, WHITE),
      ]),
    ),
};

export const print = (p, motif) => [
  faint(0.1, box(-54, -66, 116, 144, INK, 4)),
  [box(-58, -72, 116, 144, p.wood, 3), box(-53, -67, 106, 134, WHITE)],
  MOTIFS[motif](p),
];

export const rug = (p) => [
  shape('M-290-44h580l70 104h-720z', lighter(p.wall, 0.45)),
  line('M-278-33h556l54 82h-664z', lighter(p.main, 0.45), 4),
  times(9, (i) =>
    shape(`M${-240 + i * 60} -8l22 15l-22 15l-22-15z`, lighter(i % 2 ? p.accent : p.clay, 0.35)),
  ),
];

export const legs = (p, halfWidth, height) =>
  bothSides(line(`M${halfWidth} ${-height}l${height / 7} ${height - 3}`, darker(p.wood), 9));

export const shelf = (p) => [
  times(5, (i) =>
    box(-100 + i * 17, -62 + (i % 3) * 7, 15, 62 - (i % 3) * 7, [p.main, p.accent, WHITE, p.clay][i % 4], 2),
  ),
  at(62, 0, plant(p), 0.32),
  box(-120, 0, 240, 11, p.wood, 3),
];
