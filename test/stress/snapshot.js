import { keyBy, omit } from 'es-toolkit';

const TABLES = [
  'bookings',
  'checkouts',
  'departures',
  'excursion_bookings',
  'excursion_dates',
  'flights',
  'list_edits',
  'list_items',
  'messages',
  'payments',
  'queued_mails',
  'refunds',
  'rooms',
  'seats',
  'tax_free_orders',
  'thread_history',
  'threads',
  'travellers',
  'users',
];

/**
 * Copies the checks' input: the journal, the gateway's ledger, the received mail and the tables.
 * Tables are read whole, so that no check depends on the server's own queries.
 */
export async function takeSnapshot({ db, gateway, smtp, journal }) {
  const rows = {};
  const rowsById = {};
  for (const table of TABLES) {
    rows[table] = (await db.executeSql(`select * from ${table}`)).rows;
    rowsById[table] = keyBy(rows[table], ({ id }) => id);
  }
  const ledger = await gateway.callCommand('getLedger');
  const chargeAttempts = [...ledger.charges].map(([id, { amount, outcome }]) => ({
    id,
    amount,
    status: outcome.status,
  }));

  return {
    journal: structuredClone(omit(journal, ['incrementCounter'])),
    rows,
    rowsById,
    receivedMails: [...smtp.mails],
    chargeAttempts,
    /** In both `charges` and `refunds`, `id` is the payment's id. */
    charges: chargeAttempts.filter(({ status }) => status === 'succeeded'),
    refunds: [...ledger.refunds.values()].map(({ charge_reference, amount }) => ({
      id: charge_reference,
      amount,
    })),
  };
}
