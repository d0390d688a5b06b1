import { fade, mix, WHITE } from '../colour.js';
import { band, HEIGHT, LEFT, RIGHT } from '../stage.js';
import { at, curve, downward, fill, series, sliver, stroke } from '../svg.js';

/** The water's colours from deep to shallow. */
export const waterTones = ({ region, light }) => light.water ?? region.sea;

function ripples({ between, sway }, paint, top, bottom, count) {
  const ripple = (t) =>
    sliver(
      between(LEFT, RIGHT) + sway(3 + 12 * t),
      top + 4 + (bottom - top) * t ** 1.6,
      between(14, 44) * (0.6 + 1.6 * t),
      0.6 + 1.9 * t,
    );
  return fill(paint, series(count, ripple));
}

function glitter({ light, sunX, around, between, sway }, top, bottom) {
  const glint = (t) =>
    sliver(
      around(sunX, 18 + 70 * t) + sway(9, 1.6),
      top + 3 + (bottom - top) * 0.8 * t ** 1.5,
      between(16, 70),
      1 + 2 * t,
    );
  return fill(fade(light.sun, 1.05 - light.altitude), series(36, glint));
}

/** Open water from the horizon down. */
export function sea(stage, horizon, bottom = HEIGHT) {
  const { light } = stage;
  const [deep, middle, shallow] = waterTones(stage);
  return [
    fill(downward(deep, middle, mix(middle, shallow, 0.6)), band(horizon, bottom)),
    fill(
      downward(fade(light.sky[3], 0.1 + light.sheen * 2), fade(shallow, 0)),
      band(horizon, horizon + 90),
    ),
    ripples(stage, fade(deep, 0.4), horizon, bottom, 50),
    ripples(stage, fade(mix(shallow, WHITE, 0.5), 0.5), horizon, bottom, 44),
    glitter(stage, horizon, bottom),
  ];
}

/** Calm water from `shore` down, which mirrors the art that stands there. */
export function stillWater(stage, shore, art, [deep, middle, shallow] = waterTones(stage)) {
  return [
    fill(mix(shallow, stage.light.sky[3], 0.5), band(shore)),
    at(0, shore * 1.8, [1, -0.8], art),
    fill(downward(fade(middle, 0.38), fade(middle, 0.74), fade(deep, 0.92)), band(shore)),
    ripples(stage, fade(middle, 0.85), shore, HEIGHT, 150),
    ripples(stage, fade(mix(shallow, WHITE, 0.6), 0.55), shore, HEIGHT, 44),
  ];
}

/** The net of light on shallow water, seen from above. */
export function caustics({ around, lit }, opacity) {
  const thread = (point) => curve(series(24, point));
  const threads = [
    series(14, (row) => thread((t) => [LEFT + t * 1240, around(row * HEIGHT + t * 40, 24)])),
    series(17, (column) => thread((t) => [around(column * 1200 - t * 120, 22), t * 1000])),
  ];
  return stroke(fade(lit(WHITE), opacity), 2.2, threads);
}
