import { GUIDEBOOK_SECTIONS } from '@solferd/rules/guidebook.js';
import { MAX_SIGNATURE_LENGTH, TIP_CATEGORIES } from '@solferd/rules/tips.js';

import { refreshSearchWords } from '../../controllers/search/entries.js';
import { retimeBookings, touchBookings, touchContent } from '../../models/bookings.js';
import { findBookingsToRetime } from '../../models/outsideBookings.js';
import { upsertRows } from '../../models/rows.js';
import * as column from '../columns.js';

const { bilingual, listOf, optional, text } = column;

const monthlyTemperatures = optional(listOf(column.decimal(-60, 60), 12));

/** Saves places whose column `clock` sets the times of the bookings that name them in `link`. */
const saveAndRetime =
  (place) =>
  async ({ db }, records) => {
    const bookingIds = await findBookingsToRetime(db, place, records);
    const changed = await upsertRows(db, place.table, records);
    await retimeBookings(db, bookingIds);
    await touchBookings(db, bookingIds);
    return changed;
  };

export const placeKinds = {
  airports: {
    table: 'airports',
    key: ['iata'],
    columns: { iata: column.iata, ...bilingual('city', text()), time_zone: column.timeZone },
    save: ({ db }, records) =>
      upsertRows(
        db,
        'airports',
        records.map(({ id: _id, ...airport }) => airport),
        { key: 'iata' },
      ),
    after: ({ db }) => touchContent(db),
  },

  destinations: {
    table: 'destinations',
    columns: {
      ref: column.ref,
      ...bilingual('name', text()),
      ...bilingual('country', text()),
      aliases: optional(listOf(text()), []),
      ...bilingual('tagline', optional(text())),
      ...column.position,
      time_zone: column.timeZone,
      photo_url: optional(column.mediaUrl),
      featured_rank: optional(column.integer(1, 1000)),
      air_c: monthlyTemperatures,
      sea_c: monthlyTemperatures,
      emergency_number: optional(column.shaped(/^\+?[\d\s]+$/, 'not_a_number_to_dial')),
      currency: optional(text(40)),
      plugs: optional(text(40)),
      ...bilingual('roaming', optional(text())),
      ...bilingual('guide_page_title', optional(text())),
      ...bilingual('guide_intro', optional(column.prose)),
    },
    save: saveAndRetime({ table: 'destinations', link: 'destination_id', clock: 'time_zone' }),
    async after(tx, destinationIds) {
      await refreshSearchWords(tx, { destinationIds });
      await touchContent(tx.db);
    },
  },

  'guide-entries': {
    table: 'guide_entries',
    columns: {
      ref: column.ref,
      destination: column.destination,
      section: column.oneOf(...GUIDEBOOK_SECTIONS),
      position: optional(column.integer(0, 10_000), 0),
      ...bilingual('title', text()),
      ...bilingual('text', column.prose),
      photo_url: optional(column.mediaUrl),
    },
  },

  tips: {
    table: 'tips',
    columns: {
      ref: column.ref,
      destination: column.destination,
      category: column.oneOf(...TIP_CATEGORIES),
      author_label: text(MAX_SIGNATURE_LENGTH),
      ...bilingual('text', column.prose),
      created_at: column.instant,
    },
  },

  hotels: {
    table: 'hotels',
    columns: {
      ref: column.ref,
      destination: column.destination,
      name: text(),
      address: text(),
      phone: optional(column.phone),
      ...bilingual('description', column.prose),
      ...bilingual('facilities', optional(listOf(text()))),
      ...column.position,
      check_in: optional(column.time, '15:00'),
      check_out: optional(column.time, '11:00'),
      photo_url: optional(column.mediaUrl),
    },
    save: saveAndRetime({ table: 'hotels', link: 'hotel_id', clock: 'check_in' }),
    async after(tx, hotelIds) {
      await refreshSearchWords(tx, { hotelIds });
      await touchContent(tx.db);
    },
  },

  'hotel-activities': {
    table: 'hotel_activities',
    columns: {
      ref: column.ref,
      hotel: column.hotel,
      kind: column.oneOf('service', 'activity'),
      ...bilingual('title', text()),
      weekday: optional(column.integer(1, 7)),
      time: column.time,
      until: optional(column.time),
    },
    after: ({ db }) => touchContent(db),
  },
};
