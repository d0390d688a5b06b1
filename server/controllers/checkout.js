import { randomUUID } from 'node:crypto';

import { DAY } from '@solferd/rules/dates.js';
import { headcount, partyProblem } from '@solferd/rules/party.js';
import { paymentPlan, quote, stockProblem } from '@solferd/rules/pricing.js';

import { transact } from '../database/pool.js';
import { retimeBookings } from '../models/bookings.js';
import { findPaidCheckout } from '../models/checkouts.js';
import { findDeparture } from '../models/departures.js';
import { idFor } from '../models/ids.js';
import { insertTables } from '../models/rows.js';
import { conflict, Refusal } from '../refusal.js';
import { termsOf } from '../settings.js';
import { inEachLanguage } from '../texts/languages.js';
import { fromNow, todayAtHome } from '../time.js';
import { HOLD } from './payments/pay.js';
import { checkoutToken, openSession } from './sessions.js';
import { limitHourly } from './throttles.js';

const SESSION_COLLECTABLE_FOR = 7 * DAY;

const PROBLEMS = {
  group_booking: [422, 'Group bookings cannot be made in the app'],
  needs_adult: [422, 'One traveller must be 18 or more'],
  too_many_infants: [422, 'Each infant needs an adult of their own'],
  not_yet_born: [422, 'A birth date lies in the future'],
  too_few_beds: [422, 'The rooms have too few beds'],
  too_many_rooms: [422, 'There are more rooms than travellers'],
  sold_out: [409, 'This departure has too few places left'],
  rooms_sold_out: [409, 'Too few of these rooms are left'],
};

function refuseIf(problem) {
  if (problem) throw new Refusal(PROBLEMS[problem][0], problem, PROBLEMS[problem][1]);
}

function roomTypeOf(lines) {
  const rooms = lines.filter((line) => line.kind === 'room');
  if (rooms.length === 0) return null;
  return inEachLanguage((language) =>
    rooms.map(({ count, name }) => (count > 1 ? `${count} × ` : '') + name[language]).join(', '),
  );
}

function rowsOfBooking(context, { body, language }, { departure, heads, price }) {
  const { contact_email, contact_phone } = body;
  const [booking_id, user_id] = [randomUUID(), randomUUID()];
  const plan = { total: price.total, heads, startDate: departure.date };
  return {
    users: [{ id: user_id, role: 'traveller', contact_email, contact_phone, language }],
    bookings: [
      {
        id: booking_id,
        user_id,
        type: departure.type,
        destination_id: departure.destination_id,
        hotel_id: departure.hotel_id,
        title: departure.name,
        room_type: roomTypeOf(price.lines),
        start_date: departure.date,
        planned_end_date: departure.end_date,
        start_time: departure.start_time,
        ...paymentPlan(termsOf(context.settings), plan),
      },
    ],
    travellers: body.travellers.map((traveller, at) => ({
      id: idFor('travellers', booking_id, at + 1),
      booking_id,
      position: at + 1,
      ...traveller,
    })),
    flight_legs: departure.flights.map(({ direction, flight_id }) => ({
      id: idFor('flight_legs', booking_id, direction),
      booking_id,
      direction,
      flight_id,
    })),
    checkouts: [
      {
        booking_id,
        departure_id: departure.id,
        heads,
        rooms: body.rooms,
        expires_at: fromNow(context, HOLD),
      },
    ],
  };
}

/** Stores an unpaid booking. Stock is taken only by its payment, so looking costs others nothing. */
export async function startCheckout(context, call) {
  const { travellers, rooms, total, departure_id } = call.body;
  await limitHourly(context, `checkout:${call.address}`, context.settings.CHECKOUTS_PER_HOUR);

  const today = todayAtHome(context);
  const departure = await findDeparture(context.db, departure_id, {
    today,
    now: context.clock.now(),
  });
  refuseIf(!departure && 'sold_out');
  refuseIf(partyProblem(travellers, departure.end_date, today));
  const heads = headcount(travellers, departure.end_date);
  refuseIf(stockProblem(departure.type, departure, heads, rooms));
  const price = quote(departure, heads, rooms);
  if (price.total !== total) {
    throw conflict('price_changed', 'The price has changed', { amount: price.total });
  }

  const rows = rowsOfBooking(context, call, { departure, heads, price });
  const [{ id }] = rows.bookings;
  await transact(context, async ({ db }) => {
    await insertTables(db, rows);
    await retimeBookings(db, [id]);
  });
  return { checkout_token: checkoutToken(context, id) };
}

export async function collectSession(context, { session, language }) {
  const since = fromNow(context, -SESSION_COLLECTABLE_FOR);
  const paid = await findPaidCheckout(context.db, session.booking_id, since);
  if (!paid) throw conflict('no_session', 'The checkout is unpaid, or too old to sign in with');
  return openSession(context, paid.user_id, language);
}
