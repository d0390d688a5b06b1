import { MINUTE, msOf } from './dates.js';

export const splitMinutes = (total) => ({
  days: Math.floor(total / 1440),
  hours: Math.floor(total / 60) % 24,
  minutes: total % 60,
});

/** Rounded up, so that it reads zero only once the moment has come. */
export const minutesUntil = (instant, now) =>
  Math.max(0, Math.ceil((msOf(instant) - msOf(now)) / MINUTE));

/** How long until a whole number of minutes lies between now and `instant`. */
export const msUntilNextMinute = (instant, now) =>
  (((msOf(instant) - msOf(now)) % MINUTE) + MINUTE) % MINUTE || MINUTE;
