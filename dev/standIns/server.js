import { fileURLToPath } from 'node:url';

import { startServer } from '@solferd/server/server.js';
import { readSettings } from '@solferd/server/settings.js';

import { deskRoutes } from '../desk/index.js';
import { bankRoutes } from './bank.js';
import { createCardProcessor } from './cards.js';
import { createForecasts } from './forecasts.js';
import { createOutbox } from './outbox.js';

export const DEV_SETTINGS = {
  DATABASE_URL: 'postgres://127.0.0.1:5432/solferd_dev',
  TOKEN_SECRET: 'a-token-secret-for-development-only',
  OPERATOR_KEY: 'an-operator-key-for-development-only',
  DUTY_EMAIL: 'duty@example.com',
  TERMS_URL: 'https://example.com/terms',
  CORS_ORIGINS: 'http://localhost:8081',
  MEDIA_DIR: fileURLToPath(new URL('../media', import.meta.url)),
  LOG_LEVEL: 'warn',
};

/** The real server, with a stand-in for each outside service that `parts` doesn't bring. */
export async function startWithStandIns(environment, { outbox = createOutbox(), ...parts } = {}) {
  const clock = parts.clock ?? { now: () => new Date() };
  const cards = createCardProcessor((reference) => `${server.url}/dev/bank/${reference}`);
  const server = await startServer({
    settings: readSettings({ ...DEV_SETTINGS, ...environment }),
    clock,
    cards,
    mail: outbox.mail,
    sms: outbox.sms,
    push: outbox.push,
    forecasts: createForecasts(clock),
    extraRoutes: (context) => [deskRoutes(context, outbox), bankRoutes(cards)],
    ...parts,
  });
  return { ...server, outbox, cards };
}
