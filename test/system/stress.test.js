import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import { MINUTE } from '@solferd/rules/dates.js';
import { remove } from 'es-toolkit';

import { checkCoverage } from '../stress/checks/coverage.js';
import { checkEscalations } from '../stress/checks/escalations.js';
import { checkSalesFeed } from '../stress/checks/feed.js';
import { INVARIANTS } from '../stress/checks/index.js';
import { checkListEdits } from '../stress/checks/lists.js';
import { checkConfirmations, checkMailDelivery } from '../stress/checks/mail.js';
import { checkMessages } from '../stress/checks/messages.js';
import { checkCharges, checkPaidAmounts, checkPaymentResponses } from '../stress/checks/money.js';
import { checkServerErrors } from '../stress/checks/serverErrors.js';
import { checkHolds, checkOverselling, checkSeatOwners } from '../stress/checks/stock.js';
import { startHarness } from '../stress/harness.js';
import { runStress } from '../stress/run.js';
import { getPaidAppBookings } from '../stress/selectors.js';
import { takeSnapshot } from '../stress/snapshot.js';
import { getStatistics } from '../stress/statistics.js';

const SEED = 2027;
const RUN_OPTIONS = { operationCount: 600, killCount: 3, requeueOrphanedJobs: true };

let snapshot;
before(async () => {
  const harness = await startHarness(SEED);
  try {
    await runStress(harness, RUN_OPTIONS);
    snapshot = await takeSnapshot(harness);
  } finally {
    await harness.stop();
  }
});

describe('after a short run with faults', () => {
  for (const [name, check] of Object.entries(INVARIANTS)) {
    test(name, () => assert.deepEqual(check(snapshot), []));
  }

  // Not `checkCoverage`: in a short run, the rarer outcomes depend on timing.
  test('every kind of fault was injected', () => {
    for (const [name, count] of Object.entries(getStatistics(snapshot).Faults)) {
      assert.ok(count > 0, name);
    }
  });
});

/** Asserts that `check` reports `expectedViolation` once `corrupt` has changed the snapshot. */
function assertDetected(check, expectedViolation, corrupt) {
  const corrupted = structuredClone(snapshot);
  corrupt(corrupted);
  assert.match(check(corrupted).join('\n'), expectedViolation);
}

describe('the checks detect', () => {
  test('a charge with neither fulfilment nor refund', () => {
    assertDetected(checkCharges, /payment orphan of 100 øre: expected 1/, ({ charges }) => {
      charges.push({ id: 'orphan', amount: 100 });
    });
  });

  test('a charge that is refunded on top of its fulfilment or refund', () => {
    assertDetected(checkCharges, /expected 1, actual 2/, ({ charges, refunds }) => {
      refunds.push(charges[0]);
    });
  });

  test('a paid_amount that is one øre off', () => {
    assertDetected(checkPaidAmounts, /expected \d+, actual \d*1$/, ({ rows }) => {
      rows.bookings[0].paid_amount += 1;
    });
  });

  test('a payment that failed after a response of succeeded', () => {
    assertDetected(checkPaymentResponses, /stored failed/, ({ journal, rowsById }) => {
      const { id } = journal.paymentResponses.find(({ status }) => status === 'succeeded');
      rowsById.payments[id].status = 'failed';
    });
  });

  test('a seat that was sold twice', () => {
    assertDetected(checkSeatOwners, /seat 1A on SF1 was sold while it had/, ({ journal }) => {
      const data = { flight: 'SF1', seats: [{ code: '1A', traveller: 1, replaces: null }] };
      journal.feeds[0].push(
        { kind: 'seat', booking_number: '11111111', data },
        { kind: 'seat', booking_number: '22222222', data },
      );
    });
  });

  test('oversold departures', () => {
    assertDetected(checkOverselling, /departure .*: sold \d+, capacity 0/, ({ rows }) => {
      for (const departure of rows.departures) departure.places = 0;
    });
  });

  test('a place that was never released', () => {
    assertDetected(checkHolds, /departure .*: expected \d+, actual \d+/, ({ rows }) => {
      rows.departures[0].places_taken += 1;
    });
  });

  test('a seat that is still held', () => {
    assertDetected(checkHolds, /seat 1A on SF1 is still held/, ({ rows }) => {
      rows.seats.push({ code: '1A', flight_id: 'SF1', held_by: rows.payments[0].id });
    });
  });

  test('a payment that is still pending', () => {
    assertDetected(checkHolds, /is still pending/, ({ rows }) => {
      rows.payments[0].status = 'pending';
    });
  });

  test('a lost message', () => {
    assertDetected(checkMessages, /"text".*: expected 1, actual undefined/, ({ journal, rows }) => {
      remove(rows.messages, ({ id }) => id === journal.messages[0].id);
    });
  });

  test('a duplicated message', () => {
    assertDetected(checkMessages, /"text".*: expected 1, actual 2/, ({ journal, rows }) => {
      rows.messages.push(journal.messages[0]);
    });
  });

  test('messages that are stored out of order', () => {
    assertDetected(checkMessages, /but was sent after/, ({ journal }) => {
      journal.messages.reverse();
    });
  });

  test('a lost list edit', () => {
    assertDetected(checkListEdits, /edit .*: expected 1, actual undefined/, ({ rows }) => {
      rows.list_edits.pop();
    });
  });

  test('a list item that a stale edit overwrote', () => {
    assertDetected(checkListEdits, /actual .*"Stale text"/, ({ journal, rowsById }) => {
      rowsById.list_items[journal.listEdits[0].id].text = 'Stale text';
    });
  });

  test('overdue waits that were never escalated', () => {
    assertDetected(checkEscalations, /never escalated/, ({ rows }) => {
      for (const thread of rows.thread_history) thread.escalated_at = null;
    });
  });

  test('a wait that was escalated twice', () => {
    assertDetected(checkEscalations, /escalated 2 times/, ({ rows }) => {
      const thread = rows.thread_history.find(({ escalated_at }) => escalated_at);
      const escalated_at = new Date(thread.escalated_at.getTime() + MINUTE);
      rows.thread_history.push({ ...thread, escalated_at });
    });
  });

  test('a paid booking without a confirmation', () => {
    const [{ booking_number }] = getPaidAppBookings(snapshot);
    assertDetected(checkConfirmations, new RegExp(`about ${booking_number}`), ({ rows }) => {
      remove(rows.queued_mails, ({ text }) => text.includes(booking_number));
    });
  });

  test('a mail that was never delivered', () => {
    assertDetected(checkMailDelivery, /received 0/, ({ rows, receivedMails }) => {
      remove(receivedMails, ({ recipients }) => recipients[0] === rows.queued_mails[0].recipient);
    });
  });

  test('a sale that one reader of the feed missed', () => {
    assertDetected(checkSalesFeed, /expected 1, actual undefined/, ({ journal }) => {
      journal.feeds[1].shift();
    });
  });

  test('a sale that is in the feed twice', () => {
    assertDetected(checkSalesFeed, /expected 1, actual 2/, ({ journal }) => {
      journal.feeds[0].push(journal.feeds[0][0]);
    });
  });

  test('a server crash', () => {
    assertDetected(checkServerErrors, /A server crashed/, ({ journal }) => {
      journal.crashes.push('Error: Connection terminated unexpectedly');
    });
  });

  test('a logged error that no injected fault explains', () => {
    assertDetected(checkServerErrors, /deadlock/, ({ journal }) => {
      journal.serverErrors.push('error: deadlock detected');
    });
  });

  test('a run in which no server was killed', () => {
    assertDetected(checkCoverage, /0 servers killed/, ({ journal }) => {
      journal.counters['servers killed'] = 0;
    });
  });
});
