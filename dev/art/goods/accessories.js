import { CREAM, fade, NAVY, WHITE } from '../colour.js';
import {
  at,
  downward,
  fill,
  oval,
  rounded,
  series,
  stroke,
  toward,
  trace,
  turned,
  within,
} from '../svg.js';
import { cylinder, dark, gleam, GOLD, metal, pale } from './finishes.js';

const STEEL = '#b9c2cf';

const bothSides = (...art) => [art, at(0, 0, [-1, 1], art)];

function sunglasses(colour, { pick }) {
  const frame = dark(colour, 0.35);
  const lens = pick([
    'M30-96Q34-130 110-130T198-100C196-30 164 0 110 0S30-50 30-96z',
    oval(108, -68, 80, 68),
  ]);
  return [
    fill(cylinder(pale(colour, 0.2)), rounded(-200, -96, 400, 96, 44)),
    stroke(dark(colour, 0.25), 3, 'M-198-52H198'),
    fill(metal(GOLD), rounded(-22, -60, 44, 16, 6)),
    at(
      0,
      -104,
      1,
      bothSides(
        stroke(dark(frame), 12, 'M206-110L120-206q-18-14-40 14'),
        fill(downward('#20263f', dark(colour, 0.15)), lens),
        within(lens, fill(fade(WHITE, 0.2), 'M110-150h40L70 10H30zM164-150h12L96 10H84z')),
        stroke(frame, 15, lens, 'M0-102q18 0 32 10M190-106l18-4'),
        fill(GOLD, oval(202, -109, 6, 3.5)),
      ),
    ),
  ];
}

const headphones = (colour) => [
  stroke(STEEL, 12, 'M-146-130C-190-450 190-450 146-130'),
  stroke(dark(colour, 0.45), 26, 'M-98-314Q0-396 98-314'),
  stroke(colour, 28, 'M-146-236C-120-420 120-420 146-236'),
  gleam(5, 'M-128-300Q-90-372-20-380'),
  bothSides(
    at(
      112,
      -98,
      1,
      turned(
        10,
        fill(cylinder(colour), rounded(-10, -80, 84, 160, 40)),
        fill(metal(GOLD), rounded(4, -86, 20, 172, 10)),
        fill(cylinder(dark(colour, 0.5)), rounded(-48, -96, 60, 192, 30)),
        gleam(5, 'M50-50q10 20 10 50'),
      ),
    ),
  ),
];

function watch(colour, { pick }) {
  const casing = pick([GOLD, STEEL]);
  const [dial, marks] = pick([
    [CREAM, NAVY],
    [NAVY, CREAM],
  ]);
  const ray = (degrees, from, to) =>
    trace([from, to].map((reach) => toward([0, -205], degrees, reach)));
  return [
    fill(
      downward(dark(colour, 0.45), colour, colour, dark(colour, 0.45)),
      rounded(-58, -410, 116, 410, 24),
    ),
    stroke(
      fade(CREAM, 0.6),
      2,
      series(28, (t) => `M-46 ${-394 + t * 370}v7m92 0v-7`),
    ),
    fill(metal(casing), rounded(-70, -326, 140, 242, 14), rounded(108, -221, 26, 32, 6)),
    fill(metal(casing), oval(0, -205, 118)),
    fill(dark(casing), oval(0, -205, 104)),
    fill(dial, oval(0, -205, 100)),
    stroke(
      marks,
      1.2,
      series(60, (_, i) => ray(i * 6, 89, 93)),
    ),
    stroke(
      casing,
      5,
      series(12, (_, i) => ray(i * 30, 75, 92)),
    ),
    stroke(marks, 6.5, ray(-146, 0, 52), ray(-32, 0, 76)),
    stroke('#e8553f', 2.5, ray(112, -18, 82)),
    fill(casing, oval(0, -205, 8)),
    fill(fade(WHITE, 0.13), 'M-94-171A100 100 0 0 1 50-292z'),
  ];
}

export const ACCESSORIES = { sunglasses, headphones, watch };
