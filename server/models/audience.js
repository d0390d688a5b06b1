import sql from 'sql-template-tag';

/** Whether the booking `b` wants travel news: its trip is still on, and a phone is signed in. */
export const followsTrip = (now) => sql`
  not b.cancelled and b.ends_at > ${now} and exists (select from sessions where user_id = b.user_id)`;

export async function findNotifiableBookingIds(db, bookingIds, now) {
  const bookings = await db.all(
    sql`select id from bookings b where id = any(${bookingIds}) and ${followsTrip(now)}`,
  );
  return bookings.map(({ id }) => id);
}
