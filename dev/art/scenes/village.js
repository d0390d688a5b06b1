import { CREAM, mix } from '../colour.js';
import { sailboat } from '../parts/boats.js';
import { cottage } from '../parts/houses.js';
import { boulders, headland, slope, undergrowth } from '../parts/land.js';
import { landmark } from '../parts/landmarks.js';
import { climber, hedge, shrub, wildflowers } from '../parts/plants.js';
import { range } from '../parts/ranges.js';
import { birds, sky } from '../parts/sky.js';
import { grove, tree } from '../parts/trees.js';
import { sea } from '../parts/water.js';
import { LEFT, RIGHT } from '../stage.js';
import { at, box, downward, fill, series } from '../svg.js';

/** Cottages on their terrace walls, with gardens between them. */
function terrace(stage, [from, to], y, size) {
  const { around, chance, lit, shade, region } = stage;
  const stone = mix(region.rock, CREAM, 0.65);
  return series((to - from) / (84 * size) + 1, (t) =>
    at(
      around(from + (to - from) * t, 10),
      around(y, 11),
      size,
      chance(0.3) && tree(stage, -8, 0, 0.85),
      fill(shade(stone), box(-8, 0, 104, 44)),
      fill(lit(stone), box(-8, 0, 82, 44)),
      cottage(stage),
      chance(0.5) && at(around(60, 20), 10, 0.45, shrub(stage)),
    ),
  );
}

function clifftop(stage) {
  const { around, far, lit, region } = stage;
  return [
    sky(stage, 340),
    range(stage, 341, [110, 0, 70, 0, 230, 0]),
    sea(stage, 340),
    birds(stage, 380, 170),
    sailboat(stage, around(220, 50), 470, 0.75),
    sailboat(far(0.2), around(360, 40), 372, 0.3),
    fill(lit(region.ground), `M380 580Q540 330 720 290T${RIGHT} 230V600z`),
    terrace(far(0.14), [830, 1060], 262, 0.9),
    at(around(700, 30), 318, 1, landmark(stage)),
    terrace(far(0.08), [570, 1060], 362, 0.95),
    terrace(stage, [490, 1040], 440, 1.1),
    at(270, 700, 1.5, headland(stage)),
    terrace(stage, [420, 1040], 518, 1.25),
    grove(stage, [420, 1060], () => 580, 4, 0.9),
    at(220, 690, 0.9, boulders(stage)),
    stage.chance(0.6) && region.palms && at(-20, -14, [-1.1, 1.1], climber(stage)),
  ];
}

function hilltop(stage) {
  const { around, far, lit, shade, region } = stage;
  const back = slope(far(0.35), region.ground, 400, 420);
  const middle = slope(stage, mix(region.ground, region.sand, 0.3), 540, 520);
  const front = slope(stage, undergrowth(region), 590, 670);
  return [
    sky(stage, 440),
    range(stage, 440, [230, 0, 0, 220, 0, 290]),
    birds(stage, 700, 130),
    back.art,
    grove(far(0.35), [0, 1080], back.levelAt, 14, 0.45),
    fill(
      downward(lit(region.ground), shade(region.ground)),
      'M20 580C240 460 340 310 540 310S860 460 1060 580z',
    ),
    at(around(540, 30), 316, 0.98, landmark(stage)),
    terrace(far(0.08), [370, 650], 358, 0.85),
    terrace(stage, [270, 740], 428, 0.98),
    terrace(stage, [170, 830], 505, 1.1),
    middle.art,
    series(12, (t) =>
      at(130 + t * 840, middle.levelAt(130 + t * 840) + 12, around(0.75, 0.2), shrub(stage)),
    ),
    front.art,
    fill(lit(region.sand), 'M530 545C640 570 400 590 460 720H700C520 610 700 570 556 545z'),
    wildflowers(stage, [LEFT, 420], 650, 720),
    tree(stage, 60, 680, 3.4),
    tree(stage, 1010, 710, 2.8),
  ];
}

function rooftops(stage) {
  const { around, far } = stage;
  return [
    sky(stage, 360),
    range(stage, 361, [150, 0, 90, 0, 0, 130]),
    sea(stage, 360),
    birds(stage, 330, 170),
    sailboat(far(0.1), around(290, 60), 440, 0.55),
    fill(stage.lit(stage.region.ground), `M${LEFT} 680Q300 660 440 560T${RIGHT} 520V720H${LEFT}z`),
    tree(stage, 980, 560, 3),
    hedge(stage, [440, 1080], 590, 1.4),
    at(around(680, 30), 560, 1.95, landmark(stage)),
    terrace(stage, [330, 1000], 650, 1.7),
    terrace(stage, [-20, 300], 700, 1.9),
    hedge(stage, [380, 1080], 740, 1.8),
    at(1100, -14, 1.1, climber(stage)),
  ];
}

export const village = [clifftop, hilltop, rooftops];
