import { EVENTS } from '@solferd/rules/events.js';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { notifications as phone } from '../src/device/notifications';
import { accountRemoved } from '../src/store/accounts/slice';
import { languageChosen } from '../src/store/settings/slice';
import { createTravellerSession } from './support/api';
import { renderApp, signIn } from './support/renderApp';

const watched = (permission) => ({
  ...phone,
  permission: async () => permission,
  askPermission: jest.fn(async () => 'refused'),
  show: jest.fn(),
  schedule: jest.fn(),
  onPush: jest.fn(phone.onPush),
});

async function renderWithTwoBookings(path) {
  const notifications = watched('granted');
  const [other, active] = [await createTravellerSession(), await createTravellerSession()];
  const app = await renderApp({ session: other, notifications, path });
  await signIn(app, active);
  return { ...app, notifications, other: other.account.id, active: active.account.id };
}

test('an alert shows once by socket and push, and not if it is switched off or signed out', async () => {
  const { notifications, realtime, active, other } = await renderWithTwoBookings('/profile');
  const alert = (id) => ({ id, topic: 'travel', path: '/flights' });
  const bySocket = (id) =>
    act(async () => realtime.emit(EVENTS.alert, { ...alert(id), texts: { en: { title: id } } }));
  const byPush = (id, account) =>
    act(async () => notifications.onPush.mock.lastCall[0]({ ...alert(id), title: id, account }));

  await bySocket('socket first');
  await byPush('socket first', active);
  await byPush('push first', active);
  await bySocket('push first');
  await byPush('other booking', other);
  await byPush('signed out', 'a former booking');
  await userEvent.press(screen.getByRole('switch', { name: /Travel changes/ }));
  await bySocket('switched off');

  expect(notifications.show.mock.calls.map(([{ title }]) => title)).toEqual([
    'socket first',
    'push first',
    'other booking',
  ]);
});

test('reminders cover every booking, and follow sign-outs, the language and their switch', async () => {
  const { notifications, store, active, other } = await renderWithTwoBookings('/profile');
  const scheduled = (field) =>
    new Set(notifications.schedule.mock.lastCall[0].map((reminder) => reminder[field]));
  expect(scheduled('account')).toEqual(new Set([active, other]));

  await act(async () => store.dispatch(accountRemoved(other)));
  expect(scheduled('account')).toEqual(new Set([active]));

  await act(async () => store.dispatch(languageChosen('nb')));
  expect(scheduled('title')).toContain('Frist for taxfree');

  await userEvent.press(screen.getByRole('switch', { name: /Påminnelser/ }));
  await waitFor(() => expect(notifications.schedule).toHaveBeenLastCalledWith([]));
});

test('permission is asked only from the offer, and a refusal leaves the countdown', async () => {
  const notifications = watched('askable');
  await renderApp({ session: await createTravellerSession(), notifications, path: '/trip' });
  expect(notifications.askPermission).not.toHaveBeenCalled();

  await userEvent.press(screen.getByRole('button', { name: 'Turn on notifications' }));
  await waitFor(() => expect(screen.queryByText('Not now')).toBeNull());
  expect(screen.getByText('Departure in')).toBeOnTheScreen();
  expect(notifications.schedule).toHaveBeenLastCalledWith([]);
});

test('a tap that starts the app opens its screen in its own booking', async () => {
  const { notifications, other, restart } = await renderWithTwoBookings();
  notifications.onTap = (open) => open({ account: other, path: '/plan' });

  const { store } = await restart();
  expect(await screen.findByRole('button', { name: 'Add to calendar' })).toBeOnTheScreen();
  expect(store.getState().accounts.activeId).toBe(other);
});

test('taps are handled only after the launch redirect', async () => {
  const homeTabs = [];
  function onTap() {
    homeTabs.push(screen.queryByRole('tab', { name: 'Explore', selected: true }));
  }

  await renderApp({ notifications: { ...phone, onTap } });

  await waitFor(() => expect(homeTabs).toHaveLength(1));
  expect(homeTabs[0]).toBeOnTheScreen();
});
