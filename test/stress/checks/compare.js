import { isDeepStrictEqual } from 'node:util';

import { countBy, union } from 'es-toolkit';

/** Returns a violation for each key whose value differs between the two objects. */
export const diffObjects = (expected, actual) =>
  union(Object.keys(expected), Object.keys(actual))
    .filter((key) => !isDeepStrictEqual(expected[key], actual[key]))
    .map(
      (key) =>
        `${key}: expected ${JSON.stringify(expected[key])}, actual ${JSON.stringify(actual[key])}`,
    );

/** Returns a violation for each string that occurs a different number of times in the two arrays. */
export const diffCounts = (expected, actual) =>
  diffObjects(countBy(expected, String), countBy(actual, String));
