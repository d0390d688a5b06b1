import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';

import { HOUR } from '@solferd/rules/dates.js';
import { serve } from '@solferd/test/support/serve.js';
import { startTestServer } from '@solferd/test/support/server.js';
import { chunk, range } from 'es-toolkit';
import express from 'express';

import { createForecastGateway } from '../gateways/forecasts.js';
import { idFor } from '../models/ids.js';

const DAILY = {
  time: ['2027-07-01', '2027-07-02', '2027-07-03', '2027-07-04', '2027-07-05'],
  temperature_2m_min: [19, 20, 18, 17, 19],
  temperature_2m_max: [27.4, 28, 24, 22, 26],
  weather_code: [0, 3, 45, 81, 95],
};
const HOURLY = {
  time: ['2027-07-01T00:00', '2027-07-01T12:00', '2027-07-02T00:00'],
  sea_surface_temperature: [20.5, 21.5, null],
};

let server, upstream, calls, air, sea;

before(async () => {
  upstream = await serve(
    express()
      .get('/v1/forecast', ({ query }, response) => air(response, calls.push({ ...query })))
      .get('/v1/marine', (_request, response) => sea(response)),
  );
  const forecasts = createForecastGateway({
    FORECAST_URL: `${upstream.url}/v1/forecast`,
    MARINE_URL: `${upstream.url}/v1/marine`,
  });
  server = await startTestServer({ forecasts });
});
beforeEach(() => {
  calls = [];
  air = (response) => response.json({ daily: DAILY });
  sea = (response) => response.json({ hourly: HOURLY });
  server.clock.advance(2 * HOUR);
});
after(() => Promise.all([server.stop(), upstream.close()]));

const weatherOf = (ref = 'gran-canaria') =>
  server.visitor.get(`/destinations/${idFor('destinations', ref)}/weather`);

test('five days come with a symbol, and a sea temperature where there is one', async () => {
  const { body } = await weatherOf();
  assert.deepEqual(
    body.map(({ symbol }) => symbol),
    ['sun', 'cloud', 'fog', 'rain', 'thunder'],
  );
  assert.deepEqual(
    body.map(({ sea_c }) => sea_c),
    [21, null, null, null, null],
  );
  assert.deepEqual([body[0].date, body[0].min_c, body[0].max_c], ['2027-07-01', 19, 27.4]);
  assert.deepEqual(calls, [
    {
      latitude: '27.76',
      longitude: '-15.58',
      timezone: 'Atlantic/Canary',
      forecast_days: '5',
      daily: 'temperature_2m_min,temperature_2m_max,weather_code',
    },
  ]);
});

test('a thousand travellers make one upstream call', async () => {
  for (const crowd of chunk(range(1000), 100)) {
    const answers = await Promise.all(crowd.map(() => weatherOf()));
    assert.ok(answers.every(({ body }) => body.length === 5));
  }
  assert.equal(calls.length, 1);
});

test('an outage, broken JSON or holes in the answer leave the last good copy', async () => {
  const good = (await weatherOf()).body;
  for (air of [
    (response) => response.sendStatus(503),
    (response) => response.type('json').send('{"daily": nan'),
    (response) => response.json({ daily: { ...DAILY, temperature_2m_max: [null, 1, 2, 3, 4] } }),
  ]) {
    server.clock.advance(2 * HOUR);
    assert.deepEqual((await weatherOf()).body, good);
    assert.deepEqual((await weatherOf()).body, good);
  }
  assert.equal(calls.length, 4);
});

test('a place with no sea still has a forecast', async () => {
  sea = (response) => response.status(400).json({ error: true });
  assert.deepEqual(
    (await weatherOf()).body.map(({ sea_c }) => sea_c),
    Array(5).fill(null),
  );
});

test('with no copy at all, an outage is an error and not an empty list', async () => {
  air = (response) => response.sendStatus(500);
  assert.equal((await weatherOf('crete')).body.error.code, 'no_forecast');
  assert.equal((await weatherOf('atlantis')).status, 404);
});
