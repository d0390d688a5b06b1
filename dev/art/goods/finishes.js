import { fade, mix, WHITE } from '../colour.js';
import { at, oval, series, sideways, stroke, toward } from '../svg.js';

export const GOLD = '#dcae55';

export const pale = (colour, share = 0.4) => mix(colour, WHITE, share);
export const dark = (colour, share = 0.3) => mix(colour, '#231638', share);

export const cylinder = (colour) =>
  sideways(dark(colour, 0.06), pale(colour, 0.2), colour, dark(colour, 0.08), dark(colour, 0.24));
export const metal = (colour) =>
  sideways(dark(colour, 0.12), pale(colour, 0.7), colour, dark(colour), colour);

export const gleam = (width, outline) => stroke(fade(WHITE, 0.5), width, outline);

/** The ornament that stands where a brand would. */
export const emblem = (colour, x, y, size) =>
  at(
    x,
    y,
    size,
    stroke(
      colour,
      2.5,
      series(6, (_, i) => oval(...toward([0, 0], i * 60, 13), 13)),
    ),
  );
