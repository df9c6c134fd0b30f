import { legs, pendant, plant, vase } from './decor.js';
import {
  at,
  bothSides,
  box,
  BRASS,
  disc,
  faint,
  INK,
  lighter,
  line,
  shadow,
  shape,
  times,
  WHITE,
} from './shapes.js';
import { FLOOR, floor, tiles, wall, windowOn } from './shell.js';

const tiledRoom = (p, rows) => [
  wall(p),
  tiles(p, FLOOR - rows * 50, rows),
  floor('#E4DCCF', { paved: true }),
];

const towel = (colour) => [
  box(-38, 0, 76, 104, colour, 8),
  faint(0.7, line('M-36 78h72M-36 88h72', WHITE, 3)),
];

const bathtub = (p) => [
  [
    shadow(230),
    bothSides(line('M146-34q4 22 20 30', BRASS, 14)),
    line('M-258 0v-232a26 26 0 0 1 52 0v8', BRASS, 9),
  ],
  times(8, (i) => disc(-160 + i * 30, -172 - (i % 3) * 6, 20 + (i % 2) * 7, '#FFFFFF')),
  shape('M-222-160h444q-6 134-104 134h-236q-98 0-104-134z', WHITE),
  shape('M-200-76q28 50 82 50h236q54 0 82-50q-200 44-400 0z', '#EAE4D8'),
  [box(-236, -174, 472, 22, '#FFFFFF', 11), at(125, -178, towel(p.accent))],
];

const washstand = (p) => [
  [shadow(130), legs(p, 96, 50), box(-122, -176, 244, 130, p.wood, 10)],
  times(2, (i) => [
    box(-110, -164 + i * 56, 220, 50, lighter(p.wood, 0.13), 6),
    line(`M-22 ${-140 + i * 56}h44`, BRASS, 6),
  ]),
  [
    line('M0-220v-38q0-14 22-12', BRASS, 8),
    shape('M-72-228h144q-4 44-44 44h-56q-40 0-44-44z', '#FFFFFF'),
    box(-130, -188, 260, 14, WHITE, 5),
  ],
  at(100, -188, vase(p), 0.6),
  [
    disc(0, -390, 92, BRASS),
    disc(0, -390, 85, '#DDEDF1'),
    faint(0.7, line('M-46-392l52-52M-34-360l80-80', WHITE, 8)),
  ],
];

const bathMat = (p) => [
  shape('M-150-22h300l30 52h-360z', lighter(p.clay, 0.25)),
  faint(0.6, line('M-150-8h300M-162 16h324', WHITE, 4)),
];

export const bathroom = (p) => [
  [tiledRoom(p, 4), at(430, 360, windowOn(p, 250, 270)), at(720, 200, pendant(BRASS), 0.7)],
  [
    at(430, 670, bathtub(p), 1.05),
    at(900, 645, washstand(p)),
    at(470, 730, bathMat(p)),
    at(1110, 690, plant(p), 0.8),
  ],
];

const shower = (p) => [
  faint(0.55, box(-186, -550, 372, 534, p.main)),
  faint(0.3, line('M90-150l60-60M100-116l44-44', WHITE, 9)),
  box(-190, -18, 380, 22, WHITE, 6),
  [
    line('M-90-200v-290q0-26 30-26h34q26 0 26 30', INK, 9),
    shape('M-52-466a52 24 0 0 1 104 0z', INK),
    line('M-122-200h64', INK, 14),
  ],
  faint(
    0.75,
    times(35, (i) =>
      line(
        `M${((i % 7) - 3) * (14 + Math.floor(i / 7) * 3)} ${-450 + Math.floor(i / 7) * 66 + (i % 2) * 22}v26`,
        WHITE,
        3,
      ),
    ),
  ),
  line('M-186-18v-532h372v532', INK, 6),
];

export const showerRoom = (p) => [
  [tiledRoom(p, 12), at(330, 630, shower(p)), at(860, 645, washstand(p))],
  [
    line('M572 340h110', BRASS, 7),
    at(627, 332, towel(p.accent), 1.15),
    at(340, 710, bathMat(p)),
    at(1090, 680, plant(p), 0.9),
  ],
];
