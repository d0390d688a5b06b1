// Things as a bird sees them.
import { CREAM, mix, sunlit, WHITE, WOOD } from '../colour.js';
import { at, box, fill, oval, rounded, series, stroke, toward, trace, turned } from '../svg.js';
import { fronds } from './palms.js';
import { SKINS } from './people.js';
import { foliage } from './trees.js';

export function parasolTop({ lit, shadow, between }, colour) {
  const turn = between(0, 60);
  const rim = series(13, (t) => toward([0, 0], turn + t * 360, 58));
  const gores = (indexes) => indexes.map((i) => trace([[0, 0], rim[i], rim[i + 1]]));
  return [
    at(26, 20, 1, fill(shadow, trace(rim))),
    fill(lit(WHITE), trace(rim)),
    fill(lit(colour), gores([0, 2, 4, 6, 8, 10])),
    fill(`${shadow.slice(0, 7)}1c`, gores([10, 11, 0, 1, 2, 3])),
    fill(lit(WOOD), oval(0, 0, 3.5)),
  ];
}

function sunbather({ lit, pick, region }) {
  const skin = lit(pick(SKINS));
  return [
    stroke(skin, 5.5, 'M-4 4l-2 18 1 17M4 4l4 17-3 17'),
    stroke(skin, 4, 'M-7-21l-9-9 11-8M7-21l6 12 1 13'),
    fill(skin, rounded(-8, -25, 16, 28, 5)),
    fill(lit(pick(region.accents)), 'M-7.500-19H7.500L6-7l2 9-8 7-8-7 2-9z'),
    fill(lit(pick(['#5b3a26', '#e3b657'])), oval(0, -33, 7)),
    fill(skin, oval(0, -30.5, 5, 6)),
  ];
}

export const towel = (stage, colour) => [
  fill(stage.shadow, rounded(-15, -43, 42, 96, 5)),
  fill(stage.lit(WHITE), rounded(-21, -48, 42, 96, 5)),
  fill(
    stage.lit(mix(colour, WHITE, 0.25)),
    [-42, -33, 28, 37].map((y) => box(-21, y, 42, 5)),
  ),
  stage.chance(0.6) && sunbather(stage),
];

export const floater = (stage) => [
  stroke(stage.shadow, 15, oval(18, 20, 24)),
  stroke('#ffffff55', 2, oval(0, 0, 44), oval(0, 0, 58)),
  stroke(stage.lit(stage.pick(['#ff7d96', '#ffd043', '#ff9345'])), 17, oval(0, 0, 24)),
  stroke('#ffffff99', 3, 'M-26-6A27 27 0 0 1-8-26'),
  turned(stage.between(0, 360), at(0, 4, 1, sunbather(stage))),
];

export function dinghy({ lit, shade, shadow, accent, around }) {
  const hull = 'M0-86C34-50 34 20 24 66H-24C-34 20-34-50 0-86z';
  const heading = around(30, 40);
  return [
    at(26, 28, 1, turned(heading, fill(shadow, hull))),
    turned(
      heading,
      fill(lit(CREAM), hull),
      at(0, 0, [0.8, 0.88], fill(shade('#e3ab6b'), hull)),
      fill(lit('#e3ab6b'), box(-22, -14, 44, 12), box(-22, 22, 44, 12)),
      fill(lit(accent), 'M0-76Q14-60 19-38H-19Q-14-60 0-76z', rounded(-7, 58, 14, 20, 4)),
    ),
  ];
}

export function treetop(stage) {
  const {
    lit,
    shade,
    shadow,
    region: { leaf, palms },
  } = stage;
  if (!palms)
    return [
      fill(shadow, oval(30, 26, 128)),
      [
        [40, 30, 78, 74],
        [-46, 26, 70, 66],
        [0, -40, 80, 76],
      ].map((mound) => foliage(stage, leaf, mound, 13)),
    ];
  const whorl = (colours, turn) =>
    fronds(
      stage,
      colours,
      series(7, (_, i) => turn + i * 51),
      {},
    );
  return [
    at(44, 36, 1, whorl([shadow, shadow], 0)),
    whorl([shade(leaf), lit(leaf)], 0),
    at(0, 0, 0.78, whorl([lit(leaf), lit(sunlit(leaf))], 25)),
  ];
}
