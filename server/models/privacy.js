import sql from 'sql-template-tag';

const isOver = (now) => sql`(b.cancelled or b.ends_at <= ${now})`;

export const markErasureAsked = (db, userId, now) =>
  db.run(
    sql`update users set erasure_asked_at = ${now} where id = ${userId} and erasure_asked_at is null`,
  );

/** Deletes the booking's list items, tips and thread. Returns the deleted thread, if any. */
export const deleteUserContent = (db, bookingId) =>
  db.one(sql`
    with lists as (delete from list_items where booking_id = ${bookingId}),
    tips as (delete from tips where booking_id = ${bookingId})
    delete from threads where booking_id = ${bookingId} returning destination_id`);

/** It does nothing until the trip is over. */
export const eraseContacts = (db, bookingId, now) =>
  db.run(sql`
    with erased as (
      update users u set contact_email = null, contact_phone = null, contacts_erased = true
      from bookings b where b.id = ${bookingId} and u.id = b.user_id and ${isOver(now)}
      returning b.id)
    update sales set data = data || '{"contact_email": null, "contact_phone": null}'
    where booking_id = (select id from erased) and kind = 'booking'`);

/** Those who asked, and those whose checkout was refunded and never became a booking. */
export const findDueErasures = (db, now) =>
  db.all(sql`
    select b.id as booking_id, b.user_id from users u join bookings b on b.user_id = u.id
    where u.erasure_asked_at is not null and not u.contacts_erased and ${isOver(now)}
    union
    select b.id, b.user_id from bookings b join users u on u.id = b.user_id
    where b.booking_number is null and not u.contacts_erased and ${isOver(now)}`);
