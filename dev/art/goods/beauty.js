import { CREAM, fade, WHITE } from '../colour.js';
import { at, blade, box, downward, fill, oval, rounded, series, stroke } from '../svg.js';
import { cylinder, dark, emblem, gleam, GOLD, metal, pale } from './finishes.js';

const leaves = (x) =>
  ['#6fa585', '#93c2a0', '#5b9474'].map((green, i) =>
    fill(green, blade([x, -4], -72 + i * 26, 170 - i * 26, 22)),
  );

function perfume(colour, { pick }) {
  const flask = pick([
    rounded(-120, -260, 240, 260, 26),
    'M-66 0C-190-60-160-260 0-260S190-60 66 0z',
    'M-76 0L-140-170-70-260H70l70 90L76 0z',
  ]);
  return [
    fill(metal(GOLD), box(-28, -292, 56, 38)),
    fill(
      pick([metal(GOLD), cylinder(dark(colour, 0.6))]),
      pick([rounded(-50, -370, 100, 82, 12), oval(0, -332, 48)]),
    ),
    fill(cylinder(pale(colour, 0.62)), flask),
    at(0, -26, [0.85, 0.8], fill(downward(pale(colour, 0.3), colour), flask)),
    stroke(fade(WHITE, 0.45), 4, 'M0-254V-40'),
    stroke(fade(WHITE, 0.8), 3, flask),
    fill(CREAM, rounded(-52, -172, 104, 84, 6)),
    stroke(GOLD, 2, box(-45, -165, 90, 70)),
    emblem(GOLD, 0, -130, 0.9),
    gleam(9, 'M-78-190Q-92-150-76-90'),
  ];
}

const jar = (colour, { pick }) => [
  leaves(120),
  fill(dark(colour), box(-136, -184, 272, 24)),
  fill(cylinder(pale(colour, 0.3)), rounded(-156, -172, 312, 172, 36)),
  fill(pick([metal(GOLD), cylinder(WHITE)]), rounded(-152, -256, 304, 78, 14)),
  fill(cylinder(CREAM), box(-156, -130, 312, 86)),
  emblem(colour, 0, -86, 1.2),
  gleam(10, 'M-124-146V-30'),
];

const tube = (colour) => [
  leaves(40),
  fill(cylinder(colour), rounded(-58, -76, 116, 76, 12)),
  fill(cylinder(CREAM), 'M-98-390H98Q84-200 58-78H-58Q-84-200-98-390z'),
  fill(cylinder(colour), 'M-78-196Q-36-226 0-196T78-196L58-80H-58z'),
  fill(cylinder(colour), rounded(-100, -408, 200, 26, 4)),
  stroke(
    fade(WHITE, 0.4),
    2,
    series(20, (t) => `M${-92 + t * 184}-404v18`),
  ),
  emblem(colour, 0, -290, 1.3),
  fill(dark(colour, 0.2), rounded(-24, -44, 48, 12, 6)),
  gleam(7, 'M-56-186l12 84'),
];

export const BEAUTY = { perfume, jar, tube };
