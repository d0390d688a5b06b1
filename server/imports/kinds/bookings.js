import { PRODUCT_TYPES } from '@solferd/rules/booking.js';
import { LANGUAGES } from '@solferd/rules/languages.js';
import { MAX_NAME_LENGTH } from '@solferd/rules/limits.js';

import {
  saveBookings,
  saveOutsidePayments,
  saveTravellers,
} from '../../controllers/outsideBookings.js';
import { saveTransfers } from '../../controllers/transfers.js';
import * as column from '../columns.js';

const { bilingual, date, flag, money, oneOf, optional, reference, text } = column;

export const bookingKinds = {
  bookings: {
    table: 'bookings',
    key: ['booking_number'],
    columns: {
      booking_number: column.bookingNumber,
      type: oneOf(...PRODUCT_TYPES),
      destination: column.destination,
      hotel: optional(column.hotel),
      ...bilingual('title', optional(text())),
      ...bilingual('room_type', optional(text())),
      start_date: date,
      end_date: date,
      start_time: optional(column.time),
      out_flight: optional(reference('flights', 'out_flight_id')),
      home_flight: optional(reference('flights', 'home_flight_id')),
      total_amount: money,
      deposit_amount: optional(money, 0),
      balance_due_date: optional(date),
      contact_email: optional(column.email),
      contact_phone: optional(column.phone),
      language: optional(oneOf(...LANGUAGES), 'nb'),
      is_group: optional(flag, false),
      is_special: optional(flag, false),
      cancelled: optional(flag, false),
    },
    save: saveBookings,
  },

  travellers: {
    table: 'travellers',
    key: ['booking_id', 'position'],
    columns: {
      booking_number: column.booking,
      position: column.integer(1, 999),
      name: text(MAX_NAME_LENGTH),
      birth_date: date,
    },
    save: saveTravellers,
  },

  payments: {
    table: 'payments',
    columns: { ref: column.ref, booking_number: column.booking, amount: money, paid_on: date },
    save: saveOutsidePayments,
  },

  transfers: {
    table: 'transfers',
    key: ['booking_id', 'direction'],
    columns: {
      booking_number: column.booking,
      direction: oneOf('out', 'home'),
      date,
      time: column.time,
      ...bilingual('place', text()),
    },
    save: saveTransfers,
  },
};
