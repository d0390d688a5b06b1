import ical from 'node-ical';

import { expect, test } from '../support/fixtures.js';
import { plannedHoliday, reportFlight } from '../support/holiday.js';

// The flight leaves Oslo on 26 March at 07:00, and summer time begins on the 28th.
const BOOKED = '2027-03-20T06:00:00Z';

async function startHoliday({ newPhone, server }) {
  server.clock.set(BOOKED);
  const booking = await plannedHoliday(server, {
    departs_in_min: 6 * 24 * 60,
    outstanding: 500_000,
    balance_due_date: '2027-03-21',
  });
  const app = await newPhone({ timezoneId: 'Asia/Bangkok' });
  await app.page.clock.install({ time: BOOKED });
  await app.signIn(booking);
  return { app, booking };
}

test('the day plan and its calendar file are right across summer time and after a delay, offline', async ({
  newPhone,
  server,
}) => {
  const { app, booking } = await startHoliday({ newPhone, server });
  const day = (name) => app.role('group', name);
  await app.button(/^Day plan/).click();
  await expect(day('26 March')).toContainText(
    /07:00.*Flight to Gran Canaria.*Lands\s11:45.*12:30.*Bus 14.*15:00.*Check in/,
  );

  await app.button(/^Add activities/).click();
  await app.role('checkbox', 'Yoga in my day plan').click();
  await app.button('Back').click();
  await reportFlight(server, booking.out_flight, {
    status: 'delayed',
    latest_dep: '2027-03-26T11:00:00Z',
  });
  await expect(day('26 March')).toContainText(/12:00.*Lands\s16:45.*When you arrive/);
  await expect(day('24 March')).toContainText(/07:00.*Tax-free closes/);
  await expect(day('28 March')).toContainText(/08:00.*Yoga.*10:00.*Free cancellation ends/);

  await app.goOffline();
  await app.page.reload();
  const download = app.page.waitForEvent('download');
  await app.button('Add to calendar').click();
  const events = Object.values(await ical.async.parseFile(await (await download).path()));
  const named = (title) => events.filter(({ summary }) => summary === title);
  const starts = (title) => named(title).map(({ start }) => start.toISOString().slice(0, 16));

  expect(starts('Flight to Gran Canaria')).toEqual(['2027-03-26T11:00']);
  expect(starts('Yoga').slice(0, 2)).toEqual(['2027-03-27T08:00', '2027-03-28T07:00']);
  expect(starts('Pickup for your return')).toEqual(['2027-04-02T03:00']);
  expect(named('Dolphin safari')[0].end.toISOString()).toBe('2027-03-29T12:00:00.000Z');
  expect(named('Pickup on arrival')[0].location).toBe('Bus 14, outside arrivals');
  expect(named('Balance due')[0].datetype).toBe('date');
  expect(named('Balance due')[0].start.getDate()).toBe(21);
});

test('My Trip leads to the next entry, has pickups and the emergency number offline, and the plan opens at today', async ({
  newPhone,
  server,
}) => {
  const { app } = await startHoliday({ newPhone, server });
  await app.role('link', 'Next: Balance due, Tomorrow').click();
  await expect(app.page).toHaveURL('/payments');

  await app.goOffline();
  await app.page.clock.setSystemTime('2027-03-29T07:00:00Z');
  await app.open('/trip');
  await expect(app.role('link', 'Next: Dolphin safari, 10:00')).toBeVisible();
  await expect(app.text('Fri 2 Apr at 04:00 Reception')).toBeVisible();
  await expect(app.button(/^Call 112/)).toBeEnabled();

  await app.button(/^Day plan/).click();
  await expect(app.role('group').first()).toContainText('TodayMonday 29 March');
  await app.button('Show earlier days').click();
  await expect(app.role('group').first()).toContainText('Balance due');
});
