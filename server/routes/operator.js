import { date } from '@solferd/rules/fields.js';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';

import { listParticipants, listTaxFreeOrders } from '../controllers/manifests.js';
import { importOf, listSales } from '../controllers/operator.js';
import { ref } from '../imports/columns.js';
import { kinds } from '../imports/kinds/index.js';
import { withdrawals } from '../imports/withdrawals.js';

const MAX_ROWS = 10_000;

const bodyOf = (row) =>
  z.strictObject({ rows: z.array(row).max(MAX_ROWS), dry_run: z.boolean().default(false) });

const importRoutes = (folder, kindsByName, summaryOf) =>
  Object.entries(kindsByName).map(([name, kind]) => ({
    method: 'post',
    path: `/operator/${folder}/${name}`,
    summary: summaryOf(name),
    access: 'operator',
    // So that `?dry_run` is refused, and never mistaken for a real run.
    query: z.strictObject({}),
    body: bodyOf(z.looseObject({})),
    describeBody: () => bodyOf(z.strictObject(mapValues(kind.columns, ({ schema }) => schema))),
    bodyLimit: '10mb',
    handle: importOf(kind),
  }));

export const operatorRoutes = [
  ...importRoutes('imports', kinds, (name) => `Adds or updates ${name}: every row, or none`),
  ...importRoutes('withdrawals', withdrawals, (name) => `Deletes ${name}: every row, or none`),
  {
    method: 'get',
    path: '/operator/sales',
    summary: 'What has been sold or undone in the app, in order, after a position',
    access: 'operator',
    query: z.object({
      after: z.coerce.number().int().min(0).default(0),
      limit: z.coerce.number().int().min(1).max(1000).default(200),
    }),
    handle: listSales,
  },
  {
    method: 'get',
    path: '/operator/flights/:ref/tax-free-orders',
    summary: 'The tax-free goods to load on a flight',
    access: 'operator',
    params: z.object({ ref: ref.schema }),
    file: 'text/csv',
    handle: listTaxFreeOrders,
  },
  {
    method: 'get',
    path: '/operator/excursions/:ref/dates/:date/participants',
    summary: 'Who has booked an excursion on a date',
    access: 'operator',
    params: z.object({ ref: ref.schema, date }),
    file: 'text/csv',
    handle: listParticipants,
  },
];
