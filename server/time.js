import { HOME_ZONE, localDate } from '@solferd/rules/zones.js';
import { memoize } from 'es-toolkit';
import moment from 'moment-timezone';

export const fromNow = ({ clock }, ms) => new Date(clock.now().getTime() + ms);

const offsetsOf = memoize(
  ({ name, year }) => {
    const { untils, offsets } = moment.tz.zone(name);
    return offsets
      .map((west, at) => ({ from: untils[at - 1] ?? 0, offset: 0 - west }))
      .filter(({ from }, at) => untils[at] > Date.UTC(year - 1) && from < Date.UTC(year + 2));
  },
  { getCacheKey: ({ name, year }) => `${name} ${year}` },
);

/** An IANA zone as `rules/zones.js` takes it, good for a year either side of a date or instant. */
export const zoneAround = (when, name) =>
  offsetsOf({ name, year: new Date(when).getUTCFullYear() });

export const zonesAround = (when, names) =>
  Object.fromEntries(names.map((name) => [name, zoneAround(when, name)]));

export function todayAtHome({ clock }) {
  const now = clock.now();
  return localDate(zoneAround(now, HOME_ZONE), now);
}
