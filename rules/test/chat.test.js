import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { msOf } from '../dates.js';
import { messageDraft, MESSAGES_PER_PAGE, nextGap } from '../messages.js';
import { replyClock } from '../replyClock.js';

const TRIP = { starts_at: '2027-07-03T00:00Z', ends_at: '2027-07-11T00:00Z', cancelled: false };
const askedAt = (first_unanswered_at) => ({ first_unanswered_at });

test('an answer is promised 30 minutes after the question, and is urgent from 20', () => {
  const clockAt = (now) => replyClock(askedAt('2027-07-05T14:00Z'), TRIP, now);
  assert.equal(clockAt('2027-07-05T14:01Z').promisedBy, msOf('2027-07-05T14:30Z'));
  assert.equal(clockAt('2027-07-05T14:19:59Z').urgent, false);
  assert.equal(clockAt('2027-07-05T14:20:01Z').urgent, true);
});

test("a question from before the trip counts from the trip's start", () => {
  const early = askedAt('2027-06-01T09:00Z');
  assert.equal(replyClock(early, TRIP, '2027-07-02T23:59Z'), null);
  assert.equal(replyClock(early, TRIP, TRIP.starts_at).promisedBy, msOf('2027-07-03T00:30Z'));
});

test('no clock runs after the trip, for a cancelled one, or while nothing waits', () => {
  const late = askedAt('2027-07-10T23:50Z');
  assert.equal(replyClock(late, TRIP, TRIP.ends_at), null);
  assert.equal(replyClock(late, { ...TRIP, cancelled: true }, '2027-07-10T23:55Z'), null);
  assert.equal(replyClock(askedAt(null), TRIP, '2027-07-10T23:55Z'), null);
});

test('a message has 1 to 1,000 characters, and an emoji counts as one', () => {
  const fits = (text) => messageDraft.safeParse({ text }).success;
  assert.deepEqual([' \n', 'a'.repeat(1001), '🌞'.repeat(1000)].map(fits), [false, false, true]);
});

test('following the gaps gives a whole thread, with no fetch wasted', () => {
  const holdings = fc.array(fc.tuple(fc.boolean(), fc.integer({ min: 1, max: 250 })));
  fc.assert(
    fc.property(holdings, (runs) => {
      const isHeld = runs.flatMap(([held, length]) => Array(length).fill(held));
      const held = () => isHeld.flatMap((has, at) => (has ? [{ number: at + 1 }] : [])).reverse();
      const gap = () => nextGap(held(), isHeld.length);
      for (let after = gap(); after !== null; after = gap()) {
        assert.equal(isHeld[after], false);
        isHeld.fill(true, after, after + MESSAGES_PER_PAGE);
      }
      assert.ok(!isHeld.includes(false));
    }),
    { seed: 2027 },
  );
});
