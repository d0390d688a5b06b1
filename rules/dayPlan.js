import { datesFrom } from './dates.js';
import { tripMoments } from './moments.js';

/** The moments that the day plan lists. The countdown already tells of the milestones. */
export const planEntries = (trip, starredIds) =>
  tripMoments(trip, starredIds).filter(({ kind }) => kind !== 'milestone');

export const nextEntry = (entries, now) =>
  entries.find(({ at, cancelled }) => at > now && !cancelled);

/** `{ date, entries }` for each day of the trip, and for each other day that has something. */
export function planDays({ start_date, end_date }, entries) {
  // A night flight home lands on `end_date`, which is then no free day.
  const returnFlight = entries.find(
    ({ kind, leg }) => kind === 'flight' && leg.direction === 'home',
  );
  const tripDates = datesFrom(start_date, returnFlight?.date ?? end_date);
  const dates = new Set([...tripDates, ...entries.map(({ date }) => date)]);
  return [...dates]
    .sort()
    .map((date) => ({ date, entries: entries.filter((entry) => entry.date === date) }));
}
