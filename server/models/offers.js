import sql from 'sql-template-tag';

import { faresOfDeparture, isOnSale, roomsOfDeparture } from './departures.js';
import { asArray, asObject } from './fragments.js';

/** Locks the departures `d` that match `condition`, and returns their ids. */
async function lockDepartures(db, condition) {
  const rows = await db.all(sql`
    select id from departures d where ${condition} order by id for no key update`);
  return rows.map(({ id }) => id);
}

export const lockDeparturesOf = (db, productIds) =>
  lockDepartures(db, sql`product_id = any(${productIds})`);

export const lockDeparturesOnFlights = (db, flightIds) =>
  lockDepartures(db, sql`out_flight_id = any(${flightIds}) or home_flight_id = any(${flightIds})`);

/** An evening flight eastwards leaves on the day before its departure's `date`. */
export const lockDepartedDepartures = (db, date, now) =>
  lockDepartures(
    db,
    sql`id in (select departure_id from offers where date = ${date} and largest_party > 0)
      and (select scheduled_dep from flights where id = d.out_flight_id) <= ${now}`,
  );

const storedOffer = sql`
  select departure_id, product_id, type, date, nights, prices, list_price
  from offers where departure_id = d.id`;

export const findDeparturesToPrice = (db, ids, now) =>
  db.all(sql`
    select ${faresOfDeparture}, d.places, d.product_id, p.type, ${isOnSale(now)} as on_sale,
      ${asArray(roomsOfDeparture)} as rooms, ${asObject(storedOffer)} as offer
    from departures d join products p on p.id = d.product_id
    where d.id = any((select ${ids}::uuid[])::uuid[]) order by d.product_id, d.date`);

export const findRoomOwners = (db, roomIds) =>
  db.all(sql`select id, product_id from rooms where id = any(${roomIds})`);

export const saveListPrices = (db, productIds) =>
  db.run(sql`
    with repriced as (
      update products p set price_from = lowest.price
      from unnest(${productIds}::uuid[]) changed (id),
        lateral (select min(list_price) as price from offers where product_id = changed.id) lowest
      where p.id = changed.id and p.price_from is distinct from lowest.price
      returning p.id, p.price_from)
    update search_entries set by_price = price_from from repriced where product_id = repriced.id`);

/** Answers the ids of the products that had any. */
export async function deleteOffersBefore(db, date) {
  const rows = await db.all(sql`
    with gone as (delete from offers where date < ${date} returning product_id)
    select distinct product_id from gone`);
  return rows.map((row) => row.product_id);
}
