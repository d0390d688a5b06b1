import sql from 'sql-template-tag';

export const pingDatabase = (db) => db.run(sql`select`);

export const findBacklog = (db, now) =>
  db.one(sql`
    select * from
      (select coalesce(extract(epoch from
          ${now} - min(greatest(t.first_unanswered_at, b.starts_at))), 0)::float as waited
        from threads t join bookings b on b.id = t.booking_id
        where t.status = 'open' and not b.cancelled
          and b.starts_at <= ${now} and b.ends_at > ${now}) questions,
      (select count(*) as payments, count(*) filter (where hold_until is null) as overdue
        from payments where status = 'pending') payments,
      (select count(*) as refunds from refunds where status = 'pending') refunds,
      (select count(*) filter (where state = 'retry') as retrying,
          count(*) filter (where state = 'failed') as failed
        from pgboss.job) jobs`);
