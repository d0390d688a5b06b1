// A departure is on sale until the day before its date, by Norway's calendar.
import sql from 'sql-template-tag';

import { asArray, inLanguage } from './fragments.js';

// These fragments refer to the departure as `d`, and to its product as `p`.
export const isOnSale = (now) => sql`
  p.on_sale and not exists (
    select from flights where id in (d.out_flight_id, d.home_flight_id)
      and (status = 'cancelled' or scheduled_dep <= ${now}))`;

export const faresOfDeparture = sql`
  d.id, d.date, d.nights, d.price, d.child_price, d.infant_price,
  greatest(0, d.places - d.places_taken) as places_left`;

const roomsLeft = sql`greatest(0, r.stock - coalesce((d.rooms_taken ->> r.id::text)::int, 0))`;

export const roomsOfDeparture = sql`
  select r.id, r.beds, r.price, r.stock, ${roomsLeft} as left
  from rooms r where r.product_id = d.product_id`;

/** A flight with its times on the airports' own clocks. `legs` has `direction` and `flight_id`. */
export const timetableOf = (legs) => sql`
  select l.direction, l.flight_id, f.ref as flight, f.flight_no, f.from_iata, f.to_iata,
    to_char(f.scheduled_dep at time zone origin.time_zone, 'YYYY-MM-DD') as date,
    to_char(f.scheduled_dep at time zone origin.time_zone, 'HH24:MI') as departs,
    to_char(f.scheduled_arr at time zone goal.time_zone, 'HH24:MI') as arrives,
    (f.scheduled_arr at time zone goal.time_zone)::date
      - (f.scheduled_dep at time zone origin.time_zone)::date as days_later
  from (${legs}) l (direction, flight_id)
  join flights f on f.id = l.flight_id
  join airports origin on origin.iata = f.from_iata
  join airports goal on goal.iata = f.to_iata
  order by f.scheduled_dep`;

export function findDepartures(db, productId, { today, now, language }) {
  const lang = inLanguage(language);
  const rooms = sql`select id, beds, price, stock from rooms where product_id = p.id`;
  const departures = sql`
    select ${faresOfDeparture}, d.airport_iata, d.rooms_taken from departures d
    where d.product_id = p.id and d.date > ${today} and d.places > d.places_taken and ${isOnSale(now)}
    order by d.date, d.nights, d.airport_iata`;
  const airports = sql`
    select iata, city ->> ${lang} as city from airports
    where iata = any(array(select airport_iata from departures where product_id = p.id)) order by 2`;
  return db.one(sql`
    select p.type, p.name ->> ${lang} as name, ${asArray(rooms)} as rooms,
      ${asArray(airports)} as airports, ${asArray(departures)} as departures
    from products p where p.id = ${productId}`);
}

export function findDeparture(db, id, { today, now }) {
  const rooms = sql`
    select r.id, r.name, r.description, r.beds, r.price, ${roomsLeft} as left
    from rooms r where r.product_id = p.id order by r.price, r.beds`;
  const flights = timetableOf(sql`values ('out', d.out_flight_id), ('home', d.home_flight_id)`);
  return db.one(sql`
    select ${faresOfDeparture}, d.start_time, d.product_id, p.type, p.name, p.hotel_id,
      p.destination_id, place.name as destination_name,
      greatest(d.date + d.nights, (home.scheduled_arr at time zone a.time_zone)::date) as end_date,
      ${asArray(rooms)} as rooms, ${asArray(flights)} as flights
    from departures d
    join products p on p.id = d.product_id
    join destinations place on place.id = p.destination_id
    left join flights home on home.id = d.home_flight_id
    left join airports a on a.iata = home.to_iata
    where d.id = ${id} and d.date > ${today} and ${isOnSale(now)}`);
}

export const lockDeparture = (db, id, now) =>
  db.one(sql`
    with d as (select * from departures where id = ${id} for no key update)
    select ${faresOfDeparture}, d.places_taken, d.rooms_taken, d.product_id, p.type,
      ${isOnSale(now)} as on_sale, ${asArray(roomsOfDeparture)} as rooms
    from d join products p on p.id = d.product_id`);

export const saveTaken = (db, { id, places_taken, rooms_taken }) =>
  db.run(sql`
    update departures set places_taken = ${places_taken}, rooms_taken = ${rooms_taken} where id = ${id}`);
