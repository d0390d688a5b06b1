import { excursionPurpose } from './excursion.js';
import { seatPurpose } from './seat.js';
import { taxFreePurpose } from './taxFree.js';
import { tripPurpose } from './trip.js';

/**
 * What can be paid for. A purpose has the `fields` that it adds to `POST /payments`, and three
 * steps, each called as `(tx, { booking, payment })` with the booking locked. The fields' values
 * are in `payment.purchase`.
 *
 * - `hold` takes the stock and answers the price, or throws a refusal, which undoes all of it.
 * - `fulfil` turns the hold into a sale. It throws a refusal, before it writes anything, if the
 *   sale can no longer be made; the hold is then released and the money refunded.
 * - `release` gives the hold back.
 */
export const purposes = {
  trip: tripPurpose,
  seat: seatPurpose,
  excursion: excursionPurpose,
  taxfree: taxFreePurpose,
};
