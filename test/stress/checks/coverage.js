import { getStatistics } from '../statistics.js';

/** The other checks pass trivially on a run in which nothing happened. */
export const checkCoverage = (snapshot) =>
  Object.entries(getStatistics(snapshot)).flatMap(([heading, counters]) =>
    Object.entries(counters)
      .filter(([, count]) => count === 0)
      .map(([name]) => `${heading}: 0 ${name}`),
  );
