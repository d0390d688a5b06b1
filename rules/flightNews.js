import { MINUTE, msOf } from './dates.js';

const minuteOf = (instant) => Math.floor(msOf(instant) / MINUTE);

/** The weightiest change to a flight that its passengers should hear of, if there is one. */
export function flightNews(before, after, now) {
  const flown = ['departed', 'landed'].includes(after.status);
  if (flown || Math.max(msOf(before.latest_arr), msOf(after.latest_arr)) < msOf(now)) return null;
  if (after.status === 'cancelled') return before.status === 'cancelled' ? null : 'cancelled';
  if (before.status === 'cancelled') return 'reinstated';
  if (after.from_iata !== before.from_iata || after.to_iata !== before.to_iata) return 'route';
  if (minuteOf(after.latest_dep) !== minuteOf(before.latest_dep)) return 'time';
  if (!after.gate || after.gate === before.gate) return null;
  return before.gate ? 'newGate' : 'gate';
}
