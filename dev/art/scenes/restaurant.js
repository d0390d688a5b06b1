import { CREAM, fade, LAMP, mix, NAVY, WHITE, WOOD } from '../colour.js';
import { balustrade, chair, glow, paving } from '../parts/furniture.js';
import { climber, pottedPlant } from '../parts/plants.js';
import { dish, fruitBowl } from '../parts/tableware.js';
import { framingTree } from '../parts/trees.js';
import { townAcrossWater, vista } from '../parts/vista.js';
import { band } from '../stage.js';
import { at, box, curve, fill, oval, series, sideways, stroke, within } from '../svg.js';

function table(stage) {
  const { lit, shade, shadow, accent, chance } = stage;
  const skirt =
    'M-210 0H210l12 112q-30 26-70 20q-40 22-90 12q-60 16-124 0q-50 10-90-12q-40 6-70-20z';
  const checks = [
    series(11, (t) => box(-222 + t * 420, 0, 21, 170)),
    series(4, (_, i) => `M-230 ${i * 38 - 4}q230 84 460 0v19q-230 84-460 0z`),
  ];
  return [
    fill(shadow, oval(60, 226, 230, 22)),
    stroke(shade(WOOD), 14, 'M-120 120l-14 104M120 120l14 104'),
    fill(sideways(lit(WHITE), mix(lit(WHITE), shade(WHITE), 0.35), shade(WHITE)), skirt),
    within(
      skirt,
      (chance(0.5) ? checks : [checks[1][2]]).map((stripes) =>
        fill(fade(lit(accent), 0.5), stripes),
      ),
    ),
    fill(
      shadow,
      [-152, -62, 62, 152].map((x) => `M${x * 0.94} 40L${x} ${152 - Math.abs(x) / 7.5}h14z`),
    ),
    fill(lit(WHITE), oval(0, 0, 210, 46)),
    at(0, -16, 0.95, fruitBowl(stage)),
    [-108, 108].map((x, course) => at(x, 8, 1.05, dish(stage, course))),
  ];
}

function festoon(stage, top) {
  const wire = series(15, (t) => [t * 1080, top + 62 * Math.abs(Math.sin(t * Math.PI * 2))]);
  return [
    stroke(
      stage.shade(NAVY),
      1.8,
      curve(wire),
      wire.map(([x, y]) => `M${x} ${y - 2}v10`),
    ),
    wire.map(([x, y]) => glow(stage, x, y + 15, 38)),
    fill(
      mix(LAMP, WHITE, 0.4),
      wire.map(([x, y]) => oval(x, y + 16, 7.5, 9)),
    ),
  ];
}

const pergola = (stage) => [
  festoon(stage, 70),
  fill(stage.lit(WOOD), box(60, 0, 30, 600), box(990, 0, 30, 600), band(34, 60)),
  fill(
    stage.shade(WOOD),
    box(80, 60, 10, 540),
    box(1010, 60, 10, 540),
    series(10, (t) => `M${40 + t * 980} 40h20l${(t - 0.5) * 90 + 6}-42h-30z`),
  ),
  at(1090, -10, 1.2, climber(stage)),
  at(-10, -20, [-1, 1], climber(stage)),
];

function awning(stage) {
  const stripe = (_, i) => {
    const [x, colour] = [i * 72, i % 2 ? CREAM : stage.accent];
    return [
      fill(
        mix(stage.lit(colour), stage.shade(colour), 0.5),
        `M${x} 70h72L${(x + 72) * 1.2 - 108} 0H${x * 1.2 - 108}z`,
      ),
      fill(stage.lit(colour), `M${x} 69h72v18c0 34-72 34-72 0z`),
    ];
  };
  return [festoon(stage, 100), series(15, stripe)];
}

const shadeTrees = (stage) => [
  festoon(stage, 50),
  framingTree(stage, 20, 640, 1.3, 50),
  framingTree(stage, 1090, 620, 1.2, -40),
];

const terrace = (stage, roof) => [
  paving(stage, stage.pick(['#e8a877', stage.region.sand]), 550),
  balustrade(stage, 552),
  roof(stage),
  at(270, 680, [-1.4, 1.4], chair(stage)),
  at(810, 680, 1.4, chair(stage)),
  at(540, 462, 1.05, table(stage)),
  at(1000, 690, 1.25, pottedPlant(stage)),
];

export const restaurant = [
  (stage) => [vista(stage, 310, 560), terrace(stage.brightly(), pergola)],
  (stage) => [vista(stage, 310, 560), terrace(stage.brightly(), awning)],
  (stage) => [townAcrossWater(stage, 300), terrace(stage.brightly(), shadeTrees)],
];
