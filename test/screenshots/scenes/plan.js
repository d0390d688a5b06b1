import { DAY, HOUR, MINUTE } from '@solferd/rules/dates.js';

import { plannedHoliday, reportFlight } from '../../support/holiday.js';
import { openTile, shows, signedIn } from '../steps.js';

/** Leaves at 06:00 UTC so many days from now, which suits the holiday's pickups. */
async function holiday({ app, server }, days, options) {
  const departs_in_min = (days * DAY + 6 * HOUR - (Date.now() % DAY)) / MINUTE;
  const booking = await plannedHoliday(server, { departs_in_min, ...options });
  await app.signIn(booking);
  return booking;
}

async function openPlan(app) {
  await openTile(app, 'plan.title');
  await shows(app, 'plan.addToCalendar');
}

export const scenes = {
  'plan-on-my-trip': (stage) => holiday(stage, 5),

  async plan(stage) {
    await holiday(stage, 50, { outstanding: 1_000_000 });
    await openPlan(stage.app);
  },

  async 'hotel-starred-offline'(stage) {
    const { app, server } = stage;
    const booking = await holiday(stage, -2);
    await reportFlight(server, booking.home_flight, { status: 'cancelled' });
    await shows(app, 'flights.status.cancelled');
    await app.goOffline();
    await openTile(app, 'hotel.title');
    await app.role('checkbox').click();
    await shows(app, 'common.offline');
  },

  async 'plan-travelling-offline'(stage) {
    const { app } = stage;
    await scenes['hotel-starred-offline'](stage);
    await app.button(app.t('common.back')).click();
    await openPlan(app);
    await shows(app, 'flights.offline');
  },

  async 'plan-empty'(stage) {
    await signedIn(stage, { cancelled: true });
    await stage.app.open('/plan');
    await shows(stage.app, 'plan.none');
  },
};
