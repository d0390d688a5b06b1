import { mapValues, uniq } from 'es-toolkit';

import { filterByStatus } from '../selectors.js';
import { diffCounts, diffObjects } from './compare.js';

const isImported = (payment) => payment.idempotency_key === null;

/** Returns the card payments whose purchase the traveller currently owns. */
function getFulfilledPayments({ rows, rowsById }) {
  const trips = filterByStatus(rows.payments, 'succeeded').filter(
    (payment) =>
      payment.purpose === 'trip' &&
      !isImported(payment) &&
      rowsById.bookings[payment.booking_id].booking_number,
  );
  const extras = [
    ...filterByStatus(rows.excursion_bookings, 'confirmed'),
    ...filterByStatus(rows.tax_free_orders, 'placed'),
  ].map(({ id, total }) => ({ id, amount: total }));
  const seatPaymentIds = uniq(rows.seats.flatMap((seat) => seat.paid_by ?? []));
  const seats = seatPaymentIds.map((id) => rowsById.payments[id]);
  return [...trips, ...extras, ...seats].filter(({ amount }) => amount > 0);
}

export function checkCharges(snapshot) {
  const formatPayment = ({ id, amount }) => `payment ${id} of ${amount} øre`;
  const fulfilledOrRefunded = [...getFulfilledPayments(snapshot), ...snapshot.refunds];
  return diffCounts(snapshot.charges.map(formatPayment), fulfilledOrRefunded.map(formatPayment));
}

export function checkPaidAmounts({ rows, rowsById, charges, refunds }) {
  const expectedAmounts = mapValues(rowsById.bookings, () => 0);
  const transactions = [
    ...rows.payments.filter(isImported),
    ...charges,
    ...refunds.map(({ id, amount }) => ({ id, amount: -amount })),
  ];
  for (const { id, amount } of transactions) {
    const payment = rowsById.payments[id];
    if (payment?.purpose === 'trip') expectedAmounts[payment.booking_id] += amount;
  }
  const actualAmounts = mapValues(rowsById.bookings, (booking) => booking.paid_amount);
  return diffObjects(expectedAmounts, actualAmounts);
}

export function checkPaymentResponses({ journal, rowsById }) {
  // Housekeeping deletes an unpaid checkout, with its failed payments, after a day.
  const getStoredStatus = (id) => rowsById.payments[id]?.status ?? 'failed';
  return journal.paymentResponses
    .filter(({ id, status }) => getStoredStatus(id) !== status)
    .map(({ id, status }) => `payment ${id}: responded ${status}, stored ${getStoredStatus(id)}`);
}
