import { books, cushion, legs, pendant, plant, print, rug, tableLamp } from './decor.js';
import { at, box, BRASS, darker, disc, faint, lighter, line, shadow, shape, times, WHITE } from './shapes.js';
import { curtains, emptyRoom, FLOOR, sunlight, windowOn } from './shell.js';

function bed(p, sleepers, cover) {
  const half = 50 + sleepers * 75;
  const across = (top, foot, colour) => {
    const spread = (y) => half + (y + 190) * 0.3;
    return shape(`M${-spread(top)} ${top}H${spread(top)}L${spread(foot)} ${foot}H${-spread(foot)}z`, colour);
  };
  const pillow = [
    box(-84, -256, 168, 80, '#EEE8DC', 26),
    box(-80, -246, 160, 70, WHITE, 26),
    at(0, -172, cushion(p.accent, 0), 0.72),
  ];
  return [
    [shadow(half + 70), legs(p, half + 6, 30)],
    box(-half - 8, -330, half * 2 + 16, 200, p.wood, 34),
    faint(
      0.14,
      times(half / 12.5 - 1, (i) => line(`M${-half + 25 + i * 25} -310v130`, WHITE, 4)),
    ),
    across(-190, -140, '#F3EEE4'),
    times(sleepers, (i) => at((i - (sleepers - 1) / 2) * 184, 0, pillow)),
    [across(-152, -84, lighter(cover, 0.12)), across(-160, -136, WHITE)],
    box(-half - 33, -92, half * 2 + 66, 70, cover, 12),
    faint(0.5, line(`M${-half - 30} -46H${half + 30}M${-half - 30} -56H${half + 30}`, WHITE, 3)),
  ];
}

const nightstand = (p) => [
  [shadow(58), legs(p, 34, 36), box(-52, -116, 104, 84, lighter(p.wood, 0.15), 8)],
  [line('M-42-74h84', darker(p.wood), 2), disc(0, -94, 5, BRASS), disc(0, -54, 5, BRASS)],
];

export const bedroom = (p) => [
  emptyRoom(p),
  [at(945, 460, windowOn(p, 240, 330)), at(945, 100, curtains(p, 140, 460)), at(945, FLOOR + 2, sunlight())],
  [at(355, 250, print(p, 'arches')), at(495, 250, print(p, 'sun')), at(430, 705, rug(p), 1.05)],
  at(135, 630, [nightstand(p), at(0, -116, tableLamp(p))]),
  [at(712, 630, [nightstand(p), at(0, -116, books(p))]), at(700, 350, pendant(p.clay), 0.85)],
  at(425, 700, bed(p, 2, p.main)),
  at(1110, 700, plant(p), 0.8),
];

export const twinRoom = (p) => [
  emptyRoom(p),
  [at(600, 400, windowOn(p, 250, 300)), at(600, 715, rug(p), 0.8), at(600, FLOOR + 2, sunlight())],
  [at(295, 245, print(p, 'sardines')), at(905, 245, print(p, 'sun'))],
  at(600, 630, [nightstand(p), at(0, -116, tableLamp(p), 0.85)]),
  [at(295, 695, bed(p, 1, p.main)), at(905, 695, bed(p, 1, p.clay))],
];
