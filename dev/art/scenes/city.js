import { CREAM, LAMP, mix, NAVY } from '../colour.js';
import { fishingBoat, sailboat } from '../parts/boats.js';
import { parasol, paving, streetLamp } from '../parts/furniture.js';
import { street } from '../parts/houses.js';
import { landmark } from '../parts/landmarks.js';
import { couple } from '../parts/people.js';
import { pottedPlant } from '../parts/plants.js';
import { range } from '../parts/ranges.js';
import { balloon, birds, sky } from '../parts/sky.js';
import { bigWheel, skyline, skyscraper } from '../parts/skyline.js';
import { framingTree, grove } from '../parts/trees.js';
import { stillWater } from '../parts/water.js';
import { band, LEFT, RIGHT } from '../stage.js';
import { at, box, fill, oval, pierced, rounded, series, sliver, stroke } from '../svg.js';

const backdrop = (stage, base) => [
  sky(stage, base),
  stage.plane(0.05, range(stage, base, [260, 0, 0, 0, 0, 310]), skyline(stage, base, 0.7, 180)),
  birds(stage, 250, 150),
];

function bridge(stage, waterline) {
  const { lit, shade, region } = stage;
  const stone = mix(region.sand, region.rock, 0.25);
  const top = waterline - 92;
  const piers = series(7, (_, i) => LEFT + 14 + i * 204);
  const spans = (shift) =>
    piers
      .slice(0, -1)
      .map(
        (x) =>
          `M${x + 18} ${waterline}a${84 - shift} ${64 - shift / 2} 0 0 1 ${168 - 2 * shift} 0z`,
      );
  return [
    [300, 690].map((x) => at(stage.around(x, 50) + stage.time * 4, top + 8, 0.46, couple(stage))),
    pierced(shade(stone), band(top, waterline), spans(9)),
    pierced(lit(stone), band(top, waterline), spans(0)),
    fill(
      shade(stone),
      band(top + 13, top + 17),
      piers.map((x) => box(x + 2, top, 11, 92)),
    ),
    fill(
      lit(mix(stone, CREAM, 0.6)),
      band(top - 2, top + 4),
      piers.map((x) => box(x - 10, top - 6, 16, 98)),
    ),
    piers.map((x) => at(x, top - 5, 0.36, streetLamp(stage))),
  ];
}

function riverside(stage) {
  const { around, far, plane, time, chance } = stage;
  const crossing = bridge(stage, 540);
  return [
    backdrop(stage, 440),
    chance(0.5) && at(around(860, 40), 190 - time * 4, 0.75, balloon(stage)),
    plane(
      0.2,
      street(far(0.32), [LEFT, RIGHT], 400, 0.8, [2, 3, 4]),
      at(around(550, 70), 384, 1.3, landmark(stage)),
    ),
    plane(
      0.4,
      street(far(0.06), [LEFT, RIGHT], 470, 1, [3, 3, 4]),
      fill(stage.shade(stage.region.sea[1]), band(468, 541)),
    ),
    plane(0.8, stillWater(stage, 540, crossing), crossing),
    chance(0.5)
      ? sailboat(stage, around(300, 80), 640, 1.15)
      : at(around(700, 90) + time * 16, 640, 1.1, fishingBoat(stage)),
  ];
}

function tram({ lit, shade, shadow, light, pick }) {
  const colour = pick(['#f7b924', '#dc4433']);
  return [
    fill(shadow, sliver(24, 2, 170, 8)),
    stroke(shade(NAVY), 2.5, 'M-10-116l34-26-30-24'),
    fill(shade(NAVY), oval(-60, -10, 13), oval(60, -10, 13), rounded(-126, -24, 252, 10, 4)),
    fill(lit(CREAM), rounded(-116, -106, 232, 70, 10)),
    fill(lit(colour), rounded(-120, -58, 240, 40, 7), 'M-124-102q6-15 40-16H84q34 1 40 16z'),
    fill(
      light.lamps ? LAMP : lit('#3d6d99'),
      series(7, (t) => rounded(-107 + t * 190, -95, 24, 32, 5)),
    ),
    fill(
      shadow,
      box(-116, -102, 232, 5),
      box(-119, -28, 238, 9),
      [-63, 0, 32, 95].map((x) => [oval(x, -77, 5), rounded(x - 8, -71, 16, 8, 4)]),
    ),
    fill(lit(CREAM), box(-120, -48, 240, 2.5), oval(117, -38, 4, 6)),
  ];
}

function square(stage) {
  const { around, far, shade, region, time } = stage;
  return [
    backdrop(stage, 480),
    street(far(0.3), [200, 900], 476, 0.95, [3, 4]),
    paving(stage, mix(region.sand, CREAM, 0.2), 474),
    fill(stage.shadow, `M${LEFT} 490H250l130 56H260l170 84H270l150 90H${LEFT}z`),
    at(540, 480, 1.6, landmark(stage)),
    street(stage, [-50, 190], 494, 1.7, [4, 5]),
    street(stage, [820, 1100], 494, 1.7, [4, 5]),
    grove(stage, [290, 780], () => 492, 2, 1.4),
    [90, 190, 900, 1000].map((x) => at(x, 524, 0.5, parasol(stage))),
    stroke(shade(region.rock), 2.5, `M${LEFT} 578H${RIGHT}M${LEFT} 588H${RIGHT}`),
    stroke(stage.shadow, 2, `M${LEFT} 384H${RIGHT}`),
    at(around(380, 50) + time * 20, 582, 1.2, tram(stage)),
    at(around(730, 20), 530, 0.55, couple(stage)),
    at(around(640, 30), 680, 1.15, couple(stage)),
    at(820, 660, 1.35, streetLamp(stage)),
    framingTree(stage, 1070, 730, 1.1, -40),
    at(110, 700, 0.9, pottedPlant(stage)),
  ];
}

function embankment(stage) {
  const { around, between, far, lit, region } = stage;
  const towers = (distance, count, tallest) =>
    series(count, (t) =>
      at(
        around(520 + t * 500, 20),
        450,
        1,
        skyscraper(
          far(distance),
          between(52, 76),
          tallest * between(0.7, 1) * (1 - Math.abs(t - 0.4)),
        ),
      ),
    );
  const bank = [
    region.highRise
      ? [towers(0.45, 7, 320), towers(0.05, 6, 300)]
      : at(around(760, 30), 440, 1.2, bigWheel(stage)),
    at(around(340, 30), 420, 1.2, landmark(stage)),
    street(stage, [LEFT, region.highRise ? 460 : RIGHT], 456, 0.95, [2, 2, 3]),
    fill(lit(region.sand), band(454, 468)),
  ];
  return [
    sky(stage, 456),
    skyline(stage, 456, 0.7, 170),
    birds(stage, 470, 120),
    stillWater(stage, 468, bank),
    bank,
    grove(stage, [40, 1040], () => 452, 7, 0.75),
    sailboat(stage, around(560, 90), 590, 1),
  ];
}

export const city = [riverside, square, embankment];
