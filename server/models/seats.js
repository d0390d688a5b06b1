import { sortBy } from 'es-toolkit';
import sql from 'sql-template-tag';

import { asObject, toJsonText } from './fragments.js';
import { asRowsOf } from './rows.js';

export const seatsOfLeg = sql`
  select s.code, s.traveller_id, s.class, s.price
  from seats s join travellers t on t.id = s.traveller_id
  where s.leg_id = l.id order by t.position`;

export const layoutOfFlight = sql`
  select aircraft, letters, row_count, skipped_rows, exit_rows, legroom_rows, standard_price,
    legroom_price
  from seat_layouts where id = f.seat_layout_id`;

/** `taken` is the codes with spaces between, which is far quicker to read than an array. */
export const findSeatMap = (db, bookingId, legId) =>
  db.one(sql`
    select ${toJsonText(layoutOfFlight)} as layout_json,
      (select coalesce(string_agg(code, ' '), '') from seats where flight_id = f.id) as taken
    from flight_legs l join flights f on f.id = l.flight_id
    where l.id = ${legId} and l.booking_id = ${bookingId}`);

export const findOwnedSeats = (db, legId) =>
  db.all(sql`select own.* from flight_legs l, lateral (${seatsOfLeg}) own where l.id = ${legId}`);

export const findHeldSeats = (db, legId) =>
  db.all(sql`select held_by, held_for from seats where leg_id = ${legId} and held_by is not null`);

export const findSeatedLegs = (db, flightIds) =>
  db.all(sql`
    select s.leg_id as id, ${asObject(layoutOfFlight)} as layout,
      json_agg(json_build_object('code', s.code, 'class', s.class)) as seats
    from seats s join flights f on f.id = s.flight_id
    where s.flight_id = any(${flightIds}) and s.leg_id is not null group by s.leg_id, f.id`);

// Buyers who take their seats in the same order can't deadlock.
const inOrder = (seats) => asRowsOf('seats', sortBy(seats, ['flight_id', 'code']));

/** Holds those that are free, or that one of the same travellers is leaving. Answers their codes. */
export async function holdSeats(db, holds) {
  const held = await db.all(sql`
    with wanted as (select * from ${inOrder(holds)}),
    handed_on as (
      update seats s set (class, held_by, held_for, held_price) =
        (w.class, w.held_by, w.held_for, w.held_price)
      from wanted w
      where s.leg_id = w.leg_id and s.code = w.code
        and s.traveller_id in (select held_for from wanted)
      returning s.code),
    free as (
      insert into seats (flight_id, code, leg_id, class, held_by, held_for, held_price)
      select flight_id, code, leg_id, class, held_by, held_for, held_price from wanted
      on conflict (flight_id, code) do nothing returning code)
    select code from handed_on union all select code from free`);
  return held.map(({ code }) => code);
}

/** Moves the travellers to the seats that the payment holds, and frees those that they leave. */
export const sellHeldSeats = (db, legId, paymentId) =>
  db.all(sql`
    with left_behind as (
      delete from seats where leg_id = ${legId} and held_by is null and traveller_id in
        (select held_for from seats where leg_id = ${legId} and held_by = ${paymentId}))
    update seats s set traveller_id = held_for, price = held_price,
      paid_by = held_by ||
        (select paid_by from seats where leg_id = s.leg_id and traveller_id = s.held_for),
      held_by = null, held_for = null, held_price = null
    where leg_id = ${legId} and held_by = ${paymentId}
    returning code, traveller_id, class`);

export const releaseHeldSeats = (db, paymentId) =>
  db.run(sql`
    with unsold as (delete from seats where held_by = ${paymentId} and traveller_id is null)
    update seats set held_by = null, held_for = null, held_price = null
    where held_by = ${paymentId} and traveller_id is not null`);

/** Frees the legs' seats, held ones too, and answers those that had been sold. */
export const freeSeatsOnLegs = (db, legIds) =>
  db.all(sql`
    with freed as (delete from seats where leg_id = any(${legIds}) returning *)
    select s.leg_id, s.code, s.paid_by, t.position as traveller
    from freed s join travellers t on t.id = s.traveller_id order by t.position`);

/** Overrides an unpaid hold, whose payment is then refunded if it succeeds. */
export const blockSeats = (db, seats) =>
  db.all(sql`
    insert into seats (flight_id, code) select flight_id, code from ${inOrder(seats)}
    on conflict (flight_id, code) do update
      set leg_id = null, class = null, held_by = null, held_for = null, held_price = null
      where seats.held_by is not null and seats.traveller_id is null
    returning flight_id, code`);

export const unblockSeats = (db, seats) =>
  db.all(sql`
    delete from seats s using ${asRowsOf('seats', seats)} freed
    where (s.flight_id, s.code) = (freed.flight_id, freed.code) and s.leg_id is null
    returning s.flight_id, s.code`);
