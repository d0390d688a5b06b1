import { memoize } from 'es-toolkit';
import sql from 'sql-template-tag';

import { excursionBookingsOfTrip } from './excursions.js';
import { asArray, asObject, inLanguage, toJsonText } from './fragments.js';
import { listItemsOfTrip } from './lists.js';
import { seatsOfLeg } from './seats.js';
import { taxFreeOrdersOfTrip } from './taxFree.js';

// Each part is a select that can refer to the booking as `b`. `lang` comes from `inLanguage`.
const booking = (lang) => sql`
  select b.id, b.booking_number, b.user_id, b.type, b.is_group, b.is_special, b.destination_id,
    b.hotel_id, b.title ->> ${lang} as title, b.room_type ->> ${lang} as room_type, b.start_date,
    b.end_date, b.planned_end_date, utc(b.departure_at) as departure_at,
    utc(b.starts_at) as starts_at, utc(b.ends_at) as ends_at, b.total_amount, b.deposit_amount,
    b.paid_amount, b.currency, b.balance_due_date, b.cancelled, b.revision, $2::text as status`;

const travellers = sql`
  select id, booking_id, name, birth_date from travellers where booking_id = b.id order by position`;

const legs = (lang) => sql`
  select l.id, l.booking_id, l.direction, f.flight_no, f.from_iata, f.to_iata,
    origin.city ->> ${lang} as from_city, origin.time_zone as from_zone,
    goal.city ->> ${lang} as to_city, goal.time_zone as to_zone,
    utc(f.scheduled_dep) as scheduled_dep, utc(f.latest_dep) as latest_dep,
    utc(f.scheduled_arr) as scheduled_arr, utc(f.latest_arr) as latest_arr,
    f.terminal, f.gate, f.status, utc(f.updated_at) as updated_at,
    f.seat_layout_id is not null as has_seat_map, ${asArray(seatsOfLeg)} as seats
  from flight_legs l
  join flights f on f.id = l.flight_id
  join airports origin on origin.iata = f.from_iata
  join airports goal on goal.iata = f.to_iata
  where l.booking_id = b.id order by l.direction desc`;

const activities = (lang) => sql`
  select id, hotel_id, kind, title ->> ${lang} as title, weekday, time, until
  from hotel_activities where hotel_id = h.id order by weekday nulls first, time, ref`;

/** A hotel with its week, as both a trip and a product show it. */
export const hotelById = (id, lang) => sql`
  select h.id, h.destination_id, h.name, h.address, h.phone, h.lat, h.lng, h.check_in, h.check_out,
    h.photo_url, h.description ->> ${lang} as description,
    coalesce(h.facilities -> ${lang}, '[]') as facilities, ${asArray(activities(lang))} as activities
  from hotels h where h.id = ${id}`;

const destination = (lang) => sql`
  select id, name ->> ${lang} as name, country ->> ${lang} as country, lat, lng, time_zone,
    photo_url, air_c, sea_c, emergency_number, guide_size_bytes,
    coalesce(guide_page_title, name) ->> ${lang} as guide_page_title
  from destinations where id = b.destination_id`;

const transfers = (lang) => sql`
  select id, direction, date, time, place ->> ${lang} as place
  from transfers where booking_id = b.id order by direction desc`;

const payments = sql`
  select p.id, p.purpose, p.amount, p.provider_ref, p.status, utc(p.created_at) as created_at,
    r.status as refund_status
  from payments p left join refunds r on r.payment_id = p.id
  where p.booking_id = b.id and p.amount > 0 and (p.status = 'succeeded' or r.id is not null)
  order by p.created_at desc`;

const zoneNames = sql`
  select time_zone from destinations where id = b.destination_id
  union all
  select a.time_zone from flight_legs l
  join flights f on f.id = l.flight_id
  join airports a on a.iata in (f.from_iata, f.to_iata)
  where l.booking_id = b.id`;

// Composing the statement costs more than sending it, so each language's text is made once.
const buildTripSql = memoize((language) => {
  const lang = inLanguage(language);
  const trip = sql`
    select ${asObject(booking(lang))} as booking,
      ${asArray(travellers)} as travellers,
      ${asArray(legs(lang))} as legs,
      ${asObject(hotelById(sql`b.hotel_id`, lang))} as hotel,
      ${asObject(destination(lang))} as destination,
      ${asArray(transfers(lang))} as transfers,
      ${asArray(payments)} as payments,
      ${asArray(listItemsOfTrip)} as list_items,
      ${asArray(excursionBookingsOfTrip(lang))} as excursion_bookings,
      ${asArray(taxFreeOrdersOfTrip(lang))} as tax_free_orders`;
  return sql`
    select ${toJsonText(trip)} as json, b.start_date, array(${zoneNames}) as zone_names
    from bookings b where b.id = $1`.text;
});

/** Returns the trip as `json` text, and the `start_date` and `zone_names` for its UTC offsets. */
export const findTrip = (db, bookingId, { status, language }) =>
  db.one({ text: buildTripSql(language), values: [bookingId, status] });
