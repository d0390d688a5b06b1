import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { inspect } from 'node:util';

import { testCard } from '@solferd/test/support/client.js';
import { startCardGateway } from '@solferd/test/support/services.js';

import { createCardGateway } from '../gateways/cards.js';

const gateway = await startCardGateway();
const processor = gateway.cards;
after(gateway.close);

const chargeOf = (card) => ({
  reference: randomUUID(),
  amount: 14_900,
  currency: 'NOK',
  card: testCard(card),
  return_url: 'solferd://payment',
});

for (const [way, cards] of Object.entries({
  directly: processor,
  'over HTTP': createCardGateway(gateway.settings),
})) {
  describe(`the card gateway's contract, ${way}`, () => {
    test('a reference is charged once, and can be looked up', async () => {
      const charge = chargeOf();
      assert.deepEqual(await cards.lookUp(charge.reference), { status: 'unknown' });
      const first = await cards.charge(charge);
      assert.equal(first.status, 'succeeded');
      assert.deepEqual(await cards.charge({ ...charge, amount: 1 }), first);
      assert.deepEqual(await cards.lookUp(charge.reference), first);
      assert.deepEqual(await cards.cancel(charge.reference), first);
      assert.equal(processor.ledger.charges.get(charge.reference).amount, 14_900);
    });

    test('a decline has a reason', async () => {
      assert.deepEqual(await cards.charge(chargeOf('insufficient_funds')), {
        status: 'failed',
        reason: 'insufficient_funds',
      });
    });

    test("a charge waits for the bank's approval, unless it is cancelled first", async () => {
      const [approved, cancelled] = [chargeOf('asks_for_approval'), chargeOf('asks_for_approval')];
      assert.match((await cards.charge(approved)).approval_url, /^http/);
      assert.equal((await cards.charge(cancelled)).status, 'pending');
      await cards.cancel(cancelled.reference);
      for (const { reference } of [approved, cancelled]) processor.answerBank(reference, true);
      assert.equal((await cards.lookUp(approved.reference)).status, 'succeeded');
      assert.equal((await cards.lookUp(cancelled.reference)).status, 'failed');
    });

    test('a charge that arrives after its cancellation is refused', async () => {
      const late = chargeOf();
      await cards.cancel(late.reference);
      assert.deepEqual(await cards.charge(late), { status: 'failed', reason: 'cancelled' });
    });

    test('a refund is paid once', async () => {
      const charge = chargeOf();
      await cards.charge(charge);
      const refund = {
        reference: randomUUID(),
        charge_reference: charge.reference,
        amount: charge.amount,
      };
      assert.deepEqual(await cards.refund(refund), await cards.refund(refund));
      assert.equal(
        processor.ledger.refunds.get(refund.reference).charge_reference,
        charge.reference,
      );
    });
  });
}

test('silence, or an answer outside the contract, is an error that holds no card', async (t) => {
  for (const misbehave of [
    () => {},
    ({ body }, response) => response.json(body),
    ({ body }, response) => response.status(400).json(body),
  ]) {
    const broken = await startCardGateway(misbehave);
    t.after(broken.close);
    await assert.rejects(
      createCardGateway(broken.settings, 200).charge(chargeOf()),
      (error) => !inspect(error, { depth: null, showHidden: true }).includes(testCard().number),
    );
  }
});
