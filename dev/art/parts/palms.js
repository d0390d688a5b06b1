import { mix, sunlit, WOOD } from '../colour.js';
import { at, fill, oval, series, toward, trace } from '../svg.js';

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
      const reach = length * 0.23 * Math.sin(0.2 + t * 2.45);
      const [x, y] = toward(root, heading + side * (52 - 30 * t), reach);
      return trace([root, [x, y + (reach * droop) / 260], next]);
    }),
  );
}

/** A layer of fronds in two colours. Without `droop` it is seen from above. */
export function fronds({ around, sway }, colours, angles, { droop = 0, leaflets = 20 }) {
  const rows = angles.map((angle) =>
    frond(around(angle, 8) + sway(3, 1.3), around(140, 16), droop, leaflets),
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
  const shape = { droop: 56, leaflets };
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
        [-172, -130, -88, -48, -8, 32, 148],
        shape,
      ),
      fill(shade(WOOD), oval(-9, 13, 9), oval(8, 15, 9)),
      fronds(stage, [lit(sunlit(leaf)), lit(leaf)], [-196, -152, -110, -68, -28, 14], shape),
    ),
  ];
}
