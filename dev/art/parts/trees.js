import { mix, WOOD } from '../colour.js';
import { at, fill, oval, series, sliver, toward, trace } from '../svg.js';

export const sunlit = (colour) => mix(colour, '#f1ee7a', 0.34);

/** The outlines of a frond's two rows of leaflets. */
function frond(degrees, length, droop, leaflets) {
  const spine = (t) => {
    const [x, y] = toward([0, 0], degrees, length * t);
    return [x, y + droop * t * t];
  };
  return [-1, 1].map((side) =>
    series(leaflets, (share) => {
      const t = share * 0.94;
      const [root, next] = [spine(t), spine(t + 1.35 / leaflets)];
      const heading = (Math.atan2(next[1] - root[1], next[0] - root[0]) * 180) / Math.PI;
      const reach = length * 0.25 * Math.sin(0.2 + t * 2.45);
      const [x, y] = toward(root, heading + side * (52 - 30 * t), reach);
      return trace([root, [x, y + (reach * droop) / 260], next]);
    }),
  );
}

/** A layer of fronds in two colours. Without `droop` it is seen from above. */
export function fronds({ around, sway }, colours, angles, { droop = 0, leaflets = 20 }) {
  const rows = angles.map((angle) =>
    frond(around(angle, 8) + sway(3, 1.3), around(160, 18), droop, leaflets),
  );
  return colours.map((colour, side) =>
    fill(
      colour,
      rows.map((row) => row[side]),
    ),
  );
}

/** A palm about 480 high, whose crown is `lean` to the right of its foot. */
export function tallPalm(stage, lean, leaflets = 22) {
  const {
    lit,
    shade,
    region: { leaf },
  } = stage;
  const bark = mix(WOOD, '#d9b98c', 0.45);
  const centre = (t) => [
    lean * (1.5 * t - 0.5 * t * t) + 16 * Math.sin(t * Math.PI) * Math.sign(lean),
    -380 * t,
  ];
  const edge = (t, side) => [
    centre(t)[0] + side * (6 + 5 * (1 - t) + 6 * (1 - t) ** 8),
    centre(t)[1],
  ];
  const strip = (from, to) =>
    trace([...series(14, (t) => edge(t, from)), ...series(14, (t) => edge(1 - t, to))]);
  const shape = { droop: 72, leaflets };
  return [
    fill(lit(bark), strip(-1, 1)),
    fill(
      shade(bark),
      strip(0.15, 1),
      series(leaflets, (t) => trace([edge(t, -1), edge(t + 0.004, 0.4), edge(t + 0.018, 0.4)])),
    ),
    at(
      ...centre(1),
      1,
      fronds(
        stage,
        [shade(leaf), shade(mix(leaf, '#0b3d3a', 0.3))],
        [-172, -130, -88, -48, -8, 42, 138],
        shape,
      ),
      fill(shade(WOOD), oval(-9, 13, 9), oval(8, 15, 9)),
      fronds(stage, [lit(sunlit(leaf)), lit(leaf)], [-196, -152, -110, -68, -28, 14], shape),
    ),
  ];
}

/** A mound of leaves, lit from the upper left. `grain` is the size of a tuft. */
export function foliage({ between, lit, shade }, colour, [x, y, rx, ry], grain = ry * 0.3) {
  const mound = (shift, size) => {
    const [cx, cy] = [x - rx * shift * 0.7, y - ry * shift];
    const tufts = series((size * 2.6 * (rx + ry)) / grain, (t) => {
      const [dx, dy] = toward([0, 0], t * 360, size * between(0.72, 0.98));
      return oval(cx + dx * rx, cy + dy * ry, grain * between(0.65, 1.15));
    });
    return [oval(cx, cy, rx * size * 0.85, ry * size * 0.85), tufts];
  };
  return [
    fill(shade(colour), mound(0, 1)),
    fill(lit(colour), mound(0.2, 0.74)),
    fill(lit(sunlit(colour)), mound(0.46, 0.38)),
  ];
}

export function spruceHalves(x, y, height, tiers) {
  return [-1, 1].map((side) => {
    const boughs = series(tiers, (_, i) => {
      const t = (i + 1) / tiers;
      const level = y - height * (1 - t * 0.93);
      return [
        [x + side * height * (0.02 + 0.22 * t), level],
        [x + side * height * 0.11 * t, level - height * 0.015],
      ];
    });
    return trace([
      [x, y - height],
      ...boughs.flat(),
      [x + side * height * 0.02, y - height * 0.08],
      [x + side * height * 0.02, y],
      [x - side * 0.4, y],
    ]);
  });
}

// Each stands about 100 high. `detail` grows from 1 as a tree is drawn larger.
const TREES = {
  palm: (stage, detail) => at(0, 0, 0.24, tallPalm(stage, stage.around(0, 70), 7 * detail)),
  cypress: ({ lit, shade, region }) => [
    fill(lit(mix(region.leaf, '#17503f', 0.35)), 'M0-112C-9-90-19-30-8 0H8C19-30 9-90 0-112z'),
    fill(
      shade(mix(region.leaf, '#17503f', 0.5)),
      'M0-112l1 26-3 8 5 12-5 12 5 12-5 14 3 12-3 16H8C19-30 9-90 0-112z',
    ),
  ],
  spruce({ lit, shade, region }, detail) {
    const [left, right] = spruceHalves(0, 0, 112, Math.round(4 + 3 * detail));
    return [fill(lit(region.leaf), left), fill(shade(region.leaf), right)];
  },
  pine: (stage, detail) => [
    fill(stage.shade(WOOD), 'M-3 0Q2-36-5-58L-30-80h4L-5-64-7-88h3L0-62 22-82h4L1-55Q7-30 4 0z'),
    [
      [24, -84, 26, 9],
      [-30, -82, 25, 9],
      [-4, -95, 36, 12],
    ].map((mound) => foliage(stage, stage.region.leaf, mound, 6 / detail)),
  ],
  broadleaf: (stage, detail) => [
    fill(stage.shade(WOOD), 'M-4 0Q-1-22-3-30L-16-50h4L0-36 12-54h4L3-30Q2-20 4 0z'),
    (detail > 1.3
      ? [
          [2, -80, 25, 21],
          [20, -56, 22, 17],
          [-18, -58, 24, 18],
        ]
      : [[0, -56, 32, 30]]
    ).map((mound) => foliage(stage, stage.region.leaf, mound, 9 / detail)),
  ],
};

export const tree = (stage, x, y, size, kind = stage.pick(stage.region.trees)) =>
  at(
    x,
    y,
    size,
    fill(stage.shadow, sliver(14, 0, 30, 2.5)),
    TREES[kind](stage, Math.max(1, size ** 0.75)),
  );

/** The big tree that frames a scene. */
export function framingTree(stage, x, y, size, lean) {
  const { region, shadow } = stage;
  if (!region.palms) return tree(stage, x, y, size * 3.9, region.trees[0]);
  return at(x, y, size, fill(shadow, sliver(50, 0, 90, 6)), tallPalm(stage, lean));
}

/** The region's trees, spread from `from` to `to` along `levelAt(x)`. */
export const grove = (stage, [from, to], levelAt, count, size) =>
  series(count, (t) => {
    const x = stage.around(from + (to - from) * t, (to - from) / count / 2);
    return tree(stage, x, levelAt(x) + 4, size * stage.between(0.7, 1.2));
  });
