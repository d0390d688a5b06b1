import { DAY, HOUR, MINUTE } from '@solferd/rules/dates.js';

import { plannedHoliday, reportFlight } from '../../support/holiday.js';
import { openTile, pressButton, waitForText } from '../steps.js';

/** The flight leaves at 06:00 UTC in `daysAhead` days, which suits the holiday's pickups. */
async function signInToHoliday({ app, server }, daysAhead, options) {
  const departs_in_min = (daysAhead * DAY + 6 * HOUR - (Date.now() % DAY)) / MINUTE;
  const booking = await plannedHoliday(server, { departs_in_min, ...options });
  await app.signIn(booking);
  return booking;
}

async function openPlan({ app }) {
  await openTile(app, 'plan.title');
  await waitForText(app, 'plan.addToCalendar');
}

export const sequences = [
  {
    'plan-on-my-trip': (stage) => signInToHoliday(stage, 50, { outstanding: 1_000_000 }),
    plan: openPlan,
  },
  {
    async 'trip-return-cancelled'(stage) {
      const booking = await signInToHoliday(stage, -2);
      await reportFlight(stage.server, booking.home_flight, { status: 'cancelled' });
      await waitForText(stage.app, 'trip.greeting.flightCancelled');
    },

    async 'hotel-starred-offline'({ app }) {
      await app.goOffline();
      await openTile(app, 'hotel.title');
      await app.role('checkbox').click();
      await waitForText(app, 'common.offline');
    },

    async 'plan-travelling-offline'({ app }) {
      await pressButton(app, 'common.back');
      await openPlan({ app });
      await waitForText(app, 'flights.offline');
    },
  },
];
