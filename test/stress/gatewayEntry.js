// The card gateway runs in its own process, so that its ledger survives every server kill.
import Chance from 'chance';

import { emitToParent, serveParent } from '../support/childProcess.js';
import { startCardGateway } from '../support/services.js';

const FAULT_PERCENT = 12;
// Half of the delays exceed the servers' timeout.
const MAX_DELAY_MS = 2 * Number(process.env.CARD_TIMEOUT_MS);

const random = new Chance(Number(process.env.SEED));
let areFaultsEnabled = true;
let delayedCallCount = 0;

function delayCall(callback) {
  delayedCallCount += 1;
  setTimeout(
    () => {
      delayedCallCount -= 1;
      callback();
    },
    random.natural({ max: MAX_DELAY_MS }),
  );
}

const FAULTS_BY_COUNTER = {
  'gateway requests dropped': (response) => response.destroy(),
  'gateway requests delayed': (_response, next) => delayCall(next),
  'gateway responses dropped'(response, next) {
    response.json = () => response.destroy();
    next();
  },
  'gateway responses delayed'(response, next) {
    const sendJson = response.json.bind(response);
    response.json = (body) => delayCall(() => sendJson(body));
    next();
  },
};

function injectFault(_request, response, next) {
  if (!areFaultsEnabled || !random.bool({ likelihood: FAULT_PERCENT })) return next();
  const counterName = random.pickone(Object.keys(FAULTS_BY_COUNTER));
  emitToParent(counterName);
  return FAULTS_BY_COUNTER[counterName](response, next);
}

const { cards, settings } = await startCardGateway(injectFault);

serveParent(
  { settings },
  {
    disableFaults() {
      areFaultsEnabled = false;
    },
    getDelayedCallCount: () => delayedCallCount,
    getLedger: () => cards.ledger,
  },
);
