import { fade, mix, WHITE, WOOD } from '../colour.js';
import { curve, fill, series, sliver, stroke } from '../svg.js';
import { waterTones } from './water.js';

/** Shallows, foam, wet sand and dry sand. `edge(t, out)` is a point `out` seaward of the shore. */
export function shore(stage, edge, closing) {
  const { lit, shade, region, between, time } = stage;
  const shallow = waterTones(stage)[2];
  const line = (out, wobble) => {
    const phase = between(0, 7);
    const surge = wobble * Math.sin(time * 1.1 + out / 30);
    return curve(
      series(48, (t) =>
        edge(
          t,
          out + surge + wobble * (Math.sin(t * 23 + phase) * 0.7 + Math.sin(t * 61 + phase) * 0.35),
        ),
      ),
    );
  };
  const wash = (paint, out, wobble) => fill(paint, line(out, wobble), closing);
  return [
    wash(fade(shallow, 0.4), 170, 12),
    wash(fade(shallow, 0.7), 100, 10),
    stroke(fade(lit(WHITE), 0.7), 2.5, line(82, 9)),
    wash(lit(WHITE), 44, 9),
    wash(mix(shallow, lit(region.sand), 0.55), 26, 7),
    wash(lit(WHITE), 6, 5),
    wash(mix(lit(region.sand), shade(mix(region.sand, WOOD, 0.4)), 0.28), 0, 5),
    wash(lit(region.sand), -28, 3),
  ];
}

export const sandMarks = ({ between, shade, region }, [from, to], top) =>
  fill(
    fade(shade(region.sand), 0.3),
    series(34, () => sliver(between(from, to), between(top, 720), between(6, 30), 1.4)),
  );
