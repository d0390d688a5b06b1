import { seatCode } from '@solferd/rules/extras.js';
import { CATEGORIES } from '@solferd/rules/taxFree.js';

import { saveExcursionDates, touchExcursionBookings } from '../../controllers/excursionImports.js';
import { saveSeatsSoldElsewhere } from '../../controllers/seats.js';
import * as column from '../columns.js';

const { bilingual, integer, money, optional, text } = column;

export const extrasKinds = {
  'sold-seats': {
    table: 'seats',
    key: ['flight_id', 'code'],
    columns: {
      flight: column.reference('flights', 'flight_id'),
      code: { cell: 'text', schema: seatCode },
      sold: optional(column.flag, true),
    },
    save: saveSeatsSoldElsewhere,
  },

  excursions: {
    table: 'excursions',
    columns: {
      ref: column.ref,
      destination: column.destination,
      ...bilingual('name', text()),
      ...bilingual('description', column.prose),
      price: money,
      duration_min: integer(1, 10_000),
      photo_url: optional(column.mediaUrl),
    },
    after: touchExcursionBookings,
  },

  'excursion-dates': {
    table: 'excursion_dates',
    key: ['excursion_id', 'date'],
    columns: {
      excursion: column.reference('excursions', 'excursion_id'),
      date: column.date,
      time: column.time,
      ...bilingual('meeting_place', text()),
      capacity: integer(0, 100_000),
      cancelled: optional(column.flag, false),
    },
    save: saveExcursionDates,
  },

  'tax-free': {
    table: 'tax_free_products',
    columns: {
      ref: column.ref,
      ...bilingual('name', text()),
      category: column.oneOf(...CATEGORIES),
      price: money,
      image_url: optional(column.mediaUrl),
      volume_ml: optional(integer(1, 100_000)),
      alcohol_percent: optional(column.decimal(0, 60), 0),
      on_sale: optional(column.flag, true),
    },
  },
};
