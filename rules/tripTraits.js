import { daysBetween } from './dates.js';
import { headcount } from './party.js';
import { HOME_ZONE } from './zones.js';

const WARM_FROM_C = 20;
const COLD_BELOW_C = 8;
const SUBTROPICS_END = 30;

// North of the subtropics, from January. The south is half a year ahead.
const SEASONS = 'cold cold mild mild mild warm warm warm mild mild mild cold'.split(' ');

/** By the usual temperature that month, or where that isn't known, by latitude and season. */
function climateOf({ start_date, air_c, lat }) {
  const month = new Date(start_date).getUTCMonth();
  if (!air_c) {
    return Math.abs(lat) < SUBTROPICS_END ? 'warm' : SEASONS[lat > 0 ? month : (month + 6) % 12];
  }
  if (air_c[month] >= WARM_FROM_C) return 'warm';
  return air_c[month] < COLD_BELOW_C ? 'cold' : 'mild';
}

/** What decides how to prepare and pack for a trip. */
export function traitsOf(trip) {
  const heads = headcount(trip.travellers, trip.planned_end_date);
  return {
    type: trip.type,
    flies: trip.flies,
    abroad: trip.time_zone !== HOME_ZONE,
    nights: daysBetween(trip.start_date, trip.planned_end_date),
    climate: climateOf(trip),
    child: heads.child > 0,
    infant: heads.infant > 0,
  };
}
