import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { excursionRefundEndsAt, isOpen, seatsCloseAt, taxFreeClosesAt } from '../cutoffs.js';
import { DAY, HOUR } from '../dates.js';

const instant = fc.integer({ min: Date.UTC(2026), max: Date.UTC(2036) });
const span = fc.oneof(fc.integer({ min: -2, max: 2 }), fc.integer({ min: -9 * DAY, max: 9 * DAY }));
const iso = (ms) => new Date(ms).toISOString();

for (const [what, closesAt, field, hours] of [
  ['seats', seatsCloseAt, 'scheduled_dep', 24],
  ['tax-free orders', taxFreeClosesAt, 'scheduled_dep', 48],
  ['excursion refunds', excursionRefundEndsAt, 'starts_at', 24],
]) {
  test(`${what} are open just while more than ${hours} h remain, whatever the delay`, () => {
    fc.assert(
      fc.property(instant, span, span, (start, margin, delay) => {
        const event = { [field]: iso(start), latest_dep: iso(start + delay) };
        assert.equal(isOpen(closesAt(event), iso(start - hours * HOUR - margin)), margin > 0);
      }),
      { seed: 2027 },
    );
  });
}
