import { CREAM, mix } from '../colour.js';
import { fishingBoat, sailboat } from '../parts/boats.js';
import { streetLamp } from '../parts/furniture.js';
import { street } from '../parts/houses.js';
import { landmark, lighthouse } from '../parts/landmarks.js';
import { couple } from '../parts/people.js';
import { range } from '../parts/ranges.js';
import { birds, sky } from '../parts/sky.js';
import { grove, tree } from '../parts/trees.js';
import { sea, stillWater } from '../parts/water.js';
import { LEFT, RIGHT } from '../stage.js';
import { at, box, fill, series } from '../svg.js';

const [QUAY, WATERLINE] = [416, 440];

function quay(stage, from) {
  const { lit, shade, around, region } = stage;
  const stone = mix(region.rock, CREAM, 0.5);
  const along = (count, draw) => series(count, (t, i) => draw(from + 20 + t * (RIGHT - from), i));
  return [
    fill(lit(stone), box(from, QUAY, RIGHT - from, WATERLINE - QUAY)),
    fill(
      shade(stone),
      box(from, WATERLINE - 6, RIGHT - from, 6),
      along(40, (x, i) => box(x, QUAY + 4 + (i % 2) * 7, around(16, 6), 4)),
    ),
    along(6, (x) => at(x + 110, QUAY, 0.32, streetLamp(stage))),
    along(3, (x) => at(around(x + 170, 30), QUAY, 0.36, couple(stage))),
  ];
}

function mole(stage) {
  const { around, far } = stage;
  const front = [
    at(250, QUAY, 1.35, lighthouse(stage)),
    tree(stage, 470, QUAY, 1.4),
    street(stage, [500, 1100], QUAY, 1.3, [2, 3, 3]),
    quay(stage, 200),
  ];
  return [
    sky(stage, 380),
    range(stage, 381, [0, 0, 0, 140, 270, 240]),
    sea(stage, 380, WATERLINE + 1),
    at(around(780, 70), 330, 0.92, landmark(far(0.1))),
    street(far(0.15), [610, 1100], 350, 0.95, [3, 4]),
    stillWater(stage, WATERLINE, front),
    front,
    birds(stage, 330, 170),
    sailboat(stage, around(90, 30), 470, 0.8),
    at(around(860, 50), 486, [-0.85, 0.85], fishingBoat(stage)),
    at(around(500, 70), 580, 1.7, fishingBoat(stage)),
  ];
}

function waterfront(stage) {
  const { around, far } = stage;
  const front = [
    street(stage, [-40, 1100], QUAY, 1.55, [2, 3, 3, 4]),
    grove(stage, [60, 1020], () => QUAY - 4, 3, 1.2),
    quay(stage, LEFT),
  ];
  return [
    sky(stage, QUAY),
    range(stage, QUAY, [250, 0, 0, 310, 0, 290]),
    at(around(620, 200), 330, 1.05, landmark(far(0.12))),
    stillWater(stage, WATERLINE, front),
    front,
    birds(stage, 300, 110),
    at(around(130, 40), 480, 0.8, fishingBoat(stage)),
    sailboat(stage, around(800, 50), 540, 1.6),
    at(around(380, 50), 590, 1.6, fishingBoat(stage)),
  ];
}

export const harbour = [mole, waterfront];
