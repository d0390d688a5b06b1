// notifee shows and schedules; expo-notifications has the permission, the token and pushes.
// A notification is `{ id, title, body, account, path }`, and a reminder also has `at`.
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { colors } from '../theme';

// The server's pushes and app.config.js name the same channel.
const CHANNEL = 'alerts';
const MAX_TRIGGERS = 50;
// notifee refuses a time that has passed when it reads it.
const MARGIN = 1000;
// An exact alarm needs a permission that the stores keep for clocks and calendars.
const ALARM = { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE };
const UNSHOWN = {
  shouldShowBanner: false,
  shouldShowList: false,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

// notifee reads Android's texts as HTML.
const plain = (text) =>
  Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;

const forNotifee = ({ id, title, body, account, path }) => ({
  id,
  title: plain(title),
  body: plain(body),
  data: { id, account, path },
  ios: { sound: 'default' },
  android: {
    channelId: CHANNEL,
    smallIcon: 'notification_icon',
    color: colors.orange,
    pressAction: { id: 'default' },
    style: { type: AndroidStyle.BIGTEXT, text: plain(body) },
  },
});

// On iOS a push's own fields stay in its raw payload.
const dataOf = ({ request }) => ({ ...request.trigger?.payload, ...request.content.data });

function permissionOf({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'refused';
}

let openTap;
let earlyTap;
let lastTapId;

// A tap that starts the app comes before the app listens, and may be reported twice.
function tapped(data) {
  if (!data?.path || data.id === lastTapId) return;
  lastTapId = data.id;
  if (openTap) openTap(data);
  else earlyTap = data;
}

function pushTapped(response) {
  if (!response) return;
  Notifications.clearLastNotificationResponse();
  tapped(dataOf(response.notification));
}

async function onNotifeeEvent({ type, detail }) {
  if (type === EventType.PRESS) tapped(detail.notification.data);
}

notifee.onBackgroundEvent(onNotifeeEvent);
notifee.onForegroundEvent(onNotifeeEvent);
Notifications.addNotificationResponseReceivedListener(pushTapped);

// After one failure, as offline, expo-notifications gives a token only to this listener.
let announcedToken;
Notifications.addPushTokenListener(({ data }) => (announcedToken = data));

export const notifications = {
  /** 'granted', 'askable', or 'refused' where only the phone's settings can change it. */
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  askPermission: async () => permissionOf(await Notifications.requestPermissionsAsync()),
  openSettings: () => Linking.openSettings(),

  /** Android shows nothing, not even the question about permission, until there is a channel. */
  nameChannel: (name) =>
    notifee.createChannel({
      id: CHANNEL,
      name,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    }),

  pushAddress: async () => ({
    token: announcedToken ?? (await Notifications.getDevicePushTokenAsync()).data,
    platform: Platform.OS,
  }),

  show: (notification) => notifee.displayNotification(forNotifee(notification)),

  /** Replaces all reminders. They come soonest first, since only so many fit. */
  async schedule(reminders) {
    await notifee.cancelTriggerNotifications();
    for (const reminder of reminders.slice(0, MAX_TRIGGERS)) {
      await notifee.createTriggerNotification(forNotifee(reminder), {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(reminder.at, Date.now() + MARGIN),
        alarmManager: ALARM,
      });
    }
  },

  clearShown: () => Notifications.dismissAllNotificationsAsync(),

  /** Pushes that come while the app is open go to `listener`, and aren't shown by the phone. */
  onPush(listener) {
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const { title, body } = notification.request.content;
        listener({ ...dataOf(notification), title, body });
        return UNSHOWN;
      },
    });
    return () => Notifications.setNotificationHandler(null);
  },

  /** `listener` gets the `{ account, path }` of each tap, and of the one that started the app. */
  onTap(listener) {
    openTap = listener;
    if (earlyTap) listener(earlyTap);
    earlyTap = undefined;
    pushTapped(Notifications.getLastNotificationResponse());
    notifee.getInitialNotification().then((initial) => tapped(initial?.notification?.data));
    return () => (openTap = undefined);
  },
};
