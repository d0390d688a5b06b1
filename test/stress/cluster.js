import { attempt, range, retry } from 'es-toolkit';

import { createClock } from '../support/clock.js';
import { startServerProcess } from '../support/serverProcess.js';

const PROCESS_COUNT = 2;
// A process exits if its database connections are terminated during startup.
const START_RETRIES = 5;

/** Manages the server processes, which share one movable clock. */
export function createCluster(databaseUrl, settings, journal) {
  const clock = createClock();
  const runningServers = new Set();
  let pendingStart = Promise.resolve();

  async function startServer() {
    const outputLines = [];
    function recordOutput(line) {
      const [, logEntry] = attempt(() => JSON.parse(line));
      if (logEntry?.err) journal.serverErrors.push(logEntry.err.stack);
      else outputLines.push(line);
    }
    const server = await startServerProcess(databaseUrl, settings, { onOutput: recordOutput });
    await server.setClock(clock.now());
    runningServers.add(server);
    server.exited.then(() => {
      const isUnexpectedExit = runningServers.delete(server);
      if (isUnexpectedExit) journal.crashes.push(outputLines.join('\n'));
    });
  }

  function startMissingServers() {
    pendingStart = pendingStart.then(() => {
      const missingCount = PROCESS_COUNT - runningServers.size;
      return Promise.all(range(missingCount).map(() => retry(startServer, START_RETRIES)));
    });
    return pendingStart;
  }

  function killServer(server) {
    runningServers.delete(server);
    return server.stop('SIGKILL');
  }

  /** Resolves to whether the sweeps completed. Being killed meanwhile is not an error. */
  async function runSweepsAt(server, now) {
    try {
      await server.setClock(now);
      await server.runSweeps();
      return true;
    } catch (error) {
      if (runningServers.has(server)) journal.serverErrors.push(error.stack);
      return false;
    }
  }

  return {
    getRunningServers: () => [...runningServers],
    startMissingServers,
    killServer,

    /** Advances every server's clock, then runs the sweeps on all of them concurrently. */
    async advanceClock(durationMs) {
      clock.advance(durationMs);
      const startedAt = clock.now();
      const results = await Promise.all(
        [...runningServers].map((server) => runSweepsAt(server, startedAt)),
      );
      if (results.includes(true)) journal.sweeps.push({ startedAt, finishedAt: clock.now() });
    },

    async stop() {
      await Promise.allSettled([pendingStart]);
      await Promise.all([...runningServers].map(killServer));
    },
  };
}
