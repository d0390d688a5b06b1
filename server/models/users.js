import sql from 'sql-template-tag';

export const findBookingHolder = (db, bookingNumber, contact) =>
  db.one(sql`
    select u.id, b.is_group, b.is_special
    from bookings b join users u on u.id = b.user_id
    where b.booking_number = ${bookingNumber} and ${contact} in (u.contact_email, u.contact_phone)`);

export const findGuideByEmail = (db, email) =>
  db.one(sql`select id from users where role = 'guide' and active and contact_email = ${email}`);

export const findContact = (db, bookingId) =>
  db.one(sql`
    select u.contact_email, u.contact_phone, u.language
    from bookings b join users u on u.id = b.user_id where b.id = ${bookingId}`);
