import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { areBeside, placeInRow, rowNumbers, rowOf, seatLetters, seatsIn } from '../cabin.js';
import { sum } from '../money.js';
import { seatingProblem, standingPicks } from '../seating.js';
import { seatTogether } from '../together.js';

const NARROW = {
  letters: 'ABC DEF',
  row_count: 8,
  skipped_rows: [3],
  exit_rows: [5],
  legroom_rows: [1, 5],
  standard_price: 100,
  legroom_price: 400,
};

const partyAged = (ages) => ({
  travellers: ages.map((age, id) => ({ id: `t${id}`, age, birth_date: `${2027 - age}-01-01` })),
  flightDay: '2027-07-03',
  lastDay: '2027-07-10',
});

const mapWith = (isFree, layout = NARROW) => ({
  layout,
  seats: seatsIn(layout).map((seat, at) => ({ ...seat, taken: !isFree(seat.code, at) })),
});
const onlyFree = (...codes) => mapWith((code) => codes.includes(code));
const codesOf = (picks) => picks?.map(({ code }) => code);

const maps = fc
  .tuple(
    fc.constantFrom('AB CD', 'ABC DEF', 'AC DEFG HK', 'ABC DEF GHJ'),
    fc.array(fc.nat(9), { minLength: 63, maxLength: 63 }),
    fc.nat(5),
  )
  .map(([letters, draws, load]) => mapWith((_, at) => draws[at] >= load, { ...NARROW, letters }));

const parties = fc
  .array(fc.constantFrom(1, 4, 11, 14, 17, 35, 40), { maxLength: 8 })
  .map((ages) => partyAged([38, ...ages]));

function always(check) {
  fc.assert(
    fc.property(maps, parties, (map, party) => {
      const sitters = party.travellers.filter(({ age }) => age >= 2);
      check({ ...map, party, sitters, picks: seatTogether(map, party) });
    }),
    { seed: 2027, numRuns: 300 },
  );
}

test('together gives everyone but infants a free seat that they may sit in', () =>
  always(({ layout, seats, party, sitters, picks }) => {
    fc.pre(Boolean(picks));
    assert.deepEqual(
      picks.map((pick) => pick.traveller_id).sort(),
      sitters.map(({ id }) => id),
    );
    const chosen = seats.filter(({ code, taken }) => !taken && codesOf(picks).includes(code));
    assert.equal(chosen.length, sitters.length);
    assert.equal(seatingProblem(layout, picks, party), undefined);
  }));

test('the seats adjoin: each is next to or straight behind an earlier one', () =>
  always(({ layout, picks }) => {
    fc.pre(Boolean(picks));
    const places = codesOf(picks).map((code) => [
      rowNumbers(layout).indexOf(rowOf(code)),
      seatLetters(layout).indexOf(code.at(-1)),
    ]);
    places.slice(1).forEach(([row, column], at) => {
      const earlier = places.slice(0, at + 1);
      assert.ok(earlier.some(([y, x]) => Math.abs(row - y) + Math.abs(column - x) === 1));
    });
  }));

test('every child sits beside an adult, where the adults have sides enough', () =>
  always(({ layout, sitters, picks }) => {
    const adults = sitters.filter(({ age }) => age >= 18);
    const children = sitters.filter(({ age }) => age < 12);
    const sides = layout.letters === 'AB CD' ? 1 : 2;
    fc.pre(Boolean(picks) && children.length <= sides * adults.length);
    const seatOf = ({ id }) => picks.find((pick) => pick.traveller_id === id).code;
    for (const child of children) {
      assert.ok(adults.some((adult) => areBeside(layout, seatOf(adult), seatOf(child))));
    }
  }));

test('no free seats side by side are cheaper than those that together finds', () =>
  always(({ layout, seats, party, sitters, picks }) => {
    const young = party.travellers.some(({ age }) => age < 16);
    const suits = ({ code, taken }, at, run) =>
      !taken &&
      !(young && rowOf(code) === 5) &&
      (at === 0 || areBeside(layout, code, run[at - 1].code));
    const runs = seats
      .map((_, at) => seats.slice(at, at + sitters.length))
      .filter((run) => run.length === sitters.length && run.every(suits));
    fc.pre(runs.length > 0);
    const priceOf = (run) => sum(run.map((seat) => seat.price));
    const found = seats.filter(({ code }) => codesOf(picks).includes(code));
    assert.ok(priceOf(found) <= Math.min(...runs.map(priceOf)));
  }));

test('an empty cabin seats any party together', () =>
  always(({ layout, party }) =>
    assert.ok(
      seatTogether(
        mapWith(() => true, layout),
        party,
      ),
    ),
  ));

test('an aisle may part two adults, but not a child from its only adult', () => {
  const map = onlyFree('2C', '2D', '7A');
  assert.deepEqual(codesOf(seatTogether(map, partyAged([40, 38]))), ['2C', '2D']);
  assert.equal(seatTogether(map, partyAged([40, 6])), undefined);
});

test('together builds on a seat that the party owns', () => {
  const map = mapWith((code) => code !== '7F');
  assert.deepEqual(codesOf(seatTogether(map, partyAged([40, 38]), ['7F'])), ['7E', '7F']);
});

test("a pick of another's seat stands only while that one's own move does", () => {
  const owned = [{ code: '2A', traveller_id: 'ada' }];
  const picks = [
    { code: '2A', traveller_id: 'bo' },
    { code: '4A', traveller_id: 'ada' },
    { code: '6A', traveller_id: 'cato' },
  ];
  assert.deepEqual(standingPicks(onlyFree('4A', '6A').seats, picks, owned), picks);
  assert.deepEqual(codesOf(standingPicks(onlyFree('6A').seats, picks, owned)), ['6A']);
});

test('a seat is by the window, by an aisle or in the middle', () => {
  const layout = { letters: 'AC DEFG HK' };
  assert.deepEqual(
    [...'ACDEK'].map((letter) => placeInRow(layout, `7${letter}`)),
    ['window', 'aisle', 'aisle', 'middle', 'window'],
  );
});
