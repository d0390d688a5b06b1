import { MINUTE } from '@solferd/rules/dates.js';

import { FAMILY, GOODS, goodsPurchase, makeExcursion, seatPurchase } from '../support/extras.js';
import { expect, test } from '../support/fixtures.js';

const seat = (app, code) => app.role('checkbox', new RegExp(`^${code},`));

async function addToffee(app, server, booking) {
  await server.import('tax-free', GOODS);
  await app.signIn(booking);
  await app.button(/^Tax-free/).click();
  await app.role('radio', 'Sweets').click();
  await app.button('Add Arctic toffee').click();
}

test('acceptance 9: paying for 12A after another booking took it gives an error and a map that shows it taken', async ({
  app,
  server,
}) => {
  const rival = await server.traveller();
  await app.signIn(await server.makeBooking({ same_flights_as: rival.booking.booking_number }));
  await app.button(/^Seats/).click();
  await seat(app, '12A').waitFor();
  await rival.pay(seatPurchase(rival.trip, ['12A']));
  const charges = server.cards.ledger.charges.size;

  await seat(app, '12A').click();
  await seat(app, '12B').click();
  await app.button('Go to payment').click();
  await app.pay();
  await expect(app.role('alert')).toContainText('Someone else has just taken 12A');
  await expect(seat(app, '12A')).toHaveAccessibleName('12A, window, Taken');
  await expect(seat(app, '12B')).toBeChecked();
  expect(server.cards.ledger.charges.size).toBe(charges);

  await seat(app, '12C').click();
  await expect(app.role('alert')).toBeHidden();
  await app.completePurchase();
  await expect(seat(app, '12C')).toHaveAccessibleName('12C, aisle, Yours, Ingrid Solheim');

  await app.goOffline();
  await expect(seat(app, '12D')).toBeDisabled();
  await app.open('/flights');
  await expect(app.role('group', 'Outbound')).toContainText(/12C.*12B/);
});

test('a family is seated together on a wide body at 320 wide, and then moves for nothing', async ({
  newPhone,
  server,
}) => {
  const app = await newPhone({ viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' });
  await app.signIn(await server.makeBooking({ travellers: FAMILY, seat_layout: 'wide' }));
  await app.button(/^Seats/).click();
  await app.button('Seat us together').click();
  await expect(app.role('radio')).toHaveText([/Ingrid.*2A/, /Jonas.*2C/, /Emma.*2B/]);
  await seat(app, '42J').waitFor();
  await expect(seat(app, '2A')).toBeInViewport();
  await app.completePurchase();

  await app.role('radio', 'Emma').click();
  await seat(app, '9J').click();
  await expect(app.role('alert')).toContainText('16 or more');
  expect(await seat(app, '9J').boundingBox()).toMatchObject({ width: 44, height: 44 });
  await seat(app, '2D').click();
  await app.button('Continue').click();
  await app.button('Confirm').click();
  await app.button('Done').click();
  await expect(app.text('2D · Emma Solheim')).toBeVisible();
});

test("paying for one flight's seats leads to the seats chosen on the other", async ({
  app,
  server,
}) => {
  await app.signIn(await server.makeBooking());
  await app.button(/^Seats/).click();
  await seat(app, '3A').click();
  await app.tab('Return').click();
  await seat(app, '4F').click();

  await app.completePurchase();

  await expect(app.tab('Outbound')).toHaveAttribute('aria-selected', 'true');
  await expect(seat(app, '3A')).toHaveAccessibleName('3A, window, Chosen, Ingrid Solheim');
});

test('unpaid seats are discarded when another phone buys seats on that flight', async ({
  app,
  server,
}) => {
  const { booking, trip, pay } = await server.traveller();
  await app.signIn(booking);
  await app.button(/^Seats/).click();
  await seat(app, '3A').click();
  await app.button('Back').click();

  await pay(seatPurchase(trip, ['5A']));
  await app.button(/^Seats.*5A/).click();

  await expect(seat(app, '3A')).not.toBeChecked();
});

test('an unpaid seat that another booking has taken is reported', async ({ app, server }) => {
  const rival = await server.traveller();
  await app.signIn(await server.makeBooking({ same_flights_as: rival.booking.booking_number }));
  await app.button(/^Seats/).click();
  await seat(app, '3A').click();

  await rival.pay(seatPurchase(rival.trip, ['3A']));
  await app.page.reload();

  await expect(app.role('alert')).toContainText('Someone else has just taken 3A');
});

test('an excursion states its cancellation deadline before payment', async ({ app, server }) => {
  const booking = await server.makeBooking();
  const { id } = await makeExcursion(server, booking, { name_en: 'Volcano walk' });
  await app.signIn(booking);

  await app.open(`/excursions/${id}`);

  await expect(app.text(/^Free until \d+\s\w+ at \d\d:30/)).toBeVisible();
});

test('an excursion is bought, read offline, and cancelled with a refund', async ({
  app,
  server,
}) => {
  // So far ahead that no other excursion has dates.
  const booking = await server.makeBooking({ departs_in_min: 1000 * 24 * 60 });
  await makeExcursion(server, booking, { days: [2, 4], capacity: 5 });
  await app.signIn(booking);
  await app.button(/^Excursions/).click();
  await app.button('Sunset sailing').click();
  await app.role('radio', '5 places left').last().click();
  await app.button('Participants: one fewer').click();
  await app.completePurchase();
  await expect(app.text('Confirmed')).toBeVisible();

  await app.goOffline();
  await app.open('/excursions');
  await expect(app.text('Pier 3')).toBeVisible();
  await expect(app.button('Cancel excursion')).toBeDisabled();

  await app.goOnline();
  await app.button('Cancel excursion').click();
  await app.button('Cancel and refund').click();
  await expect(app.text('Cancelled')).toBeVisible();
  await server.sweep();
  await expect(app.text('590 kr has been refunded')).toBeVisible();
});

test('a tax-free cart survives a restart, counts earlier orders in the quota, and is paid and cancelled', async ({
  app,
  server,
}) => {
  const { booking, trip, pay } = await server.traveller();
  await addToffee(app, server, booking);
  await pay(goodsPurchase(trip.legs[1], { 'test-gin': 2 }, { alcohol_for: trip.travellers[0].id }));
  await app.button('Arctic toffee: one more').click({ clickCount: 11 });
  await app.tab('Return').click();
  await app.role('radio', 'Over 18').click();
  await expect(app.text('Alta gin')).toBeHidden();
  await app.button('I am Ingrid Solheim').click();
  await app.button('Add Alta gin').click();

  await app.page.reload();
  await app.button('Go to cart').click();
  await expect(app.text('10 × Arctic toffee')).toBeVisible();
  await expect(app.role('group', 'Customs quota')).toContainText(/over your quota.*3 of 2 litres/);
  await app.completePurchase();

  await app.button('Cancel order').first().click();
  await app.button('Cancel and refund').click();
  await expect(app.text('Cancelled')).toBeVisible();
  await server.sweep();
  await expect(app.text('1 119 kr has been refunded')).toBeVisible();
  await app.open('/tax-free/cart');
  await expect(app.text('Your cart is empty')).toBeVisible();
});

test('acceptance 6: in airplane mode, Tax-free has ordering disabled under the offline banner', async ({
  app,
  server,
}) => {
  await addToffee(app, server, await server.makeBooking());
  await app.goOffline();
  await expect(app.button('Arctic toffee: one more')).toBeDisabled();

  await app.open();
  await app.button(/^Tax-free/).click();
  await expect(app.text('You are offline. Connect to order.')).toBeVisible();
  await expect(app.button('Go to cart')).toBeDisabled();

  await app.goOnline();
  await app.button('Go to cart').click();
  await expect(app.text('1 × Arctic toffee')).toBeVisible();
});

test('case 21: a cart paid just after ordering has closed is refused before any charge, and kept', async ({
  app,
  server,
}) => {
  await addToffee(app, server, await server.makeBooking({ departs_in_min: 48 * 60 + 1 }));
  await app.button('Go to cart').click();
  await app.button('Go to payment').click();
  const charges = server.cards.ledger.charges.size;

  server.clock.advance(2 * MINUTE);
  await app.pay();
  await expect(app.role('alert')).toContainText('Ordering has closed');
  await expect(app.text('1 × Arctic toffee')).toBeVisible();
  expect(server.cards.ledger.charges.size).toBe(charges);
});
