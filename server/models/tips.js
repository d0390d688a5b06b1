import sql, { empty } from 'sql-template-tag';

import { inLanguage } from './fragments.js';

const shown = (language) => sql`
  id, destination_id, category, author_label, text ->> ${inLanguage(language)} as text, status,
  created_at`;

/** Newest first, from just past the tip whose id is `cursor`. */
export const findTips = (db, { destinationId, status, category, cursor, limit, language }) =>
  db.all(sql`
    select ${shown(language)} from tips
    where destination_id = ${destinationId} and status = ${status}
      ${category ? sql`and category = ${category}` : empty}
      ${cursor ? sql`and (created_at, id) < (select created_at, id from tips where id = ${cursor})` : empty}
    order by created_at desc, id desc limit ${limit}`);

export const findTipsOfBooking = (db, bookingId, language) =>
  db.all(sql`
    select ${shown(language)} from tips where booking_id = ${bookingId} order by created_at desc`);

export const deleteTip = (db, id, bookingId) =>
  db.run(sql`delete from tips where id = ${id} and booking_id = ${bookingId}`);

/** Changes the status only if it is `from`, and answers the one that the tip then has. */
export const changeTipStatus = (db, id, destinationId, { from, to }) =>
  db.one(sql`
    update tips set status = case status when ${from} then ${to} else status end
    where id = ${id} and destination_id = ${destinationId} returning status`);
