import { CREAM, fade, mix, WHITE, WOOD } from '../colour.js';
import { fishingBoat } from '../parts/boats.js';
import { sunbeds } from '../parts/furniture.js';
import { house } from '../parts/houses.js';
import { boulders, dune, range } from '../parts/land.js';
import { dinghy, floater, parasolTop, towel, treetop } from '../parts/overhead.js';
import { couple } from '../parts/people.js';
import { hedge, rosette } from '../parts/plants.js';
import { birds, sky } from '../parts/sky.js';
import { framingTree, grove } from '../parts/trees.js';
import { vista } from '../parts/vista.js';
import { caustics, sea, waterTones } from '../parts/water.js';
import { band, LEFT, RIGHT } from '../stage.js';
import { at, box, curve, fill, oval, series, sideways, sliver, stroke, turned } from '../svg.js';

/** Shallows, foam, wet sand and dry sand. `edge(t, out)` is a point `out` seaward of the shore. */
function shore(stage, edge, closing) {
  const { lit, shade, region, between, time } = stage;
  const shallow = waterTones(stage)[2];
  const line = (out, wobble) => {
    const phase = between(0, 7);
    const surge = wobble * Math.sin(time * 1.1 + out / 30);
    return curve(
      series(48, (t) =>
        edge(
          t,
          out + surge + wobble * (Math.sin(t * 23 + phase) * 0.7 + Math.sin(t * 61 + phase) * 0.35),
        ),
      ),
    );
  };
  const wash = (paint, out, wobble) => fill(paint, line(out, wobble), closing);
  return [
    wash(fade(shallow, 0.4), 170, 12),
    wash(fade(shallow, 0.7), 100, 10),
    stroke(fade(lit(WHITE), 0.7), 2.5, line(82, 9)),
    wash(lit(WHITE), 44, 9),
    wash(mix(shallow, lit(region.sand), 0.55), 26, 7),
    wash(lit(WHITE), 6, 5),
    wash(mix(lit(region.sand), shade(mix(region.sand, WOOD, 0.4)), 0.28), 0, 5),
    wash(lit(region.sand), -28, 3),
  ];
}

const sandMarks = ({ between, shade, region }, [from, to], top) =>
  fill(
    fade(shade(region.sand), 0.3),
    series(34, () => sliver(between(from, to), between(top, 720), between(6, 30), 1.4)),
  );

function cove(stage) {
  const { around, plane, region, far, pick } = stage;
  const reach = around(0, 50);
  const edge = (t, out) => [
    RIGHT - 1750 * t + 2500 * t * t - 1900 * t ** 3 + reach * t - out * (0.3 + t),
    372 + 400 * t ** 1.7 - out * (0.08 + 0.36 * t),
  ];
  return [
    vista(stage, 320),
    plane(
      0.4,
      shore(stage, edge, `V800H${RIGHT + 40}z`),
      sandMarks(stage, [640, RIGHT], 500),
      region.dunes
        ? [at(1100, 424, 0.95, dune(far(0.1))), at(1010, 450, 0.7, dune(stage))]
        : [grove(stage, [920, 1120], () => 416, 5, 1.1), hedge(stage, [900, 1130], 432, 0.6)],
      at(around(150, 60), 480, 0.8, boulders(stage)),
      at(770, 462, 0.55, sunbeds(stage, pick(region.accents))),
      at(around(690, 20), 580, 1.1, sunbeds(stage)),
      at(470, 590, 0.95, couple(stage)),
    ),
    plane(
      1,
      framingTree(stage, 1040, 680, 0.92, -40),
      framingTree(stage, 980, 716, around(1.36, 0.08), -around(110, 40)),
      at(1010, 740, 1, rosette(stage)),
    ),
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
    plane(
      0.1,
      range(stage, 351, [
        [1020, 150],
        [560, 120],
        [770, 230],
      ]),
    ),
    sea(stage, 350, 640),
    birds(stage, 480, 150),
    plane(
      0.3,
      at(around(540, 30), 398, 1.4, jetty(stage)),
      at(around(400, 40), 478, 0.95, fishingBoat(stage)),
    ),
    shore(stage, edge, `V720H${LEFT}z`),
    sandMarks(stage, [0, RIGHT], 650),
    plane(0.7, at(around(760, 60), 660, 1.2, sunbeds(stage))),
    plane(
      1,
      framingTree(stage, 30, 680, 0.9, 30),
      framingTree(stage, 90, 700, 1.35, around(130, 40)),
      at(50, 740, 1.1, rosette(stage)),
    ),
  ];
}

function fromAbove(stage) {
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

export const beach = [cove, lagoon, cove, fromAbove, lagoon];
