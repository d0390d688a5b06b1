import sql from 'sql-template-tag';

import { createBatchedQuery } from '../database/batch.js';
import { asObject } from './fragments.js';

/** `trip` is just enough to tell whether a phone's copy is current, without a second query. */
export const findSession = createBatchedQuery(
  'id uuid',
  asObject(sql`
    select s.id, s.user_id, u.role, u.name, b.id as booking_id,
      coalesce(b.destination_id, u.guide_destination_id) as destination_id,
      json_build_object(
        'revision', b.revision, 'content_revision', (select revision from content_revision),
        'cancelled', b.cancelled, 'departure_at', b.departure_at, 'ends_at', b.ends_at,
        'total_amount', b.total_amount, 'paid_amount', b.paid_amount) as trip
    from sessions s
    join users u on u.id = s.user_id
    left join bookings b on b.user_id = u.id
    where s.id = input.id and u.active and (b.is_group or b.is_special) is not true`),
);

export const findLiveSessions = (db, ids) =>
  db.all(sql`select id from sessions where id = any(${ids})`);

export const deleteSession = (db, id) => db.run(sql`delete from sessions where id = ${id}`);

export const deleteSessionsOf = (db, userIds) =>
  db.all(sql`
    with codes as (delete from sign_in_challenges where user_id = any(${userIds}))
    delete from sessions where user_id = any(${userIds}) returning id`);

/** Sessions that began before `before`, unless their trip ends after it. */
export const deleteOldSessions = (db, before) =>
  db.all(sql`
    delete from sessions s where created_at < ${before}
      and not exists (select from bookings where user_id = s.user_id and ends_at > ${before})
    returning id`);
