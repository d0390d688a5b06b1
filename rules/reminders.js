import { addDays, HOUR, msOf } from './dates.js';
import { tripMoments } from './moments.js';
import { HOME_ZONE, instantAt, localDate, localTime } from './zones.js';

const [EVENING, NIGHT, MORNING] = ['20:00', '22:00', '07:00'];
const BALANCE_DAYS_AHEAD = [5, 0];
const HOURS_AHEAD = {
  milestone: 0,
  taxFree: 24,
  seats: 24,
  excursionRefund: 6,
  flight: 5,
  embarkation: 5,
  transfer: 2,
  checkOut: 2,
  excursion: 2,
  activity: 1,
};

/** A reminder that would fall in the night comes the evening before. */
function outOfTheNight(zone, instant) {
  const time = localTime(zone, instant);
  if (time >= MORNING && time < NIGHT) return instant;
  return instantAt(zone, addDays(localDate(zone, instant), time < MORNING ? -1 : 0), EVENING);
}

function isNeedless({ kind, cancelled, time, direction, leg }) {
  if (kind === 'seats') return leg.seats.length > 0;
  // Ahead of the pickup on arrival, the phone is in the air.
  if (kind === 'transfer') return direction === 'out';
  return cancelled || !time || !(kind in HOURS_AHEAD);
}

function instantsFor(moment, home) {
  if (moment.kind === 'balance') {
    return BALANCE_DAYS_AHEAD.map((days) => instantAt(home, addDays(moment.date, -days), '10:00'));
  }
  return isNeedless(moment) ? [] : [moment.at - HOURS_AHEAD[moment.kind] * HOUR];
}

/** `{ at, moment }` for each reminder that is still to come. */
export function tripReminders(trip, starredIds, now) {
  const { booking, destination, zones } = trip;
  const home = zones[HOME_ZONE];
  const zoneAt = (instant) =>
    instant < msOf(booking.departure_at) ? home : zones[destination.time_zone];
  return tripMoments(trip, starredIds)
    .flatMap((moment) =>
      instantsFor(moment, home).map((at) => ({ at: outOfTheNight(zoneAt(at), at), moment })),
    )
    .filter(({ at }) => at > now);
}
