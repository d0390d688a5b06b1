import { CREAM, fade, LAMP, mix, NAVY, WHITE, WOOD } from '../colour.js';
import { band, LEFT, RIGHT } from '../stage.js';
import { at, box, downward, fill, outward, oval, series, sliver, stroke, turned } from '../svg.js';

export function parasol({ lit, shade, shadow, around, accent, light }, colour = accent) {
  if (light.sunSize === 0) return false;
  const ribs = [-84, -68, -42, -14, 14, 42, 68, 84];
  const hem = (x) => -116 - (x / 84) ** 2 * 7;
  const gore = (from, to) =>
    `M0-162Q${from * 0.7}-158 ${from} ${hem(from)}Q${(from + to) / 2} ${hem((from + to) / 2) + 11} ${to} ${hem(to)}Q${to * 0.7}-158 0-162z`;
  return [
    fill(shadow, oval(34, 4, 84, 11)),
    turned(
      around(-5, 5),
      fill(shade(colour), oval(0, -119, 81, 12)),
      stroke(shade(WOOD), 3.5, 'M0 0V-168'),
      ribs.slice(1).map((to, i) => fill(lit(i % 2 ? CREAM : colour), gore(ribs[i], to))),
      fill(shadow, gore(42, 68), gore(68, 84)),
    ),
  ];
}

const lounger = ({ lit, shade, shadow }, colour) => [
  fill(shadow, 'M-46 2l20-12H72L56 2z'),
  stroke(shade(WOOD), 3.5, 'M-46-12V0M24-12V0M42-20V-8M50-40l-6 20'),
  stroke(lit(WOOD), 4, 'M-54-12H12L38-40'),
  fill(lit(mix(colour, CREAM, 0.15)), 'M-55-14l18-11H26L10-14z'),
  fill(mix(lit(colour), shade(colour), 0.35), 'M10-14L36-42l17-10L26-25z'),
  fill(lit(WHITE), 'M-32-8v-6l18-11H2L-16-14v6z'),
  stroke(lit(WHITE), 6, 'M33-41l11-7'),
];

export const sunbeds = (stage, colour = stage.accent) => [
  parasol(stage, colour),
  at(-62, 12, 0.95, lounger(stage, colour)),
  at(58, 22, 1, lounger(stage, colour)),
];

/** A deckchair seen from behind, with a straw hat showing over it. */
export const deckchair = ({ lit, shade, shadow }, colour) => [
  fill(shadow, 'M-44-8H46l70 34H10z'),
  stroke(shade(WOOD), 5, 'M-36-22l-8-44M36-22l8-44M-36-26H36'),
  fill(lit('#f6d98a'), oval(2, -132, 34, 10), oval(2, -142, 16, 15)),
  stroke(lit(NAVY), 5, 'M-12-137q14 7 28 0'),
  series(7, (t, i) =>
    fill(
      downward(...[lit, lit, shade].map((tone) => tone(i % 2 ? WHITE : colour))),
      `M${-38 + t * 65}-124h11.500L${-22 + t * 53}-36h-9.500z`,
    ),
  ),
  stroke(lit(WOOD), 6, 'M-42-128L-48 0M42-128L48 0M-42-124H42M-46-14H46'),
];

export const chair = ({ lit, shade, shadow, accent }) => [
  fill(shadow, sliver(24, 0, 84, 8)),
  stroke(shade(accent), 7, 'M-22-8l2-88M52-8L46-96l14-112'),
  stroke(
    lit(accent),
    7,
    'M-44 0l4-92M34 0L28-92l14-112M-41-38H30',
    [0, 1, 2].map((i) => `M${41 - i * 3.5} ${-194 + i * 30}l18-5`),
  ),
  fill(lit('#ecc681'), 'M-48-92l24-14H50l-16 14v9H-48z'),
  fill(shade('#ecc681'), 'M-48-91H34l16-15v9l-16 15H-48z'),
];

export const glow = ({ light }, x, y, radius) =>
  light.lamps && fill(outward(fade(LAMP, 0.8), fade(LAMP, 0.2), fade(LAMP, 0)), oval(x, y, radius));

export const streetLamp = (stage) => [
  glow(stage, 0, -176, 60),
  fill(stage.light.lamps ? LAMP : stage.lit('#fdf0c8'), 'M-7-162l-5-26h24l-5 26z'),
  fill(stage.shade(NAVY), 'M-8 0l4-34 2-124-6-5H8l-6 5 2 124L8 0zM-16-187L0-202l16 15z'),
  stroke(stage.shade(NAVY), 1.5, 'M-7-162l-5-26M7-162l5-26M0-162v-46'),
];

/** A railing from edge to edge: stone balusters in the south, and wood elsewhere. */
export function balustrade({ lit, shade, shadow, region }, foot) {
  const colour = region.palms ? CREAM : '#d39a62';
  const posts = series(30, (t) => LEFT + t * (RIGHT - LEFT));
  const post = (x) =>
    region.palms
      ? `M${x - 7} ${foot - 8}c-16-34 8-46 1-82h12c-7 36 17 48 1 82z`
      : box(x - 6, foot - 90, 12, 82);
  return [
    fill(
      shadow,
      posts.map((x) => `M${x - 7} ${foot}h14l46 40h-18z`),
      band(foot + 40, foot + 49),
    ),
    fill(
      shade(colour),
      posts.map((x) => post(x + 4)),
      band(foot - 92, foot - 85),
    ),
    fill(
      lit(colour),
      posts.map((x) => post(x - 1)),
      band(foot - 104, foot - 91),
      band(foot - 10, foot),
    ),
  ];
}

/** A tiled floor from `top` down, in perspective. */
export const paving = ({ lit, shade }, colour, top) => [
  fill(lit(colour), band(top)),
  stroke(
    fade(shade(colour), 0.35),
    1.5,
    series(21, (t) => `M${540 + (t - 0.5) * 1300} ${top}l${(t - 0.5) * 1900} 330`),
    series(7, (t) => `M${LEFT} ${top + 14 + 300 * t ** 1.6}H${RIGHT}`),
  ),
];
