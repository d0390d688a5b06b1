import { touchBookings } from '../models/bookings.js';
import { freeSeatsOf } from '../models/outsideBookings.js';
import { upsertRows } from '../models/rows.js';
import { recordSale } from '../models/sales.js';

export async function saveTravellers({ db }, records) {
  const changed = new Set(await upsertRows(db, 'travellers', records));
  await touchBookings(
    db,
    records.filter(({ id }) => changed.has(id)).map((traveller) => traveller.booking_id),
  );
  return [...changed];
}

/** Their seats aren't refunded here, since one payment may cover the rest of the party's too. */
export async function withdrawTravellers({ db, clock }, travellers) {
  await touchBookings(
    db,
    travellers.map((traveller) => traveller.booking_id),
  );
  const freed = await freeSeatsOf(
    db,
    travellers.map(({ id }) => id),
  );
  for (const { booking_id, flight, paid_by, ...seat } of freed) {
    const data = { payment_id: paid_by[0], payment_ids: paid_by, flight, seats: [seat] };
    await recordSale(db, { kind: 'seat_cancelled', bookingId: booking_id, data, at: clock.now() });
  }
}
