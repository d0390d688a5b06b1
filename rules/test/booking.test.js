import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { bookingStatus, outstandingAmount, paymentOptions } from '../booking.js';
import { formatMoney } from '../money.js';
import { holdsFor } from './support.js';

const BOOKING = {
  departure_at: '2027-07-03T05:00Z',
  ends_at: '2027-07-10T21:00Z',
  total_amount: 2_000_000,
  deposit_amount: 400_000,
  paid_amount: 0,
  balance_due_date: '2027-05-29',
};

const anyAmount = fc.nat(100_000_000);

test('status is cancelled, else completed, else travelling, else by money', () => {
  const statusOf = (changes, now = '2027-07-03T04:59Z') =>
    bookingStatus({ ...BOOKING, ...changes }, now);
  assert.equal(statusOf({}), 'pending_payment');
  assert.equal(statusOf({ paid_amount: 400_000 }), 'deposit_paid');
  assert.equal(statusOf({ paid_amount: 2_000_000 }), 'paid');
  assert.equal(statusOf({}, '2027-07-03T05:00Z'), 'travelling');
  assert.equal(statusOf({}, '2027-07-10T20:59Z'), 'travelling');
  assert.equal(statusOf({}, '2027-07-10T21:00Z'), 'completed');
  assert.equal(statusOf({ cancelled: true }, '2027-08-01'), 'cancelled');
});

test('the deposit is offered only until the balance falls due', () => {
  const kindsOn = (today) => paymentOptions(BOOKING, today).map(({ kind }) => kind);
  assert.deepEqual(kindsOn('2027-05-28'), ['deposit', 'full']);
  assert.deepEqual(kindsOn('2027-05-29'), ['full']);
});

test('no option pays nothing, or more than is owed', () => {
  holdsFor(anyAmount, anyAmount, anyAmount, (total_amount, deposit_amount, paid_amount) => {
    const booking = { ...BOOKING, total_amount, deposit_amount, paid_amount };
    const amounts = paymentOptions(booking, '2027-01-01').map(({ amount }) => amount);
    assert.ok(amounts.every((amount) => amount > 0 && paid_amount + amount <= total_amount));
    assert.equal(amounts.at(-1) ?? 0, outstandingAmount(booking));
  });
});

test('money is written in kroner, with øre only when there are any', () => {
  const written = (...args) => formatMoney(...args).replaceAll('\u00a0', ' ');
  assert.equal(written(1_234_500, 'nb'), '12 345 kr');
  assert.equal(written(1_234_550, 'nb'), '12 345,50 kr');
  assert.equal(written(-505, 'en'), '−5.05 kr');
  holdsFor(anyAmount, (amount) => {
    assert.equal(Math.round(Number(written(amount, 'en').replace(/[ kr]/g, '')) * 100), amount);
  });
});
