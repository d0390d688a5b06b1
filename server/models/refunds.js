import sql from 'sql-template-tag';

export const insertRefund = (db, paymentId, reason, now) =>
  db.run(sql`
    insert into refunds (payment_id, amount, reason, check_at, created_at)
    select id, amount, ${reason}, ${now}, ${now} from payments where id = ${paymentId} and amount > 0
    on conflict (payment_id) do nothing`);

export const claimDueRefunds = (db, now, nextCheck) =>
  db.all(sql`
    update refunds r set check_at = ${nextCheck} from payments p
    where p.id = r.payment_id and r.id = any(array(
      select id from refunds where status = 'pending' and check_at <= ${now}
      order by check_at limit 100 for no key update skip locked))
    returning r.id, r.payment_id, p.booking_id, r.amount, r.reason`);

export const markRefunded = (db, id, providerRef) =>
  db.run(sql`
    update refunds set status = 'succeeded', provider_ref = ${providerRef}
    where id = ${id} and status = 'pending'`);
