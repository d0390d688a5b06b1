import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { crc32 } from 'node:zlib';

import { CLOSE_CODES, EVENTS } from '@solferd/rules/events.js';
import { startTestServer } from '@solferd/test/support/server.js';
import { openSocket } from '@solferd/test/support/socket.js';
import { uniqBy } from 'es-toolkit';
import fc from 'fast-check';

import { incoming } from '../realtime/chat.js';
import { routes } from '../routes/index.js';
import { applyMutation, createMutationArbitrary, listMutablePaths } from './support/mutations.js';
import { getRouteName, sendRouteRequest } from './support/routeRequests.js';
import { importSamples } from './support/sampleImports.js';
import { createTenant, findLeakedValues } from './support/tenant.js';
import { createValidRequests } from './support/validRequests.js';

const SEED = Number(process.env.FUZZ_SEED ?? 2027);
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS_PER_FIELD ?? 3);
const STACK_TRACE_OR_SQL_ERROR = /node_modules|\.js:\d+|violates .* constraint|for type \w+/;
const MESSAGE_TOO_BIG = 1009;
const EXPECTED_CLOSE_CODES = [CLOSE_CODES.rubbish, CLOSE_CODES.signedOut, MESSAGE_TOO_BIG];

const FRAME_DATA_FACTORIES = {
  [EVENTS.auth]: (client) => ({ token: client.token }),
  [EVENTS.ping]: () => ({}),
  [EVENTS.messageSend]: () => ({
    client_id: randomUUID(),
    text: 'Hello',
    thread_id: sharedCaller.ids.thread,
  }),
};

let server;
let sharedCaller;
let otherTenant;
let foreignIds;
before(async () => {
  server = await startTestServer({ settings: { CODES_PER_HOUR: '1000000' } });
  await importSamples(server);
  sharedCaller = await createTenant(server);
  otherTenant = await createTenant(server);
  foreignIds = [...Object.values(otherTenant.ids), otherTenant.booking.booking_number];
});
after(() => server.stop());

function getToken({ access }, tenant) {
  if (access === 'public') return undefined;
  return access === 'operator' ? server.operator.token : tenant.clients[access[0]].token;
}

function assertForAllMutations(propertyName, validRequest, assertion) {
  return fc.assert(fc.asyncProperty(createMutationArbitrary(validRequest, foreignIds), assertion), {
    // Routes of the same shape would otherwise all get the same values.
    seed: crc32(propertyName, SEED),
    numRuns: RUNS_PER_FIELD * (listMutablePaths(validRequest).length + 1),
    unbiased: true,
    // A mutation changes one field, so there is nothing to shrink.
    endOnFailure: true,
  });
}

function assertNoLeak(responseText) {
  assert.doesNotMatch(responseText, STACK_TRACE_OR_SQL_ERROR);
  // `foreignIds` are exempt: the caller can store one as text and then read it back.
  assert.deepEqual(findLeakedValues(otherTenant, foreignIds.join(), responseText), []);
}

function assertHandled(route, { status, text }) {
  assert.ok(status < 500, `Status ${status}: ${text}`);
  if (status >= 400) assert.equal(typeof JSON.parse(text).error.code, 'string');
  // The operator may read every booking.
  if (route.access !== 'operator' || status >= 400) assertNoLeak(text);
}

for (const route of routes) {
  test(`${getRouteName(route)} handles bad input without a 5xx, a hang or a leak`, async () => {
    // A DELETE destroys the session or the records that later tests need.
    const caller = route.method === 'delete' ? await createTenant(server) : sharedCaller;
    const sendRequest = (request) =>
      sendRouteRequest(server, route, getToken(route, caller), request);

    for (const [index, validRequest] of (await createValidRequests(route, caller)).entries()) {
      const { status, text } = await sendRequest(validRequest);
      assert.ok(status < 300, `Valid request ${index} got status ${status}: ${text}`);

      await assertForAllMutations(
        `${getRouteName(route)} ${index}`,
        validRequest,
        async (mutation) => {
          // Fresh keys, because a repeated request stops at the duplicate check.
          const freshRequests = await createValidRequests(route, caller);
          const request = applyMutation(freshRequests[index], mutation);
          assertHandled(route, await sendRequest(request));
        },
      );
    }
  });
}

test('a body over each of the size limits is rejected with 413', async () => {
  const routesWithBody = routes.filter(({ body }) => body);
  for (const route of uniqBy(routesWithBody, ({ bodyLimit }) => bodyLimit)) {
    const [request] = await createValidRequests(route, sharedCaller);
    const body = { ...request.body, padding: 'a'.repeat(route.bodyLimit ? 11_000_000 : 40_000) };
    const token = getToken(route, sharedCaller);
    const { status } = await sendRouteRequest(server, route, token, { ...request, body });
    assert.equal(status, 413, getRouteName(route));
  }
});

/** Sends one frame on a new socket. `closeCode` is undefined if the socket stays usable. */
async function sendFrame(token, frameText) {
  const connection = await openSocket(server.url, token);
  connection.socket.send(frameText);
  // Frames are handled in order, so the pong arrives after any response to the first frame.
  connection.send(EVENTS.ping);
  const pong = connection.next(EVENTS.pong).then(() => undefined);
  const closeCode = await Promise.race([connection.closed, pong]);
  connection.close();
  return { closeCode, frames: connection.frames };
}

for (const type of [EVENTS.auth, EVENTS.ping, ...Object.keys(incoming)]) {
  for (const role of ['traveller', 'guide']) {
    test(`a ${role}'s bad "${type}" frame causes no server error, hang or leak`, async () => {
      assert.ok(FRAME_DATA_FACTORIES[type], `Add "${type}" to FRAME_DATA_FACTORIES`);
      const client = sharedCaller.clients[role];
      const token = type === EVENTS.auth ? undefined : client.token;
      const createRequest = () => ({ body: { type, data: FRAME_DATA_FACTORIES[type](client) } });

      await assertForAllMutations(`${type} ${role}`, createRequest(), async (mutation) => {
        const request = applyMutation(createRequest(), mutation);
        const { closeCode, frames } = await sendFrame(token, request.body ?? '');
        assert.ok(
          [undefined, ...EXPECTED_CLOSE_CODES].includes(closeCode),
          `Close code ${closeCode}`,
        );
        assertNoLeak(JSON.stringify(frames));
      });
    });
  }
}
