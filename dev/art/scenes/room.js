import { CREAM, fade, LAMP, mix, WHITE, WOOD } from '../colour.js';
import { balustrade, chair, glow, paving } from '../parts/furniture.js';
import { climber, pottedPlant, rosette } from '../parts/plants.js';
import { coffee, fruitBowl } from '../parts/tableware.js';
import { framingTree } from '../parts/trees.js';
import { vista } from '../parts/vista.js';
import { band } from '../stage.js';
import {
  arch,
  at,
  box,
  downward,
  fill,
  oval,
  pierced,
  rounded,
  series,
  sideways,
  sliver,
  stroke,
} from '../svg.js';

const curtain = ({ lit, shade }) => [
  fill(
    fade(lit(WHITE), 0.93),
    'M-30 0H84C80 160 40 270 8 320C30 380 36 440 38 500H-34C-30 420-26 370-22 320C-32 220-30 100-30 0z',
  ),
  fill(
    fade(shade(WHITE), 0.45),
    series(
      4,
      (t) =>
        `M${-16 + t * 78} 0h10Q${-8 + t * 66} 200 ${-16 + t * 20} 320L${-14 + t * 46} 500h-8L${-17 + t * 20} 320Q${-14 + t * 62} 200 ${-16 + t * 78} 0z`,
    ),
  ),
  stroke(lit('#e0b060'), 7, 'M-22 318l30 4'),
];

/** A double bed seen from its foot, with the middle of its head at 0. */
function bed({ lit, shade, shadow, accent }) {
  const linen = mix(lit(WHITE), shade(WHITE), 0.45);
  return [
    fill(shadow, 'M-220 196H300L220 70H-160z'),
    fill(
      lit(WOOD),
      rounded(-172, -128, 344, 190, 22),
      box(-204, 160, 16, 34),
      box(188, 160, 16, 34),
    ),
    fill(
      lit('#e6bf86'),
      series(22, (t) => rounded(-156 + t * 303, -114, 9, 120, 4)),
    ),
    [-152, 8].map((x) =>
      fill(downward(lit(WHITE), lit(WHITE), linen), rounded(x, -72, 144, 80, 24)),
    ),
    [-104, 22].map((x) =>
      fill(lit(mix(accent, WHITE, 0.25)), `M${x}-42q41 7 82 0q-6 28 2 54h-86q8-26 2-54z`),
    ),
    fill(linen, rounded(-224, 84, 448, 90, 18)),
    fill(lit(WHITE), 'M-160 4H160Q176 4 222 88q4 16-16 16H-206q-20 0-16-16Q-176 4-160 4z'),
    fill(linen, sliver(0, 24, 182, 2.5)),
    fill(lit(accent), 'M-202 48H202L226 92H-226z'),
    fill(shade(accent), 'M-226 92H226v48Q0 152-226 140z'),
    stroke(fade(lit(CREAM), 0.8), 2.5, 'M-205 58H205M-224 128Q0 140 224 128'),
  ];
}

const pendant = (stage, drop) => [
  glow(stage, 0, drop + 44, 110),
  stroke(stage.shade(WOOD), 2, `M0 0V${drop}`),
  fill(LAMP, oval(0, drop + 46, 11)),
  fill(
    sideways(stage.lit('#edc27e'), stage.shade('#edc27e')),
    `M-38 ${drop + 46}c0-62 76-62 76 0z`,
  ),
];

const print = ({ lit, shadow, accent, region }) => [
  fill(shadow, box(-52, -60, 112, 130)),
  fill(lit(WOOD), box(-56, -65, 112, 130)),
  fill(lit(CREAM), box(-51, -60, 102, 120)),
  fill(lit(accent), oval(8, -14, 22)),
  fill(lit(region.sea[1]), 'M-39 8q20-16 39 0t39 0v40h-78z'),
  fill(lit(region.sea[0]), 'M-39 28q20 12 39 0t39 0v20h-78z'),
];

function bedroom(stage) {
  const { lit, shade, pick, region, light } = stage;
  const indoors = stage.brightly();
  const wall = mix(pick([...region.walls, region.sea[1]]), CREAM, 0.6);
  const door = region.palms ? 'M130 560V220C130 30 590 30 590 220V560z' : box(130, 80, 460, 480);
  return [
    at(-40, 60, 0.76, vista(stage, 340, 640)),
    fill(lit(region.sand), band(520, 562)),
    at(0, 104, 0.8, balustrade(stage, 522)),
    pierced(
      sideways(indoors.lit(wall), indoors.lit(wall), mix(indoors.lit(wall), shade(wall), 0.5)),
      band(0, 560),
      door,
    ),
    stroke(indoors.lit(WHITE), 14, door),
    paving(indoors, region.palms ? '#e9c9a0' : '#d6a36c', 560),
    fill(fade(light.sun, 0.45), 'M136 560H584L760 720H130z'),
    stroke(shade(WOOD), 6, 'M60 52H660'),
    at(112, 54, 1, curtain(indoors)),
    at(608, 54, [-1, 1], curtain(indoors)),
    at(830, 210, 1, print(indoors)),
    [700, 960].map((x) => at(x, 0, 1, pendant(indoors, 190))),
    at(810, 460, 1.05, bed(indoors)),
    at(70, 570, 1.15, rosette(indoors)),
    fill(sideways(indoors.lit(CREAM), shade(CREAM)), 'M22 560h96l-14 92H36z'),
  ];
}

function balcony(outdoors) {
  const stage = outdoors.brightly();
  const { lit, shade, shadow, pick, region } = stage;
  const wall = mix(pick(region.walls), CREAM, 0.55);
  const openings = region.palms
    ? pick([
        ['M110 580V280C110-50 970-50 970 280V580z'],
        [arch(-190, 90, 400, 490), arch(270, 30, 540, 550), arch(870, 90, 400, 490)],
      ])
    : ['M80 580V130L170 40H910l90 90V580z'];
  const facade = (paint) => pierced(paint, box(-300, -20, 1700, 600), openings);
  return [
    vista(outdoors, 320, 570),
    framingTree(outdoors, 130, 640, 0.95, 70),
    paving(stage, region.palms ? '#e8a877' : '#d6a36c', 560),
    balustrade(stage, 562),
    at(16, 4, 1, facade(shade(wall))),
    facade(lit(wall)),
    at(1090, -10, 1.25, climber(stage)),
    at(350, 660, [-1.1, 1.1], chair(stage)),
    at(730, 660, 1.1, chair(stage)),
    fill(shadow, oval(580, 670, 110, 13)),
    stroke(shade(WOOD), 8, 'M490 670L580 506M590 670L500 506'),
    fill(shade(CREAM), oval(540, 504, 122, 22)),
    fill(lit(WHITE), oval(540, 497, 122, 21)),
    at(540, 496, 0.8, fruitBowl(stage)),
    [462, 620].map((x) => at(x, 502, 0.8, coffee(stage))),
    at(960, 680, 1.2, pottedPlant(stage)),
  ];
}

export const room = [bedroom, balcony];
