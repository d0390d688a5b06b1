import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';

import { CLOSE_CODES, EVENTS } from '@solferd/rules/events.js';
import { makeResort, written } from '@solferd/test/support/chat.js';
import { startTestServer } from '@solferd/test/support/server.js';
import { openSocket } from '@solferd/test/support/socket.js';
import { range } from 'es-toolkit';

const TOO_BIG = 1009;
const PATIENCE = { timeout: 20_000 };

let server;
let bystander;
before(async () => {
  server = await startTestServer();
  bystander = await (await server.traveller()).connect();
});
after(() => server.stop());

afterEach(async () => {
  bystander.send(EVENTS.messageSend, written('Still here'));
  assert.equal((await bystander.next(EVENTS.messageDelivered)).text, 'Still here');
});

test('a socket that never signs in is closed', PATIENCE, async () => {
  const { closed, frames } = await openSocket(server.url);
  assert.deepEqual([await closed, frames], [CLOSE_CODES.silent, []]);
});

test(
  'a socket with a wrong token, or that writes before signing in, is closed',
  PATIENCE,
  async () => {
    for (const [type, data, code] of [
      [EVENTS.auth, { token: 'wrong' }, CLOSE_CODES.signedOut],
      [EVENTS.auth, { token: { sid: 1 } }, CLOSE_CODES.signedOut],
      [EVENTS.auth, {}, CLOSE_CODES.signedOut],
      [EVENTS.messageSend, written('Hello'), CLOSE_CODES.rubbish],
    ]) {
      const { send, closed } = await openSocket(server.url);
      send(type, data);
      assert.equal(await closed, code);
    }
  },
);

test('a socket that sends rubbish is closed', PATIENCE, async () => {
  const traveller = await server.traveller();
  const closeCodeFor = async (frame) => {
    const { socket, closed } = await traveller.connect();
    socket.send(frame);
    return closed;
  };
  for (const frame of [
    'not JSON',
    'null',
    '['.repeat(8000) + ']'.repeat(8000),
    '{"type":"constructor"}',
    '{"type":"message.send","data":7}',
    Buffer.from([0, 255, 254]),
  ]) {
    assert.equal(await closeCodeFor(frame), CLOSE_CODES.rubbish);
  }
  assert.equal(await closeCodeFor('a'.repeat(100_000)), TOO_BIG);
});

test('a socket that floods is closed, and the rest of its flood is dropped', PATIENCE, async () => {
  const traveller = await server.traveller();
  const { send, closed } = await traveller.connect();
  for (const n of range(1000)) send(EVENTS.messageSend, written(`Message ${n}`));
  assert.equal(await closed, CLOSE_CODES.flooding);
  assert.deepEqual((await traveller.get('/thread/messages?after=100')).body.items, []);
});

test("signing out closes that phone's socket and no other", PATIENCE, async () => {
  const traveller = await server.traveller();
  const partner = await (await server.signIn(traveller.booking)).connect();
  const { closed } = await traveller.connect();
  await traveller.delete('/session');
  assert.equal(await closed, CLOSE_CODES.signedOut);

  partner.send(EVENTS.ping);
  assert.deepEqual(await partner.next(EVENTS.pong), {});
});

test('a guide who moves or leaves stops hearing the destination at once', PATIENCE, async () => {
  const resort = await makeResort(server);
  for (const change of [{ destination: 'crete' }, { active: false }]) {
    const { guide, connect } = await resort.guide();
    const { closed } = await connect();
    await server.import('guides', [{ ...guide, ...change }]);
    assert.equal(await closed, CLOSE_CODES.signedOut);
  }
});
