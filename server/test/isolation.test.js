import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';

import { CLOSE_CODES, EVENTS } from '@solferd/rules/events.js';
import { ask, written } from '@solferd/test/support/chat.js';
import { startTestServer } from '@solferd/test/support/server.js';
import { openSocket } from '@solferd/test/support/socket.js';
import { difference, uniq } from 'es-toolkit';
import { get, set } from 'es-toolkit/compat';

import { routes } from '../routes/index.js';
import { getRouteName, listKeyPaths, sendRouteRequest } from './support/routeRequests.js';
import { createTenant, findLeakedValues, readTenantRows } from './support/tenant.js';
import { createValidRequests } from './support/validRequests.js';

const ROLES = ['traveller', 'guide', 'checkout'];

let server;
let owner;
let sharedCaller;
before(async () => {
  server = await startTestServer();
  owner = await createTenant(server);
  sharedCaller = await createTenant(server);
});
after(() => server.stop());

/** Returns copies of `callerRequest`, each with one string replaced by that of `ownerRequest`. */
const mixRequests = (callerRequest, ownerRequest) =>
  listKeyPaths(ownerRequest)
    .filter((keyPath) => typeof get(ownerRequest, keyPath) === 'string')
    .map((keyPath) => set(structuredClone(callerRequest), keyPath, get(ownerRequest, keyPath)))
    .filter((request) => !isDeepStrictEqual(request, callerRequest));

async function createCrossTenantRequests(route, caller) {
  const ownerRequests = await createValidRequests(route, owner);
  const callerRequests = await createValidRequests(route, caller);
  const mixedRequests = callerRequests.flatMap((request, index) =>
    mixRequests(request, ownerRequests[index]),
  );
  // The owner's complete sign-in request is a valid credential, whoever sends it.
  return route.path.startsWith('/auth/') ? mixedRequests : [...ownerRequests, ...mixedRequests];
}

async function assertIsolated(route, token, requests) {
  const rowsBefore = await readTenantRows(owner);
  for (const request of requests) {
    const { status, text } = await sendRouteRequest(server, route, token, request);
    assert.ok(status < 500, `Status ${status}: ${text}`);
    assert.deepEqual(findLeakedValues(owner, JSON.stringify(request), text), []);
  }
  assert.deepEqual(await readTenantRows(owner), rowsBefore);
}

async function assertRejected(route, token, expectedStatus) {
  for (const request of await createValidRequests(route, owner)) {
    const { status } = await sendRouteRequest(server, route, token, request);
    assert.equal(status, expectedStatus, getRouteName(route));
  }
}

const publicRoutes = routes.filter(({ access }) => access === 'public');
const operatorRoutes = routes.filter(({ access }) => access === 'operator');
const sessionRoutes = difference(routes, [...publicRoutes, ...operatorRoutes]);

for (const route of publicRoutes) {
  test(`${getRouteName(route)} without a token reads and changes nothing of a booking`, async () => {
    await assertIsolated(route, undefined, await createCrossTenantRequests(route, sharedCaller));
  });
}

for (const route of sessionRoutes) {
  for (const role of route.access) {
    test(`${getRouteName(route)} with another ${role}'s token reads and changes nothing of a booking`, async () => {
      // A DELETE destroys the session or the records that later tests need.
      const caller = route.method === 'delete' ? await createTenant(server) : sharedCaller;
      const requests = await createCrossTenantRequests(route, caller);
      await assertIsolated(route, caller.clients[role].token, requests);
    });
  }
}

test("another tenant's id in the path gets 404", async () => {
  // A DELETE is idempotent, and responds 204 to any id.
  const routesWithIds = sessionRoutes.filter(({ params, method }) => params && method !== 'delete');
  for (const route of routesWithIds) {
    for (const role of route.access)
      await assertRejected(route, sharedCaller.clients[role].token, 404);
  }
});

test('every route that is not public responds 401 without a token', async () => {
  for (const route of difference(routes, publicRoutes)) await assertRejected(route, undefined, 401);
});

test('every operator route responds 401 to a session or checkout token', async () => {
  for (const route of operatorRoutes) {
    for (const role of ROLES) await assertRejected(route, owner.clients[role].token, 401);
  }
});

test('every session route responds 403 to a role that it does not list', async () => {
  for (const route of sessionRoutes) {
    for (const role of difference(ROLES, route.access)) {
      await assertRejected(route, owner.clients[role].token, 403);
    }
  }
});

test('every route under /operator requires the operator key', () => {
  const otherRoutes = difference(routes, operatorRoutes);
  assert.deepEqual(
    otherRoutes.filter(({ path }) => path.startsWith('/operator')),
    [],
  );
});

for (const role of ['traveller', 'guide']) {
  test(`another ${role}'s socket cannot write to a booking's thread`, async () => {
    const rowsBefore = await readTenantRows(owner);
    const connection = await sharedCaller.clients[role].connect();
    connection.send(EVENTS.messageSend, written('Hello', { thread_id: owner.ids.thread }));
    connection.send(EVENTS.ping);
    await connection.next(EVENTS.pong);
    assert.deepEqual(await readTenantRows(owner), rowsBefore);
  });

  test(`another ${role}'s socket receives none of a booking's events`, async () => {
    const connection = await sharedCaller.clients[role].connect();
    await ask(owner.clients.traveller, 'Private question');
    // Events arrive in commit order, so a leaked one would precede this one.
    await ask(sharedCaller.clients.traveller, 'Own question');
    await connection.next(EVENTS.messageNew);
    assert.deepEqual(findLeakedValues(owner, '', JSON.stringify(connection.frames)), []);
  });
}

test('a checkout token cannot authenticate a socket', async () => {
  const connection = await openSocket(server.url);
  connection.send(EVENTS.auth, { token: owner.clients.checkout.token });
  assert.equal(await connection.closed, CLOSE_CODES.signedOut);
});

test("findLeakedValues detects the booking's data in its own trip", async () => {
  const { body } = await owner.clients.traveller.get('/trip');
  const { booking, traveller, leg, listItem, taxFreeOrder } = owner.ids;
  const detectedValues = findLeakedValues(owner, '', JSON.stringify(body));
  assert.deepEqual(
    difference([booking, traveller, leg, listItem, taxFreeOrder], detectedValues),
    [],
  );
});

test('readTenantRows includes rows that belong to the booking indirectly', async () => {
  const tableNames = uniq((await readTenantRows(owner)).map((row) => row.table_name));
  const expectedNames = ['bookings', 'users', 'sessions', 'payments', 'seats', 'messages', 'tips'];
  assert.deepEqual(difference(expectedNames, tableNames), []);
});
