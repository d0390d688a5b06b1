import notifee, { AlarmType, EventType } from '@notifee/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from '../../src/device/notifications';

const target = (id) => ({ id, account: 'booking', path: '/flights' });

/** A push as expo-notifications hands it over on this platform. */
const push = (data) => ({
  request: {
    content: { title: 'New gate', body: 'E9', data: Platform.OS === 'ios' ? null : data },
    trigger: { type: 'push', payload: Platform.OS === 'ios' ? data : undefined },
  },
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'askable'],
  [{ granted: false, canAskAgain: false }, 'refused'],
])('the permission %j is %s', async (answer, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(answer);
  expect(await notifications.permission()).toBe(permission);
});

test("the push address is the phone's raw token, and follows a new one", async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ data: 'first' });
  expect(await notifications.pushAddress()).toEqual({ token: 'first', platform: Platform.OS });
  Notifications.addPushTokenListener.mock.lastCall[0]({ data: 'second' });
  expect((await notifications.pushAddress()).token).toBe('second');
});

test('the first fifty reminders replace the old ones, as inexact alarms in the future', async () => {
  const now = Date.now();
  await notifications.schedule(
    Array.from({ length: 60 }, (_, at) => ({
      ...target(`r${at}`),
      title: 'Yoga',
      body: 'Soon',
      at: now + at * 60_000,
    })),
  );

  const { calls } = notifee.createTriggerNotification.mock;
  expect(notifee.cancelTriggerNotifications).toHaveBeenCalledTimes(1);
  expect(calls).toHaveLength(50);
  expect(calls.at(-1)[0].data).toEqual(target('r49'));
  expect(calls[0][1].timestamp).toBeGreaterThan(now);
  expect(AlarmType[calls[0][1].alarmManager.type]).toBe('SET_AND_ALLOW_WHILE_IDLE');
});

test("a message's text isn't read as markup", async () => {
  await notifications.show({ ...target('a'), title: 'Maja', body: 'B&B <b>' });
  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(
    Platform.OS === 'android' ? 'B&amp;B &lt;b>' : 'B&B <b>',
  );
});

test('a push to the open app is handed over instead of shown', async () => {
  const listener = jest.fn();
  notifications.onPush(listener);
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification(push(target('a')))).toMatchObject({ shouldShowBanner: false });
  expect(listener).toHaveBeenCalledWith({ ...target('a'), title: 'New gate', body: 'E9' });
});

test('a tap on a reminder that starts the app is reported once, and later taps too', async () => {
  const press = (id) => ({ type: EventType.PRESS, detail: { notification: { data: target(id) } } });
  await notifee.onBackgroundEvent.mock.lastCall[0](press('first'));
  notifee.getInitialNotification.mockResolvedValueOnce(press('first').detail);

  const listener = jest.fn();
  const stop = notifications.onTap(listener);
  await notifee.getInitialNotification.mock.results.at(-1).value;
  await notifee.onForegroundEvent.mock.lastCall[0](press('second'));
  stop();
  expect(listener.mock.calls).toEqual([[target('first')], [target('second')]]);
});

test('a tap on a push that starts the app is reported, and later taps too', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: push(target('cold')),
  });
  const listener = jest.fn();
  notifications.onTap(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({
    notification: push(target('warm')),
  });
  expect(listener.mock.calls).toEqual([[target('cold')], [target('warm')]]);
});
