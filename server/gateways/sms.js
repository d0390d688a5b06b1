import { retry } from 'es-toolkit';

import { createHttpClient } from './http.js';

const RETRIES = { retries: 2, delay: 250, shouldRetry: (error) => error.upstreamStatus >= 500 };

/** Kannel's `sendsms`. `SMS_URL` carries `username`, `password` and `from` in its query. */
export function createSmsGateway({ SMS_URL }) {
  const client = createHttpClient('SMS', { validateStatus: (status) => status === 202 });
  return {
    async send({ to, text }) {
      await retry(() => client.get(SMS_URL, { params: { to, text, charset: 'UTF-8' } }), RETRIES);
    },
  };
}
