import { msOf } from '@solferd/rules/dates.js';
import { MAX_AMOUNT } from '@solferd/rules/limits.js';
import { formatMoney } from '@solferd/rules/money.js';
import { keyBy, uniq } from 'es-toolkit';

import { touchBookings } from '../models/bookings.js';
import {
  addPaidAmounts,
  findAppPayments,
  findPaymentsByIds,
  lockBookings,
} from '../models/outsideBookings.js';
import { upsertRows } from '../models/rows.js';

const bookingsOf = (payments) => uniq(payments.map((payment) => payment.booking_id));

const undoing = ({ booking_id, amount }) => ({ booking_id, amount: -amount });

// Noon shows as the same day on nearly every clock.
const noonOn = (date) => `${date}T12:00Z`;

async function count(db, changes) {
  await addPaidAmounts(
    db,
    changes.map(({ booking_id, amount }) => ({ booking_id, amount })),
  );
  await touchBookings(db, bookingsOf(changes));
}

/** Leaves out what is stored as it is, and the app's own payments on their way back from the feed. */
async function onlyNews(db, records, stored) {
  const ours = await findAppPayments(db, bookingsOf(records));
  const echoes = new Set(
    ours.flatMap(({ booking_id, id, provider_ref }) => [
      booking_id + id,
      booking_id + provider_ref,
    ]),
  );
  return records.filter(({ id, ref, booking_id, amount, paid_on }) => {
    const before = stored[id];
    const same =
      before?.booking_id === booking_id &&
      before.amount === amount &&
      msOf(before.created_at) === msOf(noonOn(paid_on));
    return !same && !echoes.has(booking_id + ref);
  });
}

/** Moves each booking's paid sum by the difference alone, so payments made in the app stand. */
export async function saveOutsidePayments({ db }, records, reject) {
  const stored = keyBy(
    await findPaymentsByIds(
      db,
      records.map(({ id }) => id),
    ),
    ({ id }) => id,
  );
  const news = await onlyNews(db, records, stored);
  const undone = news.flatMap(({ id }) => (stored[id] ? undoing(stored[id]) : []));
  const bookings = keyBy(await lockBookings(db, bookingsOf([...undone, ...news])), ({ id }) => id);

  for (const { booking_id, amount } of undone) bookings[booking_id].paid_amount += amount;
  const fitting = news.filter((payment) => {
    const booking = bookings[payment.booking_id];
    const fits = booking.paid_amount + payment.amount <= MAX_AMOUNT;
    if (fits) booking.paid_amount += payment.amount;
    else
      reject(
        payment,
        'amount',
        `the booking's payments would pass ${formatMoney(MAX_AMOUNT, 'en')}`,
      );
    return fits;
  });

  await count(db, [...undone, ...fitting]);
  return upsertRows(
    db,
    'payments',
    fitting.map(({ ref, paid_on, ...payment }) => ({
      ...payment,
      purpose: 'trip',
      status: 'succeeded',
      provider_ref: ref,
      created_at: noonOn(paid_on),
    })),
  );
}

export const withdrawOutsidePayments = ({ db }, payments) => count(db, payments.map(undoing));
