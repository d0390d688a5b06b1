import { needsSeat, priceSeats, seatingProblem, standingPicks } from '@solferd/rules/seating.js';
import { seatTogether } from '@solferd/rules/together.js';
import { useEffect, useReducer } from 'react';
import { useDispatch } from 'react-redux';

import { forAccount } from '../store/pocket';
import { seatPicksChanged } from '../store/seats/slice';
import { usePocket, useTrip } from './usePocket';

const NO_CHOICE = { picks: [] };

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

/** The codes of the picks that another booking has taken. */
function findLostCodes({ picks }, { map, owned }) {
  const isTaken = (code) => map.seats.some((seat) => seat.code === code && seat.taken);
  const isOwned = (code) => owned.some((seat) => seat.code === code);
  return picks.map(({ code }) => code).filter((code) => isTaken(code) && !isOwned(code));
}

function afterTap(choice, code, cabin) {
  const { picks, sitters, active } = seatingOf(choice, cabin);
  const without = ({ id }) => picks.filter((pick) => pick.traveller_id !== id);
  const sitter = sitters.find((one) => one.code === code);
  if (sitter) return { picks: without(sitter), activeId: sitter.id };

  const nextPicks = [...without(active), { code, traveller_id: active.id }];
  const problemCode = seatingProblem(cabin.map.layout, nextPicks, cabin.party, cabin.owned);
  if (problemCode) return { picks, activeId: active.id, problem: { code: problemCode } };
  return { picks: nextPicks, lastId: active.id };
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
export function useSeatPicks({ leg, day, open }, map) {
  const dispatch = useDispatch();
  const { travellers, booking } = useTrip();
  const party = { travellers, lastDay: booking.end_date, flightDay: day };
  const cabin = { map, party, owned: leg.seats };
  const storedChoice = usePocket((pocket) => pocket.seatPicks[leg.id]) ?? NO_CHOICE;
  const [choices, act] = useReducer((choicesByLeg, action) => {
    const nextChoice = reduce(choicesByLeg[leg.id] ?? storedChoice, action, cabin);
    return { ...choicesByLeg, [leg.id]: { ...nextChoice, legId: leg.id, ownedSeats: leg.seats } };
  }, {});

  const changedChoice = choices[leg.id];
  useEffect(() => {
    if (changedChoice) dispatch(forAccount(booking.id, seatPicksChanged(changedChoice)));
  }, [dispatch, booking.id, changedChoice]);

  const choice = open ? (changedChoice ?? storedChoice) : NO_CHOICE;
  const { picks, sitters, active } = seatingOf(choice, cabin);
  const priced = map ? priceSeats(map.seats, picks, leg.seats) : [];
  const lostCodes = map ? findLostCodes(choice, cabin) : [];
  return { ...choice, picks, priced, lostCodes, sitters, active, act };
}
