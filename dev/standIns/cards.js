import { randomBytes } from 'node:crypto';

export const TEST_CARDS = {
  succeeds: '4242424242424242',
  declined: '4000000000000002',
  insufficient_funds: '4000000000009995',
  asks_for_approval: '4000000000003220',
  charges_then_times_out: '4000000000000119',
};

const providerRef = () => randomBytes(5).toString('hex').toUpperCase();
const succeeded = () => ({ status: 'succeeded', provider_ref: providerRef() });
const failed = (reason) => ({ status: 'failed', reason });

/**
 * A card processor that keeps the gateway's contract, with its own ledger in memory.
 * `approvalUrl(reference)` is where its bank asks the card's owner.
 */
export function createCardProcessor(approvalUrl) {
  const charges = new Map();
  const refunds = new Map();

  function decide({ reference, card }) {
    switch (card.number) {
      case TEST_CARDS.succeeds:
      case TEST_CARDS.charges_then_times_out:
        return succeeded();
      case TEST_CARDS.asks_for_approval:
        return { status: 'pending', approval_url: approvalUrl(reference) };
      case TEST_CARDS.insufficient_funds:
        return failed('insufficient_funds');
      default:
        return failed('card_declined');
    }
  }

  function conclude(reference, outcome) {
    const charge = charges.get(reference);
    if (charge?.outcome.status === 'pending') charge.outcome = outcome;
    return charge?.outcome;
  }

  return {
    ledger: { charges, refunds },

    async charge(request) {
      const { reference, amount, card } = request;
      if (!charges.has(reference)) {
        charges.set(reference, { amount, outcome: decide(request) });
        if (card.number === TEST_CARDS.charges_then_times_out) throw new Error('Timed out');
      }
      return charges.get(reference).outcome;
    },

    lookUp: async (reference) => charges.get(reference)?.outcome ?? { status: 'unknown' },

    async cancel(reference) {
      if (!charges.has(reference))
        charges.set(reference, { amount: 0, outcome: failed('cancelled') });
      return conclude(reference, failed('cancelled'));
    },

    async refund({ reference, ...refund }) {
      if (!refunds.has(reference)) refunds.set(reference, { ...refund, outcome: succeeded() });
      return refunds.get(reference).outcome;
    },

    /** What the card's owner does on the bank's page. */
    answerBank: (reference, approved) =>
      conclude(reference, approved ? succeeded() : failed('not_approved')),
  };
}
