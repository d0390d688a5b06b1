import { CREAM, fade, LAMP, mix, NAVY, WHITE } from '../colour.js';
import { fill, series, sideways, sliver, stroke, trace } from '../svg.js';

const ORANGE = '#f28c28';
const DECK = 19;

/**
 * A cruise ship with its bow at 0. It is laid out from the side, 800 long with heights upwards,
 * and `taper` turns it towards the viewer by shrinking what lies astern.
 */
export function liner(stage, taper) {
  const { lit, shade, light, pick, around, between, sway } = stage;
  const project = ([along, up]) => [along, -up].map((value) => value / (1 + (taper * along) / 800));
  const shape = (...points) => trace(points.map(project));
  const panel = (from, to, low, high, rake = 0) =>
    shape([from, low], [from + rake, high], [to, high], [to, low]);
  const row = (from, to, step, draw) => series((to - from) / step, (_, i) => draw(from + i * step));
  const stem = series(8, (t) => [52 * (1 - t ** 1.7) - 8, 92 * t]);
  const sheer = series(8, (t) => [-8 + 808 * t, 66 + 26 * (1 - t) ** 4]);
  const hull = pick([NAVY, NAVY, WHITE]);
  const glass = light.lamps ? LAMP : lit('#2a5d91');

  const deck = (_, i) => {
    const [from, to, low] = [104 + i * 22, 786 - i * 17, 66 + i * DECK];
    return [
      fill(
        sideways(lit(WHITE), lit(WHITE), mix(lit(WHITE), shade(WHITE), 0.6)),
        panel(from, to, low - 1, low + DECK, 14),
      ),
      fill(shade(WHITE), panel(from + 84, to, low + 13, low + 16.5)),
      fill(
        glass,
        panel(from + 6, from + 74, low + 7, low + 14, 5),
        row(from + 86, to - 4, 15, (x) => panel(x, x + 11, low + 5, low + 14)),
      ),
    ];
  };
  const funnel = (x) => [
    fill(
      sideways(lit(ORANGE), lit(ORANGE), shade(ORANGE)),
      shape([x, 160], [x + 20, 218], [x + 66, 215], [x + 68, 160]),
    ),
    fill(lit(NAVY), shape([x + 17, 209], [x + 21, 222], [x + 67, 219], [x + 66.5, 206])),
    fill(lit(CREAM), shape([x + 13, 198], [x + 15, 204], [x + 66.5, 201], [x + 66.8, 195])),
  ];
  const bunting = (t) => [t * 262, 94 + 116 * t ** 1.35];
  const length = project([800, 0])[0];
  const wash = (count, depth, reach) =>
    series(count, (t) =>
      sliver(
        between(70, length * reach) + sway(10, 2),
        1 + depth * t * t,
        between(30, 90),
        around(2.2, 1),
      ),
    );

  return [
    fill(
      fade(NAVY, 0.3),
      series(12, (t) =>
        sliver(around(length / 2 + 20, 30), 3 + t * 56, length * (0.52 - 0.2 * t), 5 - 3 * t),
      ),
    ),
    [430, 550].map(funnel),
    stroke(
      lit(WHITE),
      3.5,
      shape([250, 160], [262, 212]),
      shape([244, 184], [256, 184], [280, 160]),
    ),
    stroke(lit(WHITE), 0.8, shape(...series(12, bunting), [450, 216])),
    [ORANGE, CREAM].map((colour, i) =>
      fill(
        lit(colour),
        series(8, (t) => {
          const [x, y] = bunting(0.05 + t * 0.82 + i * 0.058);
          return shape([x, y], [x + 9, y + 4], [x + 7, y - 8]);
        }),
      ),
    ),
    fill(glass, panel(280, 410, 160, 172, 16)),
    series(5, deck),
    fill(
      sideways(lit(mix(hull, WHITE, 0.12)), lit(hull), shade(hull)),
      shape(...stem, ...sheer, [790, 0]),
    ),
    fill(stage.shadow, shape(...stem, [60, 56], [130, 24], [260, 0])),
    fill(lit('#d8452f'), panel(43, 791, 0, 8)),
    stroke(lit(ORANGE), 2.4, shape(...sheer.map(([x, y]) => [Math.max(x, 4) - 2, y - 9]))),
    fill(
      hull === NAVY && !light.lamps ? lit(CREAM) : glass,
      [26, 41].map((up) => row(170 - up, 780, 17, (x) => panel(x, x + 4.5, up, up + 4.5))),
    ),
    fill(
      lit(ORANGE),
      row(260, 720, 56, (x) =>
        shape([x, 77], [x + 8, 83], [x + 32, 83], [x + 40, 77], [x + 34, 69], [x + 6, 69]),
      ),
    ),
    fill(
      fade(lit(WHITE), 0.9),
      wash(26, 20, 1.25),
      `M14 4Q38 ${-24 + sway(3, 4)} 70-10T210 1Q110 12 14 4z`,
    ),
  ];
}
