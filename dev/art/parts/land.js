import { mix, WHITE } from '../colour.js';
import { HEIGHT, LEFT, RIGHT } from '../stage.js';
import { at, curve, downward, fill, series, sliver, trace } from '../svg.js';
import { foliage } from './trees.js';

/** Rolling ground from edge to edge, with `levelAt(x)` for whatever stands on it. */
export function slope({ between, lit, shade, region }, colour, leftLevel, rightLevel) {
  const phase = between(0, 7);
  const levelAt = (x) =>
    leftLevel +
    ((rightLevel - leftLevel) * (x - LEFT)) / (RIGHT - LEFT) +
    17 * Math.sin(x / 150 + phase);
  const contour = (drop) =>
    curve(
      series(16, (t) => LEFT + t * (RIGHT - LEFT)).map((x) => [
        x,
        levelAt(x) + drop * (1 + 0.7 * Math.sin(x / 260 + phase)),
      ]),
    );
  const hollow = mix(shade(colour), lit(undergrowth(region)), 0.55);
  const field = (t) =>
    fill(
      mix(lit(mix(colour, region.sand, 0.25)), hollow, t * 0.6),
      `${contour(t ** 1.5 * 110)}V${HEIGHT + 200}H${LEFT}`,
    );
  return { levelAt, art: series(5, field) };
}

export function dune({ lit, shade, region }) {
  const sand = mix(region.sand, '#f0a04b', 0.3);
  return [
    fill(downward(lit(sand), lit(region.sand)), 'M-330 0C-190-14-100-92 0-100C90-84 170-20 330 0z'),
    fill(mix(shade(sand), lit('#e58a48'), 0.7), 'M0-100C90-84 170-20 330 0H-20C90-26-50-56 0-100z'),
  ];
}

export function boulders({ lit, shade, region, around }) {
  const boulder = () => {
    const top = [around(-6, 10), around(-48, 8)];
    return [
      fill(lit(region.rock), trace([[-48, 0], [-36, -30], top, [28, -36], [50, 0]])),
      fill(shade(region.rock), trace([top, [28, -36], [50, 0], [-14, 0], [6, -22]])),
    ];
  };
  return [
    fill(lit(WHITE), sliver(4, 3, 112, 6)),
    boulder(),
    at(52, 4, 0.55, boulder()),
    at(-52, 4, 0.36, boulder()),
  ];
}

/** A cliff 100 high, whose point is at 0 and which runs off to the right. */
export function headland(stage) {
  const { lit, shade, region, around, between, light } = stage;
  const gloom = mix(shade(region.rock), light.ambient, 0.18);
  const crag = (x, width, height) => {
    const point = (across, up) => [
      x + width * around(across, 0.07),
      -height * up * around(1, 0.06),
    ];
    const [top, shoulder, knee, toe] = [
      point(0.45, 1),
      point(0.8, 0.9),
      point(0.95, 0.4),
      point(1.15, 0),
    ];
    return [
      fill(
        lit(mix(region.rock, WHITE, between(0, 0.25))),
        trace([point(-0.1, 0), point(0.06, 0.45), point(0.16, 0.88), top, shoulder, knee, toe]),
      ),
      fill(
        mix(gloom, lit(region.rock), between(0.1, 0.5)),
        trace([top, shoulder, knee, toe, point(0.5, 0), point(0.66, 0.35), point(0.5, 0.6)]),
      ),
    ];
  };
  return [
    fill(lit(WHITE), sliver(300, 1, 360, 4)),
    fill(gloom, 'M20 0L58-88H666V0z'),
    series(9, (t) => crag(around(22 + t * 580, 12), between(60, 110), 84)),
    series(7, (t) => crag(around(-8 + t * 600, 26), between(34, 64), between(18, 48))),
    fill(
      lit(region.ground),
      `${curve(series(20, (t) => [38 + t * 630, around(-74, 10)]))}V-124C400-132 150-112 56-88z`,
    ),
    series(6, (t) =>
      foliage(
        stage,
        region.leaf,
        [around(110 + t * 500, 30), around(-74, 6), between(14, 30), 8],
        5,
      ),
    ),
  ];
}

export const undergrowth = ({ barren, ground, rock, leaf }) =>
  mix(ground, barren ? rock : leaf, 0.7);
