import PgBoss from 'pg-boss';
import sql from 'sql-template-tag';

const QUEUES = ['mail', 'push'];
const BATCH_SIZE = 50;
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
  boss.on('error', (error) => log.warn({ err: error }, 'job queue failed'));
  // Processes that make the same queue at once deadlock.
  await db.transaction(async (turn) => {
    await turn.run(sql`select pg_advisory_xact_lock(hashtext('queues'))`);
    await boss.start();
    for (const name of QUEUES) await boss.createQueue(name, POLICY);
  });

  return {
    add: (transaction, name, items) =>
      boss.insert(
        items.map((data) => ({ name, data })),
        { db: transaction },
      ),

    async work(name, deliver) {
      // One failed delivery must not fail, and so repeat, the rest of its batch.
      const attempt = (job) =>
        deliver(job.data).catch((error) => {
          log.warn({ err: error, queue: name }, 'delivery failed');
          return boss.fail(name, job.id, { message: error.message });
        });
      const options = { batchSize: BATCH_SIZE, pollingIntervalSeconds: 0.5 };
      const worker = await boss.work(name, options, async (jobs) => {
        await Promise.all(jobs.map(attempt));
        if (jobs.length === BATCH_SIZE) boss.notifyWorker(worker);
      });
    },

    stop: () => boss.stop({ close: false, timeout: 10_000 }),
  };
}
