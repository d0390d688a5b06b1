import { datesFrom } from './dates.js';
import { tripMoments } from './moments.js';

/** The moments that the day plan lists. The countdown already tells of the milestones. */
export const planEntries = (trip, starredIds) =>
  tripMoments(trip, starredIds).filter(({ kind }) => kind !== 'milestone');

export const nextEntry = (entries, now) =>
  entries.find(({ at, cancelled }) => at > now && !cancelled);

/** `{ date, entries }` for each day of the trip, and for each other day that has something. */
export function planDays({ start_date, end_date }, entries) {
  const dates = new Set([...datesFrom(start_date, end_date), ...entries.map(({ date }) => date)]);
  return [...dates]
    .sort()
    .map((date) => ({ date, entries: entries.filter((entry) => entry.date === date) }));
}
