import { CREAM } from '../colour.js';
import { at, blade, box, fill, oval, rounded, stroke } from '../svg.js';
import { cylinder, dark, emblem, gleam, GOLD, metal, pale } from './finishes.js';

const HIGH_SHOULDERS =
  'M-19-430h38v104C19-300 58-304 58-250V-12Q58 0 46 0H-46Q-58 0-58-12V-250C-58-304-19-300-19-326z';
const SLOPING =
  'M-18-430h36v70C20-290 62-260 62-186V-14Q62 0 48 0H-48Q-62 0-62-14V-186C-62-260-20-290-18-360z';

const vineyardLabel = (colour, half) => [
  fill(cylinder(CREAM), box(-half, -180, half * 2, 136)),
  fill(GOLD, oval(12, -138, 17), box(-half, -56, half * 2, 4)),
  fill(pale(colour, 0.35), 'M-42-112q22-28 46-6t38-4v46h-84z'),
  fill(dark(colour, 0.2), 'M-42-90q30 6 48-8t36-2v28h-84z'),
];

const grapes = (colour) =>
  at(
    118,
    0,
    1,
    fill('#5f9a58', blade([2, -88], -24, 70, 46)),
    [
      [0, -76],
      [-18, -48],
      [16, -48],
      [46, -42],
      [-34, -17],
      [0, -17],
      [34, -17],
      [66, -16],
    ].map(([x, y]) => fill(cylinder(colour), oval(x, y, 18))),
  );

const wine = (outline, half, glass, grape) => (colour) => [
  grapes(grape),
  fill(cylinder(glass), outline),
  fill(cylinder(dark(colour, 0.15)), rounded(-21, -434, 42, 78, 4)),
  fill(metal(GOLD), box(-21, -366, 42, 6)),
  gleam(7, 'M-34-236q-8 20-8 44'),
  vineyardLabel(colour, half),
];

const sparkling = (colour, { around }) => [
  at(
    -40,
    0,
    [1.1, 1],
    fill(cylinder('#1f4a35'), SLOPING),
    fill(
      metal(GOLD),
      'M-19-410h38v50Q21-322 36-284L0-262-36-284Q-21-322-19-360z',
      rounded(-25, -440, 50, 40, 15),
    ),
    stroke(colour, 12, 'M-31-286L0-264l31-22'),
    fill(metal(GOLD), oval(0, -262, 16), oval(0, -110, 52, 60)),
    fill(CREAM, oval(0, -110, 46, 54)),
    emblem(colour, 0, -112, 1),
    gleam(6, 'M-38-230q-10 24-10 50'),
  ),
  fill(
    '#ffffffb0',
    'M80-280h60C150-170 132-126 114-112V-12l32 12H74l32-12V-112C88-126 70-170 80-280z',
  ),
  fill(cylinder('#f5d77d'), 'M82-246h56C140-170 128-132 110-120C92-132 80-170 82-246z'),
  fill(
    CREAM,
    [-232, -214, -196, -178, -160, -144].map((y) => oval(around(110, 13), y, 2.6)),
  ),
];

function spirits(colour, { pick }) {
  const flask =
    'M-24-370h48v56C24-290 96-296 96-244V-18Q96 0 78 0H-78Q-96 0-96-18V-244C-96-296-24-290-24-314z';
  const liquid = pick(['#cf7a22', '#a9541c', '#dd9a35']);
  return [
    fill(cylinder(pale(liquid, 0.62)), flask),
    fill(cylinder(liquid), rounded(-87, -262, 174, 240, 16)),
    fill(cylinder(dark(colour, 0.5)), rounded(-31, -412, 62, 52, 7)),
    fill(metal(GOLD), box(-25, -348, 50, 16)),
    fill(dark(colour, 0.45), rounded(-62, -218, 124, 156, 10)),
    stroke(GOLD, 2.5, rounded(-53, -209, 106, 138, 6), 'M-26-104h52'),
    emblem(GOLD, 0, -154, 1.15),
    gleam(8, 'M-76-240V-44'),
  ];
}

function beer(colour) {
  const bottle = [
    fill(
      cylinder('#7a3f16'),
      'M-17-390h34L26-280C30-250 54-246 54-206V-14Q54 0 40 0H-40Q-54 0-54-14V-206C-54-246-30-250-26-280z',
    ),
    fill(metal(GOLD), 'M-19-404h38l4 18h-46z'),
    fill(cylinder(colour), box(-54, -176, 108, 126), 'M-22-340h44l4 46h-52z'),
    fill(CREAM, oval(0, -113, 40, 46)),
    emblem(GOLD, 0, -115, 0.95),
    gleam(6, 'M-24-244q-16 16-16 50'),
  ];
  return [[-104, 104].map((x) => at(x, -8, 0.9, bottle)), bottle];
}

export const DRINKS = {
  'red-wine': wine(HIGH_SHOULDERS, 58, '#3d1526', '#6b2d63'),
  'white-wine': wine(SLOPING, 62, '#cfcb6a', '#b9d065'),
  sparkling,
  spirits,
  beer,
};
