import { setTimeout as sleep } from 'node:timers/promises';

import PgBoss from 'pg-boss';
import sql from 'sql-template-tag';

const QUEUES = ['mail', 'sms', 'push'];
const BATCH_SIZE = 50;
const POLL_EVERY = 500;
const STOP_WITHIN = 10_000;
// Retries double their wait, and so span a day or more.
const POLICY = { retryLimit: 16, retryDelay: 1, retryBackoff: true, expireInSeconds: 60 };
// A job holds addresses and messages. A failed one stays for a day, so that the metrics show it.
const RETENTION = {
  archiveCompletedAfterSeconds: 60,
  archiveFailedAfterSeconds: 24 * 60 * 60,
  deleteAfterSeconds: 1,
};

/** Deliveries that must happen if, and only if, the transaction that causes them commits. */
export async function openQueue(db, log) {
  const boss = new PgBoss({ db, schedule: false, maintenanceIntervalSeconds: 15, ...RETENTION });
  const warn = (error) => log.warn({ err: error }, 'job queue failed');
  boss.on('error', warn);
  // Processes that make the same queue at once deadlock.
  await db.transaction(async (turn) => {
    await turn.run(sql`select pg_advisory_xact_lock(hashtext('queues'))`);
    await boss.start();
    for (const name of QUEUES) await boss.createQueue(name, POLICY);
  });

  const stopper = new AbortController();
  const workers = [];

  // Each job is settled on its own: by the end of its batch, another process may be retrying it.
  const deliverJob = (name, deliver, { id, data }) =>
    deliver(data).then(
      () => boss.complete(name, id),
      (error) => {
        log.warn({ err: error, queue: name }, 'delivery failed');
        return boss.fail(name, id, { message: error.message });
      },
    );

  async function deliverBatch(name, deliver) {
    const jobs = await boss.fetch(name, { batchSize: BATCH_SIZE });
    await Promise.all(jobs.map((job) => deliverJob(name, deliver, job).catch(warn)));
    return jobs.length;
  }

  // Not `boss.work`, which doesn't await `complete`: a lost connection there ends the process.
  async function keepDelivering(name, deliver) {
    const { signal } = stopper;
    while (!signal.aborted) {
      const count = await deliverBatch(name, deliver).catch(warn);
      if (count !== BATCH_SIZE) await sleep(POLL_EVERY, null, { signal }).catch(() => {});
    }
  }

  return {
    add: (transaction, name, items) =>
      boss.insert(
        items.map((data) => ({ name, data })),
        { db: transaction },
      ),

    work: (name, deliver) => workers.push(keepDelivering(name, deliver)),

    async stop() {
      stopper.abort();
      await Promise.race([Promise.all(workers), sleep(STOP_WITHIN, null, { ref: false })]);
      await boss.stop({ close: false });
    },
  };
}
