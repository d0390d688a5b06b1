import { importRows } from '@solferd/server/imports/importRows.js';
import { chunk } from 'es-toolkit';
import sql, { raw } from 'sql-template-tag';

import { goodsUrl, posterUrl } from '../../art/index.js';
import { SEAT_LAYOUTS } from '../basics.js';
import { readTable } from '../content/index.js';
import { departureRows } from './departures.js';
import { createDice } from './dice.js';
import { activityRows, hotelRow } from './hotels.js';
import { airportRows, destinationRow, loadPlaces } from './places.js';
import { inventProducts, productRow, roomRows } from './products.js';
import { excursionDateRows, excursionRows, guideEntryRows, tipRows } from './sights.js';
import { createTimetable } from './timetable.js';

const ROWS_AT_A_TIME = 4000;
// These are most of the rows, so a later seeding adds only those that are missing.
const WRITTEN_ONCE = ['flights', 'departures'];

const themeRow = ({ scene, region, ...theme }, position) => ({
  ...theme,
  position,
  photo_url: posterUrl(scene, region, 0),
});

const goodsRow = ({ shape, kroner, ...goods }, at) => ({
  ...goods,
  price: kroner * 100,
  image_url: goodsUrl(shape, at),
});

/**
 * The rows of each kind of import, in the order that they go in. `productCount` is exact, and
 * `departuresPerProduct` an upper limit.
 */
export async function buildCatalogue(now, options = {}) {
  const { mainOnly, productCount, departuresPerProduct = Infinity, seed = 1 } = options;
  const today = now.toISOString().slice(0, 10);
  const dice = createDice(seed);
  const places = await loadPlaces({ mainOnly });
  const products = inventProducts(places, dice, productCount);
  const productRows = products.map((product) => productRow(product, dice));
  const hotels = products.flatMap(({ hotel }) => hotel ?? []);
  const timetable = createTimetable(places, now);
  const departures = products.flatMap((product) =>
    departureRows(product, { today, timetable, dice, most: departuresPerProduct }),
  );

  return {
    airports: airportRows(places),
    'seat-layouts': SEAT_LAYOUTS,
    themes: readTable('themes').map(themeRow),
    'tax-free': readTable('tax-free').map(goodsRow),
    destinations: places.map(destinationRow),
    'guide-entries': places.flatMap(guideEntryRows),
    tips: places.flatMap((place) => tipRows(place, today)),
    excursions: places.flatMap(excursionRows),
    'excursion-dates': places.flatMap((place) => excursionDateRows(place, today)),
    hotels: hotels.map(hotelRow),
    'hotel-activities': hotels.flatMap(activityRows),
    products: productRows,
    rooms: products.flatMap(roomRows),
    flights: timetable.rows(),
    departures,
  };
}

async function rowsToWrite({ db }, kind, rows) {
  if (!WRITTEN_ONCE.includes(kind)) return rows;
  const stored = new Set((await db.all(sql`select ref from ${raw(kind)}`)).map(({ ref }) => ref));
  return rows.filter(({ ref }) => !stored.has(ref));
}

export async function importCatalogue(context, catalogue, onProgress) {
  const batches = [];
  for (const [kind, rows] of Object.entries(catalogue)) {
    const wanted = await rowsToWrite(context, kind, rows);
    batches.push(...chunk(wanted, ROWS_AT_A_TIME).map((batch) => [kind, batch]));
  }
  for (const [at, [kind, batch]] of batches.entries()) {
    await importRows(context, kind, batch);
    onProgress?.(at + 1, batches.length);
  }
}
