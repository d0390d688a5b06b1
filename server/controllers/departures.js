import { findDeparture, findDepartures } from '../models/departures.js';
import { notFound } from '../refusal.js';
import { termsOf } from '../settings.js';
import { todayAtHome } from '../time.js';

export async function listDepartures(context, { params, language }) {
  const options = { today: todayAtHome(context), now: context.clock.now(), language };
  const listing = await findDepartures(context.db, params.id, options);
  if (!listing) throw notFound('Product');
  return listing;
}

export async function showDeparture(context, { params, language }) {
  const today = todayAtHome(context);
  const departure = await findDeparture(context.db, params.id, { today, now: context.clock.now() });
  if (!departure) throw notFound('Departure');
  return {
    ...departure,
    name: departure.name[language],
    destination_name: departure.destination_name[language],
    rooms: departure.rooms.map((room) => ({
      ...room,
      name: room.name[language],
      description: room.description?.[language],
    })),
    today,
    terms: termsOf(context.settings),
  };
}
