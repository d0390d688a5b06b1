import { installAuditTriggers } from './auditTriggers.js';
import { drainPendingWork } from './drain.js';
import { createFixtures } from './fixtures.js';
import { runWorkload } from './workload.js';

/**
 * The harness's seed fixes the sequence of operations and faults; their interleaving depends on
 * the machine's timing. `requeueOrphanedJobs` skips the wait for the queue's own job timeout.
 */
export async function runStress(harness, { operationCount, killCount, requeueOrphanedJobs }) {
  const [fixtures] = await Promise.all([
    createFixtures(harness, operationCount),
    harness.cluster.startMissingServers(),
  ]);
  const context = { ...harness, fixtures };
  await installAuditTriggers(harness.db);
  await runWorkload(context, { operationCount, killCount });
  await drainPendingWork(context, { requeueOrphanedJobs });
}
