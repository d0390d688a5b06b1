// Each test follows one user through many features, to catch faults at the boundaries between them.
import { addDays, MINUTE } from '@solferd/rules/dates.js';

import { ask, makeResort, reply } from '../support/chat.js';
import { FAMILY, GOODS, makeExcursion } from '../support/extras.js';
import { expect, test } from '../support/fixtures.js';
import { reportFlight } from '../support/holiday.js';
import { makeProduct } from '../support/products.js';
import { wizardIn } from '../support/wizard.js';

test('a family goes from Explore to home again', async ({ isolatedApp: app, server }) => {
  const product = await makeProduct(server, { name: 'Hotel Zanzarillo' });
  const stay = { destination: 'gran-canaria', start_date: product.date };
  await makeExcursion(server, stay, { name_en: 'Cave kayaking' });
  await server.import('tax-free', GOODS);
  await app.page.clock.install();

  async function restartAt(daysAfterDeparture, utcTime) {
    const instant = `${addDays(product.date, daysAfterDeparture)}T${utcTime}:00Z`;
    server.clock.set(instant);
    await app.page.clock.setSystemTime(instant);
    await app.open();
  }

  await test.step('find the trip', async () => {
    await app.open();
    await app.field('Place, country or hotel').fill('zanzarilo');
    await app.role('link', 'Hotel Zanzarillo').click();
    await app.button(/^Book$/).click();
  });

  await test.step('book it with a deposit', async () => {
    const wizard = wizardIn(app);
    await wizard.next();
    await wizard.enterTravellers(FAMILY);
    await wizard.next();
    await expect(app.text('4 beds for 3 travellers')).toBeVisible();
    await wizard.next();
    await wizard.enterContact(`${crypto.randomUUID()}@example.com`);
    await wizard.next();
    await app.button('Go to payment').click();
    await app.pay();
    await app.button('Go to My Trip').click();
    await expect(app.button(/^Payment status/)).toContainText(/10\s500\skr due/);
  });

  await test.step('buy seats', async () => {
    await app.button(/^Seats/).click();
    await app.button('Seat us together').click();
    await app.completePurchase();
    await app.button('Back').click();
    await expect(app.button(/^Seats/)).toContainText('2A, 2C, 2B');
  });

  await test.step('buy an excursion', async () => {
    await app.button(/^Excursions/).click();
    await app.button('Cave kayaking').click();
    await app.completePurchase();
    await app.button('Back').click();
    await expect(app.button(/^Excursions/)).toContainText('Cave kayaking');
  });

  await test.step('order tax-free goods', async () => {
    await app.button(/^Tax-free/).click();
    await app.role('radio', 'Sweets').click();
    await app.button('Add Arctic toffee').click();
    await app.button('Go to cart').click();
    await app.completePurchase();
    await app.button('Back').click();
    await expect(app.button(/^Tax-free/)).toContainText('1 order placed');
  });

  await test.step('pay the balance on its due date', async () => {
    await restartAt(-35, '10:00');
    await app.button(/^Payment status.*due now/).click();
    await app.button('Pay now').click();
    await app.pay();
    await app.button('Done').click();
    await app.button('Back').click();
    await expect(app.button(/^Payment status/)).toContainText('Paid in full');
  });

  await test.step('get the gate at the airport', async () => {
    await restartAt(0, '04:30');
    await expect(app.role('timer')).toHaveText(/^1\sh\s\d\d\smin/);
    await reportFlight(server, product.departure.out_flight, { gate: 'D4' });
    await expect(app.button(/^Flights/)).toContainText('Gate D4');
  });

  await test.step('ask a guide during the stay', async () => {
    await restartAt(3, '10:00');
    await expect(app.text('Day 4 of 8')).toBeVisible();
    await app.tab('Ask a Guide').click();
    await app.sendMessage('Where can we buy nappies?');
    await expect(app.text(/hear from us by/)).toBeVisible();
  });

  await test.step('come home', async () => {
    await restartAt(8, '10:00');
    await expect(app.text('Welcome home')).toBeVisible();
    await app.button(/^Payment status/).click();
    await expect(app.button(/^(Trip|Seats|Excursion|Tax-free)\s·/)).toHaveCount(5);
  });
});

test('a guide works through a busy inbox', async ({ app, server }) => {
  const resort = await makeResort(server);
  const colleague = await resort.guide({ name: 'Per Vik' });
  const threadCards = app.button(/Question from/);

  async function receiveQuestion(name, minutesAgo) {
    const traveller = await resort.traveller({ travellers: [{ name, birth_date: '1988-02-14' }] });
    server.clock.advance(-minutesAgo * MINUTE);
    const question = await ask(traveller, `Question from ${name}`);
    server.clock.reset();
    return { traveller, question };
  }

  async function replyTo(name) {
    await app.button(`Question from ${name}`).click();
    await app.sendMessage(`Answer for ${name}`);
    await expect(app.text('Answered', { exact: true })).toBeVisible();
  }

  const amina = await receiveQuestion('Amina', 3);
  const lars = await receiveQuestion('Lars', 34);
  await receiveQuestion('Sunniva', 22);
  await server.sweep();

  await test.step('see the longest wait first', async () => {
    await app.signInAsGuide((await resort.guide()).guide);
    await expect(threadCards).toHaveText([
      /Lars.*Urgent.*Escalated/s,
      /Sunniva.*Urgent/s,
      /Amina.*Waiting/s,
    ]);
  });

  await test.step('answer and close the escalated thread', async () => {
    await replyTo('Lars');
    await app.button('Close').click();
    await app.button('Close thread').click();
    await expect(threadCards).toHaveText([/Sunniva/, /Amina/]);
  });

  await test.step('see a colleague answer another', async () => {
    await reply(colleague, amina.question, 'Answer for Amina');
    await expect(threadCards).toHaveText([/Sunniva/]);
  });

  await test.step('see the closed thread reopen at the end of the queue', async () => {
    await ask(lars.traveller, 'Question from Lars again');
    await expect(threadCards).toHaveText([/Sunniva/, /Lars.*Waiting/s]);
  });

  await test.step('empty the inbox', async () => {
    for (const name of ['Sunniva', 'Lars']) {
      await replyTo(name);
      await app.button('Back').click();
    }
    await expect(app.text('Nobody is waiting')).toBeVisible();
  });
});
