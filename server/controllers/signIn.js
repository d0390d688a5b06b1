import { createHmac, randomInt, randomUUID } from 'node:crypto';

import { isEmail } from '@solferd/rules/contact.js';
import { MINUTE } from '@solferd/rules/dates.js';
import { CODE_LENGTH } from '@solferd/rules/limits.js';

import { transact } from '../database/pool.js';
import { deleteChallenge, findChallenge } from '../models/challenges.js';
import { insertRows } from '../models/rows.js';
import { findBookingHolder, findGuideByEmail } from '../models/users.js';
import { Refusal } from '../refusal.js';
import { codeMail, codeSms } from '../texts/signIn.js';
import { fromNow } from '../time.js';
import { openSession } from './sessions.js';
import { limitHourly, underLockOut } from './throttles.js';

const CODE_LIFE = 10 * MINUTE;

const keyedHash = ({ secret }, text) => createHmac('sha256', secret).update(text).digest('hex');

const limitAddress = (context, address) =>
  limitHourly(context, `sign-in:${address}`, context.settings.SIGN_INS_PER_HOUR);

async function sendCode(context, { userId, contact, lockKey, language }) {
  const { CODES_PER_HOUR } = context.settings;
  await limitHourly(context, `codes:${keyedHash(context, contact)}`, CODES_PER_HOUR);

  const id = randomUUID();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await insertRows(context.db, 'sign_in_challenges', [
    {
      id,
      user_id: userId,
      lock_key: lockKey,
      code_hash: keyedHash(context, id + code),
      expires_at: fromNow(context, CODE_LIFE),
    },
  ]);

  try {
    if (isEmail(contact)) await context.mail.send({ to: contact, ...codeMail(code, language) });
    else await context.sms.send({ to: contact, text: codeSms(code, language) });
  } catch (error) {
    context.log.error({ err: error }, 'code not sent');
    throw new Refusal(503, 'code_not_sent', 'The code could not be sent');
  }
  return { challenge_id: id };
}

export async function startTravellerSignIn(context, { body, language, address }) {
  await limitAddress(context, address);
  const { booking_number, contact } = body;
  const lockKey = `booking:${booking_number}`;
  const holder = await underLockOut(context, lockKey, ({ db }) =>
    findBookingHolder(db, booking_number, contact),
  );
  if (!holder) throw new Refusal(404, 'booking_not_found', 'Booking not found');
  if (holder.is_group || holder.is_special) {
    const message = "This booking type isn't supported in the app yet";
    const type = holder.is_group ? 'group' : 'special';
    throw new Refusal(403, 'unsupported_booking', message, { type });
  }
  return sendCode(context, { userId: holder.id, contact, lockKey, language });
}

export async function startGuideSignIn(context, { body, language, address }) {
  await limitAddress(context, address);
  const lockKey = `guide:${keyedHash(context, body.email)}`;
  const guide = await underLockOut(context, lockKey, ({ db }) => findGuideByEmail(db, body.email));
  if (!guide) throw new Refusal(404, 'guide_not_found', 'No guide has this address');
  return sendCode(context, { userId: guide.id, contact: body.email, lockKey, language });
}

export async function verifyCode(context, { body, language }) {
  const challenge = await findChallenge(context.db, body.challenge_id, context.clock.now());
  if (!challenge) throw new Refusal(400, 'code_expired', 'The code has expired');

  const matches = challenge.code_hash === keyedHash(context, challenge.id + body.code);
  const signedIn = await transact(context, async (tx) => {
    const spend = ({ db }) => matches && deleteChallenge(db, challenge.id);
    const accepted = await underLockOut(tx, challenge.lock_key, spend);
    return accepted && openSession(tx, challenge.user_id, language);
  });
  if (!signedIn) throw new Refusal(400, 'wrong_code', 'Wrong code');
  return signedIn;
}
