// Ages count on the trip's last day.
import { ageOn } from './dates.js';
import { MAX_PARTY } from './limits.js';

export function ageGroup(birthDate, lastDay) {
  const age = ageOn(birthDate, lastDay);
  if (age < 2) return 'infant';
  return age < 12 ? 'child' : 'adult';
}

export const isOfAge = (birthDate, date) => ageOn(birthDate, date) >= 18;

export function headcount(travellers, lastDay) {
  const heads = { adult: 0, child: 0, infant: 0 };
  for (const traveller of travellers) heads[ageGroup(traveller.birth_date, lastDay)] += 1;
  return heads;
}

/** An infant takes neither a seat nor a bed. */
export const placesFor = (heads) => heads.adult + heads.child;

/** The code of what stops this party from booking, if anything does. */
export function partyProblem(travellers, lastDay, today) {
  if (travellers.length > MAX_PARTY) return 'group_booking';
  if (travellers.some((traveller) => traveller.birth_date > today)) return 'not_yet_born';
  const ofAge = travellers.filter((traveller) => isOfAge(traveller.birth_date, lastDay)).length;
  if (ofAge === 0) return 'needs_adult';
  return headcount(travellers, lastDay).infant > ofAge ? 'too_many_infants' : undefined;
}
