import { isAnyOf } from '@reduxjs/toolkit';

import { i18n } from '../../i18n';
import { createSerialQueue } from '../../utils/serialQueue';
import { accountRemoved } from '../accounts/slice';
import { foregroundChanged } from '../connection/slice';
import { restored } from '../persistence';
import { starToggled } from '../plan/slice';
import { languageChosen, selectLanguage } from '../settings/slice';
import { tripReceived } from '../trip/slice';
import { refreshTrip } from '../trip/thunks';
import { buildReminders } from './reminders';
import { permissionRead, selectWanted, topicSwitched } from './slice';

// The permission can be changed in the system settings while the app is in the background.
async function readPermission(_action, { dispatch, getState, extra: { notifications } }) {
  await notifications.nameChannel(
    i18n.t('notifications.channel', { lng: selectLanguage(getState()) }),
  );
  dispatch(permissionRead(await notifications.permission()));
}

// Only the active booking has a socket, but the reminders of the others must follow too.
function refreshOtherTrips(_action, { dispatch, getState }) {
  if (!selectWanted(getState(), 'reminders')) return;
  const { all, activeId } = getState().accounts;
  for (const { id, role } of all) {
    if (role === 'traveller' && id !== activeId) dispatch(refreshTrip(id));
  }
}

function scheduleReminders({ getState, extra: { notifications } }) {
  const state = getState();
  return notifications.schedule(
    selectWanted(state, 'reminders') ? buildReminders(state, Date.now()) : [],
  );
}

export function watchNotifications(listen) {
  // Serial, so that an older schedule never replaces a newer one.
  const enqueue = createSerialQueue();

  listen({
    predicate: (action) =>
      restored.match(action) || (foregroundChanged.match(action) && action.payload),
    effect: readPermission,
  });
  listen({ actionCreator: permissionRead, effect: refreshOtherTrips });
  listen({
    matcher: isAnyOf(
      permissionRead,
      topicSwitched,
      languageChosen,
      tripReceived,
      starToggled,
      accountRemoved,
    ),
    effect: (_action, listenerApi) => enqueue(() => scheduleReminders(listenerApi)),
  });
  listen({
    actionCreator: accountRemoved,
    effect: (_action, { extra }) => extra.notifications.clearShown(),
  });
}
