// A pick is `{ code, traveller_id }`. An owned seat's `price` is all that has been paid for it.
import { rowOf, seatsIn } from './cabin.js';
import { ageOn } from './dates.js';
import { ageGroup, isOfAge } from './party.js';

export const EXIT_ROW_AGE = 16;

export const needsSeat = (traveller, lastDay) =>
  ageGroup(traveller.birth_date, lastDay) !== 'infant';

/** A safety rule, so it counts the age on the day of the flight. */
export const maySitIn = (layout, code, traveller, flightDay) =>
  !layout.exit_rows.includes(rowOf(code)) || ageOn(traveller.birth_date, flightDay) >= EXIT_ROW_AGE;

/** Whether too few adults sit outside the exit rows. A traveller's first entry in `seats` counts. */
function hasInfantInExitRow(layout, seats, travellers, lastDay) {
  const infantCount = travellers.filter((traveller) => !needsSeat(traveller, lastDay)).length;
  const adults = travellers.filter(({ birth_date }) => isOfAge(birth_date, lastDay));
  const exitRowAdults = adults.filter(({ id }) => {
    const seat = seats.find(({ traveller_id }) => traveller_id === id);
    return seat && layout.exit_rows.includes(rowOf(seat.code));
  });
  return exitRowAdults.length > 0 && adults.length - exitRowAdults.length < infantCount;
}

/** The code of what stops the party from taking these seats, if anything but other passengers. */
export function seatingProblem(layout, picks, { travellers, lastDay, flightDay }, owned = []) {
  const codes = seatsIn(layout).map((seat) => seat.code);
  for (const { code, traveller_id } of picks) {
    const traveller = travellers.find(({ id }) => id === traveller_id);
    if (!traveller) return 'unknown_traveller';
    if (!codes.includes(code)) return 'unknown_seat';
    if (!needsSeat(traveller, lastDay)) return 'infant_on_lap';
    if (!maySitIn(layout, code, traveller, flightDay)) return 'too_young_for_exit';
  }
  if (hasInfantInExitRow(layout, [...picks, ...owned], travellers, lastDay))
    return 'infant_at_exit';
  return undefined;
}

/** Each pick as the seat that it would become, with what is `due`: only a difference upwards. */
export const priceSeats = (seats, picks, owned) =>
  picks.map(({ code, traveller_id }) => {
    const seat = seats.find((candidate) => candidate.code === code);
    const paid = owned.find((own) => own.traveller_id === traveller_id)?.price ?? 0;
    const price = Math.max(seat.price, paid);
    return { code, traveller_id, class: seat.class, price, due: price - paid };
  });

/** The picks that can still be had: free seats, and those that another of the picks leaves. */
export function standingPicks(seats, picks, owned) {
  const standing = picks.filter(({ code, traveller_id }) => {
    const ownerId = owned.find((own) => own.code === code)?.traveller_id;
    if (!ownerId) return seats.some((seat) => seat.code === code && !seat.taken);
    return ownerId !== traveller_id && picks.some((pick) => pick.traveller_id === ownerId);
  });
  return standing.length < picks.length ? standingPicks(seats, standing, owned) : picks;
}
