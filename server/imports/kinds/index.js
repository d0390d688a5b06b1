import { bookingKinds } from './bookings.js';
import { catalogueKinds } from './catalogue.js';
import { extrasKinds } from './extras.js';
import { flightKinds } from './flights.js';
import { guideKinds } from './guides.js';
import { placeKinds } from './places.js';

/**
 * Everything that an operator can bring in, each kind after those that it refers to. A kind has:
 *
 * - `table` and `columns`
 * - `key`: the stored columns that make its id, if not `ref`
 * - `save(tx, records, reject)`, where a plain upsert won't do. It answers the ids that changed,
 *   and calls `reject(record, column, cause)` for what it won't store
 * - `after(tx, ids)`, for what follows from a change
 */
export const kinds = {
  ...placeKinds,
  ...flightKinds,
  ...catalogueKinds,
  ...extrasKinds,
  ...bookingKinds,
  ...guideKinds,
};
