import sql from 'sql-template-tag';

import { takeTurn } from './locks.js';

/** A sale gets its position only once it is committed, so none can turn up behind a reader. */
export const numberSales = (db, limit) =>
  db.transaction(async (tx) => {
    await takeTurn(tx, 'feed');
    await tx.run(sql`
      with waiting as (
        select id, row_number() over (order by id) as place from sales
        where position is null order by id limit ${limit})
      update sales set position = place + (select coalesce(max(position), 0) from sales)
      from waiting where sales.id = waiting.id`);
  });

export const findSales = (db, after, limit) =>
  db.all(sql`
    select s.position, s.kind, b.booking_number, s.created_at, s.data
    from sales s join bookings b on b.id = s.booking_id
    where s.position > ${after} order by s.position limit ${limit}`);
