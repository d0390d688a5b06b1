import { startChildProcess } from './childProcess.js';
import { TEST_SETTINGS } from './server.js';

// Service URLs are never inherited from the developer's environment.
const UNSET_SERVICE_URLS = { CARD_GATEWAY_URL: undefined, SMTP_URL: undefined, SMS_URL: undefined };

/**
 * Starts the server in a child process. It uses the real client for each service URL in `settings`
 * and the dev stand-ins otherwise, whose mail, SMS and push are collected in `sent`.
 * `outputOptions` is `startChildProcess`'s `stdout` or `onOutput`. `stop` takes a signal name.
 */
export async function startServerProcess(databaseUrl, settings, outputOptions) {
  const sent = [];
  const { callCommand, ...child } = await startChildProcess(
    new URL('serverEntry.js', import.meta.url),
    {
      env: { ...UNSET_SERVICE_URLS, ...TEST_SETTINGS, DATABASE_URL: databaseUrl, ...settings },
      onEvent: (item) => sent.push(item),
      ...outputOptions,
    },
  );
  return {
    ...child,
    sent,
    setClock: (now) => callCommand('setClock', now),
    runSweeps: () => callCommand('runSweeps'),
  };
}
