import { fruitBowl, legs, pendant, plant, print, rug, shelf, vase } from './decor.js';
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
  WHITE,
} from './shapes.js';
import { emptyRoom, FLOOR, sunlight, tiles, windowOn } from './shell.js';

const cupboard = (p) => [
  [
    box(-68, -172, 136, 40, p.main, 4),
    box(-68, -127, 136, 109, p.main, 4),
    box(-54, -113, 108, 81, lighter(p.main, 0.08), 3),
  ],
  [line('M-18-152h36', BRASS, 6), disc(42, -100, 5, BRASS)],
];

const cooker = (p) => [
  [
    box(-70, -178, 140, 162, '#E9E6E0', 4),
    box(-54, -124, 108, 84, INK, 8),
    faint(0.3, box(-44, -114, 88, 64, p.accent, 5)),
  ],
  [
    line('M-48-138h96', BRASS, 6),
    times(4, (i) => disc(-42 + i * 28, -160, 7, INK)),
    box(-66, -198, 132, 8, INK, 3),
  ],
  [box(-46, -240, 72, 42, p.clay, 9), line('M-54-240h88M-14-248h8', darker(p.clay), 7)],
  [
    box(-30, -630, 60, 200, '#A9ADB3'),
    shape('M-30-440h60l56 56v14h-172v-14z', '#BDC1C6'),
    box(-86, -378, 172, 9, BRASS),
  ],
];

const fridge = (p) => [
  [shadow(96), box(-84, -400, 168, 396, lighter(p.accent, 0.35), 32)],
  [line('M-82-270h164', darker(p.accent, 0.1), 4), line('M-58-344v48M-58-244v70', WHITE, 9)],
];

const crockery = (p) => [
  times(3, (i) => [
    box(-92 + i * 40, -56 + i * 8, 32, 56 - i * 8, [WHITE, p.accent, p.clay][i], 6),
    box(-94 + i * 40, -62 + i * 8, 36, 9, p.wood, 3),
  ]),
  times(4, (i) => box(36, -9 - i * 9, 58, 7, i % 2 ? WHITE : p.main, 4)),
  box(-108, 0, 216, 10, p.wood, 3),
];

export const kitchen = (p) => [
  [emptyRoom({ ...p, tiled: false }), tiles(p, 340, 2), at(520, 372, windowOn(p, 230, 270))],
  [at(790, 200, crockery(p)), at(790, 300, shelf(p), 0.9)],
  [
    box(60, 450, 860, 178, darker(p.main, 0.3)),
    times(6, (i) => at(135 + i * 142, 628, cupboard(p))),
    box(50, 436, 880, 18, WHITE, 5),
  ],
  [at(277, 628, cooker(p)), at(1045, 632, fridge(p))],
  [line('M540 434v-62a20 20 0 0 1 40 0v8M516 434v-16', BRASS, 8), box(486, 436, 150, 62, WHITE, 10)],
  [at(790, 436, fruitBowl(p)), at(120, 436, vase(p)), at(540, 706, rug(p), 0.95)],
];

export const chair = (p, colour) => [
  shadow(62),
  line('M-48 0l8-112l-14-122M44 0l-8-112M-42-52h80', p.wood, 10),
  [line('M-50-226l7 62', colour, 20), box(-48, -128, 98, 20, colour, 9)],
];

export const wineGlass = () => [
  shape('M-13-54h26q4 30-13 30t-13-30z', '#C5DAE0'),
  line('M0-26v25m-10 0h20', '#AFC8D0', 3),
  oval(0, -35, 10, 8, '#9C2F4B'),
];

export const diningRoom = (p) => [
  emptyRoom(p),
  [at(215, 470, windowOn(p, 230, 340)), at(215, FLOOR + 2, sunlight()), at(1020, 250, crockery(p))],
  [at(640, 320, print(p, 'sardines'), 1.1), at(510, 200, pendant(p.main)), at(770, 200, pendant(p.main))],
  at(640, 700, [
    at(0, 0, rug(p), 1.1),
    bothSides(at(-270, 0, chair(p, p.main), 1.1)),
    [
      shadow(220),
      legs(p, 170, 180),
      box(-225, -196, 450, 22, p.wood, 8),
      box(-80, -198, 160, 84, WHITE, 4),
      box(-80, -134, 160, 7, p.accent),
    ],
    [at(0, -198, fruitBowl(p), 1.15), bothSides(at(150, -196, wineGlass()))],
  ]),
  at(1090, 650, plant(p), 0.95),
];
