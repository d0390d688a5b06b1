import sql from 'sql-template-tag';

const COLUMNS = sql`
  id, booking_id, purpose, amount, status, reason, approval_url, idempotency_key, purchase, hold_until`;

export const findPayment = (db, id) =>
  db.one(sql`select ${COLUMNS} from payments where id = ${id}`);

export const findPaymentByKey = (db, bookingId, key) =>
  db.one(sql`
    select ${COLUMNS} from payments where booking_id = ${bookingId} and idempotency_key = ${key}`);

/** The booking's payment with this key, and those that have failed since `since`. */
export const findAttempts = (db, bookingId, key, since) =>
  db.all(sql`
    select ${COLUMNS} from payments where booking_id = ${bookingId}
      and (idempotency_key = ${key} or status = 'failed' and created_at > ${since})`);

export const hasOtherHeldTripPayment = (db, { id, booking_id }) =>
  db.run(sql`
    select from payments
    where booking_id = ${booking_id} and purpose = 'trip' and hold_until is not null and id <> ${id}`);

/** The hold ends unless the outcome names `hold_until`. */
export const saveOutcome = (db, id, { status, reason, approval_url, provider_ref, hold_until }) =>
  db.one(sql`
    update payments set status = ${status}, reason = ${reason}, approval_url = ${approval_url},
      provider_ref = coalesce(${provider_ref}, provider_ref), hold_until = ${hold_until}
    where id = ${id} returning ${COLUMNS}`);

export const addPaidAmount = (db, bookingId, amount) =>
  db.run(sql`update bookings set paid_amount = paid_amount + ${amount} where id = ${bookingId}`);

export const findLapsedHolds = (db, now) =>
  db.all(
    sql`select id, booking_id from payments where status = 'pending' and hold_until <= ${now}`,
  );

/** Moving `check_at` on keeps other processes from asking about the same payments. */
export const claimDuePayments = (db, now, nextCheck) =>
  db.all(sql`
    update payments set check_at = ${nextCheck} where id = any(array(
      select id from payments where status = 'pending' and check_at <= ${now}
      order by check_at limit 20 for no key update skip locked))
    returning ${COLUMNS}`);
