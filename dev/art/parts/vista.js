import { at, series } from '../svg.js';
import { sailboat } from './boats.js';
import { cottage } from './houses.js';
import { headland, range } from './land.js';
import { lighthouse } from './landmarks.js';
import { birds, sky } from './sky.js';
import { grove } from './trees.js';
import { sea } from './water.js';

/** A headland with a hamlet on it. */
export const cape = (stage) => [
  headland(stage),
  grove(stage, [170, 600], (x) => -92 - x / 24, 7, 0.5),
  stage.chance(0.6) && at(92, -82, 0.55, lighthouse(stage)),
  series(5, (t) => at(stage.around(170 + t * 260, 14), stage.around(-86, 4), 0.46, cottage(stage))),
];

/** The view over a bay that lies behind many scenes. */
export function vista(stage, horizon, bottom) {
  const { around, far, plane, chance } = stage;
  return [
    sky(stage, horizon),
    plane(
      0.1,
      range(stage, horizon + 1, [
        [40, 70],
        [960, 160],
        [590, 110],
        [760, 195],
      ]),
    ),
    sea(stage, horizon, bottom),
    chance(0.6) && plane(0.2, at(around(680, 50), horizon + 22, 0.8, cape(far(0.14)))),
    sailboat(far(0.2), around(200, 50), horizon + 16, 0.3),
    sailboat(stage, around(450, 60), horizon + 48, 0.66),
    birds(stage, around(480, 80), horizon * 0.42),
  ];
}
