import { PRODUCT_TYPES } from '@solferd/rules/booking.js';
import { LANGUAGES } from '@solferd/rules/languages.js';
import { MAX_NAME_LENGTH } from '@solferd/rules/limits.js';

import { cancelBookings } from '../../controllers/cancellations.js';
import { saveBookings } from '../../controllers/outsideBookings.js';
import { saveOutsidePayments } from '../../controllers/outsidePayments.js';
import { saveTransfers } from '../../controllers/transfers.js';
import { saveTravellers } from '../../controllers/travellers.js';
import * as column from '../columns.js';

const { bilingual, checked, date, flag, money, oneOf, optional, reference, text } = column;

// Removing a flight refunds its seats, so it requires an explicit null.
const createFlightColumn = (storedName) => column.keepIfOmitted(reference('flights', storedName));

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
      end_date: checked(
        date,
        ({ start_date, end_date }) => end_date < start_date && 'the trip ends before it starts',
      ),
      start_time: optional(column.time),
      out_flight: createFlightColumn('out_flight_id'),
      home_flight: checked(
        createFlightColumn('home_flight_id'),
        (_booking, { out_flight, home_flight }) =>
          home_flight.scheduled_dep < out_flight?.scheduled_dep &&
          'the flight home leaves before the flight out',
      ),
      total_amount: money,
      deposit_amount: optional(money),
      balance_due_date: optional(date),
      contact_email: optional(column.email),
      contact_phone: optional(column.phone),
      language: optional(oneOf(...LANGUAGES)),
      is_group: optional(flag, false),
      is_special: optional(flag, false),
      cancelled: optional(flag, false),
      updated_at: optional(column.instant),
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

  cancellations: {
    table: 'bookings',
    key: ['booking_id'],
    columns: { booking_number: column.booking },
    save: (tx, records) =>
      cancelBookings(
        tx,
        records.map((record) => record.booking_id),
      ),
  },
};
