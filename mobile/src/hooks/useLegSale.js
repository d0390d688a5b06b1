import { isOpen } from '@solferd/rules/cutoffs.js';
import { localDate } from '@solferd/rules/zones.js';
import { useState } from 'react';

import { useNow } from './useNow';
import { useTrip } from './usePocket';

/** The legs that are still to fly, and whose `closesAt(leg)` has not passed. */
export function useOpenLegs(legs, closesAt) {
  const now = useNow(legs.map(closesAt));
  return legs.filter((leg) => leg.status !== 'cancelled' && isOpen(closesAt(leg), now));
}

/** The sale on the chosen leg, or else on the first that was open. `legs` has one at least. */
export function useLegSale(legs, closesAt, chosenId) {
  const { zones } = useTrip();
  const openLegs = useOpenLegs(legs, closesAt);
  // A sale that closes while it is shown must not turn into the other flight's.
  const [firstId] = useState(openLegs[0]?.id);
  const leg = legs.find(({ id }) => id === (chosenId ?? firstId)) ?? legs.at(-1);
  const zone = zones[leg.from_zone];
  return {
    legs,
    openLegs,
    leg,
    zone,
    day: localDate(zone, leg.scheduled_dep),
    flight: `${leg.flight_no} · ${leg.from_city} – ${leg.to_city}`,
    closesAt: closesAt(leg),
    open: openLegs.includes(leg),
  };
}
