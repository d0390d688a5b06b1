import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { hash } from 'node:crypto';

const STEPS = 1_000_000;

/** Random choices that are the same each time for the same name. */
export function diceFor(...name) {
  const generator = xoroshiro128plus(hash('sha1', name.join(), 'buffer').readInt32BE());
  const between = (low, high) =>
    low + ((high - low) * unsafeUniformIntDistribution(0, STEPS - 1, generator)) / STEPS;
  return {
    between,
    around: (middle, spread) => between(middle - spread, middle + spread),
    chance: (share) => between(0, 1) < share,
    pick: (choices) => choices[Math.floor(between(0, choices.length))],
  };
}
