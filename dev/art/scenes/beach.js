import { CREAM, fade, mix, WOOD } from '../colour.js';
import { fishingBoat } from '../parts/boats.js';
import { deckchair, parasol, sunbeds } from '../parts/furniture.js';
import { house } from '../parts/houses.js';
import { boulders } from '../parts/land.js';
import { dinghy, floater, parasolTop, towel, treetop } from '../parts/overhead.js';
import { couple } from '../parts/people.js';
import { hedge, rosette } from '../parts/plants.js';
import { range } from '../parts/ranges.js';
import { sandMarks, shore } from '../parts/shore.js';
import { birds, sky } from '../parts/sky.js';
import { framingTree } from '../parts/trees.js';
import { vista } from '../parts/vista.js';
import { caustics, sea, waterTones } from '../parts/water.js';
import { band, LEFT, RIGHT } from '../stage.js';
import { at, box, fill, oval, series, sideways, sliver, turned } from '../svg.js';

function cove(stage) {
  const { around, plane, region, pick } = stage;
  const reach = around(0, 40);
  const edge = (t, out) => [
    RIGHT - 1900 * t + 2500 * t * t - 1900 * t ** 3 + reach * t - out * (0.3 + t),
    352 + 410 * t ** 1.8 - out * (0.04 + 0.38 * t),
  ];
  return [
    vista(stage, 300),
    plane(
      0.4,
      shore(stage, edge, `V800H${RIGHT + 40}z`),
      sandMarks(stage, [600, RIGHT], 500),
      hedge(stage, [940, 1130], 400, 0.6),
      at(around(130, 50), 450, 0.8, boulders(stage)),
      at(810, 424, 0.45, sunbeds(stage, pick(region.accents))),
      at(around(670, 15), 530, 0.9, sunbeds(stage)),
      at(440, 584, 1, couple(stage)),
    ),
    plane(
      1,
      framingTree(stage, 1060, 730, around(1.45, 0.06), -around(70, 30)),
      at(1010, 740, 1, rosette(stage)),
    ),
  ];
}

function deckchairs(stage) {
  const { around, pick, region, accent } = stage;
  const edge = (t, out) => [LEFT + t * (RIGHT - LEFT), 470 + 50 * t - out * 0.42];
  return [
    vista(stage, 320, 520),
    shore(stage, edge, `V720H${LEFT}z`),
    sandMarks(stage, [0, RIGHT], 570),
    at(around(760, 15), 570, 2.2, parasol(stage)),
    at(640, 596, 1.25, deckchair(stage, accent)),
    at(800, 606, 1.25, deckchair(stage, pick(region.accents))),
    at(around(300, 60), 524, 0.7, couple(stage)),
    at(60, 736, 1.3, rosette(stage)),
  ];
}

function jetty(stage) {
  const { lit, shade, shadow, pick, region } = stage;
  const hut = () =>
    house(stage, {
      bays: 3,
      floors: 1,
      wall: pick(region.walls),
      roof: region.palms ? 'wide' : region.villageRoof,
    });
  return [
    fill(
      shadow,
      series(5, (t) => sliver(250, 22 + t * 22, 270 - 70 * t, 3)),
    ),
    fill(
      shade(WOOD),
      series(20, (t) => box(6 + t * 480, 0, 4, 22)),
    ),
    [110, 225, 340].map((x) => at(x, 0, 1, hut())),
    fill(lit(mix(WOOD, CREAM, 0.3)), box(0, -1, 500, 6)),
    at(40, -1, 0.3, couple(stage)),
  ];
}

function lagoon(stage) {
  const { around, plane } = stage;
  const edge = (t, out) => [LEFT + t * (RIGHT - LEFT), 560 + 60 * Math.sin(t * 2.4) - out * 0.55];
  return [
    sky(stage, 350),
    plane(0.1, range(stage, 351, [0, 0, 0, 120, 230, 150])),
    sea(stage, 350, 640),
    birds(stage, 480, 150),
    plane(
      0.3,
      at(around(540, 30), 398, 1.4, jetty(stage)),
      at(around(400, 40), 478, 0.95, fishingBoat(stage)),
    ),
    shore(stage, edge, `V720H${LEFT}z`),
    sandMarks(stage, [0, RIGHT], 650),
    plane(0.7, at(around(760, 60), 650, 1.05, sunbeds(stage))),
    plane(
      1,
      framingTree(stage, 30, 680, 0.9, 30),
      framingTree(stage, 90, 700, 1.35, around(130, 40)),
      at(50, 740, 1.1, rosette(stage)),
    ),
  ];
}

function fromAbove({ brightly }) {
  const stage = brightly();
  const { around, between, pick, region } = stage;
  const [deep, middle, shallow] = waterTones(stage);
  const slant = around(240, 100);
  const shoreX = (t) => 570 + slant * (0.5 - t) + 36 * Math.sin(t * 6);
  const camp = (x, y) => {
    const colour = pick(region.accents);
    return at(
      x,
      y,
      1.05,
      turned(
        around(80, 20),
        at(-26, 48, 1, towel(stage, colour)),
        at(26, 52, 1, towel(stage, colour)),
      ),
      at(28, -12, 1, parasolTop(stage, colour)),
    );
  };
  return [
    fill(sideways(mix(deep, middle, 0.3), middle, shallow, shallow, shallow), band(0)),
    fill(
      fade(deep, 0.2),
      series(40, () => oval(around(70, 110), around(600, 130), between(8, 34))),
    ),
    caustics(stage, 0.1),
    shore(stage, (t, out) => [shoreX(t) - out * 1.35, -40 + t * 800], `H${RIGHT}V-40z`),
    sandMarks(stage, [800, RIGHT], 0),
    [0.2, 0.47, 0.76].map((t) => camp(shoreX(t) + around(200, 30), -40 + t * 800)),
    at(around(250, 40), around(220, 50), 1.15, dinghy(stage)),
    at(shoreX(0.6) - 170, 440, 0.95, floater(stage)),
    at(1060, around(110, 60), 1.05, treetop(stage)),
    at(1000, around(610, 50), 1.25, treetop(stage)),
  ];
}

export const beach = [cove, lagoon, deckchairs, fromAbove];
