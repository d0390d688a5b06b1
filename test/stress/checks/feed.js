import { filterByStatus, getPaidAppBookings } from '../selectors.js';
import { diffCounts } from './compare.js';

const formatEntries = (kind, records) => records.map(({ id }) => `${kind} ${id}`);

function getExpectedEntries(snapshot) {
  const { rows, charges, refunds } = snapshot;
  return [
    ...getPaidAppBookings(snapshot).map(({ booking_number }) => `booking ${booking_number}`),
    ...formatEntries('payment', charges),
    ...formatEntries('refund', refunds),
    ...filterByStatus(rows.payments, 'succeeded')
      .filter(({ purpose }) => purpose !== 'trip')
      .map(({ purpose, id }) => `${purpose} ${id}`),
    ...formatEntries('excursion_cancelled', filterByStatus(rows.excursion_bookings, 'cancelled')),
    ...formatEntries('taxfree_cancelled', filterByStatus(rows.tax_free_orders, 'cancelled')),
  ];
}

// Cancelled seats leave no row to compare with. `checkSeatOwners` replays those entries.
const getActualEntries = (feed) =>
  feed
    .filter(({ kind }) => kind !== 'seat_cancelled')
    .map(({ kind, booking_number, data }) => `${kind} ${data.payment_id ?? booking_number}`);

export function checkSalesFeed(snapshot) {
  const expectedEntries = getExpectedEntries(snapshot);
  return snapshot.journal.feeds.flatMap((feed) =>
    diffCounts(expectedEntries, getActualEntries(feed)),
  );
}
