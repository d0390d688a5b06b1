import { watchAccounts } from './accounts/effects';
import { watchChat } from './chat/effects';
import { watchDeviceState } from './connection/deviceState';
import { watchSocket } from './connection/socket';
import { watchGuidebook } from './guidebook/effects';
import { watchNotifications } from './notifications/effects';
import { watchPushRegistration } from './notifications/pushRegistration';
import { watchQueue } from './queue/effects';
import { watchSettings } from './settings/effects';
import { watchTrip } from './trip/effects';

/** What happens by itself. Each takes the listener middleware's `startListening`. */
export const effects = [
  watchSettings,
  watchDeviceState,
  watchSocket,
  watchAccounts,
  watchTrip,
  watchQueue,
  watchChat,
  watchGuidebook,
  watchNotifications,
  watchPushRegistration,
];
