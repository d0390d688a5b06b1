import { placesFor } from '@solferd/rules/party.js';
import { stockProblem } from '@solferd/rules/pricing.js';

import { setHoldsStock } from '../models/checkouts.js';
import { lockDeparture, saveTaken } from '../models/departures.js';
import { conflict } from '../refusal.js';
import { refreshOffers } from './offers.js';

async function moveStock(tx, departure, { heads, rooms }, sign) {
  const taken = { ...departure.rooms_taken };
  for (const { room_id, count } of rooms) taken[room_id] = (taken[room_id] ?? 0) + sign * count;
  await saveTaken(tx.db, {
    id: departure.id,
    places_taken: departure.places_taken + sign * placesFor(heads),
    rooms_taken: taken,
  });
  await refreshOffers(tx, { departureIds: [departure.id] });
}

/** Takes a wizard booking's places and rooms from its departure: all of them, or none. */
export async function takeStock(tx, bookingId) {
  const checkout = await setHoldsStock(tx.db, bookingId, true);
  if (checkout.expires_at <= tx.clock.now())
    throw conflict('hold_lapsed', 'The checkout has lapsed');

  const departure = await lockDeparture(tx.db, checkout.departure_id);
  const problem = departure.on_sale
    ? stockProblem(departure.type, departure, checkout.heads, checkout.rooms)
    : 'sold_out';
  if (problem) throw conflict(problem, 'This is no longer available');
  await moveStock(tx, departure, checkout, 1);
}

/** Gives them back. It does nothing for a booking that holds none. */
export async function returnStock(tx, bookingId) {
  const checkout = await setHoldsStock(tx.db, bookingId, false);
  if (checkout)
    await moveStock(tx, await lockDeparture(tx.db, checkout.departure_id), checkout, -1);
}
