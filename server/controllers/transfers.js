import { touchBookings } from '../models/bookings.js';
import { upsertRows } from '../models/rows.js';

export async function saveTransfers({ db }, records) {
  const changed = new Set(await upsertRows(db, 'transfers', records));
  await touchBookings(
    db,
    records.filter(({ id }) => changed.has(id)).map((transfer) => transfer.booking_id),
  );
  return [...changed];
}
