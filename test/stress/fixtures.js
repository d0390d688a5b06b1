import { range } from 'es-toolkit';

import { makeResort } from '../support/chat.js';
import { GOODS, makeExcursion } from '../support/extras.js';
import { makeProduct } from '../support/products.js';
import { startTestServer } from '../support/server.js';
import { createRetryingClient } from './retryingClient.js';

const OPERATIONS_PER_OFFER = 500;
const DEPARTURE_IN_DAYS = 90;
// The clock advances by more than a day per 10,000 operations.
const GUEST_NIGHTS = 60;
const RECENT_BUYER_COUNT = 10;

const createMany = (count, createOne) => Promise.all(range(count).map(createOne));

/** Stock is scarce, to force contention. Odd offers run out of places first, even ones of rooms. */
const createOffer = async (server, booking, index) => ({
  product: await makeProduct(server, {
    inDays: DEPARTURE_IN_DAYS,
    places: 24,
    doubles: index % 2 === 1 ? 24 : 10,
  }),
  excursion: await makeExcursion(server, booking, { days: [2, 4], capacity: 8 }),
});

/**
 * Creates the initial catalogue and accounts: `buyers` have not departed yet, `guests` are
 * mid-trip, and `guides` work at the guests' two destinations.
 */
export async function createFixtures(harness, operationCount) {
  const server = await startTestServer({ database: harness.database });
  const createActor = ({ token, account, booking }) => ({
    id: account.id,
    booking,
    client: createRetryingClient(harness, token),
  });

  try {
    const booking = await server.makeBooking({ departs_in_min: DEPARTURE_IN_DAYS * 24 * 60 });
    const buyerOptions = { same_flights_as: booking.booking_number, outstanding: 1_000_000 };
    const resorts = await createMany(2, () => makeResort(server));
    await server.import('tax-free', GOODS);

    return {
      visitor: createRetryingClient(harness),
      operator: createRetryingClient(harness, server.operator.token),
      offers: await createMany(Math.ceil(operationCount / OPERATIONS_PER_OFFER), (index) =>
        createOffer(server, booking, index),
      ),
      buyers: await createMany(4, () => server.traveller(buyerOptions).then(createActor)),
      guests: await createMany(12, (index) =>
        resorts[index % 2].traveller({ nights: GUEST_NIGHTS }).then(createActor),
      ),
      guides: await createMany(4, (index) => resorts[index % 2].guide().then(createActor)),
      abandonedApprovalUrls: [],
    };
  } finally {
    await server.stop();
  }
}

/** Concurrent operations all compete for the same departure and excursion. */
export const getCurrentOffer = ({ fixtures, operationIndex }) =>
  fixtures.offers[Math.floor(operationIndex / OPERATIONS_PER_OFFER)];

/** Prefers recent buyers, so that operations overlap on the same booking. */
export const pickBuyer = ({ fixtures: { buyers }, random }) =>
  random.pickone(random.bool({ likelihood: 85 }) ? buyers.slice(-RECENT_BUYER_COUNT) : buyers);
