import { addDays } from '@solferd/rules/dates.js';
import { MAX_AMOUNT, MAX_PARTY } from '@solferd/rules/limits.js';
import { lowestPriceEach } from '@solferd/rules/pricing.js';
import { chunk, isEqual, range, takeWhile, uniq } from 'es-toolkit';

import { transact } from '../database/pool.js';
import { takeTurn } from '../models/locks.js';
import {
  deleteOffersBefore,
  findDeparturesToPrice,
  lockDepartedDepartures,
  lockDeparturesOf,
  lockDeparturesOnFlights,
  saveListPrices,
} from '../models/offers.js';
import { upsertRows } from '../models/rows.js';
import { todayAtHome } from '../time.js';

const PARTY_SIZES = range(1, MAX_PARTY + 1);
const PRODUCTS_AT_A_TIME = 100;

/** Imports take turns, since neither would see the other's rows. Bookings never wait for this. */
export const lockCatalogue = (db) => takeTurn(db, 'catalogue');

const pricesOf = (departure) =>
  takeWhile(
    PARTY_SIZES.map((size) => lowestPriceEach(departure.type, departure, size)),
    (price, at) => price !== undefined && price * PARTY_SIZES[at] <= MAX_AMOUNT,
  );

const unsold = (departure) => ({
  ...departure,
  places_left: departure.places,
  rooms: departure.rooms.map((room) => ({ ...room, left: room.stock })),
});

function offerOf(departure) {
  const { id, product_id, type, date, nights, on_sale, places, places_left } = departure;
  const prices = on_sale ? pricesOf(departure) : [];
  const listPrices = on_sale && places_left < places ? pricesOf(unsold(departure)) : prices;
  const list_price = listPrices.length > 0 ? Math.min(...listPrices) : null;
  return { departure_id: id, product_id, type, date, nights, prices, list_price };
}

/**
 * Prices these departures anew for search, and answers the products whose offers changed.
 * The caller holds the departures' locks. Most bookings change no price, and cost one read.
 */
export async function refreshOffers({ db, clock }, { departureIds }) {
  const changes = (await findDeparturesToPrice(db, departureIds, clock.now()))
    .map((departure) => ({ before: departure.offer, after: offerOf(departure) }))
    .filter(({ before, after }) => !isEqual(before, after));
  const offers = changes.map(({ after }) => after);
  await upsertRows(db, 'offers', offers, { key: 'departure_id' });
  const replaced = changes.flatMap(({ before }) => before ?? []);
  return uniq([...offers, ...replaced].map((offer) => offer.product_id));
}

export async function repriceDepartures(tx, departureIds) {
  await saveListPrices(tx.db, await refreshOffers(tx, { departureIds }));
}

export async function repriceProducts(tx, productIds) {
  for (const some of chunk(productIds, PRODUCTS_AT_A_TIME)) {
    const departureIds = await lockDeparturesOf(tx.db, some);
    if (departureIds.length > 0) await repriceDepartures(tx, departureIds);
  }
}

export async function repriceDeparturesOnFlights(tx, flightIds) {
  await lockCatalogue(tx.db);
  await repriceDepartures(tx, await lockDeparturesOnFlights(tx.db, flightIds));
}

export const dropPastOffers = (context) =>
  transact(context, async (tx) => {
    const { db, clock } = tx;
    const today = todayAtHome(tx);
    await lockCatalogue(db);
    await saveListPrices(db, await deleteOffersBefore(db, today));
    await repriceDepartures(tx, await lockDepartedDepartures(db, addDays(today, 1), clock.now()));
  });
