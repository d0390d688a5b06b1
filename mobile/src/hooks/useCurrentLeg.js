import { currentLeg } from '@solferd/rules/flights.js';

import { useNow } from './useNow';

/** The `currentLeg` of `legs`. Updates when a leg's arrival time passes. */
export function useCurrentLeg(legs) {
  const now = useNow(legs.map((leg) => leg.latest_arr));
  return currentLeg(legs, now);
}
