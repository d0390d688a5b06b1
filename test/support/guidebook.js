import { randomUUID } from 'node:crypto';

import { posterUrl, renderMedia } from '@solferd/dev/art/index.js';

const [COVER, HOTEL, BEACH] = [1, 2, 3].map((seed) => posterUrl('beach', 'mediterranean', seed));

export const ENTRIES = [
  { section: 'beaches', title_nb: 'Red Beach', text_nb: 'Shallow far out.', photo_url: BEACH },
  { section: 'restaurants', title_nb: 'Taverna Eleni', text_nb: 'Ask for the catch of the day.' },
  { section: 'excursions', title_nb: 'The lighthouse', text_nb: 'An hour on foot each way.' },
  { section: 'facts', title_nb: 'Buses', text_nb: 'Pay the driver in coins.' },
];

/** A booking to a new destination, with pictures, a hotel and a guidebook of these `entries`. */
export async function bookIsland(server, entries = ENTRIES) {
  const ref = randomUUID();
  const place = { lat: 36.7, lng: 24.4 };
  await renderMedia([COVER, HOTEL, BEACH]);
  await server.import('destinations', [
    {
      ref,
      ...place,
      name_nb: 'Kimolos',
      country_nb: 'Hellas',
      country_en: 'Greece',
      time_zone: 'Europe/Athens',
      photo_url: COVER,
      air_c: [13, 14, 15, 19, 23, 27, 29, 29, 26, 22, 18, 15],
      emergency_number: '112',
      currency: 'Euro',
      plugs: 'C, F',
      roaming_nb: 'Som hjemme',
      roaming_en: 'As at home',
    },
  ]);
  await server.import('hotels', [
    {
      ref: `${ref}-1`,
      destination: ref,
      ...place,
      name: 'Villa Meltemi',
      address: 'Psathi 4',
      description_nb: 'White rooms above the harbour.',
      photo_url: HOTEL,
    },
  ]);

  const publish = (rows) =>
    server.import(
      'guide-entries',
      rows.map((row, at) => ({ ref: `${ref}-${at}`, destination: ref, ...row })),
    );
  await publish(entries);
  return { booking: await server.makeBooking({ destination: ref, airport: 'CHQ' }), publish };
}
