import sql from 'sql-template-tag';

import { insertRows } from './rows.js';

export const findPosition = (db, destinationId) =>
  db.one(sql`select lat, lng, time_zone from destinations where id = ${destinationId}`);

export const findForecast = (db, destinationId) =>
  db.all(sql`
    select destination_id, date, min_c, max_c, symbol, sea_c, fetched_at
    from weather_days where destination_id = ${destinationId} order by date`);

export const replaceForecast = (db, destinationId, days, fetchedAt) =>
  db.transaction(async (tx) => {
    await tx.run(sql`delete from weather_days where destination_id = ${destinationId}`);
    await insertRows(
      tx,
      'weather_days',
      days.map((day) => ({ ...day, destination_id: destinationId, fetched_at: fetchedAt })),
    );
  });
