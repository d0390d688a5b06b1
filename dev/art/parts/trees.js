import { mix, sunlit, WOOD } from '../colour.js';
import { at, box, downward, fill, oval, series, sliver, toward, trace } from '../svg.js';
import { tallPalm } from './palms.js';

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

function spruce({ lit, shade, around, region }, detail) {
  const tiers = Math.round(2 + 2.4 * detail);
  const bough = (t, side) => {
    const [top, reach, drop] = [
      -112 + 76 * t,
      side * around(7 + 20 * t, 1.5),
      17 + 9 * t + 20 / tiers,
    ];
    const fringe = series(2 * Math.round(detail) + 1, (share, i) => [
      reach * (1 - share),
      top + drop - (i % 2) * 3.5 + share * 2,
    ]);
    return trace([[-side * 0.3, top], [reach * 0.45, top + drop * 0.62], ...fringe]);
  };
  const needles = mix(region.leaf, '#0b3d3a', 0.3);
  const side = (direction, colours) =>
    detail < 1.5
      ? fill(
          colours[1],
          series(tiers, (t) => bough(t, direction)),
        )
      : series(tiers, (t) => fill(downward(...colours), bough(1 - t, direction)));
  return [
    fill(shade(WOOD), box(-2, -20, 4, 20)),
    side(-1, [shade(needles), lit(region.leaf), lit(sunlit(region.leaf))]),
    side(1, [shade(needles), shade(region.leaf), lit(needles)]),
  ];
}

// Each stands about 100 high. `detail` grows from 1 as a tree is drawn larger.
const TREES = {
  palm: (stage, detail) => at(0, 0, 0.24, tallPalm(stage, stage.around(0, 70), 9 * detail)),
  cypress: ({ lit, shade, region }) => [
    fill(lit(mix(region.leaf, '#17503f', 0.35)), 'M0-112C-9-90-19-30-8 0H8C19-30 9-90 0-112z'),
    fill(
      shade(mix(region.leaf, '#17503f', 0.5)),
      'M0-112l1 26-3 8 5 12-5 12 5 12-5 14 3 12-3 16H8C19-30 9-90 0-112z',
    ),
  ],
  spruce,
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
