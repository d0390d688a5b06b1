import { fork } from 'node:child_process';
import { once } from 'node:events';

import { TEST_SETTINGS } from './server.js';

/**
 * The server as a real process on this database, with the dev stand-ins. `sent` gathers its mail,
 * SMS and push, and `stop` takes a signal such as 'SIGKILL'.
 */
export async function startServerProcess(databaseUrl, settings, { stdout = 'inherit' } = {}) {
  const child = fork(new URL('serverEntry.js', import.meta.url), {
    env: {
      ...process.env,
      CARD_GATEWAY_URL: undefined,
      ...TEST_SETTINGS,
      DATABASE_URL: databaseUrl,
      ...settings,
    },
    execArgv: [],
    stdio: ['ignore', stdout, 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');
  const sent = [];

  const url = await new Promise((resolve, reject) => {
    child.on('message', (news) => (news.url ? resolve(news.url) : sent.push(news.sent)));
    exited.then(([code]) => reject(new Error(`The server ended with code ${code}`)), reject);
  });

  return {
    url,
    sent,
    pid: child.pid,
    setClock: (now) => child.send({ now }),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
