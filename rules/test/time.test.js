import assert from 'node:assert/strict';
import { test } from 'node:test';

import { minutesUntil, msUntilNextMinute, splitMinutes } from '../countdown.js';
import { ageOn, HOUR, weekdayOf } from '../dates.js';
import { formatDate, formatDateRange } from '../dateText.js';
import { instantAt, localDate, localTime } from '../zones.js';
import { anyInstant, holdsFor, OSLO } from './support.js';

const inOslo = new Intl.DateTimeFormat('sv', {
  timeZone: 'Europe/Oslo',
  dateStyle: 'short',
  timeStyle: 'short',
});

test("local dates and times agree with the platform's zone data", () => {
  holdsFor(anyInstant, (instant) => {
    assert.equal(`${localDate(OSLO, instant)} ${localTime(OSLO, instant)}`, inOslo.format(instant));
  });
});

test('a local time leads back to its instant, or to the first of two', () => {
  holdsFor(anyInstant, (instant) => {
    const minute = instant - (instant % 60_000);
    const found = instantAt(OSLO, localDate(OSLO, minute), localTime(OSLO, minute));
    assert.ok([0, HOUR].includes(minute - found));
    assert.equal(inOslo.format(found), inOslo.format(minute));
  });
});

test('a skipped time falls an hour later, and a repeated one is the first', () => {
  assert.equal(instantAt(OSLO, '2027-03-28', '02:30'), Date.parse('2027-03-28T01:30Z'));
  assert.equal(instantAt(OSLO, '2027-10-31', '02:30'), Date.parse('2027-10-31T00:30Z'));
});

test('case 5: noon to noon across the change to summer time is 23 hours', () => {
  const minutes = minutesUntil(
    instantAt(OSLO, '2027-03-28', '12:00'),
    instantAt(OSLO, '2027-03-27', '12:00'),
  );
  assert.deepEqual(splitMinutes(minutes), { days: 0, hours: 23, minutes: 0 });
});

test('the countdown ticks exactly when its figure changes', () => {
  holdsFor(anyInstant, anyInstant, (one, other) => {
    const [now, departure] = [Math.min(one, other), Math.max(one, other) + 1];
    const tick = now + msUntilNextMinute(departure, now);
    assert.equal(minutesUntil(departure, tick - 1), minutesUntil(departure, now));
    assert.equal(minutesUntil(departure, tick), minutesUntil(departure, now) - 1);
  });
});

test('age changes on the birthday', () => {
  assert.equal(ageOn('2025-07-10', '2027-07-09'), 1);
  assert.equal(ageOn('2025-07-10', '2027-07-10'), 2);
});

test('dates are written as each language does', () => {
  assert.equal(formatDate('2027-07-03', 'nb'), '3. juli 2027');
  assert.equal(formatDate('2027-07-03', 'en'), '3 July 2027');
  assert.equal(formatDate('2027-07-03', 'nb', 'heading'), 'Lørdag 3. juli');
  assert.equal(weekdayOf('2027-07-04'), 7);
});

test('a date range names a shared month once', () => {
  assert.equal(formatDateRange('2027-02-08', '2027-02-15', 'nb'), '8.–15. feb. 2027');
  assert.equal(formatDateRange('2027-02-08', '2027-02-15', 'en'), '8–15 Feb 2027');
});

test('a date range across months names both', () => {
  assert.equal(formatDateRange('2027-12-28', '2028-01-04', 'nb'), '28. des. – 4. jan. 2028');
});

test('a date range of one day is that date', () => {
  assert.equal(formatDateRange('2027-02-08', '2027-02-08', 'en'), '8 Feb 2027');
});
