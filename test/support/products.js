import { randomUUID } from 'node:crypto';

import { addDays } from '@solferd/rules/dates.js';
import { headcount, placesFor } from '@solferd/rules/party.js';
import { cheapestRooms, quote } from '@solferd/rules/pricing.js';
import { idFor } from '@solferd/server/models/ids.js';
import { todayAtHome } from '@solferd/server/time.js';

import { createClient } from './client.js';

export const ADULTS = [
  { name: 'Kari Berg', birth_date: '1988-05-17' },
  { name: 'Åsmund Berg', birth_date: '1986-11-02' },
];

const NAMES = {
  package: 'Playa del Sol',
  hotel: 'Casa Marina',
  flight: 'Oslo – Gran Canaria',
  cruise: 'MS Solglimt',
};

/**
 * Imports a product on Gran Canaria with one week-long departure. An adult pays 6 000 kr, a child
 * 4 000 and an infant 500. A double room is included, and a suite for four is 300 kr a night.
 */
export async function makeProduct(
  server,
  { type = 'package', name = NAMES[type], inDays = 90, places = 40, doubles = 10 } = {},
) {
  const ref = randomUUID();
  const date = addDays(todayAtHome(server.context), inDays);
  const flies = type === 'package' || type === 'flight';
  const flight = (direction, flight_no, from_iata, to_iata, day) => ({
    ref: `${ref}-${direction}`,
    flight_no,
    from_iata,
    to_iata,
    scheduled_dep: `${day}T06:00:00Z`,
    scheduled_arr: `${day}T11:45:00Z`,
    seat_layout: 'wide',
    updated_at: server.clock.now().toISOString(),
  });
  const departure = {
    ref,
    product: ref,
    date,
    nights: 7,
    places,
    price: 600_000,
    child_price: 400_000,
    infant_price: 50_000,
    ...(flies && { airport_iata: 'OSL', out_flight: `${ref}-out`, home_flight: `${ref}-home` }),
  };

  await server.import('products', [
    {
      ref,
      type,
      destination: 'gran-canaria',
      hotel: type === 'package' || type === 'hotel' ? 'gran-canaria-1' : null,
      name_nb: name,
      facts_nb: 'Sol hele året',
      facts_en: 'Sun all year',
      rating: 3.9,
    },
  ]);
  if (flies) {
    await server.import('flights', [
      flight('out', 'SF 612', 'OSL', 'LPA', date),
      flight('home', 'SF 613', 'LPA', 'OSL', addDays(date, 7)),
    ]);
  }
  if (type !== 'flight') {
    await server.import('rooms', [
      {
        ref: `${ref}-double`,
        product: ref,
        name_nb: 'Dobbeltrom',
        name_en: 'Double room',
        beds: 2,
        price: 0,
        stock: doubles,
      },
      {
        ref: `${ref}-suite`,
        product: ref,
        name_nb: 'Familiesuite',
        name_en: 'Family suite',
        beds: 4,
        price: 30_000,
        stock: 2,
      },
    ]);
  }
  await server.import('departures', [departure]);
  return { id: idFor('products', ref), departure_id: idFor('departures', ref), date, departure };
}

/** What the wizard would send for this party. `changes` replace its fields. */
export async function checkoutFor(url, { departure_id }, { travellers = ADULTS, ...changes } = {}) {
  const { body: departure } = await createClient(url).get(`/departures/${departure_id}`);
  const heads = headcount(travellers, departure.end_date);
  const rooms = changes.rooms ?? cheapestRooms(departure.rooms, placesFor(heads)) ?? [];
  const { total } = quote(departure, heads, rooms);
  return {
    departure_id,
    travellers,
    rooms,
    total,
    contact_email: `${randomUUID()}@example.com`,
    contact_phone: '400 00 000',
    ...changes,
  };
}

/** A client with the token of a new checkout, with its `request` and the `purchase` that pays it all. */
export async function startCheckout(url, product, changes) {
  const request = await checkoutFor(url, product, changes);
  const { body } = await createClient(url).post('/checkouts', request);
  return {
    ...createClient(url, body.checkout_token),
    request,
    purchase: { purpose: 'trip', amount: request.total },
  };
}
