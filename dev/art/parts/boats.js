import { CREAM, fade, LAMP, NAVY, WHITE, WOOD } from '../colour.js';
import { at, box, fill, oval, series, sideways, sliver, stroke, turned } from '../svg.js';

/** Rocks a boat on its own broken reflection. */
function afloat({ around, sway, lit }, half, ...art) {
  const mirror = (top, width) =>
    series(4, (t) => sliver(around(0, 7), top + t * 13, width * (1 - t * 0.4), 2));
  return [
    fill(fade(NAVY, 0.35), mirror(2, half)),
    fill(fade(lit(WHITE), 0.35), mirror(20, half * 0.55)),
    turned(sway(1.8, 1.5), art),
    fill(fade(lit(WHITE), 0.85), sliver(-8, 0.5, half * 1.25, 1.6)),
  ];
}

export function sailboat(stage, x, y, size) {
  const { lit, shade, pick, accent, time } = stage;
  return at(
    x + time * 9 * size,
    y,
    size,
    afloat(
      stage,
      48,
      fill(sideways(lit(WHITE), lit(WHITE), shade(WHITE)), 'M0-138Q-34-84-48-22H0z'),
      fill(lit(pick([accent, CREAM])), 'M4-126Q46-74 54-18Q28-26 7-20Q16-70 4-126z'),
      fill(lit(accent), 'M-37-60H0v9H-40z'),
      stroke(shade(WOOD), 2, 'M1-142V-12M1-21H-49'),
      fill(lit(CREAM), 'M-24-11l3-7h28l9 7z'),
      fill(lit(pick([NAVY, CREAM])), 'M-52-11L60-15Q52-4 40 1H-44z'),
    ),
  );
}

export function fishingBoat(stage) {
  const { lit, shade, shadow, pick, region, light } = stage;
  const colour = pick(region.accents);
  const [hull, strake] = pick([
    [colour, CREAM],
    [CREAM, colour],
  ]);
  return afloat(
    stage,
    72,
    stroke(shade(WOOD), 2.6, 'M22-24V-112M22-48L-16-88'),
    stroke(fade(shade(WOOD), 0.7), 0.8, 'M82-42L22-108-70-30'),
    fill(lit(colour), 'M22-113l-20 5 20 6z', box(-50, -66, 52, 5)),
    fill(lit(CREAM), box(-45, -61, 42, 40)),
    fill(shade(CREAM), box(-14, -61, 11, 40), box(-45, -61, 42, 3)),
    fill(light.lamps ? LAMP : lit(NAVY), box(-40, -54, 9, 12), box(-27, -54, 9, 12)),
    fill(lit(hull), 'M-76-30Q0-16 84-44Q78-14 58 1H-62Q-74-10-76-30z'),
    fill(lit(strake), 'M-76-30Q0-16 84-44l-2 9Q0-8-75-22z'),
    fill(shadow, 'M-71-11Q0 0 73-16Q67-6 58 1H-62z'),
    stroke(lit(WOOD), 2.4, 'M-77-30Q0-16 84-44l2-7'),
    fill(
      lit('#f28c28'),
      [-40, -8, 26].map((x) => oval(x, -16 - x / 14, 3.6, 5.5)),
    ),
  );
}
