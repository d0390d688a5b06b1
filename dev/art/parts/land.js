import { mix, WHITE } from '../colour.js';
import { HEIGHT, LEFT, RIGHT } from '../stage.js';
import { at, curve, downward, fill, series, sliver, trace } from '../svg.js';

// `girth` is a mountain's half width, in heights, from its summit (0) to its foot (1).
const LANDFORMS = {
  peak: { girth: (t) => 1.05 * t ** 1.05, rough: 0.05, tall: 1.25, cap: () => WHITE },
  volcano: { girth: (t) => 0.1 + 0.9 * t + 0.9 * t ** 3, rough: 0.025, tall: 1 },
  hill: { girth: (t) => 2.1 * t ** 0.8, rough: 0.08, tall: 0.72 },
  karst: { girth: (t) => 0.5 * t ** 0.36, rough: 0.028, tall: 0.95, cap: ({ leaf }) => leaf },
  mesa: { girth: (t) => 0.5 + 0.22 * t + 1.7 * Math.max(0, t - 0.5), rough: 0.035, tall: 0.7 },
};
const STEPS = 12;
const CAP_STEPS = 6;

export function mountain({ region, lit, shade, around, between, light }, size) {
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
  const foot = mix(region.rock, region.ground, 0.65);
  const paint = (tone) =>
    downward(
      tone(region.rock),
      tone(mix(region.rock, foot, 0.4)),
      mix(tone(foot), light.haze, 0.35),
    );
  const half = (colour) => mix(lit(colour), shade(colour), 0.55);
  return [
    fill(paint(lit), face(0, 6)),
    fill(paint(shade), face(3, 6)),
    fill(paint(half), face(1, 2), face(4, 5)),
    cap && [
      fill(lit(cap(region)), capFace(left, spine)),
      fill(shade(cap(region)), capFace(right, spine)),
    ],
  ];
}

/** A far, pale ridge with nearer mountains before it, each given as [x, size]. */
export function range(stage, base, summits) {
  const { around, far, region } = stage;
  const ridge = ([x, size]) =>
    trace(
      series(19, (t) => [
        x + (t - 0.55) * size * 5,
        base - Math.sin(t * Math.PI) * size * around(0.46, 0.08),
      ]),
    );
  return [
    fill(far(0.82).shade(region.rock), summits.map(ridge)),
    summits.map(([x, size], i) =>
      at(
        around(x, 25),
        base,
        1,
        mountain(far(0.56 - (0.4 * (i + 1)) / summits.length), size * around(1, 0.1)),
      ),
    ),
  ];
}

/** Rolling ground from edge to edge, with `levelAt(x)` for whatever stands on it. */
export function slope({ between, lit, shade }, colour, leftLevel, rightLevel) {
  const phase = between(0, 7);
  const levelAt = (x) =>
    leftLevel +
    ((rightLevel - leftLevel) * (x - LEFT)) / (RIGHT - LEFT) +
    17 * Math.sin(x / 150 + phase);
  const crest = series(16, (t) => LEFT + t * (RIGHT - LEFT)).map((x) => [x, levelAt(x)]);
  const paint = downward(lit(colour), mix(lit(colour), shade(colour), 0.6), shade(colour));
  return { levelAt, art: fill(paint, `${curve(crest)}V${HEIGHT}H${LEFT}`) };
}

export function dune({ lit, shade, region }) {
  const sand = mix(region.sand, '#f0a04b', 0.3);
  return [
    fill(downward(lit(sand), lit(region.sand)), 'M-330 0C-190-14-100-92 0-100C90-84 170-20 330 0z'),
    fill(
      mix(shade(sand), lit('#d9793f'), 0.45),
      'M0-100C90-84 170-20 330 0H-20C90-26-50-56 0-100z',
    ),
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
export function headland({ lit, shade, region, around }) {
  const brow = series(14, (t) => [46 + t * 620, around(-72 - t * 16, 7)]);
  const clefts = brow.map(([x, y]) =>
    trace([
      [x + 8, y],
      [x + 30, y - 4],
      [x + around(26, 8), y / 2],
      [x + 24, 0],
      [x - around(8, 12), 0],
      [x + around(8, 8), y * 0.45],
    ]),
  );
  return [
    fill(lit(WHITE), sliver(280, 1, 330, 3)),
    fill(lit(region.rock), trace([[0, 0], [16, -22], [24, -52], ...brow, [666, 0]])),
    fill(shade(region.rock), clefts),
    fill(
      downward(lit(region.ground), shade(region.ground)),
      `${curve(brow.map(([x, y]) => [x - 8, y + around(9, 7)]))}V-124C400-132 150-104 60-84z`,
    ),
  ];
}
