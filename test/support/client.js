import { randomUUID } from 'node:crypto';

import { TEST_CARDS } from '@solferd/dev/standIns/cards.js';

import { openSocket } from './socket.js';

/** One of the stand-in's cards, by its name in `TEST_CARDS`. */
export const testCard = (name = 'succeeds') => ({
  number: TEST_CARDS[name],
  expiry: `12/${(new Date().getFullYear() + 3) % 100}`,
  cvc: '737',
});

/** Calls the API as one caller. Each call answers `{ status, headers, body }`. */
export function createClient(url, token) {
  async function send(method, path, body, headers) {
    const response = await fetch(url + path, {
      method,
      body: JSON.stringify(body),
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  return {
    token,
    send,
    get: (path, headers) => send('GET', path, undefined, headers),
    post: (path, body, headers) => send('POST', path, body, headers),
    put: (path, body) => send('PUT', path, body),
    delete: (path) => send('DELETE', path),
    pay: (purchase, { card, key = randomUUID() } = {}) =>
      send('POST', '/payments', { ...purchase, card: testCard(card) }, { 'Idempotency-Key': key }),
    connect: () => openSocket(url, token),
  };
}
