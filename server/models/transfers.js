import sql from 'sql-template-tag';

import { followsTrip } from './audience.js';

/** Those of these transfers that are today or later, and have someone to tell. */
export const findFollowedTransfers = (db, ids, now) =>
  db.all(sql`
    select t.booking_id, t.direction, t.date, t.time, t.place
    from transfers t
    join bookings b on b.id = t.booking_id
    join destinations d on d.id = b.destination_id
    where t.id = any(${ids}) and ${followsTrip(now)}
      and t.date >= (${now}::timestamptz at time zone d.time_zone)::date`);
