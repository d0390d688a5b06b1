import { MINUTE, msOf } from '@solferd/rules/dates.js';

import { useNow } from './useNow';
import { useTrip } from './usePocket';

const endOf = (outing) => msOf(outing.starts_at) + outing.duration_min * MINUTE;

/** The first booked excursion that is not over, if there is one. */
export function useNextOuting() {
  const outings = useTrip().excursion_bookings.filter(({ status }) => status === 'confirmed');
  const now = useNow(outings.map(endOf));
  return outings.find((outing) => endOf(outing) > now);
}
