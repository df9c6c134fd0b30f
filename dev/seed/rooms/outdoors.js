import {
  at,
  box,
  darker,
  disc,
  faint,
  HEIGHT,
  lighter,
  line,
  mix,
  oval,
  scatter,
  shape,
  times,
  wash,
  WHITE,
  WIDTH,
} from './shapes.js';

const HORIZON = 420;
const FACADES = ['#FBF3E4', '#F3CE7E', '#FBF3E4', '#EFB4A2', '#BBD5DE', '#F7E5C8'];
const ROOF = '#CF6742';

const cloud = () =>
  faint(0.75, shape('M-90 0a26 26 0 0 1 28-34a42 42 0 0 1 78-14a32 32 0 0 1 50 20a15 15 0 0 1 8 28z', WHITE));
const gull = () => line('M-18 0q10-11 18 1q8-12 18-1', WHITE, 4);

const sky = (p) => [
  wash(0, 0, WIDTH, HORIZON + 1, p.sky),
  faint(0.25, [disc(690, 230, 104, p.sun), disc(690, 230, 78, p.sun)]),
  disc(690, 230, 54, p.sun),
  [at(450, 170, cloud()), at(1000, 250, cloud(), 0.8), at(130, 270, cloud(), 0.7)],
  [at(850, 130, gull()), at(905, 160, gull(), 0.7)],
  shape(`M0 ${HORIZON + 1}v-50q150-50 320-8t330 22t290-30t260 16v50z`, p.hills),
];

const water = (p) => [
  wash(0, HORIZON, WIDTH, HEIGHT - HORIZON, p.water),
  faint(
    0.55,
    times(6, (i) => box(650 - i * 5 + (i % 2) * 22, 432 + i * 19, 62 + i * 9, 5, p.sun, 3)),
  ),
  faint(
    0.22,
    times(34, (i) => box(scatter(i) * WIDTH, 445 + i * 10, 36 + i * 2, 4, WHITE, 2)),
  ),
];

const sailboat = (p) => [
  faint(0.15, oval(0, 5, 76, 7, '#10304A')),
  shape('M-4-28v-150q-20 90-66 150z', WHITE),
  shape('M5-28v-132q46 60 52 132z', lighter(p.accent, 0.45)),
  shape('M-74-21h146q-10 23-34 23h-82q-22 0-30-23z', darker(p.main)),
];

function house(seed) {
  const facade = FACADES[Math.floor(scatter(seed) * FACADES.length)];
  return [
    box(-56, 0, 112, 260, facade),
    box(36, 0, 20, 260, darker(facade, 0.1)),
    box(-56, 0, 112, 7, darker(facade, 0.18)),
    shape('M-64 0l24-34h80l24 34z', mix(ROOF, '#E9965F', scatter(seed + 5))),
    times(9, (i) => box(-43 + (i % 3) * 27, 22 + Math.floor(i / 3) * 42, 14, 24, '#55657C', 3)),
  ];
}

const dome = () => [
  [box(-70, 0, 140, 200, '#F1E8D8'), box(-46, -52, 92, 54, WHITE), box(-8, -128, 16, 34, WHITE, 7)],
  shape('M-50-50a50 54 0 0 1 100 0z', '#EADFCB'),
  times(3, (i) => box(-31 + i * 25, -40, 12, 28, '#7C8AA0', 6)),
];

const street = (row, y, scale) =>
  times(Math.ceil(12 / scale), (i) =>
    at(i * 108 * scale, y + scatter(i + row * 17) * 56, house(i + row * 31), scale),
  );

export const lemonTree = (p) => [
  line('M0 0v-150m0 60l-34-50m34 30l30-44', '#7A583C', 13),
  [disc(-58, -178, 62, darker(p.leaf)), disc(58, -184, 64, p.leaf), disc(-4, -236, 72, lighter(p.leaf, 0.1))],
  times(11, (i) =>
    oval(Math.cos(i * 2.4) * (26 + i * 7), -205 + Math.sin(i * 2.4) * (22 + i * 5), 9, 11, '#F7D43F'),
  ),
];

function bridge() {
  const red = '#C8503F';
  const hanger = (i) => line(`M${430 + i * 40} 390V${370 - 170 * ((i - 7) / 7) ** 2}`, red, 2);
  const tower = [
    line('M-11 0v-270M11 0v-270', red, 8),
    times(5, (i) => line(`M-11 ${-260 + i * 36}l22 30m0-30l-22 30`, red, 3)),
  ];
  return [
    line('M0 386q290-20 430-186q280 340 560 0q90 130 210 166', red, 5),
    times(15, hanger),
    box(0, 386, WIDTH, 14, darker(red, 0.1)),
    [at(430, 466, tower), at(990, 466, tower)],
  ];
}

const OUTLOOKS = {
  harbour: (p) => [
    water(p),
    times(4, (i) => at(30 + i * 66, 330 + i * 16 + (i % 2) * 14, house(i + 2), 0.6)),
    [box(0, 480, 372, 76, '#D9C7A8', 6), box(0, 540, 372, 16, '#B39F80')],
    at(325, 482, [
      shape('M-22 0l8-130h28l8 130z', WHITE),
      box(-19, -70, 38, 24, ROOF),
      box(-11, -152, 22, 22, p.sun),
      shape('M-19-150l19-20l19 20z', ROOF),
    ]),
    [at(530, 560, sailboat(p)), at(790, 470, sailboat(p), 0.45), at(960, 620, sailboat(p), 1.2)],
  ],
  rooftops: (p) => [
    water(p),
    at(500, 430, dome()),
    street(0, 478, 0.62),
    times(7, (i) => disc(70 + i * 190, 585, 44, p.leaf)),
    street(1, 580, 0.85),
    street(2, 700, 1.15),
  ],
  bridge: (p) => [water(p), bridge(), at(600, 610, sailboat(p), 0.75), at(220, 530, sailboat(p), 0.45)],
  garden: (p) => [
    wash(0, HORIZON, WIDTH, HEIGHT - HORIZON, ['#A9CD84', '#74AB66']),
    times(13, (i) => disc(i * 100, 420 - scatter(i) * 36, 72, lighter(p.leaf, 0.3 + scatter(i + 4) * 0.15))),
    [box(0, 430, WIDTH, 110, '#F8F0DF'), box(0, 422, WIDTH, 14, ROOF)],
    shape('M690 540v-56a36 36 0 0 1 72 0v56z', p.main),
    times(5, (i) => oval(724 - i * i * 5, 566 + i * 50, 40 + i * 11, 11 + i * 2, '#EBDFC6')),
    [at(510, 620, lemonTree(p), 1.15), at(980, 600, lemonTree(p)), at(170, 585, lemonTree(p), 0.8)],
    times(44, (i) => disc(scatter(i) * WIDTH, 570 + scatter(i + 50) * 220, 5, i % 3 ? WHITE : p.accent)),
  ],
};

/** What the home looks out on, filling the whole picture. */
export const outlook = (p) => [sky(p), OUTLOOKS[p.outlook](p)];
