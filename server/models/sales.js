import { insertRows } from './rows.js';

/** Puts a sale, or its undoing, in the operator's feed. Call it in the sale's own transaction. */
export const recordSale = (db, { kind, bookingId, data, at }) =>
  insertRows(db, 'sales', [{ kind, booking_id: bookingId, data, created_at: at }]);
