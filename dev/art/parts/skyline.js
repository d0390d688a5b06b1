import { fade, LAMP, WHITE } from '../colour.js';
import { LEFT, RIGHT } from '../stage.js';
import { box, fill, oval, rounded, series, sideways, stroke, toward, trace } from '../svg.js';

export function skyline({ far, between, chance, region }, base, distance, height) {
  const building = (t) => {
    const [x, top] = [LEFT + t * (RIGHT - LEFT), base - height * between(0.6, 1)];
    return [
      box(x, top, 52, base - top),
      chance(0.2) && `M${x + 10} ${top + 1}v-34l11-44 11 44v34z`,
      chance(0.25) && oval(x + 26, top, 21, 25),
    ];
  };
  return fill(far(distance).shade(region.walls[0]), series(28, building));
}

export function skyscraper({ lit, shade, pick, light }, width, height) {
  const glass = pick(['#6fb6dd', '#4b8cc4', '#a5d5e2', '#efe2c8']);
  const half = width / 2;
  const crown = pick([
    `L${half} ${-height - 34}`,
    `Q${-half} ${-height - 40} 0 ${-height - 62}Q${half} ${-height - 40} ${half} ${-height}`,
    `h8v-24H-9v-22h7l2-48 2 48h7v22H${half - 8}v24h8`,
  ]);
  const floor = (t) =>
    box(5 - half, -14 - t * (height - 24), (width - 10) * pick([1, 1, 0.6, 0.3]), 3.5);
  return [
    fill(
      sideways(lit(glass), lit(glass), lit(glass), shade(glass), shade(glass)),
      `M${-half} 0V${-height}${crown}V0z`,
    ),
    fill(light.lamps ? LAMP : fade(lit(WHITE), 0.5), series(height / 13, floor)),
  ];
}

export function bigWheel({ lit, shade, region, time }) {
  const hub = [0, -150];
  const rim = series(16, (_, i) => toward(hub, i * 22.5 + time * 3, 124));
  return [
    stroke(
      lit(WHITE),
      1.5,
      oval(...hub, 104),
      rim.map((point) => trace([hub, point])),
    ),
    stroke(lit(WHITE), 4, oval(...hub, 124), oval(...hub, 8)),
    stroke(shade(WHITE), 6, 'M-50 0L0-150 50 0'),
    rim.map(([x, y], i) => fill(lit(region.accents[i % 2]), rounded(x - 9, y - 2, 18, 19, 6))),
  ];
}
