import { randomUUID } from 'node:crypto';

import { TEST_CARDS } from '@solferd/dev/standIns/cards.js';

// A repeated name is picked more often.
const CARD_NAMES = [...Object.keys(TEST_CARDS), 'succeeds', 'succeeds', 'asks_for_approval'];

const approveAtBank = async (approvalUrl) => (await fetch(approvalUrl, { method: 'POST' })).json();

export const recordRejection = (journal, response) =>
  journal.incrementCounter(`rejected: ${response.body.error.code}`);

/**
 * Pays as the app does: after a missing or pending response it looks the payment up by its key,
 * and resends it on 404. Some payers cancel or abandon it. Resolves to true if success was observed.
 */
export async function payForPurchase({ journal, fixtures, random }, payer, purchase) {
  const options = { card: random.pickone(CARD_NAMES), key: randomUUID() };
  const path = `/payments/${options.key}`;
  const sendPayment = () => payer.sendOnce((client) => client.pay(purchase, options));
  const cancelPayment = () => payer.post(`${path}/cancel`);

  async function lookUpOrResend() {
    const lookup = await payer.get(path);
    return lookup.status === 404 ? sendPayment() : lookup;
  }

  // A delayed request can arrive concurrently with its own retry.
  const isDuplicated = random.bool({ likelihood: 10 });
  let [response] = await Promise.all([sendPayment(), isDuplicated && sendPayment()]);
  while (!response || response.body.status === 'pending') {
    const approvalUrl = response?.body.approval_url;
    if (random.bool({ likelihood: 25 })) {
      if (approvalUrl) fixtures.abandonedApprovalUrls.push(approvalUrl);
      journal.incrementCounter('abandoned payments');
      return false;
    }
    if (approvalUrl && random.bool({ likelihood: 80 })) await approveAtBank(approvalUrl);
    response = await (random.bool({ likelihood: 15 }) ? cancelPayment() : lookUpOrResend());
  }

  if (response.status === 200) journal.paymentResponses.push(response.body);
  else recordRejection(journal, response);
  return response.body.status === 'succeeded';
}

export async function approveAbandonedPayment({ fixtures }) {
  const approvalUrl = fixtures.abandonedApprovalUrls.pop();
  if (approvalUrl) await approveAtBank(approvalUrl);
}
