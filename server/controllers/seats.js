import { seatsIn } from '@solferd/rules/cabin.js';
import { memoize, partition } from 'es-toolkit';

import { idFor } from '../models/ids.js';
import { blockSeats, findSeatMap, unblockSeats } from '../models/seats.js';
import { notFound } from '../refusal.js';

// Writing hundreds of seats as JSON costs more than the query, so each layout's are written once.
const seatTexts = memoize((layoutJson) =>
  seatsIn(JSON.parse(layoutJson)).map((seat) => ({
    code: seat.code,
    free: JSON.stringify({ ...seat, taken: false }),
    taken: JSON.stringify({ ...seat, taken: true }),
  })),
);

export async function showSeatMap({ db }, { session, params }) {
  const map = await findSeatMap(db, session.booking_id, params.id);
  if (!map?.layout_json) throw notFound('Seat map');
  const codes = new Set(map.taken.split(' '));
  const seats = seatTexts(map.layout_json).map(({ code, free, taken }) =>
    codes.has(code) ? taken : free,
  );
  return `{"layout":${map.layout_json},"seats":[${seats.join(',')}]}`;
}

/** A seat that is sold in the app is neither blocked nor freed. */
export async function saveSeatsSoldElsewhere({ db }, records) {
  const [sold, freed] = partition(records, (record) => record.sold);
  const changed = [...(await unblockSeats(db, freed)), ...(await blockSeats(db, sold))];
  return changed.map(({ flight_id, code }) => idFor('seats', flight_id, code));
}
