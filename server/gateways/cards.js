import { z } from 'zod';

import { createHttpClient } from './http.js';

const chargeAnswer = z.object({
  status: z.enum(['succeeded', 'failed', 'pending', 'unknown']),
  provider_ref: z.string().max(200).nullish(),
  reason: z.string().max(100).nullish(),
  approval_url: z.url({ protocol: /^https?$/ }).nullish(),
});

const refundAnswer = z.object({
  status: z.literal('succeeded'),
  provider_ref: z.string().max(200).nullish(),
});

/** The client of docs/card-gateway.md. Any answer outside that contract throws: outcome unknown. */
export function createCardGateway({ CARD_GATEWAY_URL, CARD_GATEWAY_KEY }, timeout = 20_000) {
  const client = createHttpClient('Card gateway', {
    baseURL: CARD_GATEWAY_URL,
    headers: { Authorization: `Bearer ${CARD_GATEWAY_KEY}` },
    timeout,
  });
  const read = async (answer, schema = chargeAnswer) => schema.parse((await answer).data);

  return {
    charge: ({ reference, ...charge }) => read(client.put(`/charges/${reference}`, charge)),
    lookUp: (reference) => read(client.get(`/charges/${reference}`)),
    cancel: (reference) => read(client.post(`/charges/${reference}/cancel`, {})),
    refund: ({ reference, ...refund }) =>
      read(client.put(`/refunds/${reference}`, refund), refundAnswer),
  };
}
