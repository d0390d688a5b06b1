import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { headcount, partyProblem } from '../party.js';
import { cheapestRooms, lowestPriceEach, paymentPlan, quote, stockProblem } from '../pricing.js';
import { holdsFor } from './support.js';

const FARES = {
  nights: 7,
  price: 600_000,
  child_price: 400_000,
  infant_price: 50_000,
  places_left: 9,
};
const born = (...dates) => dates.map((birth_date) => ({ birth_date }));

const anyRooms = fc
  .array(
    fc.record({ beds: fc.integer({ min: 1, max: 5 }), price: fc.nat(200_000), left: fc.nat(4) }),
    { maxLength: 3 },
  )
  .map((rooms) => rooms.map((room, id) => ({ ...room, id })));

const everyChoice = (rooms) =>
  rooms.reduce(
    (choices, room) =>
      choices.flatMap((choice) =>
        Array.from({ length: room.left + 1 }, (_, count) => [
          ...choice,
          { room_id: room.id, count },
        ]),
      ),
    [[]],
  );

test('the cheapest rooms can be booked, and no bookable choice costs less', () => {
  holdsFor(anyRooms, fc.integer({ min: 1, max: 9 }), (rooms, adult) => {
    const departure = { ...FARES, rooms };
    const heads = { adult, child: 0, infant: 0 };
    const totals = everyChoice(rooms)
      .filter((choice) => !stockProblem('package', departure, heads, choice))
      .map((choice) => quote(departure, heads, choice).total);
    const cheapest = cheapestRooms(rooms, adult);

    assert.equal(Boolean(cheapest), totals.length > 0);
    if (!cheapest) return;
    assert.equal(stockProblem('package', departure, heads, cheapest), undefined);
    assert.equal(quote(departure, heads, cheapest).total, Math.min(...totals));
    assert.ok(lowestPriceEach('package', departure, adult) * adult >= Math.min(...totals));
  });
});

test("ages count on the trip's last day", () => {
  const party = born('1990-01-01', '2015-07-10', '2025-07-10', '2025-07-11');
  assert.deepEqual(headcount(party, '2027-07-10'), { adult: 2, child: 1, infant: 1 });
});

test('a party needs someone of age, a lap for each infant, and at most nine people', () => {
  const problemOf = (...dates) => partyProblem(born(...dates), '2027-07-10', '2027-01-07');
  assert.equal(problemOf('2009-07-10', '2026-12-24'), undefined);
  assert.equal(problemOf('2009-07-11'), 'needs_adult');
  assert.equal(
    problemOf('1990-01-01', '2012-01-01', '2026-12-24', '2026-12-24'),
    'too_many_infants',
  );
  assert.equal(problemOf('1990-01-01', '2027-01-08'), 'not_yet_born');
  assert.equal(problemOf(...Array(9).fill('1990-01-01'), '2026-12-24'), 'group_booking');
});

test('infants pay no deposit, and the deposit never exceeds the total', () => {
  const planFor = (total) =>
    paymentPlan(
      { deposit: 200_000, balance_days: 35 },
      { total, heads: { adult: 2, child: 1, infant: 1 }, startDate: '2027-07-03' },
    );
  assert.deepEqual(planFor(1_650_000), {
    total_amount: 1_650_000,
    deposit_amount: 600_000,
    balance_due_date: '2027-05-29',
  });
  assert.equal(planFor(300_000).deposit_amount, 300_000);
});
