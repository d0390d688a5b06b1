import { CREAM, NAVY, WHITE, WOOD } from '../colour.js';
import { at, downward, fill, oval, rounded, series, stroke, turned, within } from '../svg.js';
import { cylinder, dark, gleam, pale } from './finishes.js';

function teddy(colour, { pick }) {
  const fur = pick(['#cf9659', '#b07846', '#e2bd8a']);
  const plush = (...shape) => fill(downward(pale(fur, 0.12), fur, dark(fur, 0.16)), oval(...shape));
  const paired = (draw) => [-1, 1].map(draw);
  const [patch, thread] = [pale(fur, 0.55), dark(fur, 0.85)];
  return [
    paired((side) => [plush(side * 80, -356, 40), fill(patch, oval(side * 82, -358, 22))]),
    paired((side) => at(side * 104, -152, 1, turned(side * -32, plush(0, 0, 36, 68)))),
    plush(0, -112, 102, 108),
    fill(patch, oval(0, -98, 60, 66)),
    paired((side) => [
      plush(side * 104, -52, 54, 56),
      fill(
        patch,
        oval(side * 104, -40, 26, 24),
        [-22, 0, 22].map((x) => oval(side * 104 + x, -82 + Math.abs(x) / 3, 8)),
      ),
    ]),
    plush(0, -286, 104, 92),
    fill(patch, oval(0, -256, 46, 37)),
    fill(
      thread,
      oval(0, -272, 16, 11),
      paired((side) => oval(side * 40, -304, 9.5)),
    ),
    fill(
      WHITE,
      paired((side) => oval(side * 40 - 3, -307, 3)),
    ),
    stroke(thread, 3.5, 'M0-264v14m-18 2q10 10 18-2q8 12 18 2'),
    fill(
      colour,
      paired((side) => `M0-194l${side * 54}-24q${side * 12} 26 0 52z`),
    ),
    fill(dark(colour, 0.2), oval(0, -193, 14)),
  ];
}

function toyPlane(colour) {
  const body = 'M-200-34Q-120-56 90-58C170-58 214-8 214 16S170 58 100 58H-40Q-150 40-200-34z';
  return [
    stroke('#b9c2cf', 12, 'M0-20Q-14-90 6-160'),
    fill(cylinder(pale(WOOD, 0.25)), rounded(-100, -26, 200, 26, 12)),
    at(
      0,
      -216,
      1,
      turned(
        -13,
        fill(dark(colour, 0.22), 'M60-50L-20-124q-24-8-34 2L-30-50z'),
        fill(colour, 'M-110-44L-176-140q-22-10-38 2l20 110z'),
        fill(CREAM, oval(-174, -82, 16)),
        fill(downward(WHITE, WHITE, '#d3dcea'), body),
        within(
          body,
          fill(colour, 'M-200 22H220v40H-200z'),
          fill(NAVY, rounded(142, -36, 70, 28, 10)),
        ),
        fill(
          NAVY,
          series(7, (t) => rounded(-104 + t * 198, -28, 17, 24, 8)),
        ),
        fill(downward(WHITE, '#b9c2cf'), rounded(0, 62, 80, 46, 20)),
        fill(NAVY, oval(74, 85, 8, 19)),
        fill(
          pale(colour, 0.22),
          'M70 20L-50 134q-26 10-42-2L-26 20zM-146-14l-50 44q-16 6-28-2l36-44z',
        ),
        gleam(4, 'M50 28L-50 124'),
      ),
    ),
  ];
}

export const TOYS = { teddy, 'toy-plane': toyPlane };
