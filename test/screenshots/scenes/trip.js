import { MINUTE } from '@solferd/rules/dates.js';

import { reportFlight } from '../../support/holiday.js';
import {
  createLinkScene,
  createLoadingScenes,
  createOfflineScene,
  DAY_IN_MINUTES,
  failRequests,
  openTile,
  retryLoading,
  signInToNewBooking,
  waitForText,
} from '../steps.js';

const HOTEL_ONLY = { type: 'hotel', destination: 'crete', out_flight: null, home_flight: null };

async function openUpcomingTrip({ app, server }) {
  const departs_in_min = 72 * DAY_IN_MINUTES + 125;
  await app.submitSignIn(await server.makeBooking({ departs_in_min, outstanding: 1_000_000 }));
}

async function openWeather(stage) {
  await signInToNewBooking(stage);
  await openTile(stage.app, 'weather.title');
}

export const sequences = [
  {
    ...createLoadingScenes('trip', '/trip', openUpcomingTrip),

    async trip({ app }) {
      await retryLoading(app);
      await app.text('°').first().waitFor();
    },

    async hotel({ app }) {
      await openTile(app, 'hotel.title');
      await waitForText(app, 'hotel.yourStay');
    },

    async 'trip-stale'(stage) {
      await failRequests(stage, '/trip');
      await stage.app.open('/trip');
      await waitForText(stage.app, 'trip.stale');
    },
  },
  {
    async 'trip-travelling'({ app, server }) {
      const booking = await server.makeBooking({ departs_in_min: -3 * DAY_IN_MINUTES });
      await reportFlight(server, booking.out_flight, {
        status: 'landed',
        terminal: '1',
        gate: 'D4',
      });
      await reportFlight(server, booking.home_flight, {
        status: 'delayed',
        latest_dep: new Date(Date.now() + (4 * DAY_IN_MINUTES + 95) * MINUTE).toISOString(),
        gate: 'C21',
      });
      await app.signIn(booking);
    },

    async flights({ app }) {
      await openTile(app, 'flights.title');
      await waitForText(app, 'flights.number');
    },

    'flights-offline': createOfflineScene('flights.offline'),
  },
  {
    ...createLoadingScenes('weather', '/destinations/*/weather', openWeather),

    async weather({ app }) {
      await retryLoading(app);
      await waitForText(app, 'weather.credit');
    },

    'weather-offline': createOfflineScene('weather.offline'),
  },
  {
    async 'trip-flight-cancelled'(stage) {
      const booking = await signInToNewBooking(stage, { type: 'flight', hotel: null });
      await reportFlight(stage.server, booking.out_flight, { status: 'cancelled' });
      await waitForText(stage.app, 'trip.greeting.flightCancelled');
    },

    'hotel-empty': createLinkScene('/hotel', 'hotel.none'),
  },
  {
    async 'trip-hotel-only-offline'(stage) {
      await signInToNewBooking(stage, HOTEL_ONLY);
      await stage.app.goOffline();
      await waitForText(stage.app, 'common.offline');
    },

    'flights-empty': createLinkScene('/flights', 'flights.none'),
  },
  {
    'trip-cancelled': (stage) => signInToNewBooking(stage, { cancelled: true }),
    'plan-empty': createLinkScene('/plan', 'plan.none'),
  },
  {
    'trip-completed': (stage) =>
      signInToNewBooking(stage, { departs_in_min: -20 * DAY_IN_MINUTES }),
  },
];
