import { addDays } from '@solferd/rules/dates.js';
import { HOME_ZONE, instantAt, localDate } from '@solferd/rules/zones.js';

import { useClock } from './useNow';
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
