import { fade } from '../colour.js';
import { diceFor } from '../dice.js';
import { at, box, fill, outward, oval, picture } from '../svg.js';
import { ACCESSORIES } from './accessories.js';
import { BEAUTY } from './beauty.js';
import { DRINKS } from './drinks.js';
import { dark, pale } from './finishes.js';
import { TOYS } from './toys.js';
import { TREATS } from './treats.js';

const SIZE = 600;
const COLOURS = ['#e2607f', '#2b9aa0', '#ee9433', '#7f68c4', '#3577c4', '#d9523f', '#4f9f6c'];

export const SHAPES = { ...BEAUTY, ...TREATS, ...ACCESSORIES, ...TOYS, ...DRINKS };

export function drawGoods(shape, seed) {
  const colour = COLOURS[(seed + Object.keys(SHAPES).indexOf(shape) * 2) % COLOURS.length];
  const shadow = dark(colour, 0.6);
  return picture(
    SIZE,
    SIZE,
    fill(pale(colour, 0.8), box(0, 0, SIZE, SIZE)),
    fill(pale(colour, 0.89), oval(300, 290, 226)),
    fill(pale(colour, 0.7), box(0, 460, SIZE, 140)),
    fill(outward(fade(shadow, 0.4), fade(shadow, 0)), oval(320, 514, 220, 24)),
    at(300, 512, 1, SHAPES[shape](colour, diceFor(shape, seed))),
  );
}
