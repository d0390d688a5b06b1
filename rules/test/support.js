import fc from 'fast-check';

/** Checks a property of generated values, the same ones at every run. */
export const holdsFor = (...parts) =>
  fc.assert(fc.property(...parts), { seed: 2027, numRuns: 300 });

export const anyInstant = fc.integer({ min: Date.UTC(2027, 0, 2), max: Date.UTC(2027, 11, 30) });

export const OSLO = [
  { from: 0, offset: 60 },
  { from: Date.parse('2027-03-28T01:00Z'), offset: 120 },
  { from: Date.parse('2027-10-31T01:00Z'), offset: 60 },
];
