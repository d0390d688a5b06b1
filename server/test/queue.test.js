import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';

import { createTestDatabase } from '@solferd/test/support/server.js';
import { waitUntil } from '@solferd/test/support/waitUntil.js';
import sql from 'sql-template-tag';

import { openDatabase } from '../database/pool.js';
import { openQueue } from '../database/queue.js';
import { createLog } from '../log.js';

test("completing a slow batch does not cancel another worker's retry of its failed job", async (t) => {
  const database = await createTestDatabase();
  const log = createLog('silent');
  const db = openDatabase(database.url, { size: 4, log });
  const queue = await openQueue(db, log);
  t.after(() => queue.stop().then(db.close).then(database.drop));

  const attempts = new EventEmitter();
  let attemptCount = 0;
  const countCompletedJobs = () => db.run(sql`select from pgboss.job where state = 'completed'`);

  async function deliverMail({ to }) {
    if (to === 'slow') {
      await once(attempts, 'retry');
      return;
    }
    attemptCount += 1;
    if (attemptCount === 2) {
      attempts.emit('retry');
      await waitUntil(async () => assert.ok((await countCompletedJobs()) > 0));
    }
    if (attemptCount <= 2) throw new Error(`Attempt ${attemptCount} failed`);
  }

  await queue.add(db, 'mail', [{ to: 'slow' }, { to: 'failing' }]);
  queue.work('mail', deliverMail);
  await waitUntil(() => assert.equal(attemptCount, 1));
  queue.work('mail', deliverMail);

  await waitUntil(() => assert.equal(attemptCount, 3));
});
