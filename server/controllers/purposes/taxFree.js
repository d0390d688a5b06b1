import { taxFreeClosesAt } from '@solferd/rules/cutoffs.js';
import { taxFreeOrder } from '@solferd/rules/extras.js';
import { mayBeOffered, orderTotal } from '@solferd/rules/taxFree.js';

import { insertRows } from '../../models/rows.js';
import { deletePendingOrder, findGoodsToOrder, findOrder } from '../../models/taxFree.js';
import { conflict, Refusal } from '../../refusal.js';
import { todayAtHome } from '../../time.js';
import { legOnSale } from '../legSales.js';
import { concludeOrder } from '../taxFree.js';

async function describeLines(tx, leg, { lines, alcohol_for }) {
  const ids = lines.map((line) => line.product_id);
  const goods = await findGoodsToOrder(tx.db, ids);
  const asker = leg.travellers.find(({ id }) => id === alcohol_for);
  const today = todayAtHome(tx);
  return lines.map(({ product_id, qty }) => {
    const product = goods.find((candidate) => candidate.product_id === product_id);
    if (!product) throw conflict('goods_unavailable', 'A product is no longer on sale');
    if (!mayBeOffered(product, asker, today)) {
      throw new Refusal(422, 'under_age', 'A product needs a traveller of age in alcohol_for');
    }
    return { ...product, qty };
  });
}

export const taxFreePurpose = {
  fields: taxFreeOrder,

  async hold(tx, { payment }) {
    const { id, booking_id, amount: total, purchase, created_at } = payment;
    const leg = await legOnSale(tx, payment, taxFreeClosesAt, 'tax_free_closed');
    const lines = await describeLines(tx, leg, purchase);
    await insertRows(tx.db, 'tax_free_orders', [
      { id, booking_id, leg_id: leg.id, lines, total, status: 'pending', created_at },
    ]);
    return orderTotal(lines);
  },

  async fulfil(tx, { booking, payment }) {
    const order = await findOrder(tx.db, booking.id, payment.id);
    if (!order.leg_id) throw conflict('flight_changed', 'The flight has changed');
    await concludeOrder(tx, order, 'placed');
  },

  release: ({ db }, { payment }) => deletePendingOrder(db, payment.id),
};
