import { mersenne, unsafeUniformIntDistribution } from 'pure-rand';

/** Chance that repeats itself for the same seed. */
export function createDice(seed) {
  const generator = mersenne(seed);
  const between = (min, max) => unsafeUniformIntDistribution(min, max, generator);
  return { between, pick: (items) => items[between(0, items.length - 1)] };
}

/** The item at `turn`, starting over at the end of the list. */
export const inTurn = (items, turn) => items[turn % items.length];
