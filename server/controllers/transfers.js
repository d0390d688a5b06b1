import { touchBookings } from '../models/bookings.js';
import { upsertRows } from '../models/rows.js';
import { findFollowedTransfers } from '../models/transfers.js';
import { transferNotice } from '../texts/travel.js';
import { sendAlerts } from './alerts.js';

export async function saveTransfers(tx, records) {
  const changedIds = await upsertRows(tx.db, 'transfers', records);
  const changed = new Set(changedIds);
  await touchBookings(
    tx.db,
    records.filter(({ id }) => changed.has(id)).map((transfer) => transfer.booking_id),
  );

  const followed = await findFollowedTransfers(tx.db, changedIds, tx.clock.now());
  await sendAlerts(
    tx,
    followed.map((transfer) => ({
      booking_id: transfer.booking_id,
      topic: 'travel',
      path: '/plan',
      text: (language) => transferNotice(transfer, language),
    })),
  );
  return changedIds;
}
