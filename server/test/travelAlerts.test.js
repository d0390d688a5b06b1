import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { MINUTE, msOf } from '@solferd/rules/dates.js';
import { EVENTS } from '@solferd/rules/events.js';
import { startTestServer } from '@solferd/test/support/server.js';
import { omit } from 'es-toolkit';

import { alertBookings } from '../controllers/alerts.js';

const NOW = '2027-02-05T06:00:00.000Z';
const DAY = 24 * 60;

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const at = (minutes) => new Date(msOf(NOW) + minutes * MINUTE).toISOString();

/** A signed-in traveller who by default leaves Oslo on 6 February at 07:00. */
async function passenger(options) {
  server.clock.set(NOW);
  const client = await server.traveller({ departs_in_min: DAY, ...options });
  const { id, booking_number, out_flight } = client.booking;
  const socket = await client.connect();
  const status = (minutes, columns) => ({
    flight: out_flight,
    status: 'scheduled',
    updated_at: at(minutes),
    ...columns,
  });

  return {
    booking_number,
    report: (...report) => server.import('flight-status', [status(...report)]),
    schedule: (minutes, departs, columns) =>
      server.import('flights', [
        {
          ref: out_flight,
          flight_no: 'SF 612',
          from_iata: 'OSL',
          to_iata: 'LPA',
          scheduled_dep: at(departs),
          scheduled_arr: at(departs + 345),
          updated_at: at(minutes),
          ...columns,
        },
      ]),
    pickUp: (columns) =>
      server.import('transfers', [
        {
          booking_number,
          direction: 'home',
          date: '2027-02-13',
          time: '03:15',
          place_nb: 'Resepsjonen',
          place_en: 'Reception',
          ...columns,
        },
      ]),
    updateBooking: (columns) =>
      server.import('bookings', [{ ...omit(client.booking, ['id']), ...columns }]),
    leg: async () => (await client.get('/trip')).body.legs[0],

    /** The alerts since the last call. They arrive in order, so a marker shows where they end. */
    async alerts() {
      await alertBookings(server.context, [id], { topic: 'marker', text: () => ({}) });
      const alerts = [];
      while (alerts.at(-1)?.topic !== 'marker') alerts.push(await socket.next(EVENTS.alert));
      return alerts.slice(0, -1);
    },
  };
}

const titles = async (who) => (await who.alerts()).map(({ texts }) => texts.en.title);

const DELAY = { status: 'delayed', latest_dep: at(DAY + 95) };

test("a delay alerts everyone on the flight once, in the airport's time", async () => {
  const first = await passenger();
  const second = await passenger({ same_flights_as: first.booking_number });
  const other = await passenger();
  await Promise.all([10, 11, 12].map((minutes) => first.report(minutes, { ...DELAY, gate: 'D4' })));

  const [alert, ...more] = await first.alerts();
  assert.deepEqual(more, []);
  assert.equal(alert.path, '/flights');
  assert.deepEqual(alert.texts.nb, {
    title: 'Ny avgangstid for SF 612',
    body: 'Flyet går fra Oslo 6. februar kl. 08:35. Gate D4.',
  });
  assert.deepEqual(await titles(second), ['New departure time for SF 612']);
  assert.deepEqual(await titles(other), []);
});

test('gates and cancellations are news; boarding, take-off and repeats are not', async () => {
  const who = await passenger();
  const reports = [
    { gate: 'D4' },
    { gate: 'D4', terminal: '1' },
    { status: 'cancelled' },
    { status: 'cancelled', gate: 'D5' },
    { gate: 'D4' },
    { gate: 'E2' },
    { status: 'boarding', gate: 'E2' },
    { status: 'departed', gate: 'E2', latest_dep: at(DAY + 7) },
  ];
  for (const [order, report] of reports.entries()) await who.report(10 + order, report);
  assert.deepEqual(await titles(who), [
    'SF 612 leaves from gate D4',
    'SF 612 is cancelled',
    'SF 612 is flying after all',
    'New gate for SF 612: E2',
  ]);
});

test('moving a booking to another flight alerts its traveller', async () => {
  const traveller = await passenger();
  const { out_flight } = await server.makeBooking({ departs_in_min: DAY + 120 });
  await traveller.updateBooking({ out_flight });

  const alertTexts = (await traveller.alerts()).map(({ texts }) => texts.en);
  assert.deepEqual(alertTexts, [
    {
      title: 'You are now booked on SF 612',
      body: 'It leaves Oslo on 6 February at 09:00.',
    },
  ]);
});

test('removing a flight from a booking alerts its traveller', async () => {
  const traveller = await passenger();
  await traveller.updateBooking({ home_flight: null });
  assert.deepEqual(await titles(traveller), ['You are no longer booked on SF 613']);
});

test('a change of airport alerts the passengers', async () => {
  const traveller = await passenger();
  await server.import('airports', [{ iata: 'BGO', city_nb: 'Bergen', time_zone: 'Europe/Oslo' }]);
  await traveller.schedule(10, DAY, { from_iata: 'BGO' });
  assert.deepEqual(await titles(traveller), ['SF 612 now flies BGO–LPA']);
});

test('a stale report or schedule never rewinds a flight', async () => {
  const who = await passenger();
  await who.report(20, DELAY);
  await who.report(10, { gate: 'A1' });
  await who.schedule(-60, DAY - 120);
  const { latest_dep, gate } = await who.leg();
  assert.deepEqual({ latest_dep, gate }, { latest_dep: DELAY.latest_dep, gate: null });
  assert.equal((await titles(who)).length, 1);
});

test('a newer schedule shows through an older delay, whichever arrives first', async () => {
  const steps = [(who) => who.report(10, DELAY), (who) => who.schedule(20, DAY + 600)];
  for (const order of [steps, steps.toReversed()]) {
    const who = await passenger();
    for (const step of order) await step(who);
    const { status, latest_dep, latest_arr } = await who.leg();
    assert.deepEqual([status, latest_dep, latest_arr], ['scheduled', at(DAY + 600), at(DAY + 945)]);
    assert.match((await who.alerts()).at(-1).texts.en.body, /6 February at 17:00/);
  }
});

test('a schedule that is only sent again leaves a delay standing', async () => {
  const who = await passenger();
  await who.schedule(5, DAY);
  await who.report(10, DELAY);
  await who.schedule(20, DAY);
  assert.equal((await who.leg()).latest_dep, DELAY.latest_dep);
  assert.equal((await titles(who)).length, 1);
});

test('a booking follows both its flights when they are delayed at once', async () => {
  server.clock.set(NOW);
  const travellers = await Promise.all(
    [1, 2, 3].map(() => server.traveller({ departs_in_min: DAY })),
  );
  const delay = (flight, departs) =>
    server.import('flight-status', [
      { flight, status: 'delayed', latest_dep: at(departs), updated_at: at(10) },
    ]);

  for (const { booking, get } of travellers) {
    await Promise.all([delay(booking.out_flight, DAY + 60), delay(booking.home_flight, 9 * DAY)]);
    const { departure_at, end_date } = (await get('/trip')).body.booking;
    assert.deepEqual([departure_at, end_date], [at(DAY + 60), '2027-02-14']);
  }
});

test('a pickup alerts when it is set or changed, and not when it is sent again', async () => {
  const who = await passenger();
  await who.pickUp();
  await who.pickUp();
  await who.pickUp({ time: '02:45' });
  assert.deepEqual(
    (await who.alerts()).map(({ path, texts }) => [path, texts.en.body]),
    [
      ['/plan', 'We pick you up on 13 February at 03:15. Place: Reception'],
      ['/plan', 'We pick you up on 13 February at 02:45. Place: Reception'],
    ],
  );
});

test('cancelled and finished trips hear nothing', async () => {
  for (const options of [{ cancelled: true }, { departs_in_min: -20 * DAY }]) {
    const who = await passenger(options);
    await who.report(10, DELAY);
    await who.pickUp();
    assert.deepEqual(await titles(who), []);
  }
});
