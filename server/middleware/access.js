import { createHash, timingSafeEqual } from 'node:crypto';

import { sessionFor } from '../controllers/sessions.js';
import { Refusal } from '../refusal.js';

const digest = (text) => createHash('sha256').update(text).digest();

/** The caller's session, if the route's `access` lets them in. */
export async function admit(context, access, authorization = '') {
  const token = authorization.replace(/^Bearer /i, '');
  if (access === 'operator') {
    if (timingSafeEqual(digest(token), digest(context.settings.OPERATOR_KEY))) return undefined;
    throw new Refusal(401, 'wrong_operator_key', 'Send the operator key as a bearer token');
  }

  const session = await sessionFor(context, token);
  if (!session) throw new Refusal(401, 'signed_out', 'Sign in first');
  if (!access.includes(session.role)) {
    throw new Refusal(403, 'forbidden', `This is not open to a ${session.role} session`);
  }
  return session;
}
