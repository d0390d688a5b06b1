import { CREAM, fade, WHITE } from '../colour.js';
import { at, box, fill, oval, rounded, series, stroke, turned, within } from '../svg.js';
import { cylinder, dark, emblem, gleam, GOLD, metal, pale } from './finishes.js';

const FLAVOURS = ['#ee4d5a', '#f9c531', '#67bd5b', '#f7902f', '#a567c9'];

function chocolate(colour, { pick }) {
  const cocoa = pick(['#7a4526', '#552d1c']);
  const piece = (x, y) => [
    fill(dark(cocoa, 0.35), box(x, y, 64, 64)),
    fill(pale(cocoa, 0.2), `M${x + 2} ${y + 2}h60l-60 60z`),
    fill(cocoa, box(x + 10, y + 10, 44, 44)),
  ];
  return [
    at(
      -24,
      0,
      1,
      series(9, (_, i) => piece(-96 + (i % 3) * 64, -400 + Math.floor(i / 3) * 64)),
      fill(metal(GOLD), 'M-104-220v-72l34 18 30-14 36 26 34-12 34 20 40-10v44z'),
      fill(cylinder(colour), rounded(-106, -236, 212, 236, 6)),
      stroke(GOLD, 2.5, box(-90, -220, 180, 204)),
      fill(CREAM, oval(0, -118, 58)),
      emblem(cocoa, 0, -120, 1.2),
    ),
    at(100, 0, 1, piece(44, -64), at(-18, -88, 1, turned(28, piece(14, -8)))),
  ];
}

const bonbon = (colour) => [
  fill(pale(colour, 0.3), 'M-24 0l-40-26 6 26-6 26zM24 0l40-26-6 26 6 26z'),
  fill(cylinder(colour), oval(0, 0, 36, 27)),
  gleam(5, 'M-14-21q-10 21 0 42M8-23q-10 23 0 46'),
];

function sweets(colour, { around, pick }) {
  const window = oval(0, -140, 92, 84);
  const drop = (_, i) => {
    const [x, y] = [around(-90 + (i % 6) * 36, 8), around(-204 + Math.floor(i / 6) * 34, 8)];
    return [
      fill(cylinder(pick(FLAVOURS)), oval(x, y, 22)),
      fill(fade(WHITE, 0.6), oval(x - 7, y - 8, 6, 4)),
    ];
  };
  return [
    fill(cylinder(colour), 'M-136-370H136Q124-310 140-200T128 0H-128Q-156-90-140-200T-136-370z'),
    fill(dark(colour, 0.18), rounded(-140, -382, 280, 34, 5)),
    stroke(
      fade(WHITE, 0.3),
      2,
      series(28, (t) => `M${-132 + t * 264}-377v24`),
    ),
    within(window, fill(CREAM, window), series(30, drop)),
    stroke(CREAM, 9, window),
    emblem(CREAM, 0, -286, 1.2),
    gleam(8, 'M-112-310q0 50-8 110'),
    at(140, -24, 1, turned(-10, bonbon(FLAVOURS[0]))),
    at(-140, -16, 0.85, turned(8, bonbon(FLAVOURS[1]))),
  ];
}

export const TREATS = { chocolate, sweets };
