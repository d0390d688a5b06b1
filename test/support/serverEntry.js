// The entry point that `startServerProcess` forks.
import { createOutbox } from '@solferd/dev/standIns/outbox.js';
import { startWithStandIns } from '@solferd/dev/standIns/server.js';
import { createCardGateway } from '@solferd/server/gateways/cards.js';
import { createMailGateway } from '@solferd/server/gateways/mail.js';
import { createSmsGateway } from '@solferd/server/gateways/sms.js';
import { sweepOnce } from '@solferd/server/jobs/index.js';
import { stopOnSignal } from '@solferd/server/server.js';

import { emitToParent, serveParent } from './childProcess.js';
import { createClock } from './clock.js';

const { env } = process;
const clock = createClock();
const cardTimeoutMs = env.CARD_TIMEOUT_MS && Number(env.CARD_TIMEOUT_MS);

const server = await startWithStandIns(env, {
  clock,
  outbox: createOutbox(emitToParent),
  ...(env.CARD_GATEWAY_URL && { cards: createCardGateway(env, cardTimeoutMs) }),
  ...(env.SMTP_URL && { mail: createMailGateway(env) }),
  ...(env.SMS_URL && { sms: createSmsGateway(env) }),
});
stopOnSignal(server);
serveParent(
  { url: server.url },
  { setClock: clock.set, runSweeps: () => sweepOnce(server.context) },
);
