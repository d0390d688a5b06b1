import { addDays } from '@solferd/rules/dates.js';
import { idFor } from '@solferd/server/models/ids.js';
import { todayAtHome } from '@solferd/server/time.js';

/**
 * Imports a product, by default a hotel on Gran Canaria with one room type and a week in 60 days.
 * Options are columns of the imports. Its rooms and departures get the refs `<ref>-0` and on.
 */
export async function importProduct(server, { ref, rooms = [{}], departures = [{}], ...columns }) {
  const parts = (rows, defaults) =>
    rows.map((row, at) => ({ ref: `${ref}-${at}`, product: ref, ...defaults, ...row }));
  const date = addDays(todayAtHome(server.context), 60);
  const product = {
    ref,
    type: 'hotel',
    destination: 'gran-canaria',
    name_nb: ref,
    facts_nb: 'Nær stranden',
    rating: 4,
    ...columns,
  };

  await server.import('products', [product]);
  await server.import('rooms', parts(rooms, { name_nb: 'Rom', beds: 2, price: 80_000, stock: 10 }));
  await server.import('departures', parts(departures, { date, nights: 7, price: 0, places: 40 }));
  return { ...product, id: idFor('products', ref) };
}
