// A "date" is a calendar day, `YYYY-MM-DD`, in no zone. An "instant" is anything `new Date` takes.
import moment from 'moment';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const msOf = (instant) => new Date(instant).getTime();

export const addDays = (date, days) => new Date(msOf(date) + days * DAY).toISOString().slice(0, 10);

export const daysBetween = (from, to) => (msOf(to) - msOf(from)) / DAY;

export const datesFrom = (first, last) =>
  Array.from({ length: daysBetween(first, last) + 1 }, (_, days) => addDays(first, days));

/** Monday is 1 and Sunday is 7. */
export const weekdayOf = (date) => new Date(date).getUTCDay() || 7;

export const ageOn = (birthDate, date) => moment.utc(date).diff(moment.utc(birthDate), 'years');
