import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { customsQuota } from '../quota.js';
import { drinkOf, mayBeOffered } from '../taxFree.js';

const TODAY = '2027-07-10';
const STRENGTHS = { spirits: 40, wine: 13, beer: 4.5 };
const RUNS = { seed: 2027, numRuns: 500 };

const aged = (years) => ({ birth_date: `${2027 - years}-07-10` });

/** `halves` has the number of half litres of each drink. */
function fits(ages, halves) {
  const lines = Object.entries(halves).map(([category, qty]) => ({
    category,
    qty,
    volume_ml: 500,
    alcohol_percent: STRENGTHS[category],
  }));
  return customsQuota(ages.map(aged), TODAY, lines).every(({ used, allowed }) => used <= allowed);
}

/** Hands the bottles out person by person, trying each one both with spirits and without. */
function canBeCarried([age, ...others], { spirits, wine, beer }) {
  if (age === undefined) return spirits <= 0 && wine <= 0 && beer <= 0;
  if (age < 18) return canBeCarried(others, { spirits, wine, beer });
  const carry = (ofSpirits, ofWine) =>
    canBeCarried(others, {
      spirits: spirits - ofSpirits,
      wine: Math.max(0, wine - ofWine),
      beer: beer - 4 - Math.max(0, ofWine - wine),
    });
  return carry(0, 6) || (age >= 20 && carry(2, 3));
}

const ages = fc.array(fc.constantFrom(5, 17, 18, 19, 20, 45), { maxLength: 5 });
const load = fc.record({ spirits: fc.nat(5), wine: fc.nat(14), beer: fc.nat(24) });

test('a load is within the quota just when the party could share it out lawfully', () => {
  fc.assert(
    fc.property(ages, load, (party, halves) => fits(party, halves) === canBeCarried(party, halves)),
    RUNS,
  );
});

test('one more traveller never puts a party over its quota', () => {
  fc.assert(
    fc.property(
      ages,
      load,
      fc.nat(90),
      (party, halves, age) => !fits(party, halves) || fits([...party, age], halves),
    ),
    RUNS,
  );
});

test("one adult's full quota, with and without swaps, has no room for more", () => {
  for (const full of [{ spirits: 2, wine: 3, beer: 4 }, { wine: 6, beer: 4 }, { beer: 10 }]) {
    assert.ok(fits([30], full));
    for (const drink of Object.keys(STRENGTHS)) {
      assert.ok(!fits([30], { ...full, [drink]: (full[drink] ?? 0) + 1 }));
    }
  }
});

test('alcohol is offered from the 18th birthday, and above 22 % from the 20th', () => {
  const offered = (alcohol_percent, asker, date = TODAY) =>
    mayBeOffered({ category: 'spirits', alcohol_percent }, asker, date);
  assert.deepEqual([offered(22, aged(18)), offered(22, aged(18), '2027-07-09')], [true, false]);
  assert.deepEqual([offered(22.1, aged(20)), offered(22.1, aged(19))], [true, false]);
  assert.equal(offered(5, undefined), false);
});

test('a drink counts as alcohol even where its strength or its category is missing', () => {
  assert.equal(drinkOf({ category: 'spirits', alcohol_percent: 0 }), 'spirits');
  assert.equal(drinkOf({ category: 'sweets', alcohol_percent: 17 }), 'wine');
  assert.equal(drinkOf({ category: 'fragrance', alcohol_percent: 0 }), undefined);
});
