import { findPhones, forgetPhone, savePhone } from '../models/phones.js';

export async function registerPhone({ db }, { session, body, language }) {
  await savePhone(db, session.id, { ...body, language });
}

async function pushTo({ db, push }, phone, { texts, ...alert }) {
  const { token, platform, language, account } = phone;
  try {
    await push.send({ token, platform, ...texts[language], data: { ...alert, account } });
  } catch (error) {
    if (!error.tokenGone) throw error;
    await forgetPhone(db, phone);
  }
}

/**
 * Pushes an alert to whoever is signed in now. A phone that fails gets a job of its own, marked
 * with its `session_id`, so that retries reach none of the others.
 */
export async function deliverPush(context, delivery) {
  const { db, queue, clock } = context;
  const { alert, session_id, expires_at } = delivery;
  if (new Date(expires_at) < clock.now()) return;
  const phones = await findPhones(db, delivery, alert.topic);

  if (session_id) {
    const phone = phones.find((candidate) => candidate.session_id === session_id);
    if (phone) await pushTo(context, phone, alert);
    return;
  }

  const outcomes = await Promise.allSettled(phones.map((phone) => pushTo(context, phone, alert)));
  const retries = phones
    .filter((_phone, at) => outcomes[at].status === 'rejected')
    .map((phone) => ({ ...delivery, session_id: phone.session_id }));
  if (retries.length > 0) await queue.add(db, 'push', retries);
}
