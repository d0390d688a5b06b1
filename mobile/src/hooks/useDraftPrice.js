import { headcount, placesFor } from '@solferd/rules/party.js';
import { cheapestRooms, quote, stockProblem } from '@solferd/rules/pricing.js';

import { useDraft } from './useDraft';

/** The draft's party on this departure: its rooms, its price, and what stops it, if anything. */
export function useDraftPrice(departure) {
  const draft = useDraft();
  const heads = headcount(draft.travellers, departure.end_date);
  // Later steps use the confirmed rooms, so that a sold-out one is reported instead of replaced.
  const selectedRooms = draft.rooms ?? cheapestRooms(departure.rooms, placesFor(heads));
  const rooms = (draft.step === 'rooms' ? selectedRooms : draft.confirmedRooms) ?? [];
  const code = stockProblem(departure.type, departure, heads, rooms);
  return { heads, rooms, problem: code && { code }, ...quote(departure, heads, rooms) };
}
