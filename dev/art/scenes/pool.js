import { CREAM, fade, mix, WHITE } from '../colour.js';
import { paving, sunbeds } from '../parts/furniture.js';
import { hotel } from '../parts/hotels.js';
import { range } from '../parts/land.js';
import { floater, parasolTop, towel, treetop } from '../parts/overhead.js';
import { couple } from '../parts/people.js';
import { climber, hedge, rosette } from '../parts/plants.js';
import { birds, sky } from '../parts/sky.js';
import { framingTree, grove } from '../parts/trees.js';
import { vista } from '../parts/vista.js';
import { caustics, stillWater } from '../parts/water.js';
import { band, LEFT, RIGHT } from '../stage.js';
import { at, downward, fill, oval, rounded, series, stroke, turned, within } from '../svg.js';

const WATER = ['#0aa2d0', '#2fd0e2', '#b0f5f0'];

const deckColour = ({ region }) => mix(region.sand, CREAM, 0.45);

const swimRing = ({ lit, shadow, accent, sway }) =>
  at(
    sway(12, 0.6),
    sway(2, 2),
    1,
    stroke(fade(WHITE, 0.5), 1.5, oval(0, 7, 62, 15), oval(0, 8, 82, 21)),
    fill(shadow, oval(8, 14, 46, 12)),
    stroke(lit(WHITE), 17, oval(0, 0, 34, 12)),
    stroke(lit(accent), 17, 'M-31-5q-6 5 0 10M31-5q6 5 0 10M-3-12h6M-4 12h8'),
  );

/** Water inside `outline`, which mirrors what stands on `shore`. */
const basin = (stage, outline, shore, mirrored) => [
  stroke(stage.lit(WHITE), 16, outline),
  within(
    outline,
    stillWater(stage, shore, mirrored, WATER),
    at(0, 3, 1, stroke(stage.shadow, 12, outline)),
  ),
];

function courtyard(stage) {
  const { around, pick, plane, far } = stage;
  const building = at(around(530, 30), 420, around(1.1, 0.06), hotel(stage));
  const outline = pick([
    'M290 462H790L1040 740H40z',
    'M330 464C460 452 700 454 790 474S800 540 880 580S900 740 540 740S100 680 170 590S170 480 330 464z',
  ]);
  return [
    sky(stage, 400),
    plane(
      0.1,
      range(stage, 402, [
        [620, 200],
        [90, 180],
        [960, 250],
      ]),
    ),
    birds(stage, 660, 90),
    plane(
      0.4,
      fill(stage.lit(stage.region.ground), band(400, 424)),
      grove(far(0.15), [-20, 220], () => 408, 4, 1.4),
      grove(far(0.15), [860, 1100], () => 408, 4, 1.4),
      paving(stage, deckColour(stage), 420),
      building,
      hedge(stage, [-20, 250], 426, 0.8),
      hedge(stage, [840, 1110], 426, 0.8),
      basin(stage, outline, 432, building),
      [340, 720].map((x) => at(x, 440, 0.46, sunbeds(stage))),
      at(around(530, 40), 446, 0.5, couple(stage)),
      at(120, 520, 0.85, sunbeds(stage)),
      at(950, 520, 0.85, sunbeds(stage)),
      at(around(560, 140), 560, 0.9, swimRing(stage)),
    ),
    plane(
      1,
      framingTree(stage, 10, 700, 1.3, 60),
      at(30, 740, 1, rosette(stage)),
      at(1060, 740, 1.2, rosette(stage)),
    ),
  ];
}

function infinity(stage) {
  const { around, plane, lit, chance } = stage;
  const resort = [
    framingTree(stage, 560, 428, 0.56, -60),
    at(around(860, 20), 430, 1.08, hotel(stage)),
  ];
  return [
    vista(stage, 310, 470),
    plane(
      0.5,
      stillWater(stage, 446, resort, WATER),
      fill(lit('#e2fbf8'), band(443, 448)),
      fill(stage.shade(deckColour(stage)), `M440 436L540 486H${RIGHT}V436z`),
      fill(lit(deckColour(stage)), `M440 436v-10H${RIGHT}v50H540z`),
      resort,
      hedge(stage, [510, 600], 434, 0.6),
      [640, 810, 980].map((x) => at(x, 458, 0.58, sunbeds(stage))),
      at(around(380, 80), 540, 1, swimRing(stage)),
    ),
    plane(
      1,
      fill(lit(WHITE), `M${LEFT} 590Q260 600 420 720H${LEFT}z`),
      fill(lit(deckColour(stage)), `M${LEFT} 604Q230 612 380 720H${LEFT}z`),
      chance(0.6)
        ? framingTree(stage, 50, 690, 1.32, 80)
        : at(-30, -10, [-1.2, 1.2], climber(stage)),
      hedge(stage, [-20, 150], 730, 1.7),
    ),
  ];
}

function fromAbove(stage) {
  const { around, lit, shade, shadow, accent, pick } = stage;
  const deck = deckColour(stage);
  const outline = rounded(150, 270, 800, 380, pick([14, 190]));
  const joints = series(28, (_, i) => `M${i * 54 - 200}-200V900M-200 ${i * 54 - 200}H1300`);
  const pair = (x) =>
    at(
      x,
      180,
      1.1,
      [-28, 28].map((side) => at(side, 0, 1, towel(stage, accent))),
      at(-62, -62, 1, parasolTop(stage, accent)),
    );
  return [
    fill(lit(deck), band(0)),
    at(
      540,
      360,
      1,
      turned(
        pick([-14, -8, 10]),
        at(
          -540,
          -340,
          1,
          stroke(fade(shade(deck), 0.25), 1.5, joints),
          stroke(lit(WHITE), 36, outline),
          within(
            outline,
            fill(downward(WATER[1], WATER[0]), outline),
            [170, 130, 90].map((radius) => fill(fade(WATER[2], 0.3), oval(150, 460, radius))),
            caustics(stage, 0.3),
            at(8, 10, 1, stroke(shadow, 24, outline)),
          ),
          [310, 550, 790].map(pair),
          at(around(440, 50), around(400, 30), 1.3, floater(stage)),
          at(around(720, 50), around(470, 50), 1.2, floater(stage)),
        ),
      ),
    ),
    at(20, around(110, 50), 1.15, treetop(stage)),
    at(1050, around(620, 50), 1.4, treetop(stage)),
  ];
}

export const pool = [courtyard, infinity, fromAbove, courtyard, infinity];
