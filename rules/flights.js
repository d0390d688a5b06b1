import { daysBetween, MINUTE, msOf } from './dates.js';
import { localDate, localTime } from './zones.js';

/** A leg's latest times, each on its own airport's clock. `zones` is the trip's. */
export function legTimes(leg, zones) {
  const [from, to] = [zones[leg.from_zone], zones[leg.to_zone]];
  const date = localDate(from, leg.latest_dep);
  return {
    date,
    departs: localTime(from, leg.latest_dep),
    arrives: localTime(to, leg.latest_arr),
    scheduledDeparts: localTime(from, leg.scheduled_dep),
    scheduledArrives: localTime(to, leg.scheduled_arr),
    daysLater: daysBetween(date, localDate(to, leg.latest_arr)),
    minutes: Math.round((msOf(leg.latest_arr) - msOf(leg.latest_dep)) / MINUTE),
    delayMinutes: Math.round((msOf(leg.latest_dep) - msOf(leg.scheduled_dep)) / MINUTE),
  };
}

/** The leg that matters now: the first that is cancelled or hasn't landed, or else the last. */
export const currentLeg = (legs, now) =>
  legs.find((leg) => leg.status === 'cancelled' || msOf(leg.latest_arr) > msOf(now)) ?? legs.at(-1);

/** "+1" for an arrival past midnight. */
export const dayMark = (daysLater) =>
  daysLater ? `${daysLater > 0 ? '+' : '−'}${Math.abs(daysLater)}` : '';

export const timetableLine = ({ flight_no, from_iata, to_iata, departs, arrives, days_later }) =>
  `${flight_no} · ${from_iata} ${departs} – ${to_iata} ${arrives} ${dayMark(days_later)}`.trim();
