import { mix, WHITE } from '../colour.js';
import { at, downward, fill, series, trace } from '../svg.js';

// `girth` is a mountain's half width, in heights, from its summit (0) to its foot (1).
const LANDFORMS = {
  peak: { girth: (t) => 1.05 * t ** 1.05, rough: 0.05, tall: 1.25, cap: () => WHITE },
  volcano: { girth: (t) => 0.1 + 0.9 * t + 0.9 * t ** 3, rough: 0.025, tall: 1 },
  hill: { girth: (t) => 1.7 * t ** 0.85, rough: 0.09, tall: 0.85 },
  karst: { girth: (t) => 0.5 * t ** 0.36, rough: 0.028, tall: 0.95, cap: ({ leaf }) => leaf },
  mesa: { girth: (t) => 0.5 + 0.22 * t + 1.7 * Math.max(0, t - 0.5), rough: 0.035, tall: 0.7 },
};
const STEPS = 12;
const CAP_STEPS = 6;

function mountain({ region, lit, shade, around, between, light }, size) {
  const { girth, rough, tall, cap } = LANDFORMS[region.landform];
  const height = size * tall;
  const bend = between(0, 7);
  // Ribs run from summit to foot, and the faces between them are lit and shaded in turn.
  const ribs = [-around(1, 0.15), -0.58, -0.42, 0.02, 0.42, 0.55, around(1, 0.15)].map((side, i) =>
    series(STEPS, (t) => {
      const wander = i % 6 ? 0.2 * Math.sin(t * 8 + bend + i * 0.5) : 0;
      const jolt = t && around(0, rough) * (i % 6 ? 1.2 : 0.7);
      return [height * (girth(t) * (side + wander) + jolt), height * (t - 1)];
    }),
  );
  const face = (from, to) => trace([...ribs[from], ...ribs[to].toReversed()]);
  const [left, right] = [ribs[0].slice(0, CAP_STEPS), ribs[6].slice(0, CAP_STEPS)];
  const spine = ribs[3].slice(0, CAP_STEPS + 1);
  const capFace = (from, to) => {
    const [[x, y], [toX]] = [from.at(-1), to.at(-1)];
    const hem = series(8, (t, i) => [
      x + (toX - x) * t,
      y + height * (i % 2 ? -between(0.04, 0.13) : between(0, 0.12)),
    ]);
    return trace([...from, ...hem.slice(1, -1), ...to.toReversed()]);
  };
  // Shaded rock takes the colour of the sky above it.
  const skylit = (colour) => mix(shade(colour), light.ambient, 0.3);
  const half = (colour) => mix(lit(colour), skylit(colour), 0.55);
  const paint = (tone) =>
    downward(tone(region.rock), tone(region.rock), mix(tone(region.rock), light.haze, 0.6));
  return [
    fill(paint(lit), face(0, 6)),
    fill(paint(skylit), face(3, 6)),
    fill(paint(half), face(1, 2), face(4, 5)),
    cap && [
      fill(lit(cap(region)), capFace(left, spine)),
      fill(shade(cap(region)), capFace(right, spine)),
    ],
  ];
}

/** A far, pale ridge with nearer mountains before it, whose sizes run from left to right. */
export function range(stage, base, sizes) {
  const { around, far, region } = stage;
  const summits = sizes
    .map((size, i) => ({ x: around(60 + i * 192, 40), size: size * around(1, 0.1) }))
    .filter(({ size }) => size > 0)
    .sort((a, b) => a.size - b.size);
  const ridge = ({ x, size }) =>
    trace(
      series(19, (t) => [
        x + (t - 0.55) * size * 5,
        base - Math.sin(t * Math.PI) * size * around(0.46, 0.08),
      ]),
    );
  return [
    fill(far(0.82).shade(region.rock), summits.map(ridge)),
    summits.map(({ x, size }, i) =>
      at(x, base, 1, mountain(far(0.6 - (0.48 * (i + 1)) / summits.length), size)),
    ),
  ];
}
