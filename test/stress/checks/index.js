import { mapValues } from 'es-toolkit';

import { checkCoverage } from './coverage.js';
import { checkEscalations } from './escalations.js';
import { checkSalesFeed } from './feed.js';
import { checkListEdits } from './lists.js';
import { checkConfirmations, checkMailDelivery } from './mail.js';
import { checkMessages } from './messages.js';
import { checkCharges, checkPaidAmounts, checkPaymentResponses } from './money.js';
import { checkServerErrors } from './serverErrors.js';
import { checkHolds, checkOverselling, checkSeatOwners } from './stock.js';

/** Each check takes a snapshot and returns a string for every violation. */
export const INVARIANTS = {
  'every charge has exactly one fulfilment or refund': checkCharges,
  "every booking's paid_amount matches the ledger": checkPaidAmounts,
  'every final payment response matches the stored status': checkPaymentResponses,
  'no seat has two owners': checkSeatOwners,
  'nothing is oversold': checkOverselling,
  'no hold is left behind': checkHolds,
  'every acknowledged message is stored once, in order': checkMessages,
  'every acknowledged list edit is applied once, in order': checkListEdits,
  'every overdue wait was escalated once': checkEscalations,
  'every paid booking has one confirmation': checkConfirmations,
  'every queued mail was delivered': checkMailDelivery,
  'every sale is in the feed once': checkSalesFeed,
  'no server crashed or logged an unexpected error': checkServerErrors,
};

const CHECKS = { ...INVARIANTS, 'every scenario occurred at least once': checkCoverage };

export const runChecks = (snapshot) => mapValues(CHECKS, (check) => check(snapshot));
