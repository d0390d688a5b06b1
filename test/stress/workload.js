import { once } from 'node:events';

import { MINUTE } from '@solferd/rules/dates.js';
import Chance from 'chance';
import { range, Semaphore } from 'es-toolkit';

import { killServers, PERIODIC_FAULTS } from './faults.js';
import { pickOperation } from './operations/index.js';

const CONCURRENCY = 24;
const TASK_TIMEOUT_MS = 2 * MINUTE;
const MAX_SEED = 2 ** 32 - 1;

function runWithTimeout(task, context) {
  const timeout = once(AbortSignal.timeout(TASK_TIMEOUT_MS), 'abort').then(() => {
    throw new Error(
      `${task.name} at operation ${context.operationIndex} exceeded ${TASK_TIMEOUT_MS} ms`,
    );
  });
  return Promise.race([Promise.resolve(context).then(task), timeout]);
}

/** Runs `killCount` rounds. Each starts with both servers running, and kills one under full load. */
export async function runWorkload(context, { operationCount, killCount }) {
  const { seed, cluster, journal, signal } = context;
  const roundLength = Math.floor(operationCount / killCount);
  const killOffset = Math.floor(roundLength * 0.7);
  const random = new Chance(seed);
  const semaphore = new Semaphore(CONCURRENCY);
  const taskPromises = [];
  const errors = [];

  function startTask(task, operationIndex) {
    // A generator per task keeps its choices independent of the interleaving.
    const taskRandom = new Chance(random.natural({ max: MAX_SEED }));
    const taskContext = { ...context, operationIndex, random: taskRandom };
    const promise = runWithTimeout(task, taskContext).catch((error) => errors.push(error));
    taskPromises.push(promise);
    return promise;
  }

  for (const index of range(operationCount)) {
    await semaphore.acquire();
    if (errors.length > 0 || signal.aborted) break;
    startTask(pickOperation(random), index).then(() => semaphore.release());
    journal.incrementCounter('operations');

    if (index % roundLength === 0) await cluster.startMissingServers();
    if (index % roundLength === killOffset) startTask(killServers, index);
    for (const { injectFault, interval } of PERIODIC_FAULTS) {
      if ((index + 1) % interval === 0) startTask(injectFault, index);
    }
  }
  await Promise.all(taskPromises);
  if (errors.length > 0) throw errors[0];
}
