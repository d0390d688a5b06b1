import sql from 'sql-template-tag';

import { asArray } from './fragments.js';
import { asRowsOf } from './rows.js';

export const listItemsOfTrip = sql`
  select id, booking_id, list, text, done, position from list_items
  where booking_id = b.id and not deleted order by position, id`;

/** What the default items depend on, unless the booking has ever had an item. */
export const findUnseededTrip = (db, bookingId) =>
  db.one(sql`
    select b.type, b.start_date, b.planned_end_date, u.language, d.lat, d.air_c, d.time_zone,
      exists (select from flight_legs where booking_id = b.id) as flies,
      ${asArray(sql`select birth_date from travellers where booking_id = b.id`)} as travellers
    from bookings b
    join users u on u.id = b.user_id
    join destinations d on d.id = b.destination_id
    where b.id = ${bookingId} and not exists (select from list_items where booking_id = b.id)`);

export const insertMissingItems = (db, items) =>
  db.run(sql`
    insert into list_items (booking_id, id, list, text, position)
    select booking_id, id, list, text, position from ${asRowsOf('list_items', items)}
    on conflict do nothing`);

/** The `item`, deleted or not, and whether this client id has been `applied` to it. */
export const findItem = (db, bookingId, id, clientId) =>
  db.one(sql`
    select to_json(i) as item, exists (
      select from list_edits
      where booking_id = i.booking_id and item_id = i.id and client_id = ${clientId}) as applied
    from list_items i where booking_id = ${bookingId} and id = ${id}`);

export async function countItems(db, bookingId, list) {
  const { count } = await db.one(sql`
    select count(*) from list_items where booking_id = ${bookingId} and list = ${list} and not deleted`);
  return count;
}

export const saveEditedItem = (db, item, clientId) =>
  db.run(sql`
    with saved as (
      insert into list_items select * from ${asRowsOf('list_items', [item])}
      on conflict (booking_id, id) do update set text = excluded.text, done = excluded.done,
        position = excluded.position, deleted = excluded.deleted)
    insert into list_edits (booking_id, item_id, client_id)
    values (${item.booking_id}, ${item.id}, ${clientId})`);
