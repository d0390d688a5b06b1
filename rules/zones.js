// A "zone" is its list of UTC offsets, `[{ from, offset }]`: from that instant (ms), so many
// minutes east. The server sends these, so a phone needs no zone data and its own zone never counts.
import { DAY, MINUTE, msOf } from './dates.js';

export const HOME_ZONE = 'Europe/Oslo';

export function offsetAt(zone, instant) {
  const time = msOf(instant);
  return (zone.findLast(({ from }) => from <= time) ?? zone[0]).offset;
}

const wallClock = (zone, instant) =>
  new Date(msOf(instant) + offsetAt(zone, instant) * MINUTE).toISOString();

export const localDate = (zone, instant) => wallClock(zone, instant).slice(0, 10);

export const localTime = (zone, instant) => wallClock(zone, instant).slice(11, 16);

/**
 * The instant (ms) at which the zone's clocks show `time` on `date`. A time that occurs twice is
 * the first of the two, and one that summer time skips falls an hour later.
 */
export function instantAt(zone, date, time = '00:00') {
  const wall = msOf(`${date}T${time}:00Z`);
  const offsets = [offsetAt(zone, wall - DAY), offsetAt(zone, wall + DAY)];
  const fitting = offsets.find((offset) => offsetAt(zone, wall - offset * MINUTE) === offset);
  return wall - (fitting ?? offsets[0]) * MINUTE;
}
