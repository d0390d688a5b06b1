import { PRODUCT_TYPES } from '@solferd/rules/booking.js';
import { isFilm } from '@solferd/rules/search.js';
import { uniq } from 'es-toolkit';

import { lockCatalogue, repriceDepartures, repriceProducts } from '../../controllers/offers.js';
import { refreshSearchWords } from '../../controllers/search/entries.js';
import { restoreDepartureStock } from '../../controllers/stock.js';
import { findRoomOwners } from '../../models/offers.js';
import { upsertRows } from '../../models/rows.js';
import * as column from '../columns.js';

const { bilingual, integer, listOf, money, optional, reference, text } = column;

const product = reference('products', 'product_id');

const addPhotoUrl = (record) => ({
  ...record,
  photo_url: record.media_urls.find((url) => !isFilm(url)) ?? null,
});

async function saveInTurn(db, table, records) {
  await lockCatalogue(db);
  return upsertRows(db, table, records);
}

// A room that moves to another product changes the prices of the one it left too.
async function saveRooms(tx, records) {
  await lockCatalogue(tx.db);
  const stored = await findRoomOwners(
    tx.db,
    records.map(({ id }) => id),
  );
  const changed = new Set(await upsertRows(tx.db, 'rooms', records));
  const rooms = [...stored, ...records].filter(({ id }) => changed.has(id));
  await repriceProducts(tx, uniq(rooms.map((room) => room.product_id)));
  return [...changed];
}

export const catalogueKinds = {
  themes: {
    table: 'themes',
    columns: {
      ref: column.ref,
      ...bilingual('name', text()),
      photo_url: optional(column.mediaUrl),
      position: optional(integer(0, 1000), 0),
    },
  },

  products: {
    table: 'products',
    columns: {
      ref: column.ref,
      type: column.oneOf(...PRODUCT_TYPES),
      destination: column.destination,
      hotel: optional(column.hotel),
      ...bilingual('name', text()),
      ...bilingual('facts', column.prose),
      rating: column.decimal(0, 5),
      media_urls: optional(listOf(column.mediaUrl), []),
      themes: optional(listOf(column.ref), []),
      on_sale: optional(column.flag, true),
    },
    save: ({ db }, records) => saveInTurn(db, 'products', records.map(addPhotoUrl)),
    async after(tx, productIds) {
      await refreshSearchWords(tx, { productIds });
      await repriceProducts(tx, productIds);
    },
  },

  rooms: {
    table: 'rooms',
    columns: {
      ref: column.ref,
      product,
      ...bilingual('name', text()),
      ...bilingual('description', optional(text())),
      beds: integer(1, 9),
      price: money,
      stock: integer(0, 100_000),
    },
    save: saveRooms,
  },

  departures: {
    table: 'departures',
    columns: {
      ref: column.ref,
      product,
      airport_iata: optional(column.airport('airport_iata')),
      date: column.date,
      start_time: optional(column.time),
      nights: integer(0, 365),
      price: money,
      child_price: optional(money),
      infant_price: optional(money, 0),
      places: integer(0, 1_000_000),
      out_flight: optional(reference('flights', 'out_flight_id')),
      home_flight: optional(reference('flights', 'home_flight_id')),
    },
    save: ({ db }, records) =>
      saveInTurn(
        db,
        'departures',
        records.map((record) => ({ ...record, child_price: record.child_price ?? record.price })),
      ),
    async after(tx, departureIds) {
      await repriceDepartures(tx, departureIds);
      await restoreDepartureStock(tx, departureIds);
    },
  },
};
