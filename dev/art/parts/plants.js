import { CREAM, mix, sunlit, WHITE, WOOD } from '../colour.js';
import { at, blade, curve, fill, oval, series, sliver, stroke, toward } from '../svg.js';
import { foliage } from './trees.js';

/** Leaves and blossom around each of the points. */
function blooms({ around, between, lit, shade, region }, points, spread) {
  const scatter = (count, reach, draw) =>
    points.map((point) =>
      series(count, () =>
        draw(toward(point, between(0, 360), spread * reach * between(0, 1) ** 0.5)),
      ),
    );
  const leaves = () => scatter(8, 1, (root) => blade(root, around(90, 150), between(20, 34), 36));
  const petals = (count, reach) =>
    scatter(count, reach, (root) => {
      const turn = between(0, 120);
      return [0, 120, 240].map((angle) => blade(root, turn + angle, 10, 58));
    });
  return [
    fill(shade(region.leaf), leaves()),
    fill(lit(region.leaf), leaves()),
    fill(shade(region.blossom), petals(5, 0.9)),
    fill(lit(region.blossom), petals(7, 0.85)),
    fill(lit(mix(region.blossom, WHITE, 0.35)), petals(3, 0.7)),
  ];
}

/** A flowering climber that hangs in from a corner at 0, to the left and down. */
export function climber(stage) {
  const { around, shade } = stage;
  const along = series(9, (t) => [-340 * t, around(52 - 36 * t, 20)]);
  const down = series(5, (t) => [around(-60 + 34 * t, 20), 80 + 150 * t]);
  return [
    stroke(shade(WOOD), 4, curve(along), curve([[0, 0], ...down])),
    blooms(stage, [...along, ...down, [-20, 10], [-90, 10], [-110, 90]], 36),
  ];
}

export function shrub(stage) {
  const { around, lit, region } = stage;
  return [
    foliage(stage, region.leaf, [0, -18, 44, 22], 8),
    fill(
      lit(region.blossom),
      series(16, () => oval(around(-2, 36), around(-22, 16), around(2.3, 0.8))),
    ),
  ];
}

export const pottedPlant = (stage) => [
  fill(stage.shadow, sliver(34, 0, 70, 7)),
  fill(stage.lit('#dc7c4c'), 'M-22 0C-44-36-44-58-30-72l-6-10h72l-6 10C44-58 44-36 22 0z'),
  fill(stage.shadow, 'M4 0C24-36 22-58 14-68L-30-72H30C44-58 44-36 22 0z'),
  blooms(
    stage,
    [
      [-24, -108],
      [24, -110],
      [0, -142],
      [0, -104],
    ],
    26,
  ),
];

/** A fan of long leaves for a foreground: an agave in the south, tall grass elsewhere. */
export function rosette({ around, sway, lit, shade, region }) {
  const [count, spread] = region.palms ? [7, 13] : [13, 5];
  const fan = (reach, length) =>
    series(count, (t) =>
      blade(
        [(t - 0.5) * 30, 0],
        around(-90 + (t - 0.5) * reach, 6) + sway(1.5),
        around(length, 20),
        spread,
      ),
    );
  return [
    fill(shade(mix(region.leaf, '#0b3d3a', 0.3)), fan(150, 150)),
    fill(lit(region.leaf), fan(120, 120)),
    fill(lit(sunlit(region.leaf)), fan(140, 70)),
  ];
}

export function wildflowers({ between, lit, region }, [from, to], top, bottom) {
  const drift = () =>
    series(40, (t) =>
      oval(between(from, to), top + (bottom - top) * t, 2 + 3.5 * t, 1.5 + 2.5 * t),
    );
  return (
    !region.barren && [CREAM, '#ffd447', region.blossom].map((colour) => fill(lit(colour), drift()))
  );
}

export const hedge = (stage, [from, to], y, size) =>
  series((to - from) / (70 * size) + 1, (t) =>
    at(from + (to - from) * t, y, size * stage.between(0.8, 1.2), shrub(stage)),
  );
