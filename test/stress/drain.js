import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE } from '@solferd/rules/dates.js';
import sql from 'sql-template-tag';

import { readFeedToEnd } from './operations/feed.js';

// The queue retries a killed process's active jobs within 90 s of real time.
const DRAIN_TIMEOUT_MS = 3 * MINUTE;
const POLL_INTERVAL_MS = 500;
// Exceeds both the hold duration and the reply deadline.
const FINAL_CLOCK_STEP_MS = 31 * MINUTE;

const countPendingWork = (db) =>
  db.run(sql`
    select from payments where status = 'pending'
    union all select from refunds where status = 'pending'
    union all select from pgboss.job where state < 'completed'`);

const requeueActiveJobs = (db) =>
  db.run(sql`
    update pgboss.job set state = 'retry'
    where state = 'active' and started_on < now() - interval '3 seconds'`);

/** Disables the faults, expires every deadline and runs the sweeps until no work is pending. */
export async function drainPendingWork(context, { requeueOrphanedJobs }) {
  const { cluster, gateway, db, journal, fixtures } = context;
  await cluster.startMissingServers();
  await gateway.callCommand('disableFaults');
  while ((await gateway.callCommand('getDelayedCallCount')) > 0) await sleep(POLL_INTERVAL_MS);

  // Work that is still pending at the deadline is reported by the checks.
  const deadline = Date.now() + DRAIN_TIMEOUT_MS;
  await cluster.advanceClock(FINAL_CLOCK_STEP_MS);
  do {
    if (requeueOrphanedJobs) await requeueActiveJobs(db);
    await sleep(POLL_INTERVAL_MS);
    await cluster.advanceClock(MINUTE);
  } while ((await countPendingWork(db)) > 0 && Date.now() < deadline);

  for (const feed of journal.feeds) await readFeedToEnd(fixtures.operator, feed);
}
