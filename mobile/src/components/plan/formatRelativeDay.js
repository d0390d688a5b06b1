import { daysBetween } from '@solferd/rules/dates.js';

/** "Today" or "Tomorrow", if `date` is one of them. */
export function formatRelativeDay(date, today, t) {
  const key = ['common.today', 'common.tomorrow'][daysBetween(today, date)];
  return key && t(key);
}
