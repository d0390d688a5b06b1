import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { createInterface } from 'node:readline';

const READY_ID = 'ready';

/**
 * Forks a module that calls `serveParent`, and resolves to a handle with that call's `properties`.
 * `onEvent` receives its `emitToParent` events. `onOutput` captures stdout and stderr by line.
 */
export async function startChildProcess(moduleUrl, { env, onEvent, onOutput, stdout = 'inherit' }) {
  const child = fork(moduleUrl, {
    env: { ...process.env, ...env },
    execArgv: [],
    serialization: 'advanced',
    stdio: ['ignore', ...(onOutput ? ['pipe', 'pipe'] : [stdout, 'inherit']), 'ipc'],
  });
  if (onOutput) {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', onOutput);
    }
  }

  const responses = new EventEmitter().setMaxListeners(0);
  child.on('message', (message) => {
    if (message.id) responses.emit(message.id, message);
    else onEvent(message.event);
  });
  const exited = once(child, 'exit');

  async function waitForResponse(id) {
    const exitFailure = exited.then(([code, signal]) => {
      throw new Error(`Process ${child.pid} exited with ${signal ?? code} before responding`);
    });
    const [{ result, error }] = await Promise.race([once(responses, id), exitFailure]);
    if (error) throw error;
    return result;
  }

  return {
    ...(await waitForResponse(READY_ID)),
    pid: child.pid,
    exited,
    callCommand(command, argument) {
      const id = randomUUID();
      // A send fails only after an exit, which `waitForResponse` reports.
      child.send({ id, command, argument }, () => {});
      return waitForResponse(id);
    },
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}

export const emitToParent = (event) => process.send({ event });

/** Exposes `commands` to the parent's `callCommand`, and exits when the parent does. */
export function serveParent(properties, commands) {
  process.on('disconnect', () => process.exit(1));
  process.on('message', async ({ id, command, argument }) => {
    try {
      process.send({ id, result: await commands[command](argument) });
    } catch (error) {
      process.send({ id, error });
    }
  });
  process.send({ id: READY_ID, result: properties });
}
