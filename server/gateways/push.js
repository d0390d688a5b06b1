import { createHttpClient } from './http.js';

// How Apple and Google say that an app is no longer on a phone.
const TOKEN_GONE = /Unregistered|NotRegistered|ExpiredToken|Requested entity was not found/i;

/** Gorush's `POST /api/push`. An error has `tokenGone` if the token will never work again. */
export function createPushGateway({ PUSH_URL, PUSH_IOS_TOPIC }) {
  const client = createHttpClient('Push');
  // Under its alert's id, a push that is repeated replaces the first on the phone.
  const fieldsFor = {
    ios: (id) => ({
      platform: 1,
      topic: PUSH_IOS_TOPIC,
      push_type: 'alert',
      collapse_id: id,
      sound: 'default',
    }),
    android: (id) => ({
      platform: 2,
      android: { priority: 'high', notification: { channel_id: 'alerts', tag: id } },
    }),
  };

  return {
    async send({ token, platform, title, body, data }) {
      const notification = { tokens: [token], title, message: body, data, priority: 'high' };
      const answer = await client.post(PUSH_URL, {
        notifications: [{ ...notification, ...fieldsFor[platform](data.id) }],
      });
      if (answer.data?.success !== 'ok') throw new Error('Push failed: not an answer from Gorush');

      // Gorush answers 200 even so, and lists what failed.
      const failure = answer.data.logs?.find(({ type }) => type === 'failed-push');
      if (!failure) return;
      const tokenGone = TOKEN_GONE.test(failure.error);
      throw Object.assign(new Error(`Push failed: ${failure.error}`), { tokenGone });
    },
  };
}
