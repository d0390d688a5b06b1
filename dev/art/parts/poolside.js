import { CREAM, fade, mix, WHITE } from '../colour.js';
import { at, fill, oval, stroke, within } from '../svg.js';
import { stillWater } from './water.js';

export const WATER = ['#0aa2d0', '#2fd0e2', '#b0f5f0'];

export const deckColour = ({ region }) => mix(region.sand, CREAM, 0.45);

export const swimRing = ({ lit, shade, shadow, accent, sway }) =>
  at(
    sway(12, 0.6),
    sway(2, 2),
    1,
    stroke(fade(WHITE, 0.5), 1.5, oval(0, 7, 62, 15), oval(0, 8, 82, 21)),
    fill(shadow, oval(8, 14, 46, 12)),
    stroke(shade(accent), 14, oval(0, 3, 36, 14)),
    stroke(lit(mix(accent, WHITE, 0.15)), 13, oval(0, -1, 36, 14)),
    stroke(fade(WHITE, 0.75), 3, 'M-36-7q8-9 26-10M-22 8q12 4 26 3'),
  );

/** Water inside `outline`, which mirrors what stands on `shore`. */
export const basin = (stage, outline, shore, mirrored) => [
  stroke(stage.lit(WHITE), 16, outline),
  within(
    outline,
    stillWater(stage, shore, mirrored, WATER),
    at(0, 3, 1, stroke(stage.shadow, 12, outline)),
  ),
];

export const ladder = ({ lit, shadow }) =>
  [
    [shadow, 5],
    [lit(WHITE), 0],
  ].map(([paint, shift]) =>
    at(
      shift,
      shift / 2,
      1,
      stroke(paint, 5, 'M0 0v-34c0-34 48-40 48-10v26M30 16v-34c0-34 48-40 48-10v26'),
    ),
  );
