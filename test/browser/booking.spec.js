import { TEST_CARDS } from '@solferd/dev/standIns/cards.js';
import { addDays } from '@solferd/rules/dates.js';
import sql from 'sql-template-tag';

import { expect, test } from '../support/fixtures.js';
import { ADULTS, makeProduct, startCheckout } from '../support/products.js';
import { wizardIn } from '../support/wizard.js';

const uniqueEmail = () => `${crypto.randomUUID()}@example.com`;

const chargesTo = async (server, email) => {
  const payments = await server.context.db.all(sql`
    select p.id from payments p join bookings b on b.id = p.booking_id join users u on u.id = b.user_id
    where u.contact_email = ${email}`);
  return payments.filter(
    ({ id }) => server.cards.ledger.charges.get(id)?.outcome.status === 'succeeded',
  ).length;
};

async function openBalancePayment(app, server) {
  const booking = await server.makeBooking({ outstanding: 1_000_000 });
  await app.signIn(booking);
  await app.button(/^Payment status/).click();
  await app.button('Pay now').click();
  return booking;
}

for (const type of ['package', 'hotel', 'flight', 'cruise']) {
  test(`a visitor books a ${type}, and lands signed in on My Trip`, async ({ app, server }) => {
    const email = uniqueEmail();
    await wizardIn(app).fillUpTo('payment', await makeProduct(server, { type }), {
      email,
      skipRooms: type === 'flight',
    });
    await expect(app.role('radio', /Deposit\s4\s000\skr/)).toBeChecked();
    await expect(app.role('link', 'Terms')).toBeVisible();
    await expect(app.button('Book with obligation to pay')).toBeVisible();
    await app.pay();

    const number = await app.text(/^9\d{7}$/).textContent();
    await app.button('Go to My Trip').click();
    await expect(app.role('timer')).toBeVisible();
    await expect(app.button(/^Payment status/)).toContainText(/8\s000\skr due/);
    await expect(app.button(/^Flights/)).toHaveCount(['package', 'flight'].includes(type) ? 1 : 0);
    await expect(app.button(/^Hotel/)).toHaveCount(['package', 'hotel'].includes(type) ? 1 : 0);
    await expect
      .poll(() => server.outbox.items.find(({ to }) => to === email)?.subject)
      .toContain(number);
  });
}

test('acceptance 10: paying the 10 000 kr that is owed, after a decline, leaves the trip paid', async ({
  app,
  server,
}) => {
  await openBalancePayment(app, server);
  await app.goOffline();
  await expect(app.text('Connect to pay')).toBeVisible();
  await expect(app.button(/^Pay 10/)).toBeDisabled();
  await app.goOnline();

  await app.pay('insufficient_funds');
  await expect(app.text("There isn't enough money on this card")).toBeVisible();
  await expect(app.field('Card number')).toHaveValue('4000 0000 0000 9995');
  await app.pay();
  await app.button('Done').click();

  await expect(app.role('group', 'Your trip')).toContainText(
    /Your trip\s*Paid.*Outstanding\s*0\skr/is,
  );
  await app.button(/Trip.*10\s000\skr/).click();
  await expect(app.role('dialog')).toContainText('Reference');
});

test('acceptance 12: twelve travellers give the group message and no way on', async ({
  app,
  server,
}) => {
  const wizard = wizardIn(app);
  await wizard.fillUpTo('travellers', await makeProduct(server));
  for (let size = 2; size < 12; size += 1) await wizard.addTraveller();

  for (const _step of ['travellers', 'departure']) {
    await expect(app.role('group', 'Travellers')).toContainText('12');
    await expect(app.text('Group bookings cannot be made in the app')).toBeVisible();
    await expect(app.button('Continue')).toBeDisabled();
    await app.button('Back').click();
  }
});

test('case 4: a birth date picked at 00:30 in Oslo is stored as that day', async ({
  isolatedApp: app,
  server,
}) => {
  await app.page.clock.install({ time: '2027-01-08T00:30:00+01:00' });
  const name = `Nora ${uniqueEmail()}`;
  await wizardIn(app).fillUpTo('payment', await makeProduct(server), {
    travellers: [ADULTS[0], { name, birth_date: '2015-03-15' }],
  });
  await app.pay();
  await app.button('Go to My Trip').waitFor();
  expect(
    await server.context.db.all(sql`select birth_date from travellers where name = ${name}`),
  ).toEqual([{ birth_date: '2015-03-15' }]);
});

test('case 23: a baby who turns 2 during the trip is a child, and the draft survives a restart', async ({
  app,
  server,
}) => {
  const product = await makeProduct(server);
  const wizard = wizardIn(app);
  await wizard.fillUpTo('travellers', product, {
    travellers: [...ADULTS, { name: 'Lille Berg', birth_date: addDays(product.date, 3 - 730) }],
  });
  await expect(app.text('Turns 2 during the trip')).toBeVisible();
  await wizard.next();
  await expect(app.text('4 beds for 3 travellers')).toBeVisible();
  await wizard.next();
  await wizard.enterContact();

  await app.page.reload();
  await expect(app.field('Mobile number')).toHaveValue('400 00 000');
  await wizard.next();
  await expect(app.text('1 × Child')).toBeVisible();
  await expect(app.text('16 000 kr').first()).toBeVisible();
  for (const _step of ['contact', 'rooms', 'travellers']) await app.button('Back').click();
  await expect(app.field('Full name').last()).toHaveValue('Lille Berg');
});

test('a price that has changed is shown before anything is charged', async ({ app, server }) => {
  const product = await makeProduct(server);
  const email = uniqueEmail();
  await wizardIn(app).fillUpTo('payment', product, { email });
  await server.import('departures', [{ ...product.departure, price: 650_000 }]);
  await app.pay();

  await expect(app.text('The amount has changed')).toBeVisible();
  await expect(app.text('13 000 kr').first()).toBeVisible();
  expect(await chargesTo(server, email)).toBe(0);
});

test("a payment goes through after the bank's approval", async ({ app, server }) => {
  await openBalancePayment(app, server);
  await app.pay('asks_for_approval');
  const [bank] = await Promise.all([
    app.page.waitForEvent('popup'),
    app.button('Approve with your bank').click(),
  ]);
  await bank.getByRole('button', { name: 'Approve' }).click();
  await expect(app.text('We have received your payment.')).toBeVisible();
});

test('case 8: a double tap, a lost answer and a restart make one charge, and store no card', async ({
  app,
  server,
}) => {
  const booking = await openBalancePayment(app, server);
  await app.page.route(`${server.url}/payments`, async (route) => {
    await route.fetch();
    await app.goOffline();
    await route.abort();
  });
  await app.pay('charges_then_times_out', { clickCount: 2 });
  await expect(app.text('Checking your payment')).toBeVisible();
  expect(JSON.stringify(await app.stored()).replaceAll(' ', '')).not.toContain(
    TEST_CARDS.charges_then_times_out,
  );

  await app.open();
  await expect(app.text('Checking your payment')).toBeVisible();
  await app.goOnline();
  await expect(app.text('We have received your payment.')).toBeVisible();
  expect(await chargesTo(server, booking.contact_email)).toBe(1);
});

test('a payment that never arrived says so, and can be sent again', async ({ app, server }) => {
  const booking = await openBalancePayment(app, server);
  await app.page.route(`${server.url}/payments`, (route) => route.abort(), { times: 1 });
  await app.pay();
  await expect(app.text('It never reached us')).toBeVisible();
  await app.pay();
  await expect(app.text('We have received your payment.')).toBeVisible();
  expect(await chargesTo(server, booking.contact_email)).toBe(1);
});

test('case 10: an app killed at the bank finds its booking when it is reopened', async ({
  app,
  server,
}) => {
  const email = uniqueEmail();
  await wizardIn(app).fillUpTo('payment', await makeProduct(server), { email });
  const [answer] = await Promise.all([
    app.page.waitForResponse(`${server.url}/payments`),
    app.pay('asks_for_approval'),
  ]);
  const { id } = await answer.json();
  await app.page.goto('about:blank');
  server.cards.answerBank(id, true);

  await app.open();
  await expect(app.text('Your holiday is booked')).toBeVisible();
  await app.button('Go to My Trip').click();
  await expect(app.role('timer')).toBeVisible();
  expect(await chargesTo(server, email)).toBe(1);
});

test('the last places can be booked again after their payment is cancelled at the bank', async ({
  app,
  server,
}) => {
  await wizardIn(app).fillUpTo('payment', await makeProduct(server, { places: ADULTS.length }));
  await app.pay('asks_for_approval');
  await app.button('Approve with your bank').waitFor();
  await app.goOffline();
  await app.text('as soon as you are online').waitFor();
  // Reconnecting refetches the departure while this payment holds its places.
  await Promise.all([app.page.waitForResponse('**/departures/*'), app.goOnline()]);

  await app.button('Cancel the payment').click();
  await app.text('It was cancelled').waitFor();
  await app.button('Back').click();

  await expect(app.button('Go to payment')).toBeEnabled();
});

test("reducing the party size and raising it again keeps the traveller's details", async ({
  app,
  server,
}) => {
  const wizard = wizardIn(app);
  await wizard.fillUpTo('travellers', await makeProduct(server));

  await app.button('Back').click();
  await app.button('Travellers: one fewer').click();
  await wizard.next();
  await expect(app.field('Full name')).toHaveCount(1);
  await wizard.addTraveller();

  await expect(app.field('Full name').nth(1)).toHaveValue(ADULTS[1].name);
});

test('a started draft grows to the party size of the next product', async ({ app, server }) => {
  const product = await makeProduct(server);
  await wizardIn(app).fillUpTo('travellers', product);

  await app.open(`/product/${product.id}?travellers=5`);
  await app.button(/^Book$/).click();

  await expect(app.role('group', 'Travellers')).toContainText('5');
});

test('cancelling an earlier pending payment returns to the new purchase', async ({
  app,
  server,
}) => {
  const wizard = wizardIn(app);
  await wizard.fillUpTo('payment', await makeProduct(server, { name: 'Casa Primera' }));
  await app.pay('asks_for_approval');
  await app.button('Approve with your bank').waitFor();
  await app.button('Back').click();
  await app.button('Back').click();
  await wizard.enterContact('second@example.com');
  await wizard.next();

  await app.button('Go to payment').click();
  await app.text('You have an unfinished payment for Casa Primera').waitFor();
  await app.button('Cancel the payment').click();
  await app.button('Go to payment').click();

  await app.field('Card number').waitFor();
  await expect(app.text('second@example.com')).toBeVisible();
});

test('a suggested room that sells out is reported instead of replaced', async ({ app, server }) => {
  const product = await makeProduct(server, { doubles: 1 });
  await wizardIn(app).fillUpTo('summary', product);

  const rival = await startCheckout(server.url, product);
  await rival.pay(rival.purchase);
  await app.page.reload();

  await expect(app.role('alert')).toContainText('that you chose has sold out');
});
