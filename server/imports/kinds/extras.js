import * as column from '../columns.js';

const { bilingual, integer, money, optional, text } = column;

export const extrasKinds = {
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
    },
  },

  'tax-free': {
    table: 'tax_free_products',
    columns: {
      ref: column.ref,
      ...bilingual('name', text()),
      category: column.oneOf(
        'fragrance',
        'skincare',
        'sweets',
        'accessories',
        'kids',
        'spirits',
        'wine',
        'beer',
      ),
      price: money,
      image_url: optional(column.mediaUrl),
      volume_ml: optional(integer(1, 100_000)),
      alcohol_percent: optional(column.decimal(0, 60), 0),
      on_sale: optional(column.flag, true),
    },
  },
};
