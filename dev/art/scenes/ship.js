import { sailboat } from '../parts/boats.js';
import { boulders } from '../parts/land.js';
import { liner } from '../parts/liner.js';
import { hedge, rosette } from '../parts/plants.js';
import { range } from '../parts/ranges.js';
import { birds, sky } from '../parts/sky.js';
import { framingTree } from '../parts/trees.js';
import { cape } from '../parts/vista.js';
import { sea } from '../parts/water.js';
import { at } from '../svg.js';

function bowOn(stage) {
  const { around, far, time } = stage;
  return [
    sky(stage, 420),
    stage.plane(0.2, range(stage, 421, [130, 0, 0, 0, 190, 260])),
    sea(stage, 420),
    sailboat(far(0.15), around(90, 30), 460, 0.4),
    at(around(170, 15) - time * 14, 510, 1.65, liner(stage, around(0.7, 0.06))),
    birds(stage, around(660, 80), 130),
  ];
}

function alongTheCoast(stage) {
  const { around, far, plane, time } = stage;
  return [
    sky(stage, 380),
    plane(0.1, range(stage, 381, [170, 0, 0, 210, 270, 220])),
    sea(stage, 380),
    plane(0.2, at(330, 402, [-0.8, 0.8], cape(far(0.2)))),
    at(around(200, 20) - time * 16, 486, 1.04, liner(stage, 0.18)),
    birds(stage, around(460, 80), 140),
    sailboat(stage, around(260, 80), 620, 0.62),
    plane(
      1,
      at(800, 716, 1.3, boulders(stage)),
      framingTree(stage, 1070, 730, 1.3, -40),
      hedge(stage, [900, 1120], 730, 1.7),
      at(960, 750, 1, rosette(stage)),
    ),
  ];
}

export const ship = [bowOn, alongTheCoast];
