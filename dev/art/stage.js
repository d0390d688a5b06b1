import { fade, mix, multiply, NAVY } from './colour.js';
import { diceFor } from './dice.js';
import { LIGHTS } from './lights.js';
import { REGIONS, SNOWED_IN } from './regions.js';
import { at, box } from './svg.js';

export const [WIDTH, HEIGHT] = [1080, 720];
// Scenes are drawn past both edges, so that a film can pan.
export const [LEFT, RIGHT] = [-80, WIDTH + 80];

export const band = (top, bottom = HEIGHT) => box(LEFT, top, RIGHT - LEFT, bottom - top);

/** What every part draws with: the region, the light (always from the left), dice and time. */
export function setStage(scene, regionName, seed, time) {
  const dice = diceFor(scene, regionName, seed);
  // Taking turns keeps neighbouring seeds apart, which chance would not.
  const turn = seed + Math.floor(diceFor(scene, regionName).between(0, 100));
  const inTurn = (choices) => choices[turn % choices.length];
  const hour = inTurn(REGIONS[regionName].lights);
  const region = { ...REGIONS[regionName], ...(hour === 'aurora' && SNOWED_IN) };
  const accent = dice.pick(region.accents);

  const stageIn = (light, distance) => ({
    ...dice,
    region,
    light,
    accent,
    time,
    inTurn,
    sunX: 250 + ((turn * 67) % 170),
    lit: (colour) => mix(multiply(colour, light.sunny), light.haze, distance),
    shade: (colour) => mix(mix(multiply(colour, light.shady), NAVY, 0.06), light.haze, distance),
    shadow: fade(multiply(light.shady, '#50588f'), 0.27 * (1 - distance)),
    far: (further) => stageIn(light, further),
    // For what stands under lamps, or shows no sky.
    brightly: () => stageIn(light.lamps ? { ...LIGHTS.golden, lamps: true } : light, distance),
    sway: (reach, pace = 1) => reach * Math.sin(time * pace + dice.between(0, 7)),
    plane: (nearness, ...art) => at(time * nearness * 10, 0, 1, art),
  });
  return stageIn(LIGHTS[hour], 0);
}
