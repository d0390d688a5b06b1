import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { json } from 'node:stream/consumers';
import { after, before, test } from 'node:test';

import { HOUR } from '@solferd/rules/dates.js';
import { EVENTS } from '@solferd/rules/events.js';
import { waitUntil } from '@solferd/test/support/waitUntil.js';
import { serve } from '@solferd/test/support/serve.js';
import { startTestServer } from '@solferd/test/support/server.js';
import sql from 'sql-template-tag';

import { alertBookings, alertGuides } from '../controllers/alerts.js';
import { createPushGateway } from '../gateways/push.js';

const REPLY = {
  topic: 'replies',
  path: '/ask',
  text: (language) => ({ title: { en: 'Reply', nb: 'Svar' }[language], body: 'At nine' }),
};

const accepted = [];
const refused = [];
const errorsByToken = new Map();
let gorush;
let server;

before(async () => {
  gorush = await serve(async (request, response) => {
    const [notification] = (await json(request)).notifications;
    const error = errorsByToken.get(notification.tokens[0]);
    (error ? refused : accepted).push(notification);
    const logs = error ? [{ type: 'failed-push', error }] : [];
    response.end(JSON.stringify({ success: 'ok', counts: 1, logs }));
  });
  const push = createPushGateway({
    PUSH_URL: `${gorush.url}/api/push`,
    PUSH_IOS_TOPIC: 'no.solferd.app',
  });
  server = await startTestServer({ push });
});

after(async () => {
  await server.stop();
  gorush.close();
});

async function withPhone(client, { language = 'en', ...phone } = {}) {
  const token = randomUUID();
  const body = { token, platform: 'ios', topics: ['replies', 'questions'], ...phone };
  await client.send('PUT', '/session/push', body, { 'Accept-Language': language });
  const among = (notifications) => notifications.filter(({ tokens }) => tokens[0] === token);
  return {
    ...client,
    pushToken: token,
    pushes: () => among(accepted),
    refusals: () => among(refused),
  };
}

const allDelivered = () =>
  waitUntil(async () => {
    const waiting = await server.context.db.all(sql`
      select id from pgboss.job where name = 'push' and state < 'completed'`);
    assert.deepEqual(waiting, []);
  });

const alert = ({ booking }, content = REPLY) =>
  alertBookings(server.context, [booking.id], content);

test("each of a booking's phones gets the push in its own language and platform's form", async () => {
  const iphone = await withPhone(await server.traveller());
  const android = await withPhone(await server.signIn(iphone.booking), {
    platform: 'android',
    language: 'nb',
  });
  const muted = await withPhone(await server.signIn(iphone.booking), { topics: ['travel'] });
  const stranger = await withPhone(await server.traveller());
  const socket = await iphone.connect();

  await alert(iphone);
  const { id } = await socket.next(EVENTS.alert);
  await allDelivered();

  const data = { id, topic: 'replies', path: '/ask', account: iphone.booking.id };
  const common = { message: 'At nine', priority: 'high', data };
  assert.deepEqual(iphone.pushes(), [
    {
      ...common,
      tokens: [iphone.pushToken],
      title: 'Reply',
      platform: 1,
      topic: 'no.solferd.app',
      push_type: 'alert',
      collapse_id: id,
      sound: 'default',
    },
  ]);
  assert.deepEqual(android.pushes(), [
    {
      ...common,
      tokens: [android.pushToken],
      title: 'Svar',
      platform: 2,
      android: { priority: 'high', notification: { channel_id: 'alerts', tag: id } },
    },
  ]);
  assert.deepEqual([...muted.pushes(), ...stranger.pushes()], []);
});

test("only a destination's working guides get its pushes", async () => {
  const here = await withPhone(await server.guide());
  const elsewhere = await withPhone(await server.guide({ destination: 'crete' }));
  const former = await withPhone(await server.guide());
  const traveller = await withPhone(await server.traveller());
  await server.import('guides', [{ ...former.guide, active: false }]);

  await alertGuides(server.context, here.account.destination_id, { ...REPLY, topic: 'questions' });
  await allDelivered();
  assert.deepEqual(
    [here, elsewhere, former, traveller].map((phone) => phone.pushes().length),
    [1, 0, 0, 0],
  );
  assert.equal(here.pushes()[0].data.account, here.account.id);
});

test('a retry reaches only the phone that failed, and not once it has signed out', async () => {
  const lucky = await withPhone(await server.traveller());
  const unlucky = await withPhone(await server.signIn(lucky.booking));
  const leaving = await withPhone(await server.signIn(lucky.booking));
  for (const { pushToken } of [unlucky, leaving])
    errorsByToken.set(pushToken, 'ServiceUnavailable');

  await alert(lucky);
  await waitUntil(() => assert.ok(unlucky.refusals().length >= 2));
  await leaving.delete('/session');
  errorsByToken.clear();
  await allDelivered();
  assert.deepEqual(
    [lucky, unlucky, leaving].map((phone) => phone.pushes().length),
    [1, 1, 0],
  );
});

test('a token that is gone is forgotten', async () => {
  const phone = await withPhone(await server.traveller());
  errorsByToken.set(phone.pushToken, 'Unregistered');
  await alert(phone).then(allDelivered);
  await alert(phone).then(allDelivered);
  assert.equal(phone.refusals().length, 1);
});

test('a push that has failed for hours is given up', async (t) => {
  t.after(server.clock.reset);
  const phone = await withPhone(await server.traveller());
  errorsByToken.set(phone.pushToken, 'ServiceUnavailable');
  await alert(phone);
  server.clock.advance(3 * HOUR);
  await allDelivered();
  assert.deepEqual(phone.pushes(), []);
});

test('the longest message is shortened between characters', async () => {
  const phone = await withPhone(await server.traveller());
  await alert(phone, { ...REPLY, text: () => ({ title: 'Maja', body: '🌞'.repeat(1000) }) });
  await allDelivered();
  assert.equal(phone.pushes()[0].message, `${'🌞'.repeat(239)}…`);
});

test("an answer that isn't Gorush's is a failure", async (t) => {
  const portal = await serve((_request, response) => response.end('<html>Welcome</html>'));
  t.after(portal.close);
  const push = { token: 'a', platform: 'ios', data: {} };
  await assert.rejects(createPushGateway({ PUSH_URL: portal.url }).send(push), /not an answer/);
});
