import { bookingStatus } from '@solferd/rules/booking.js';

import { useNow } from './useNow';

/** Worked out on the phone, so that it moves on while offline too. */
export const useBookingStatus = (booking) =>
  bookingStatus(booking, useNow([booking.departure_at, booking.ends_at]));
