import { isOpen } from '@solferd/rules/cutoffs.js';

import { findLegForSale } from '../models/extras.js';
import { conflict, notFound } from '../refusal.js';

/** The leg that a purchase names, if it is still to fly and `closesAt(leg)` has not passed. */
export async function legOnSale({ db, clock }, { booking_id, purchase }, closesAt, closedCode) {
  const leg = await findLegForSale(db, booking_id, purchase.leg_id);
  if (!leg) throw notFound('Leg');
  if (leg.status === 'cancelled') throw conflict('flight_cancelled', 'The flight is cancelled');
  if (!isOpen(closesAt(leg), clock.now())) {
    throw conflict(closedCode, 'It is too close to departure');
  }
  return leg;
}
