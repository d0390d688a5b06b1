import { openAuthSessionAsync } from 'expo-web-browser';

import { createClient } from './client';

// Longer than the server waits for the card gateway.
const PAY_TIMEOUT = 30_000;

/** All that the app knows of paying. `payer` is `{ token, language }`, and `key` names a payment. */
export function createPayments(apiUrl) {
  const send = createClient(apiUrl);
  const ask = async (request, payer) => (await send(request, payer)).data;

  return {
    pay: (payer, key, data) =>
      ask(
        {
          method: 'post',
          url: '/payments',
          data,
          headers: { 'Idempotency-Key': key },
          timeout: PAY_TIMEOUT,
        },
        payer,
      ),
    lookUp: (payer, key) => ask({ url: `/payments/${key}`, timeout: PAY_TIMEOUT }, payer),
    cancel: (payer, key) =>
      ask({ method: 'post', url: `/payments/${key}/cancel`, timeout: PAY_TIMEOUT }, payer),
    openBankPage: (url) => openAuthSessionAsync(url, 'solferd://payment'),
  };
}
