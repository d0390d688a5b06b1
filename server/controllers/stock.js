import { placesFor } from '@solferd/rules/party.js';
import { stockProblem } from '@solferd/rules/pricing.js';

import { findStockMismatches, setHoldsStock } from '../models/checkouts.js';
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

  const departure = await lockDeparture(tx.db, checkout.departure_id, tx.clock.now());
  const problem = departure.on_sale
    ? stockProblem(departure.type, departure, checkout.heads, checkout.rooms)
    : 'sold_out';
  if (problem) throw conflict(problem, 'This is no longer available');
  await moveStock(tx, departure, checkout, 1);
}

/** Takes or returns the booking's stock with no availability check. It is idempotent. */
async function setStockHeld(tx, bookingId, isHeld) {
  const checkout = await setHoldsStock(tx.db, bookingId, isHeld);
  if (!checkout) return;
  const departure = await lockDeparture(tx.db, checkout.departure_id, tx.clock.now());
  await moveStock(tx, departure, checkout, isHeld ? 1 : -1);
}

export const returnStock = (tx, bookingId) => setStockHeld(tx, bookingId, false);

/** A moved app booking holds stock only if its date and destination match its departure's. */
export async function reconcileBookingStock(tx, bookingIds) {
  for (const { booking_id, holds_stock } of await findStockMismatches(tx.db, { bookingIds })) {
    await setStockHeld(tx, booking_id, !holds_stock);
  }
}

/** Never releases stock, since a moved departure's bookings may be moved by a later import. */
export async function restoreDepartureStock(tx, departureIds) {
  for (const { booking_id } of await findStockMismatches(tx.db, { departureIds })) {
    await setStockHeld(tx, booking_id, true);
  }
}
