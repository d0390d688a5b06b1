import { outstandingAmount } from '@solferd/rules/booking.js';
import { headcount } from '@solferd/rules/party.js';
import { paymentPlan, quote } from '@solferd/rules/pricing.js';
import { priceSeats } from '@solferd/rules/seating.js';
import { sumBy } from 'es-toolkit';

import { GOODS, goodsPurchase } from '../../support/extras.js';
import { ADULTS } from '../../support/products.js';
import { getCurrentOffer, pickBuyer } from '../fixtures.js';
import { createRetryingClient } from '../retryingClient.js';
import { payForPurchase, recordRejection } from './payments.js';

// Buyers choose only among the first seats of the cabin, to force conflicts.
const CONTENDED_SEAT_COUNT = 24;

async function fetchBuyerTrip(context) {
  const { client } = pickBuyer(context);
  return { client, trip: (await client.get('/trip')).body };
}

export async function bookTrip(context) {
  const { fixtures, journal, random, operationIndex } = context;
  const { departure_id } = getCurrentOffer(context).product;
  const { body: departure } = await fixtures.visitor.get(`/departures/${departure_id}`);
  const travellers = ADULTS.slice(0, random.pickone([1, 2]));
  const heads = headcount(travellers, departure.end_date);
  const room = departure.rooms.find(({ left }) => left > 0) ?? departure.rooms[0];
  const rooms = [{ room_id: room.id, count: 1 }];
  const { total } = quote(departure, heads, rooms);

  const contact = {
    contact_email: `buyer${operationIndex}@example.com`,
    contact_phone: '40000000',
  };
  const request = { departure_id, travellers, rooms, total, ...contact };
  const checkout = await fixtures.visitor.post('/checkouts', request);
  if (checkout.status !== 200) {
    recordRejection(journal, checkout);
    return;
  }

  const payer = createRetryingClient(context, checkout.body.checkout_token);
  const plan = paymentPlan(departure.terms, { total, heads, startDate: departure.date });
  const amount = random.pickone([total, plan.deposit_amount]);
  if (!(await payForPurchase(context, payer, { purpose: 'trip', amount }))) return;
  const { token, account } = (await payer.post('/checkout/session')).body;
  fixtures.buyers.push({ id: account.id, client: createRetryingClient(context, token) });
}

export async function payBalance(context) {
  const { client, trip } = await fetchBuyerTrip(context);
  await payForPurchase(context, client, {
    purpose: 'trip',
    amount: outstandingAmount(trip.booking),
  });
}

/** Picks new seats for some of the travellers, or swaps the two seats that they own. */
function pickSeats(random, travellers, ownedSeats, cabinSeats) {
  if (ownedSeats.length === 2 && random.bool({ likelihood: 30 })) {
    const [first, second] = ownedSeats;
    return [
      { traveller_id: first.traveller_id, code: second.code },
      { traveller_id: second.traveller_id, code: first.code },
    ];
  }
  const count = random.integer({ min: 1, max: travellers.length });
  const seats = random.pickset(cabinSeats.slice(0, CONTENDED_SEAT_COUNT), count);
  return random
    .pickset(travellers, count)
    .map(({ id }, index) => ({ traveller_id: id, code: seats[index].code }));
}

export async function buySeats(context) {
  const { client, trip } = await fetchBuyerTrip(context);
  const leg = context.random.pickone(trip.legs);
  const { seats: cabinSeats } = (await client.get(`/legs/${leg.id}/seats`)).body;
  const seats = pickSeats(context.random, trip.travellers, leg.seats, cabinSeats);
  const amount = sumBy(priceSeats(cabinSeats, seats, leg.seats), ({ due }) => due);
  await payForPurchase(context, client, { purpose: 'seat', amount, leg_id: leg.id, seats });
}

export async function bookExcursion(context) {
  const { client, trip } = await fetchBuyerTrip(context);
  const { excursion } = getCurrentOffer(context);
  const { date } = context.random.pickone(excursion.dates);
  await payForPurchase(context, client, excursion.purchase(trip.travellers.length, date));
}

export async function orderTaxFree(context) {
  const { random } = context;
  const { client, trip } = await fetchBuyerTrip(context);
  const quantities = { [random.pickone(GOODS).ref]: random.integer({ min: 1, max: 3 }) };
  const purchase = goodsPurchase(random.pickone(trip.legs), quantities, {
    alcohol_for: trip.travellers[0].id,
  });
  await payForPurchase(context, client, purchase);
}

export async function cancelExcursion(context) {
  const { client, trip } = await fetchBuyerTrip(context);
  if (trip.excursion_bookings.length === 0) return;
  const { id } = context.random.pickone(trip.excursion_bookings);
  await client.post(`/excursion-bookings/${id}/cancel`);
}

export async function cancelTaxFreeOrder(context) {
  const { client, trip } = await fetchBuyerTrip(context);
  if (trip.tax_free_orders.length === 0) return;
  const { id } = context.random.pickone(trip.tax_free_orders);
  await client.post(`/tax-free/orders/${id}/cancel`);
}

export async function cancelBooking(context) {
  const { trip } = await fetchBuyerTrip(context);
  const rows = [{ booking_number: trip.booking.booking_number }];
  await context.fixtures.operator.post('/operator/imports/cancellations', { rows });
}
