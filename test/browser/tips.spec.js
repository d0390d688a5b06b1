import { expect, test } from '../support/fixtures.js';

test("a traveller's tip reaches visitors once the guide has published it", async ({
  app,
  newPhone,
  server,
}) => {
  const booking = await server.makeBooking({ departs_in_min: -24 * 60 });
  const words = `Walk to the lighthouse before noon (${booking.id.slice(0, 8)})`;
  const tipOn = (phone) => phone.role('article').filter({ hasText: words });

  await app.signIn(booking);
  await app.button(/^Tips from travellers/).click();
  await app.button('Write a tip').click();
  await app.role('dialog').getByRole('radio', { name: 'Excursions' }).click();
  await app.field('Your tip').fill(words);
  await app.button('Close').click();
  await app.button('Keep writing').click();
  await app.button('Send for approval').click();
  await expect(app.role('alert')).toContainText('Fill in this field');
  await app.field('Sign it as').fill('Ingrid, Oslo');
  await app.button('Send for approval').click();
  await expect(tipOn(app)).toContainText('Waiting for a guide');

  const guide = await newPhone();
  await guide.signInAsGuide(await server.makeGuide());
  await guide.tab('Tips').click();
  await tipOn(guide).getByRole('button', { name: 'Publish' }).click();
  await expect(tipOn(guide)).toBeHidden();

  const visitor = await newPhone();
  await visitor.open(app.page.url());
  await visitor.role('radio', 'Excursions').click();
  await expect(tipOn(visitor)).toContainText('Ingrid, Oslo');
  await visitor.role('radio', 'General').click();
  await expect(visitor.role('progressbar')).toBeHidden();
  await expect(tipOn(visitor)).toBeHidden();
  await expect(visitor.button('Write a tip')).toBeHidden();

  await app.button('Delete tip').click();
  await app.role('dialog').getByRole('button', { name: 'Delete tip' }).click();
  await expect(app.text("You haven't written a tip yet")).toBeVisible();
});
