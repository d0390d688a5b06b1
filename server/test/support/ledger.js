import { randomUUID } from 'node:crypto';

import sql from 'sql-template-tag';

export const refusal = ({ status, body }) => [status, body.error?.code];

export const tripOf = async (traveller) => (await traveller.get('/trip')).body;

/** The amounts that the card processor has paid back on this payment. */
export const refundsOf = (server, payment) =>
  [...server.cards.ledger.refunds.values()]
    .filter((refund) => refund.charge_reference === payment.id)
    .map((refund) => refund.amount);

/** The `data` of the booking's entries of this kind in the operator's feed. */
export async function salesOf(server, { booking }, kind) {
  const sales = await server.context.db.all(sql`
    select data from sales where booking_id = ${booking.id} and kind = ${kind} order by id`);
  return sales.map((sale) => sale.data);
}

/** Starts a payment that waits for the bank. `answer(approved)` gives how it then ended. */
export async function waitAtBank(server, traveller, purchase) {
  const key = randomUUID();
  const { body } = await traveller.pay(purchase, { card: 'asks_for_approval', key });
  return {
    ...body,
    async answer(approved) {
      server.cards.answerBank(body.id, approved);
      return (await traveller.get(`/payments/${key}`)).body;
    },
  };
}
