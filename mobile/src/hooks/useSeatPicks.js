import { maySitIn, needsSeat, priceSeats, standingPicks } from '@solferd/rules/seating.js';
import { seatTogether } from '@solferd/rules/together.js';
import { useEffect, useReducer } from 'react';
import { useDispatch } from 'react-redux';

import { forAccount } from '../store/pocket';
import { seatPicksChanged } from '../store/seats/slice';
import { usePocket, useTrip } from './usePocket';

/** Where everyone sits as things stand, and whose turn it is. */
function seatingOf(choice, { map, party, owned }) {
  const picks = map ? standingPicks(map.seats, choice.picks, owned) : [];
  const sitters = party.travellers
    .filter((traveller) => needsSeat(traveller, party.lastDay))
    .map((traveller) => {
      const codeIn = (seats) => seats.find((seat) => seat.traveller_id === traveller.id)?.code;
      const bought = codeIn(owned);
      return { ...traveller, bought, code: codeIn(picks) ?? bought };
    });
  const byId = (id) => sitters.find((sitter) => sitter.id === id);
  const active =
    byId(choice.activeId) ?? sitters.find(({ code }) => !code) ?? byId(choice.lastId) ?? sitters[0];
  return { picks, sitters, active };
}

function afterTap(choice, code, cabin) {
  const { picks, sitters, active } = seatingOf(choice, cabin);
  const without = ({ id }) => picks.filter((pick) => pick.traveller_id !== id);
  const sitter = sitters.find((one) => one.code === code);
  if (sitter) return { picks: without(sitter), activeId: sitter.id };
  if (!maySitIn(cabin.map.layout, code, active, cabin.party.flightDay)) {
    return { picks, activeId: active.id, problem: { code: 'too_young_for_exit' } };
  }
  return { picks: [...without(active), { code, traveller_id: active.id }], lastId: active.id };
}

function afterGathering(choice, { map, party, owned }) {
  const ownCodes = owned.map((seat) => seat.code);
  const picks = seatTogether(map, party, ownCodes);
  return picks
    ? { picks, found: picks[0] }
    : { picks: choice.picks, problem: { code: 'no_seats_together' } };
}

function reduce(choice, action, cabin) {
  if (action.type === 'tapped') return afterTap(choice, action.code, cabin);
  if (action.type === 'gathered') return afterGathering(choice, cabin);
  if (action.type === 'submitted') return { picks: choice.picks, submitted: true };
  return { picks: choice.picks, activeId: action.id };
}

/**
 * The seats being chosen, kept for each leg. `act` never changes, so seats can be memoised. It takes
 * `{ type: 'tapped', code }`, `{ type: 'turned', id }`, or just the type 'gathered' or 'submitted'.
 */
export function useSeatPicks({ leg, day }, map) {
  const { travellers, booking } = useTrip();
  const party = { travellers, lastDay: booking.end_date, flightDay: day };
  const cabin = { map, party, owned: leg.seats };
  const dispatch = useDispatch();
  const storedPicks = usePocket((pocket) => pocket.seatPicks[leg.id]) ?? [];
  // The operator can have removed a traveller since the picks were stored.
  const initialChoice = {
    picks: storedPicks.filter((pick) => travellers.some(({ id }) => id === pick.traveller_id)),
  };
  const [choices, act] = useReducer(
    (all, action) => ({ ...all, [leg.id]: reduce(all[leg.id] ?? initialChoice, action, cabin) }),
    {},
  );

  const changedPicks = choices[leg.id]?.picks;
  useEffect(() => {
    if (changedPicks)
      dispatch(forAccount(booking.id, seatPicksChanged({ legId: leg.id, picks: changedPicks })));
  }, [dispatch, booking.id, leg.id, changedPicks]);

  const choice = choices[leg.id] ?? initialChoice;
  const { picks, sitters, active } = seatingOf(choice, cabin);
  const priced = map ? priceSeats(map.seats, picks, leg.seats) : [];
  return { ...choice, picks, priced, sitters, active, act };
}
