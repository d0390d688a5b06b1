import { seatsIn } from '@solferd/rules/cabin.js';
import { seatsCloseAt } from '@solferd/rules/cutoffs.js';
import { seatOrder } from '@solferd/rules/extras.js';
import { sum } from '@solferd/rules/money.js';
import { EXIT_ROW_AGE, priceSeats, seatingProblem } from '@solferd/rules/seating.js';

import { findLegForSale } from '../../models/extras.js';
import { recordSale } from '../../models/sales.js';
import {
  findHeldSeats,
  findOwnedSeats,
  holdSeats,
  releaseHeldSeats,
  sellHeldSeats,
} from '../../models/seats.js';
import { conflict, notFound, Refusal } from '../../refusal.js';
import { legOnSale } from '../legSales.js';

const PROBLEMS = {
  unknown_traveller: 'A traveller is not on this booking',
  unknown_seat: 'The aircraft has no such seat',
  infant_on_lap: "An infant travels on an adult's lap",
  infant_at_exit: 'Each infant needs an adult outside the exit rows',
  too_young_for_exit: `Exit rows take nobody under ${EXIT_ROW_AGE}`,
};

async function checkPicks({ db }, booking, leg, picks, ownedSeats) {
  if (!leg.layout) throw notFound('Seat map');
  const party = { travellers: leg.travellers, lastDay: booking.end_date, flightDay: leg.date };
  const problem = seatingProblem(leg.layout, picks, party, ownedSeats);
  if (problem) throw new Refusal(422, problem, PROBLEMS[problem]);

  // Two moves at once would each be priced against the same old seat.
  const moving = (await findHeldSeats(db, leg.id)).map((seat) => seat.held_for);
  if (picks.some((pick) => moving.includes(pick.traveller_id))) {
    throw conflict('payment_under_way', "Another payment for this traveller's seat is under way");
  }
}

export const seatPurpose = {
  fields: seatOrder,

  async hold(tx, { booking, payment }) {
    const picks = payment.purchase.seats;
    const leg = await legOnSale(tx, payment, seatsCloseAt, 'seats_closed');
    const ownedSeats = await findOwnedSeats(tx.db, leg.id);
    await checkPicks(tx, booking, leg, picks, ownedSeats);

    const seats = priceSeats(seatsIn(leg.layout), picks, ownedSeats);
    const held = await holdSeats(
      tx.db,
      seats.map((seat) => ({
        flight_id: leg.flight_id,
        code: seat.code,
        leg_id: leg.id,
        class: seat.class,
        held_by: payment.id,
        held_for: seat.traveller_id,
        held_price: seat.price,
      })),
    );
    const codes = picks.map(({ code }) => code).filter((code) => !held.includes(code));
    if (codes.length > 0) {
      throw conflict('seat_taken', `Already taken: ${codes.join(', ')}`, { codes });
    }
    return sum(seats.map((seat) => seat.due));
  },

  async fulfil({ db, clock }, { booking, payment }) {
    const { leg_id, seats: picks } = payment.purchase;
    const held = (await findHeldSeats(db, leg_id)).filter((seat) => seat.held_by === payment.id);
    if (held.length < picks.length) {
      throw conflict('seat_unavailable', 'An import removed the hold on a seat');
    }

    const leg = await findLegForSale(db, booking.id, leg_id);
    const before = await findOwnedSeats(db, leg_id);
    const sold = await sellHeldSeats(db, leg_id, payment.id);
    const seats = sold.map(({ traveller_id, ...seat }) => ({
      ...seat,
      traveller: leg.travellers.find(({ id }) => id === traveller_id).position,
      replaces: before.find((old) => old.traveller_id === traveller_id)?.code ?? null,
    }));
    const data = { payment_id: payment.id, flight: leg.flight_ref, seats, amount: payment.amount };
    await recordSale(db, { kind: 'seat', bookingId: booking.id, data, at: clock.now() });
  },

  release: ({ db }, { payment }) => releaseHeldSeats(db, payment.id),
};
