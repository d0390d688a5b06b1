import { FAMILY, seatPurchase } from '../../support/extras.js';
import {
  createLoadingScenes,
  openTile,
  pressButton,
  retryLoading,
  signInToNewBooking,
  waitForText,
} from '../steps.js';

/** Opens the seat map of a new booking whose flight is about a third full. Returns its client. */
async function openSeatMap({ app, server }, bookingOptions) {
  const traveller = await server.traveller(bookingOptions);
  const { booking, trip } = traveller;
  const { seats } = (await traveller.get(`/legs/${trip.legs[0].id}/seats`)).body;
  const soldSeats = seats.filter((_, index) => index % 17 < 3 || index % 23 > 19);
  await server.import(
    'sold-seats',
    soldSeats.map(({ code }) => ({ flight: booking.out_flight, code })),
  );
  await app.signIn(booking);
  await openTile(app, 'seats.tile');
  return traveller;
}

export const sequences = [
  {
    ...createLoadingScenes('seats', '/legs/*/seats', (stage) =>
      openSeatMap(stage, { travellers: FAMILY.slice(0, 3) }),
    ),

    async seats({ app }) {
      await retryLoading(app);
      await app.role('checkbox', /^2A,/).click();
    },
  },
  {
    async 'seats-wide'(stage) {
      await openSeatMap(stage, { travellers: FAMILY, seat_layout: 'wide' });
      await pressButton(stage.app, 'seats.together');
      await waitForText(stage.app, 'seats.count', { count: 3 });
      await stage.app.page.getByLabel(/^42J,/).waitFor();
    },
  },
  {
    async 'seats-offline'(stage) {
      const { app } = stage;
      const { pay, trip } = await openSeatMap(stage);
      await pay(seatPurchase(trip, ['2A']));
      await waitForText(app, 'seats.looks.bought');
      await app.goOffline();
      await waitForText(app, 'seats.offline');
    },
  },
  {
    async 'seats-closed'(stage) {
      await openSeatMap(stage, { departs_in_min: 600, home_flight: null });
      await waitForText(stage.app, 'seats.looks.taken');
    },
  },
  {
    async 'seats-empty'(stage) {
      await signInToNewBooking(stage, { seat_layout: null });
      await stage.app.open('/seats');
      await waitForText(stage.app, 'seats.none');
    },
  },
];
