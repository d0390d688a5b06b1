import { watchAccounts } from './accounts/effects';
import { watchChat } from './chat/effects';
import { watchConnection } from './connection/effects';
import { watchGuidebook } from './guidebook/effects';
import { watchNotifications } from './notifications/effects';
import { watchQueue } from './queue/effects';
import { watchSettings } from './settings/effects';
import { watchTrip } from './trip/effects';

/** What happens by itself. Each takes the listener middleware's `startListening`. */
export const effects = [
  watchSettings,
  watchConnection,
  watchAccounts,
  watchTrip,
  watchQueue,
  watchChat,
  watchGuidebook,
  watchNotifications,
];
