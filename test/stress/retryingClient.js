import { setTimeout as sleep } from 'node:timers/promises';

import Chance from 'chance';
import { Mutex } from 'es-toolkit';
import WebSocket from 'ws';

import { createClient } from '../support/client.js';

const RETRY_DELAY_MS = 50;

/** Creates a client that sends each request to a random running server, like a load balancer. */
export function createRetryingClient({ seed, cluster, journal, clients, signal }, token) {
  const random = new Chance(seed + clients.length);
  const writeMutex = new Mutex();
  let connection;

  /** Resolves to the result of `sendRequest(client)`, or undefined after a network error or 5xx. */
  async function sendOnce(sendRequest) {
    const servers = cluster.getRunningServers();
    if (servers.length === 0) return undefined;
    journal.incrementCounter('requests');
    const { url } = random.pickone(servers);
    const response = await sendRequest(createClient(url, token)).catch(() => undefined);
    if (!response || response.status >= 500) {
      journal.incrementCounter('requests failed');
      return undefined;
    }
    return response;
  }

  async function sendWithRetry(sendRequest) {
    let response = await sendOnce(sendRequest);
    while (!response) {
      await sleep(RETRY_DELAY_MS);
      signal.throwIfAborted();
      response = await sendOnce(sendRequest);
    }
    return response;
  }

  const isConnected = () => connection?.socket.readyState === WebSocket.OPEN;

  const retryingClient = {
    sendOnce,
    get: (path) => sendWithRetry((client) => client.get(path)),
    post: (path, body) => sendWithRetry((client) => client.post(path, body)),
    isConnected,
    dropSocket: () => connection.socket.terminate(),

    async getConnection() {
      if (!isConnected()) connection = await sendWithRetry((client) => client.connect());
      return connection;
    },

    /** Serializes this client's writes, as the app's outgoing queue does. */
    async runExclusive(task) {
      await writeMutex.acquire();
      return task().finally(() => writeMutex.release());
    },
  };
  clients.push(retryingClient);
  return retryingClient;
}
