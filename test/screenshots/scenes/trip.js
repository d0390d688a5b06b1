import { reportFlight } from '../../support/holiday.js';
import { breakDown, DAY_IN_MINUTES, openTile, shows, signedIn, stall } from '../steps.js';

const NO_FLIGHTS = { out_flight: null, home_flight: null };

async function delayHome(server, booking) {
  const now = server.clock.now();
  const latest_dep = new Date(now.getTime() + (4 * DAY_IN_MINUTES + 95) * 60_000).toISOString();
  const updated_at = now.toISOString();
  await server.import('flight-status', [
    { flight: booking.out_flight, status: 'landed', terminal: '1', gate: 'D4', updated_at },
    {
      flight: booking.home_flight,
      status: 'delayed',
      latest_dep,
      terminal: 'B',
      gate: 'C21',
      updated_at,
    },
  ]);
}

async function midTrip({ app, server }) {
  const booking = await server.makeBooking({ departs_in_min: -3 * DAY_IN_MINUTES });
  await delayHome(server, booking);
  await app.signIn(booking);
}

async function weather(stage) {
  await signedIn(stage);
  await openTile(stage.app, 'weather.title');
}

export const scenes = {
  trip: (stage) =>
    signedIn(stage, { departs_in_min: 72 * DAY_IN_MINUTES + 125, outstanding: 1_000_000 }),
  'trip-travelling': midTrip,
  'trip-completed': (stage) => signedIn(stage, { departs_in_min: -20 * DAY_IN_MINUTES }),
  'trip-cancelled': (stage) => signedIn(stage, { cancelled: true }),

  async 'trip-hotel-only-offline'(stage) {
    await signedIn(stage, { type: 'hotel', destination: 'crete', ...NO_FLIGHTS });
    await stage.app.goOffline();
    await shows(stage.app, 'common.offline');
  },

  async 'trip-flight-cancelled'(stage) {
    const booking = await signedIn(stage);
    await reportFlight(stage.server, booking.out_flight, { status: 'cancelled' });
    await shows(stage.app, 'trip.greeting.flightCancelled');
  },

  async 'trip-loading'(stage) {
    await stall(stage, '/trip');
    await stage.app.submitSignIn(await stage.server.makeBooking());
    await stage.app.role('progressbar').waitFor();
  },

  async 'trip-error'(stage) {
    await breakDown(stage, '/trip');
    await stage.app.submitSignIn(await stage.server.makeBooking());
    await shows(stage.app, 'common.notLoaded');
  },

  async 'trip-stale'(stage) {
    await signedIn(stage);
    await breakDown(stage, '/trip');
    await stage.app.open('/trip');
    await shows(stage.app, 'trip.stale');
  },

  async flights(stage) {
    await midTrip(stage);
    await openTile(stage.app, 'flights.title');
    await shows(stage.app, 'flights.number');
  },

  async 'flights-offline'(stage) {
    await signedIn(stage);
    await stage.app.goOffline();
    await openTile(stage.app, 'flights.title');
    await shows(stage.app, 'flights.offline');
  },

  async 'flights-empty'(stage) {
    await signedIn(stage, { type: 'hotel', ...NO_FLIGHTS });
    await stage.app.open('/flights');
    await shows(stage.app, 'flights.none');
  },

  async hotel(stage) {
    await signedIn(stage);
    await openTile(stage.app, 'hotel.title');
    await shows(stage.app, 'hotel.yourStay');
  },

  async 'hotel-empty'(stage) {
    await signedIn(stage, { type: 'flight', hotel: null });
    await stage.app.open('/hotel');
    await shows(stage.app, 'hotel.none');
  },

  async weather(stage) {
    await weather(stage);
    await shows(stage.app, 'weather.credit');
  },

  async 'weather-offline'(stage) {
    await scenes.weather(stage);
    await stage.app.goOffline();
    await shows(stage.app, 'weather.offline');
  },

  async 'weather-loading'(stage) {
    await stall(stage, '/destinations/*/weather');
    await weather(stage);
    await stage.app.role('progressbar').waitFor();
  },

  async 'weather-error'(stage) {
    await breakDown(stage, '/destinations/*/weather');
    await weather(stage);
    await shows(stage.app, 'common.notLoaded');
  },
};
