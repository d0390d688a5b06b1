import { nextEntry, planEntries } from '@solferd/rules/dayPlan.js';

import { useNow } from './useNow';
import { usePocket, useTrip } from './usePocket';
import { useTravellerToday } from './useTripToday';

/** The day plan's `entries`, the `next` of them, and `today` where the traveller is. */
export function usePlan() {
  const trip = useTrip();
  const starredIds = usePocket((pocket) => pocket.stars);
  const entries = planEntries(trip, starredIds);
  const now = useNow(entries.map(({ at }) => at));
  const today = useTravellerToday();
  return { entries, next: nextEntry(entries, now), today };
}
