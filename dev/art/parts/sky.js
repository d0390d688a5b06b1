import { CREAM, fade, NAVY, WHITE, WOOD } from '../colour.js';
import { band, LEFT, RIGHT, WIDTH } from '../stage.js';
import { at, box, downward, fill, oval, series, sliver, stroke } from '../svg.js';

function sun({ light, sunX }, horizon) {
  const disc = (size) => oval(sunX, horizon * (1 - light.altitude), light.sunSize * size);
  return [
    [3.3, 2.3, 1.5].map((size) => fill(fade(light.sun, 0.3 / size), disc(size))),
    fill(light.sun, disc(1)),
  ];
}

function cumulus({ light, between }) {
  const peak = between(0.7, 1.5);
  const corners = series(9, (t) => [
    -150 + 300 * t + between(-9, 9),
    -(Math.sin(Math.PI * t ** peak) ** 2) * between(52, 78),
  ]);
  const puffs = corners.slice(1).map(([x, y], i) => {
    const radius = Math.hypot(x - corners[i][0], y - corners[i][1]) * 0.56;
    return `A${radius} ${radius} 0 0 1 ${x} ${y}`;
  });
  const outline = `M${corners[0]}${puffs.join('')}z`;
  const [top, belly] = light.cloud;
  return [
    fill(downward(top, top, belly), outline, sliver(0, -1, 215, 4)),
    at(42, 1, [0.72, 0.5], fill(fade(belly, 0.75), outline)),
  ];
}

const streaks = ({ light, between }) =>
  fill(
    fade(light.cloud[0], 0.7),
    series(4, (t) => sliver(between(-90, 90), -42 * t, between(90, 210), between(4, 9))),
  );

function clouds(stage, horizon) {
  const { between, around, time, light } = stage;
  const cloud = stage.chance(light.altitude * 1.4) ? cumulus : streaks;
  return [
    [70, 0.62, 0.7],
    [590, 0.36, 0.55],
    [900, 0.5, 1.15],
  ].map(([x, height, size]) =>
    at(
      around(x, 90) + time * 4 * size,
      horizon * around(height, 0.12),
      size * between(0.8, 1.2),
      cloud(stage),
    ),
  );
}

function aurora({ between, time }, horizon) {
  const curtain = (colour, level, slope) => {
    const phase = between(0, 7) + time * 0.3;
    const paint = downward(
      fade('#8f6bff', 0),
      fade('#5fb8e8', 0.14),
      fade(colour, 0.36),
      fade(colour, 0.8),
      fade(colour, 0),
    );
    return series((RIGHT - LEFT) / 8, (t, i) => {
      const hem =
        horizon * (level + slope * t) + 44 * Math.sin(t * 8 + phase) + 12 * Math.sin(t * 21);
      const height = 170 + 50 * Math.sin(t * 13 + phase) + between(0, 26);
      return fill(paint, box(LEFT + i * 8, hem - height, 8, height));
    });
  };
  return [
    fill(
      WHITE,
      series(90, () => oval(between(0, WIDTH), between(0, horizon), between(0.6, 1.7))),
    ),
    curtain('#4fe0d0', 0.25, 0.3),
    curtain('#6dffb0', 0.68, -0.4),
  ];
}

export function birds({ around, between, sway, light, time }, x, y) {
  const bird = () => {
    const tip = -5 + sway(5, 5);
    const wings = `M0 3Q-7-6-19 ${tip}Q-8-12 0-2Q8-13 19 ${tip - 2}Q7-6 0 3z`;
    return fill(light.altitude > 0.7 ? WHITE : fade(NAVY, 0.65), wings);
  };
  return (
    light.cloud &&
    series(between(2, 6), (_, i) =>
      at(x + i * 38 + time * 9, around(y, 30), between(0.5, 0.95), bird()),
    )
  );
}

export function balloon({ lit, shade, shadow, pick, region }) {
  const gore = (width) =>
    `M${-width * 0.2} 0C${-width * 1.3}-55 ${-width * 1.3}-125 0-125S${width * 1.3}-55 ${width * 0.2} 0z`;
  const colour = pick(region.accents);
  return [
    stroke(shade(WOOD), 1.2, 'M-9 0l3 14M9 0l-3 14'),
    fill(shade(WOOD), box(-7, 13, 14, 11)),
    [52, 40, 26, 9].map((width, i) => fill(lit(i % 2 ? CREAM : colour), gore(width))),
    fill(shadow, 'M0-125C68-125 68-55 10 0H2C42-55 44-115 0-125z'),
  ];
}

export const sky = (stage, horizon) => [
  fill(downward(...stage.light.sky), band(0, horizon + 2)),
  stage.light.cloud ? [sun(stage, horizon), clouds(stage, horizon)] : aurora(stage, horizon),
];
