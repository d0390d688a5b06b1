import { mapValues, noop, pick } from 'es-toolkit';

import { withdrawOutsidePayments } from '../controllers/outsidePayments.js';
import { withdrawTravellers } from '../controllers/travellers.js';
import { touchBookings, touchContent } from '../models/bookings.js';
import { deleteRows, findRows, removeThemesFromProducts } from '../models/imports.js';
import { keyColumnsOf } from './columns.js';
import { kinds } from './kinds/index.js';

const each = (name, rows) => rows.map((row) => row[name]);

/** What can be withdrawn, and what must happen as its stored rows go. */
const FAREWELLS = {
  'guide-entries': noop,
  tips: noop,
  'hotel-activities': ({ db }) => touchContent(db),
  themes: ({ db }, themes) => removeThemesFromProducts(db, each('ref', themes)),
  'excursion-dates': noop,
  travellers: withdrawTravellers,
  payments: withdrawOutsidePayments,
  transfers: ({ db }, transfers) => touchBookings(db, each('booking_id', transfers)),
};

/** Kinds of import that take just a kind's key, and delete what it names. */
export const withdrawals = mapValues(FAREWELLS, (farewell, name) => {
  const { table, key, columns } = kinds[name];
  return {
    table,
    key,
    columns: pick(columns, keyColumnsOf(kinds[name])),
    async save(tx, records) {
      const rows = await findRows(tx.db, table, each('id', records));
      if (rows.length > 0) await farewell(tx, rows);
      await deleteRows(tx.db, table, each('id', rows));
      return each('id', rows);
    },
  };
});
