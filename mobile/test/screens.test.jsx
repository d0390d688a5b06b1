import { randomUUID } from 'node:crypto';

import { CATEGORIES } from '@solferd/rules/taxFree.js';
import { fireEvent, screen } from '@testing-library/react-native';

import { api, createSessionApi, createTravellerSession, getGuideSession } from './support/api';
import { openPath, renderApp } from './support/renderApp';
import { routes } from './support/routes';

const QUESTION = `Is the pool heated? ${randomUUID()}`;
const TIP = `Go early. ${randomUUID()}`;

const sessions = {};
const fixtures = {};

async function getFirstItem(client, path) {
  return (await client.get(path)).data.items[0];
}

async function seedUpcomingTrip() {
  sessions.upcoming = await createTravellerSession({ outstanding: 1_000_000 });
  const client = createSessionApi(sessions.upcoming);
  fixtures.trip = (await client.get('/trip')).data;
  fixtures.excursion = await getFirstItem(client, '/excursions');
  const { items } = (await client.get('/tax-free/products')).data;
  fixtures.taxFreeProduct = items.find(({ category }) => category === CATEGORIES[0]);
  const order = {
    purpose: 'taxfree',
    leg_id: fixtures.trip.legs[0].id,
    lines: [{ product_id: fixtures.taxFreeProduct.id, qty: 1 }],
    amount: fixtures.taxFreeProduct.price,
    card: JSON.parse(process.env.TEST_CARD),
  };
  await client.post('/payments', order, { headers: { 'Idempotency-Key': randomUUID() } });
}

async function seedCurrentTrip() {
  sessions.travelling = await createTravellerSession({ departs_in_min: -3000 });
  const client = createSessionApi(sessions.travelling);
  const message = { client_id: randomUUID(), text: QUESTION };
  fixtures.thread = (await client.post('/thread/messages', message)).data.thread;
  await client.post('/tips', { category: 'beach', text: TIP, author_label: 'Ingrid' });
}

beforeAll(async () => {
  await Promise.all([seedUpcomingTrip(), seedCurrentTrip()]);
  sessions.guide = getGuideSession();
  fixtures.product = await getFirstItem(api, '/search');
  fixtures.tip = await getFirstItem(api, `/destinations/${fixtures.trip.destination.id}/tips`);
});

async function pressButton(name) {
  const [button] = await screen.findAllByRole('button', { name });
  fireEvent.press(button);
}

// By route file: the `session` and `path` to start with, any further `navigate` steps, and a
// `text` that the screen must show.
const SCREENS = {
  '+not-found': () => ({ path: '/no-such-screen', text: fixtures.product.name }),
  'sign-in': () => ({ path: '/sign-in', text: 'Booking number' }),
  'staff-sign-in': () => ({ path: '/staff-sign-in', text: 'Staff e-mail' }),
  'product/[id]': () => ({ path: `/product/${fixtures.product.id}`, text: fixtures.product.name }),
  'book/[id]': () => ({ path: `/book/${fixtures.product.id}`, text: 'When do you want to go?' }),
  'tips/[id]': () => ({ path: `/tips/${fixtures.trip.destination.id}`, text: fixtures.tip.text }),
  payment: () => ({
    session: sessions.upcoming,
    path: '/payments',
    navigate: () => pressButton('Pay now'),
    text: 'Card number',
  }),
  '(tabs)/index': () => ({ session: sessions.travelling, path: '/', text: 'Enjoy your holiday' }),
  '(tabs)/explore': () => ({ path: '/explore', text: fixtures.product.name }),
  '(tabs)/trip': () => describeTripScreen('/trip', 'Departure in'),
  '(tabs)/profile': () => describeTripScreen('/profile', fixtures.trip.booking.booking_number),
  '(tabs)/(traveller)/ask': () => ({ session: sessions.travelling, path: '/ask', text: QUESTION }),
  '(tabs)/(staff)/inbox': () => describeStaffScreen('/inbox', QUESTION),
  '(tabs)/(staff)/review': () => describeStaffScreen('/review', TIP),
  '(staff)/notice': () => describeStaffScreen('/notice', /Send to [1-9]/),
  '(staff)/thread/[id]': () => describeStaffScreen(`/thread/${fixtures.thread.id}`, QUESTION),
  '(traveller)/flights': () => describeTripScreen('/flights', 'SF 613'),
  '(traveller)/weather': () => describeTripScreen('/weather', /Forecast from \d/),
  '(traveller)/hotel': () => describeTripScreen('/hotel', fixtures.trip.hotel.description),
  '(traveller)/lists': () => describeTripScreen('/lists', 'Check the travel insurance'),
  '(traveller)/guide': () => describeTripScreen('/guide', /Download \(\d/),
  '(traveller)/plan': () => describeTripScreen('/plan', 'Tax-free closes'),
  '(traveller)/payments': () => describeTripScreen('/payments', /10\s000\skr/),
  '(traveller)/seats': () => describeTripScreen('/seats', 'Extra legroom'),
  '(traveller)/excursions/index': () => describeTripScreen('/excursions', fixtures.excursion.name),
  '(traveller)/excursions/[id]': () =>
    describeTripScreen(`/excursions/${fixtures.excursion.id}`, fixtures.excursion.description),
  '(traveller)/tax-free/index': () => describeTripScreen('/tax-free', fixtures.taxFreeProduct.name),
  '(traveller)/tax-free/orders': () =>
    describeTripScreen('/tax-free/orders', fixtures.taxFreeProduct.name),
  '(traveller)/tax-free/cart': () => ({
    ...describeTripScreen('/tax-free', fixtures.taxFreeProduct.name),
    async navigate() {
      await pressButton(new RegExp(fixtures.taxFreeProduct.name));
      await openPath('/tax-free/cart');
    },
  }),
};

function describeTripScreen(path, text) {
  return { session: sessions.upcoming, path, text };
}

function describeStaffScreen(path, text) {
  return { session: sessions.guide, path, text };
}

test('every route in app/ has an entry in SCREENS', () => {
  const routeNames = routes
    .keys()
    .map((file) => file.replace(/^\.\/|\.jsx?$/g, ''))
    .filter((name) => !name.endsWith('_layout'));
  expect(Object.keys(SCREENS).sort()).toEqual(routeNames.sort());
});

test.each(Object.keys(SCREENS))('%s renders its content', async (routeName) => {
  const { session, path, navigate, text } = SCREENS[routeName]();

  await renderApp({ session, path });
  await navigate?.();

  const [element] = await screen.findAllByText(text, { exact: false });
  expect(element).toBeOnTheScreen();
});
