import { CREAM, mix, NAVY } from '../colour.js';
import { sailboat } from '../parts/boats.js';
import { cottage, pane } from '../parts/houses.js';
import { dune, slope, undergrowth } from '../parts/land.js';
import { landmark } from '../parts/landmarks.js';
import { couple } from '../parts/people.js';
import { rosette, wildflowers } from '../parts/plants.js';
import { range } from '../parts/ranges.js';
import { balloon, birds, sky } from '../parts/sky.js';
import { framingTree, grove } from '../parts/trees.js';
import { stillWater } from '../parts/water.js';
import { LEFT, RIGHT } from '../stage.js';
import { at, box, downward, fill, rounded, series, stroke } from '../svg.js';

function cableCar(stage) {
  const { lit, shade, shadow, around, time } = stage;
  const cableAt = (x) => 330 - x * 0.22;
  const x = around(780, 40) + time * 20;
  return [
    stroke(shade(NAVY), 2, `M${LEFT} ${cableAt(LEFT)}L${RIGHT} ${cableAt(RIGHT)}`),
    at(
      x,
      cableAt(x),
      1.1,
      stroke(shade(NAVY), 5, 'M-14 3L14-3M0 0q10 20 0 42'),
      fill(lit('#dc3b30'), rounded(-42, 40, 84, 68, 15)),
      fill(
        pane(stage),
        series(3, (t) => rounded(-34 + t * 48, 51, 20, 25, 4)),
      ),
      fill(lit(CREAM), box(-42, 84, 84, 5), rounded(-28, 36, 56, 7, 3)),
      fill(shadow, rounded(22, 40, 20, 68, 10)),
    ),
  ];
}

const balloons = (stage) =>
  [
    [800, 250, 1.15],
    [250, 260, 0.5],
  ].map(([x, y, size]) => at(stage.around(x, 40), y - stage.time * 5 * size, size, balloon(stage)));

function valley(stage) {
  const { around, far, plane, region, lit } = stage;
  const back = slope(far(0.3), undergrowth(region), 410, 450);
  const middle = slope(far(0.08), region.ground, 540, 460);
  const front = slope(stage, mix(undergrowth(region), NAVY, 0.22), 520, 850);
  return [
    sky(stage, 470),
    plane(0.1, range(stage, 470, [230, 0, 320, 0, 250, 260])),
    plane(
      0.25,
      region.barren &&
        region.dunes && [at(180, 450, 1, dune(far(0.2))), at(900, 470, 1.1, dune(far(0.15)))],
      back.art,
      grove(far(0.3), [LEFT, RIGHT], back.levelAt, region.palms ? 12 : 44, 0.42),
    ),
    plane(
      0.5,
      middle.art,
      fill(
        lit(region.sand),
        `M640 ${middle.levelAt(640) + 22}C480 560 860 560 690 730H880C960 550 540 560 660 ${middle.levelAt(640) + 22}z`,
      ),
      grove(stage, [820, 1120], middle.levelAt, 6, 1.05),
      at(650, middle.levelAt(650) + 16, 0.5, landmark(stage)),
      [470, 540, 720].map((x) => at(x, middle.levelAt(x) + 26, 0.66, cottage(stage))),
    ),
    plane(
      1,
      front.art,
      wildflowers(stage, [LEFT, 480], 660, 720),
      at(340, front.levelAt(340) + 14, 1.05, couple(stage)),
      framingTree(stage, around(150, 20), 640, 0.62, 40),
      framingTree(stage, 40, 690, 1.05, 50),
    ),
    region.landform === 'peak' ? cableCar(stage) : balloons(stage),
  ];
}

function lake(stage) {
  const { around, far, lit, shade, plane, region } = stage;
  const farShore = [
    range(stage, 440, [210, 0, 220, 300, 230, 0]),
    fill(
      far(0.15).lit(region.ground),
      `M${LEFT} 440V396Q200 400 470 436Q800 420 ${RIGHT} 384V440z`,
    ),
    grove(far(0.18), [LEFT, 360], (x) => 412 + x / 20, 10, 0.62),
    grove(far(0.18), [780, RIGHT], (x) => 474 - x / 16, 9, 0.7),
    [610, 680, 750].map((x) => at(x, 436, 0.62, cottage(stage))),
  ];
  return [
    sky(stage, 440),
    plane(0.2, farShore, stillWater(stage, 440, farShore)),
    birds(stage, 780, 120),
    sailboat(stage, around(420, 80), 530, 0.85),
    plane(
      1,
      fill(
        downward(lit(region.ground), shade(region.ground)),
        `M560 720Q800 610 ${RIGHT} 590V720z`,
      ),
      wildflowers(stage, [780, RIGHT], 660, 720),
      framingTree(stage, 930, 660, 0.66, -60),
      framingTree(stage, 1030, 700, 1.15, -50),
      at(30, 750, 1.1, rosette(stage)),
    ),
  ];
}

export const mountains = [valley, lake];
