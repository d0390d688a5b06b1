import { addDays, msOf } from '@solferd/rules/dates.js';
import { HOME_ZONE, instantAt, localDate } from '@solferd/rules/zones.js';

import { useClock, useNow } from './useNow';
import { useTrip } from './usePocket';

function useToday(zoneName) {
  const zone = useTrip().zones[zoneName];
  return localDate(
    zone,
    useClock((now) => instantAt(zone, addDays(localDate(zone, now), 1))),
  );
}

export const useDestinationToday = () => useToday(useTrip().destination.time_zone);

/** Today's date in Norway, which payments fall due by. */
export const useHomeToday = () => useToday(HOME_ZONE);

/** Today's date at the destination between the two flights, and otherwise in Norway. */
export function useTravellerToday() {
  const { booking, destination, legs } = useTrip();
  const findLeg = (direction) =>
    legs.find((leg) => leg.direction === direction && leg.status !== 'cancelled');
  const arrivalTime = msOf(findLeg('out')?.latest_arr ?? booking.departure_at);
  const departureTime = msOf(findLeg('home')?.latest_dep ?? booking.ends_at);
  const now = useNow([arrivalTime, departureTime]);
  const isAtDestination = now >= arrivalTime && now < departureTime;
  return useToday(isAtDestination ? destination.time_zone : HOME_ZONE);
}
