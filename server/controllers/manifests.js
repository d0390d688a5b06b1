import { stringify } from 'csv-stringify/sync';

import { findOrdersOnFlight, findParticipants } from '../models/manifests.js';
import { notFound } from '../refusal.js';

// A spreadsheet that splits at commas would begin a new cell there.
const FORMULA_AFTER_COMMA = /([,\r\n])(?=[\s"]*[=+@-])/g;

/** As a Norwegian Excel opens it, with no cell that can run as a formula. */
const asCsv = (rows, columns) =>
  stringify(rows, {
    columns,
    header: true,
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    escape_formulas: true,
    cast: { string: (text) => text.replace(FORMULA_AFTER_COMMA, "$1'") },
  });

const ORDER_COLUMNS = [
  'booking_number',
  'travellers',
  'seats',
  'order_id',
  'product',
  'name',
  'quantity',
  'price',
];

export async function listTaxFreeOrders({ db }, { params }) {
  const flight = await findOrdersOnFlight(db, params.ref);
  if (!flight) throw notFound('Flight');
  const rows = flight.rows.map((line) => ({
    ...line,
    price: (line.price / 100).toFixed(2).replace('.', ','),
  }));
  return { name: `tax-free-${params.ref}.csv`, content: asCsv(rows, ORDER_COLUMNS) };
}

const PARTY_COLUMNS = ['booking_number', 'travellers', 'participants', 'hotel', 'phone'];

export async function listParticipants({ db }, { params: { ref, date } }) {
  const outing = await findParticipants(db, ref, date);
  if (!outing) throw notFound('Excursion date');
  return { name: `${ref}-${date}.csv`, content: asCsv(outing.rows, PARTY_COLUMNS) };
}
