import { mix, WHITE } from '../colour.js';
import { blade, fill, oval, series, sideways, stroke } from '../svg.js';

const glaze = ({ lit, shade }, colour) => sideways(lit(colour), lit(colour), shade(colour));

export const coffee = (stage) => [
  fill(stage.shadow, oval(7, 2, 32, 7)),
  fill(stage.lit(WHITE), oval(0, -1, 29, 7)),
  stroke(stage.shade(stage.accent), 4, 'M17-24c16-2 14 16-3 15'),
  fill(glaze(stage, stage.accent), 'M-20-29H20C20 6-20 6-20-29z'),
  fill(stage.lit(WHITE), oval(0, -29, 20, 5.5)),
  fill(stage.lit('#6b3d22'), oval(0, -28.5, 16, 3.6)),
];

export function fruitBowl(stage) {
  const { lit, shadow, region } = stage;
  const fruit = [
    [-12, -62, '#f9d23c'],
    [16, -58, '#e8503a'],
    [-32, -42, '#f7941f'],
    [32, -41, '#f9d23c'],
    [0, -40, '#f7941f'],
  ];
  return [
    fill(shadow, oval(16, 1, 50, 8)),
    fill(lit(region.leaf), blade([2, -68], -60, 36), blade([-24, -56], -150, 36)),
    fruit.map(([x, y, colour]) => [
      fill(lit(colour), oval(x, y, 17)),
      fill(lit(mix(colour, WHITE, 0.45)), oval(x - 6, y - 7, 5, 4)),
    ]),
    fill(glaze(stage, region.sea[0]), 'M-58-36H58Q50-8 20-4v5H-20v-5Q-50-8-58-36z'),
    fill(
      lit(WHITE),
      series(7, (t) => oval(-39 + t * 78, -25, 3)),
    ),
  ];
}

const MEALS = [
  ({ lit }) => [
    fill(lit('#e99a5b'), 'M-52-8Q-14-38 30-12l22-12-4 15 6 12-24-6Q-14 12-52-8z'),
    stroke(lit('#9a5229'), 2.5, 'M-22-18l-5 15M-8-19l-5 17M6-17l-5 14M-40-10h.1'),
  ],
  ({ lit, around }) => [
    fill(lit('#f5c95f'), 'M-46-3C-36-42 36-42 46-3Q0 12-46-3z'),
    stroke(
      lit('#dc9f36'),
      1.8,
      series(9, () => `M${around(-10, 24)} ${around(-8, 8)}q10-10 22 0`),
    ),
    fill(
      lit('#d9402b'),
      series(7, () => oval(around(0, 16), around(-27, 4), 8, 5)),
    ),
  ],
];

export function dish(stage, course) {
  const { lit, shadow, around, region } = stage;
  return [
    fill(shadow, oval(7, 5, 80, 19)),
    fill(lit(region.sea[0]), oval(0, 0, 78, 20)),
    fill(lit(WHITE), oval(0, -1, 71, 17)),
    MEALS[course](stage),
    fill(
      lit('#4da343'),
      series(7, () => blade([around(-36, 10), around(5, 3)], around(-90, 110), 18, 44)),
    ),
    fill(lit('#e2432f'), oval(-14, 7, 6, 5), oval(0, 9, 5, 4)),
    fill(lit('#fbdc45'), 'M18 2h28c-2 14-26 14-28 0z'),
  ];
}
