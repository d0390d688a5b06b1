// What `startServerProcess` runs. The parent hears its address and all that it sends, and moves its clock.
import { createOutbox } from '@solferd/dev/standIns/outbox.js';
import { startWithStandIns } from '@solferd/dev/standIns/server.js';
import { createCardGateway } from '@solferd/server/gateways/cards.js';
import { stopOnSignal } from '@solferd/server/server.js';

import { createClock } from './clock.js';

const clock = createClock();
const outbox = createOutbox((sent) => process.send({ sent }));
process.on('message', ({ now }) => clock.set(now));
process.on('disconnect', () => process.exit(1));

// Processes that are given a gateway share its ledger.
const gateway = process.env.CARD_GATEWAY_URL && { cards: createCardGateway(process.env) };
const server = await startWithStandIns(process.env, { clock, outbox, ...gateway });
stopOnSignal(server);
process.send({ url: server.url });
