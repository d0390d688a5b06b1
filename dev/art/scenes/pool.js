import { fade, WHITE } from '../colour.js';
import { sailboat } from '../parts/boats.js';
import { paving, sunbeds } from '../parts/furniture.js';
import { hotel } from '../parts/hotels.js';
import { floater, parasolTop, towel, treetop } from '../parts/overhead.js';
import { couple } from '../parts/people.js';
import { climber, hedge, rosette } from '../parts/plants.js';
import { basin, deckColour, ladder, swimRing, WATER } from '../parts/poolside.js';
import { range } from '../parts/ranges.js';
import { birds, sky } from '../parts/sky.js';
import { framingTree, grove } from '../parts/trees.js';
import { vista } from '../parts/vista.js';
import { caustics, sea } from '../parts/water.js';
import { band, LEFT } from '../stage.js';
import { at, box, downward, fill, oval, rounded, series, stroke, turned, within } from '../svg.js';

function courtyard(stage) {
  const { around, pick, plane, far } = stage;
  const building = at(around(530, 30), 420, around(1.1, 0.06), hotel(stage));
  const outline = pick([
    'M290 462H790L1040 740H40z',
    'M330 464C460 452 700 454 790 474S800 540 880 580S900 740 540 740S100 680 170 590S170 480 330 464z',
  ]);
  return [
    sky(stage, 400),
    plane(0.1, range(stage, 402, [180, 0, 0, 200, 0, 250])),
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
  const { around, lit, chance } = stage;
  const resort = [
    framingTree(stage, 570, 428, 0.6, -60),
    at(around(870, 20), 430, 1.08, hotel(stage)),
  ];
  return [
    vista(stage, 290, 440),
    paving(stage, deckColour(stage), 424),
    basin(stage, `M${LEFT} 428H430l70 50H900l190 200H330L150 580H${LEFT}z`, 424, resort),
    fill(lit(WATER[2]), box(LEFT, 418, 500, 14)),
    resort,
    hedge(stage, [520, 600], 434, 0.6),
    [650, 820, 990].map((x) => at(x, 450, 0.56, sunbeds(stage))),
    at(around(480, 60), 550, 1, swimRing(stage)),
    at(200, 626, 1, ladder(stage)),
    stage.plane(
      1,
      chance(0.6)
        ? framingTree(stage, 30, 700, 1.36, 60)
        : at(-30, -10, [-1.2, 1.2], climber(stage)),
      at(50, 740, 1.1, rosette(stage)),
    ),
  ];
}

function garden(stage) {
  const { around, far, region, pick } = stage;
  const outline =
    'M420 452C560 440 900 440 1000 480S960 560 1020 620S800 760 560 730S300 640 360 580S260 466 420 452z';
  const grounds = [
    at(around(330, 20), 412, 0.92, hotel(stage)),
    framingTree(stage, 690, 420, 0.62, 40),
    framingTree(stage, 760, 424, 0.46, 70),
  ];
  return [
    sky(stage, 330),
    range(stage, 331, [230, 0, 190, 0, 0, 80]),
    sea(stage, 330, 420),
    sailboat(far(0.1), around(900, 40), 366, 0.5),
    birds(stage, 760, 130),
    paving(stage, deckColour(stage), 410),
    hedge(stage, [640, 1100], 416, 0.55),
    grounds,
    basin(stage, outline, 420, grounds),
    at(880, 432, 0.42, sunbeds(stage, pick(region.accents))),
    at(560, 432, 0.45, couple(stage)),
    at(180, 530, 0.9, sunbeds(stage)),
    at(around(680, 90), 530, 0.9, swimRing(stage)),
    at(322, 640, 0.9, ladder(stage)),
    at(60, 740, 1.2, rosette(stage)),
    at(1100, -14, 1.05, climber(stage)),
  ];
}

function fromAbove({ brightly }) {
  const stage = brightly();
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

export const pool = [courtyard, infinity, fromAbove, garden];
