import { expect, test } from '../support/fixtures.js';

test('Delete my data says what is kept, needs a connection, and signs every phone out', async ({
  app,
  newPhone,
  server,
}) => {
  const booking = await server.makeBooking();
  const other = await newPhone();
  await other.signIn(booking);
  await app.signIn(booking);
  await app.tab('Profile').click();
  await app.button('Delete my data').click();
  await expect(app.text('Kept for our accounts')).toBeVisible();

  await app.goOffline();
  await app.button('Delete for good').click();
  await expect(app.text(app.t('errors.unreachable'))).toBeVisible();

  await app.goOnline();
  await app.button('Delete for good').click();
  await expect(app.text(app.t('profile.booked'))).toBeVisible();
  await expect(other.field(other.t('signIn.bookingNumber'))).toBeVisible();
  for (const phone of [app, other]) {
    await expect.poll(async () => JSON.stringify(await phone.stored())).not.toContain(booking.id);
  }
});
