import { seatsIn } from '@solferd/rules/cabin.js';
import { partition } from 'es-toolkit';

import { idFor } from '../models/ids.js';
import { blockSeats, findSeatMap, unblockSeats } from '../models/seats.js';
import { notFound } from '../refusal.js';

export async function showSeatMap({ db }, { session, params }) {
  const map = await findSeatMap(db, session.booking_id, params.id);
  if (!map?.layout) throw notFound('Seat map');
  return { layout: map.layout, seats: seatsIn(map.layout, new Set(map.taken.split(' '))) };
}

/** A seat that is sold or held in the app is neither taken nor freed. */
export async function saveSeatsSoldElsewhere({ db }, records) {
  const [sold, freed] = partition(records, (record) => record.sold);
  const changed = [...(await unblockSeats(db, freed)), ...(await blockSeats(db, sold))];
  return changed.map(({ flight_id, code }) => idFor('seats', flight_id, code));
}
