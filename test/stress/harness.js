import { openDatabase } from '@solferd/server/database/pool.js';
import { createLog } from '@solferd/server/log.js';

import { startChildProcess } from '../support/childProcess.js';
import { createTestDatabase } from '../support/server.js';
import { startSmsServer, startSmtpServer } from '../support/services.js';
import { createCluster } from './cluster.js';
import { createJournal } from './journal.js';

const CARD_TIMEOUT_MS = '600';

/** Starts a temporary database and the external services on loopback. The cluster starts empty. */
export async function startHarness(seed) {
  const journal = createJournal();
  const database = await createTestDatabase();
  const [smtp, sms, gateway] = await Promise.all([
    startSmtpServer(),
    startSmsServer(),
    startChildProcess(new URL('gatewayEntry.js', import.meta.url), {
      env: { SEED: seed, CARD_TIMEOUT_MS },
      onEvent: journal.incrementCounter,
    }),
  ]);
  const settings = { ...smtp.settings, ...sms.settings, ...gateway.settings, CARD_TIMEOUT_MS };
  const cluster = createCluster(database.url, { ...settings, HOST: '127.0.0.1' }, journal);
  // A single connection, so that `terminateConnections` never terminates one of the harness's.
  const db = openDatabase(database.url, { size: 1, log: createLog('warn') });
  const abortController = new AbortController();

  return {
    seed,
    journal,
    database,
    db,
    smtp,
    sms,
    gateway,
    cluster,
    clients: [],
    signal: abortController.signal,
    async stop() {
      abortController.abort();
      await Promise.all([cluster.stop(), gateway.stop(), db.close()]);
      smtp.close();
      sms.close();
      await database.drop();
    },
  };
}
