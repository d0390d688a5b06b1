import { addDays, DAY, MINUTE } from '@solferd/rules/dates.js';

import { expect, test } from '../support/fixtures.js';
import { reportFlight } from '../support/holiday.js';
import { installRenderLog, takeRenderLog } from '../support/renderLog.js';

async function bookingWithFlights(server, flights, columns) {
  const refs = flights.map(() => crypto.randomUUID());
  await server.import(
    'flights',
    flights.map(([from_iata, scheduled_dep, to_iata, scheduled_arr], at) => ({
      ref: refs[at],
      flight_no: `SF 61${at}`,
      from_iata,
      to_iata,
      scheduled_dep,
      scheduled_arr,
      updated_at: '2027-01-05T09:30:00Z',
    })),
  );
  return server.makeBooking({ out_flight: refs[0], home_flight: refs[1], ...columns });
}

const julyOnCrete = (server) =>
  bookingWithFlights(
    server,
    [
      ['OSL', '2027-07-03T06:05:00+02:00', 'CHQ', '2027-07-03T11:00:00+03:00'],
      ['CHQ', '2027-07-10T23:30:00+03:00', 'OSL', '2027-07-11T02:30:00+02:00'],
    ],
    { destination: 'crete', start_date: '2027-07-03', end_date: '2027-07-11' },
  );

test('acceptance 4: a minute after 2 h 05 min the countdown reads 2 h 04 min', async ({
  isolatedApp: app,
  server,
}) => {
  const { booking, trip } = await server.traveller({ departs_in_min: 130 });
  await app.page.clock.install();
  await app.signIn(booking);

  await app.page.clock.pauseAt(Date.parse(trip.booking.departure_at) - 125 * MINUTE);
  await expect(app.role('timer')).toHaveText('2 h 05 min');
  await app.page.clock.runFor(MINUTE);
  await expect(app.role('timer')).toHaveText('2 h 04 min');
  await app.page.clock.fastForward(124 * MINUTE);
  await expect(app.text('Enjoy your holiday')).toBeVisible();
});

test("a minute's tick re-renders only the countdown", async ({ isolatedApp: app, server }) => {
  const { booking, trip } = await server.traveller();
  await app.page.addInitScript(installRenderLog);
  await app.page.clock.install();
  await app.signIn(booking);
  await expect(app.button(/^Weather/)).toContainText('°');
  await app.goOffline();
  await expect(app.text('You are offline')).toBeVisible();
  // At noon UTC, so that no date changes during the minute.
  await app.page.clock.pauseAt(`${addDays(trip.booking.start_date, -20)}T12:00:00Z`);
  await expect(app.role('timer')).toHaveText(/^(19|20)\sd/);
  await app.page.clock.runFor(MINUTE);
  const previousText = await app.role('timer').textContent();
  await takeRenderLog(app.page);

  await app.page.clock.runFor(MINUTE);
  await expect(app.role('timer')).not.toHaveText(previousText);

  const countdownText = await app.role('timer').locator('..').textContent();
  const renderedTexts = await takeRenderLog(app.page);
  expect(renderedTexts).toContain(countdownText);
  expect(renderedTexts.filter((text) => !text || !countdownText.includes(text))).toEqual([]);
});

test('the countdown is right as soon as the app is resumed', async ({
  isolatedApp: app,
  server,
}) => {
  const { booking, trip } = await server.traveller({ departs_in_min: 600 });
  await app.page.clock.install();
  await app.signIn(booking);
  await app.page.clock.pauseAt(Date.parse(trip.booking.departure_at) - 590 * MINUTE);
  await expect(app.role('timer')).toHaveText('9 h 50 min');

  await app.page.clock.setSystemTime(Date.parse(trip.booking.departure_at) - 61 * MINUTE);
  await app.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(app.role('timer')).toHaveText('1 h 01 min');
});

test('acceptance 5: offline, Weather shows the last forecast, its date and the banner', async ({
  isolatedApp: app,
  server,
}) => {
  await app.signIn(await server.makeBooking());
  await expect(app.button(/^Weather/)).toContainText('°');
  await app.page.context().setOffline(true);
  await app.button(/^Weather/).click();

  await expect(app.text('Connect to see the forecast')).toBeVisible();
  await expect(app.text(/Forecast from \d+\s\w+ at \d\d:\d\d/)).toBeVisible();
  await expect(app.text(/^\d+° \/ \d+°$/)).toHaveCount(4);
});

test('a cached forecast from two days ago starts at today', async ({
  isolatedApp: app,
  server,
}) => {
  await app.page.clock.install();
  await app.signIn(await server.makeBooking());
  await expect(app.button(/^Weather/)).toContainText('°');
  await app.goOffline();

  await app.page.clock.fastForward(2 * DAY);
  await app.button(/^Weather/).click();

  await expect(app.text(/^(Today|Forecast from .*)$/)).toHaveText(['Today', /^Forecast from/]);
});

test("on the flight home, the trip's day is Norway's", async ({ isolatedApp: app, server }) => {
  const flights = [
    ['OSL', '2027-07-03T06:05:00+02:00', 'CHQ', '2027-07-03T11:00:00+03:00'],
    ['CHQ', '2027-07-10T20:55:00+03:00', 'OSL', '2027-07-10T23:55:00+02:00'],
  ];
  const columns = { destination: 'crete', start_date: '2027-07-03', end_date: '2027-07-10' };
  await app.page.clock.install({ time: '2027-07-11T00:30:00+03:00' });

  await app.signIn(await bookingWithFlights(server, flights, columns));

  await expect(app.text('Day 8 of 8')).toBeVisible();
});

test('during the stay, a cancelled flight home replaces the greeting', async ({ app, server }) => {
  const booking = await server.makeBooking({ departs_in_min: -3 * 24 * 60 });
  await reportFlight(server, booking.home_flight, { status: 'cancelled' });

  await app.signIn(booking);

  await expect(app.text('Your flight is cancelled')).toBeVisible();
});

test("case 1: flight times are the airports' own on a phone set to Bangkok", async ({
  newPhone,
  server,
}) => {
  const app = await newPhone({ timezoneId: 'Asia/Bangkok' });
  const flights = [['OSL', '2027-02-06T06:00:00Z', 'LPA', '2027-02-06T11:45:00Z']];
  await app.signIn(
    await bookingWithFlights(server, flights, { start_date: '2027-02-06', end_date: '2027-02-13' }),
  );
  await app.button(/^Flights/).click();
  await expect(app.role('group', 'Outbound')).toContainText(
    /07:00\s*OSL.*11:45\s*LPA.*5\sh 45\smin.*Last updated 5\sJanuary at 16:30/s,
  );
});

test('case 2: an arrival past midnight is marked +1', async ({ app, server }) => {
  await app.signIn(await julyOnCrete(server));
  await app.button(/^Flights/).click();
  await expect(app.role('group', 'Return')).toContainText(
    /Saturday 10\sJuly.*23:30\s*CHQ.*02:30\+1\s*OSL.*Flight time\s*4\sh(?! \d)/s,
  );
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`case 3: a trip that starts on 3 July does so in ${timezoneId} too`, async ({
    newPhone,
    server,
  }) => {
    const app = await newPhone({ timezoneId });
    await app.signIn(await julyOnCrete(server));
    await expect(app.text('3 July 2027', { exact: true })).toBeVisible();
  });
}

test('case 18: My Trip opens in airplane mode, and on Wi-Fi that answers with its own page', async ({
  app,
  server,
}) => {
  const booking = await server.makeBooking();
  await app.signIn(booking);
  async function expectTripAfterRestart() {
    await app.open();
    await expect(app.text('You are offline')).toBeVisible();
    await expect(app.role('timer')).toBeVisible();
    await expect(app.text(booking.booking_number)).toBeVisible();
  }

  await app.goOffline();
  await expectTripAfterRestart();
  for (const status of [200, 401]) {
    await app.page.route(`${server.url}/**`, (route) =>
      route.fulfill({ status, contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' }),
    );
    await expectTripAfterRestart();
    await Promise.all([app.page.waitForResponse('**/weather'), app.button(/^Weather/).click()]);
  }

  await app.page.unrouteAll();
  await app.goOnline();
  const [answer] = await Promise.all([app.page.waitForResponse(`${server.url}/trip`), app.open()]);
  expect(answer.status()).toBe(304);
});

test('Hotel shows the room and the week, and the address where there is no map', async ({
  app,
  server,
}) => {
  const { booking, trip } = await server.traveller();
  const { description, facilities, activities, address, lat } = trip.hotel;
  await app.signIn(booking);
  await app.button(/^Hotel/).click();
  for (const words of [
    description,
    facilities[0],
    'Double room with sea view',
    address,
    lat.toFixed(4),
    '+34 928 00 00 01',
    ...activities.map(({ title }) => title),
  ]) {
    await expect(app.text(words).first()).toBeVisible();
  }
});

test("a booking's corrupted entries are fetched again, and its session is kept", async ({
  app,
  server,
}) => {
  const booking = await server.makeBooking();
  await app.signIn(booking);
  await expect(app.button(/^Weather/)).toContainText('°');
  await app.page.evaluate((bookingId) => {
    for (const key of Object.keys(localStorage).filter((name) => name.includes(bookingId)))
      localStorage.setItem(key, '{"version":1,"data":{"data":5,"days":5}}');
  }, booking.id);

  await app.open();

  await expect(app.button(/^Weather/)).toContainText('°');
});
