import { band, LEFT, RIGHT } from '../stage.js';
import { at, fill, series } from '../svg.js';
import { sailboat } from './boats.js';
import { cottage, street } from './houses.js';
import { dune, headland } from './land.js';
import { landmark, lighthouse } from './landmarks.js';
import { range } from './ranges.js';
import { birds, sky } from './sky.js';
import { grove } from './trees.js';
import { sea, stillWater } from './water.js';

/** A headland with a hamlet on it. */
export const cape = (stage) => [
  headland(stage),
  grove(stage, [170, 600], (x) => -92 - x / 24, 7, 0.5),
  stage.chance(0.6) && at(92, -82, 0.55, lighthouse(stage)),
  series(5, (t) => at(stage.around(170 + t * 260, 14), stage.around(-86, 4), 0.46, cottage(stage))),
];

const sandSpit = (stage) => [
  at(440, 0, 1.5, dune(stage)),
  at(150, 0, 0.85, dune(stage)),
  at(340, 4, 0.6, dune(stage)),
  at(-30, -2, 0.8, lighthouse(stage)),
];

function bay(stage, horizon, bottom) {
  const { around, far, plane, chance, region } = stage;
  const promontory = region.dunes && chance(0.6) ? sandSpit : cape;
  return [
    sky(stage, horizon),
    plane(0.1, range(stage, horizon + 1, [70, 0, 0, 110, 195, 160])),
    sea(stage, horizon, bottom),
    chance(0.75) && plane(0.2, at(around(680, 50), horizon + 22, 0.8, promontory(far(0.12)))),
    sailboat(far(0.2), around(200, 50), horizon + 16, 0.3),
    sailboat(stage, around(450, 60), horizon + 48, 0.66),
    birds(stage, around(480, 80), horizon * 0.42),
  ];
}

export function townAcrossWater(stage, horizon) {
  const { around, far } = stage;
  const bank = horizon + 36;
  const front = [
    street(far(0.12), [LEFT, RIGHT], bank - 6, 0.8, [2, 2, 3]),
    fill(stage.lit(stage.region.sand), band(bank - 7, bank)),
  ];
  return [
    sky(stage, bank),
    range(stage, bank, [150, 0, 0, 0, 0, 220]),
    at(around(620, 60), bank - 50, 0.8, landmark(far(0.2))),
    stillWater(stage, bank, front),
    front,
  ];
}

/** The view that lies behind many scenes. */
export const vista = (stage, horizon, bottom) =>
  stage.region.inland ? townAcrossWater(stage, horizon) : bay(stage, horizon, bottom);
