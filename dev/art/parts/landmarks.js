import { CREAM, fade, LAMP } from '../colour.js';
import { arch, at, box, fill, outward, oval, series, sideways, stroke, toward } from '../svg.js';
import { pane } from './houses.js';

const GOLD = '#f2b93b';

const roundPaint = ({ lit, shade }, colour) => sideways(lit(colour), lit(colour), shade(colour));

/** One storey with a cornice and arched windows, centred on `x` with its foot on `y`. */
function tier(stage, [x, y], width, height, windows) {
  const { lit, shade } = stage;
  const [left, top, front] = [x - width / 2, y - height, width * 0.76];
  const bay = front / (windows + 0.4);
  const opening = Math.min(bay * 0.5, 15);
  return [
    fill(lit(CREAM), box(left, top, width, height), box(left - 3, top - 2, width + 6, 5)),
    fill(
      shade(CREAM),
      box(left + front, top, width - front, height),
      box(left, top + 3, width, 3),
      box(left + front, top - 2, width - front + 3, 5),
    ),
    fill(
      pane(stage),
      series(windows, (_, i) =>
        arch(left + bay * (i + 0.7) - opening / 2, top + 12, opening, Math.min(height - 18, 30)),
      ),
    ),
  ];
}

const cupola = (stage, colour) => [
  fill(roundPaint(stage, colour), 'M-50 0C-52-72 52-72 50 0z'),
  stroke(
    fade(stage.lit(CREAM), 0.35),
    1.5,
    'M-30-1Q-28-42 0-54Q28-42 30-1M-11-1Q-10-38 0-54Q10-38 11-1',
  ),
  fill(stage.lit(CREAM), arch(-6, -68, 12, 16)),
  stroke(stage.lit(CREAM), 3, 'M0-66v-22M-7-80h14'),
];

const clock = ({ lit }, x, y) => [
  fill(lit(GOLD), oval(x, y, 11)),
  fill(lit(CREAM), oval(x, y, 8.5)),
  stroke(lit('#2c4a73'), 1.5, `M${x} ${y - 6}v6l4 2`),
];

const nave = (stage) => [
  tier(stage, [30, 0], 150, 78, 4),
  fill(stage.lit(stage.region.roof), 'M-48-78l8-36H88l22 36z'),
  fill(stage.shade(stage.region.roof), 'M88-114l22 36H70z'),
];

const steeple = ({ lit, shade, region }, half, height) => [
  fill(
    lit(region.roof),
    `M${-half} 0Q-8 ${-height * 0.3} 0 ${-height}Q8 ${-height * 0.3} ${half} 0z`,
  ),
  fill(
    shade(region.roof),
    `M${half * 0.45} 0Q3 ${-height * 0.3} 0 ${-height}Q8 ${-height * 0.3} ${half} 0z`,
  ),
  fill(lit(GOLD), oval(0, -height, 3)),
];

// Each is centred on 0, and about 200 wide and 230 high.
const LANDMARKS = {
  dome(stage) {
    const colour = stage.region.palms ? '#1f6fd0' : '#55b09b';
    return [
      tier(stage, [0, -84], 100, 48, 4),
      at(0, -134, 1, cupola(stage, colour)),
      tier(stage, [0, 0], 150, 86, 3),
      [-88, 88].map((x) => [
        tier(stage, [x, 0], 40, 84, 1),
        tier(stage, [x, -86], 34, 38, 1),
        at(x, -126, 0.36, cupola(stage, colour)),
      ]),
    ];
  },
  belfry: (stage) => [
    nave(stage),
    tier(stage, [-50, 0], 52, 104, 1),
    tier(stage, [-50, -104], 50, 42, 0),
    tier(stage, [-50, -148], 44, 46, 2),
    clock(stage, -56, -122),
    at(-50, -196, 1, steeple(stage, 28, 42)),
  ],
  spire: (stage) => [
    nave(stage),
    tier(stage, [-50, 0], 48, 104, 0),
    tier(stage, [-50, -104], 44, 42, 2),
    clock(stage, -56, -80),
    at(-50, -148, 1, steeple(stage, 28, 104)),
  ],
  cathedral: (stage) => [
    fill(stage.lit(CREAM), 'M-40-104L0-146l40 42z'),
    tier(stage, [10, 0], 96, 106, 0),
    fill(pane(stage), oval(0, -76, 18), arch(-12, -44, 24, 44)),
    stroke(
      stage.lit(CREAM),
      1.2,
      series(6, (_, i) => oval(...toward([0, -76], i * 60, 9), 8)),
    ),
    [-52, 52].map((x) => [
      [0, 1, 2].map((i) => tier(stage, [x, -52 * i], 46 - 3 * i, 50, i ? 2 : 1)),
      [-17, 17].map((side) => at(x + side, -156, 0.36, steeple(stage, 18, 90))),
      at(x, -156, 1, steeple(stage, 18, 84)),
    ]),
  ],
  mosque(stage) {
    const onion = [
      fill(
        roundPaint(stage, stage.pick([GOLD, stage.region.roof])),
        'M-44 0C-76-56-14-72 0-96C14-72 76-56 44 0z',
      ),
      stroke(stage.lit(GOLD), 3, 'M0-94v-16'),
    ];
    return [
      at(0, -108, 1, onion),
      tier(stage, [0, -78], 90, 30, 6),
      tier(stage, [0, 0], 170, 78, 5),
      [-104, 104].map((x) => [
        tier(stage, [x, 0], 24, 130, 1),
        tier(stage, [x, -132], 17, 62, 1),
        at(x, -196, 0.24, onion),
      ]),
    ];
  },
  pagoda: (stage) => [
    tier(stage, [0, 0], 150, 72, 5),
    series(4, (t, i) =>
      at(
        0,
        -66 - i * 42 + i * i * 2.4,
        1 - t * 0.56,
        i > 0 && tier(stage, [0, 30], 120, 38, 4),
        fill(
          roundPaint(stage, '#e0582f'),
          'M-112-12Q-70-8-46-36H46Q70-8 112-12Q100 4 80 3H-80Q-100 4-112-12z',
        ),
        stroke(stage.lit(GOLD), 4, 'M-115-22Q-108 4-80 3H80Q108 4 115-22'),
      ),
    ),
    fill(roundPaint(stage, GOLD), 'M-20-185Q-4-196 0-252Q4-196 20-185z'),
  ],
};

export const landmark = (stage) => LANDMARKS[stage.pick(stage.region.landmarks)](stage);

export function lighthouse({ lit, shadow, light }) {
  return [
    light.lamps && fill(outward(LAMP, fade(LAMP, 0.2), fade(LAMP, 0)), oval(0, -122, 70)),
    fill(lit(CREAM), 'M-19 0l7-110h24l7 110z'),
    fill(LAMP, box(-8, -131, 16, 18)),
    fill(
      lit('#d8402f'),
      'M-17.500-24l1.500-22h32l1.500 22zM-14.700-68l1.400-22h26.600l1.400 22zM-13-130L0-145l13 15z',
      box(-17, -115, 34, 6),
      box(-1, -131, 2, 18),
      arch(-8, -15, 8, 15),
    ),
    fill(shadow, 'M7 0L4-110h8L19 0z'),
  ];
}
