import { importRows } from '@solferd/server/imports/importRows.js';

export const SEAT_LAYOUTS = [
  {
    ref: 'narrow',
    aircraft: 'Boeing 737-800',
    letters: 'ABC DEF',
    row_count: 32,
    skipped_rows: [13],
    exit_rows: [15, 16],
    legroom_rows: [1, 15, 16],
    standard_price: 14_900,
    legroom_price: 39_900,
  },
  {
    ref: 'wide',
    aircraft: 'Boeing 787-9',
    letters: 'ABC DEF GHJ',
    row_count: 42,
    skipped_rows: [13],
    exit_rows: [9, 27],
    legroom_rows: [1, 9, 27],
    standard_price: 24_900,
    legroom_price: 69_900,
  },
];

const PLACES = [
  {
    ref: 'gran-canaria',
    name_nb: 'Gran Canaria',
    country_nb: 'Spania',
    country_en: 'Spain',
    lat: 27.76,
    lng: -15.58,
    time_zone: 'Atlantic/Canary',
    emergency_number: '112',
  },
  {
    ref: 'crete',
    name_nb: 'Kreta',
    name_en: 'Crete',
    country_nb: 'Hellas',
    country_en: 'Greece',
    lat: 35.51,
    lng: 24.02,
    time_zone: 'Europe/Athens',
    emergency_number: '112',
  },
];

/** The least that `makeBooking` needs: Gran Canaria and Crete, with one hotel each. */
export async function seedBasics(context) {
  await importRows(context, 'airports', [
    { iata: 'OSL', city_nb: 'Oslo', time_zone: 'Europe/Oslo' },
    { iata: 'LPA', city_nb: 'Gran Canaria', time_zone: 'Atlantic/Canary' },
    { iata: 'CHQ', city_nb: 'Chania', time_zone: 'Europe/Athens' },
  ]);
  await importRows(context, 'seat-layouts', SEAT_LAYOUTS);
  await importRows(context, 'destinations', PLACES);
  await importRows(
    context,
    'hotels',
    PLACES.map(({ ref, lat, lng }) => ({
      ref: `${ref}-1`,
      destination: ref,
      name: 'Solferd Beach Club',
      address: 'Beach Promenade 12',
      description_nb: 'Et rolig hotell rett ved stranden.',
      description_en: 'A quiet hotel right by the beach.',
      lat,
      lng,
    })),
  );
}
