import { books, cushion, floorLamp, legs, pendant, plant, print, rug, shelf, vase } from './decor.js';
import { at, bothSides, box, darker, lighter, shadow, times, WHITE } from './shapes.js';
import { curtains, emptyRoom, FLOOR, sunlight, windowOn } from './shell.js';

const SEAT = 140;

function seating(p, seats, colour) {
  const half = (seats * SEAT) / 2;
  return [
    shadow(half + 60),
    legs(p, half + 6, 36),
    box(-half - 12, -205, half * 2 + 24, 150, darker(colour), 34),
    times(seats, (i) => box(-half + i * SEAT + 2, -218, SEAT - 4, 124, colour, 26)),
    box(-half - 20, -74, half * 2 + 40, 44, darker(colour), 14),
    times(seats, (i) => box(-half + i * SEAT + 1, -108, SEAT - 2, 46, lighter(colour, 0.12), 16)),
    bothSides(box(half - 4, -146, 48, 116, darker(colour, 0.06), 22)),
  ];
}

const sofa = (p) => [
  seating(p, 3, p.main),
  [
    at(-152, -104, cushion(p.accent, -8)),
    at(-92, -104, cushion(WHITE, 7), 0.8),
    at(150, -104, cushion(lighter(p.clay, 0.2), 8)),
  ],
];

const table = (p, half, height) => [
  shadow(half),
  legs(p, half - 26, height),
  box(-half, -height - 12, half * 2, 16, p.wood, 8),
];

export const livingRoom = (p) => [
  emptyRoom(p),
  [at(880, 470, windowOn(p, 270, 350)), at(880, FLOOR + 2, sunlight())],
  [
    at(300, 268, print(p, 'sun'), 1.1),
    at(440, 284, print(p, 'arches'), 0.85),
    at(562, 262, print(p, 'sardines'), 0.85),
  ],
  [at(470, 690, rug(p)), at(112, 625, floorLamp(p)), at(435, 640, sofa(p))],
  at(520, 722, [table(p, 125, 62), at(-42, -74, books(p)), at(52, -74, vase(p), 0.8)]),
  at(1062, 660, plant(p), 1.05),
];

export const readingCorner = (p) => [
  emptyRoom(p),
  [
    at(600, 480, windowOn(p, 330, 370)),
    at(600, 84, curtains(p, 190, 480)),
    at(600, 690, rug(p), 1.1),
    at(600, FLOOR + 2, sunlight()),
  ],
  [
    at(185, 230, shelf(p)),
    at(185, 345, [at(-50, 0, vase(p), 0.7), at(45, 0, books(p)), box(-120, 0, 240, 11, p.wood, 3)]),
  ],
  [at(1010, 290, print(p, 'sardines'), 1.1), at(915, 150, pendant(p.clay), 0.9)],
  at(340, 680, [seating(p, 1, p.main), at(0, -104, cushion(WHITE, -5))], 1.05),
  at(860, 680, [seating(p, 1, p.accent), at(0, -104, cushion(p.main, 5))], 1.05),
  at(600, 700, [table(p, 78, 104), at(-22, -116, books(p), 0.9), at(42, -116, vase(p), 0.7)]),
  at(1105, 650, plant(p), 0.85),
];
