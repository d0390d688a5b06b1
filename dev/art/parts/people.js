import { CREAM, NAVY } from '../colour.js';
import { at, fill, oval, sliver, stroke } from '../svg.js';

export const SKINS = ['#f0b98f', '#dc9c6e', '#a86c48'];

function walker({ lit, shade, shadow, pick, sway }, clothes) {
  const skin = pick(SKINS);
  const stride = 5 + sway(2, 3);
  return [
    fill(shadow, sliver(16, 1, 28, 2.5)),
    stroke(shade(skin), 4.2, `M2-42l1 21L${stride}-2`),
    stroke(lit(skin), 4.2, `M-3-42l-1 21L${-stride}-2`),
    stroke(lit(skin), 3.4, 'M-8-72l-4 15-3 13M8-72l4 15 3 13M0-74v-8'),
    fill(lit(skin), oval(0, -85, 5.2, 6.2)),
    clothes,
  ];
}

/** Two people hand in hand, about 90 high. */
export function couple(stage) {
  const { lit, shade, accent } = stage;
  const dress = [
    fill(lit(accent), 'M-7-76H7L5-60Q12-44 17-28Q2-22-11-28Q-9-46-5-60z'),
    fill(lit('#f6d98a'), oval(0, -88, 12, 2.8), oval(0, -90, 5.5, 5)),
  ];
  const shorts = [
    fill(lit(NAVY), 'M-8-48H8V-27H1L0-38-1-27H-8z'),
    fill(lit(CREAM), 'M-8-77H8l5 13-5 1V-46H-8V-63l-5-1z'),
    fill(shade('#6b452c'), oval(0, -88, 5.6, 4.6)),
  ];
  return [at(-15, 0, 0.96, walker(stage, dress)), at(15, 0, 1.03, walker(stage, shorts))];
}
