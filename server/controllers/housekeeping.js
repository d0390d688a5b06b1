import { DAY } from '@solferd/rules/dates.js';

import { deleteExpiredChallenges } from '../models/challenges.js';
import { deleteAbandonedCheckouts } from '../models/checkouts.js';
import { deleteSpentThrottles } from '../models/throttles.js';
import { fromNow } from '../time.js';
import { dropPastOffers } from './offers.js';
import { endExpiredSessions } from './sessions.js';

const SESSION_LIFE = 90 * DAY;

export async function clearExpired(context) {
  const { db, clock } = context;
  await deleteExpiredChallenges(db, clock.now());
  await deleteSpentThrottles(db, clock.now());
  await endExpiredSessions(context, fromNow(context, -SESSION_LIFE));
  await deleteAbandonedCheckouts(db, fromNow(context, -DAY));
  await dropPastOffers(context);
}
