import { isAnyOf } from '@reduxjs/toolkit';
import { ALERT_TOPICS } from '@solferd/rules/topics.js';

import { isFinal, problemOf } from '../../api/client';
import { pushRequests } from '../../api/push';
import { i18n } from '../../i18n';
import { accountAdded, accountRemoved } from '../accounts/slice';
import { call } from '../call';
import { foregroundChanged, onlineChanged, selectOnline } from '../connection/slice';
import { restored } from '../persistence';
import { starToggled } from '../plan/slice';
import { languageChosen, selectLanguage } from '../settings/slice';
import { tripReceived } from '../trip/slice';
import { refreshTrip } from '../trip/thunks';
import { remindersOf } from './reminders';
import { permissionRead, selectPermission, selectWanted, topicSwitched } from './slice';

const RETRY_AFTER = 30_000;

/** Makes each run of `work` wait for the last, so that an older state never lands on a newer. */
function inTurn(work) {
  let last = Promise.resolve();
  return (store) => (last = last.catch(() => {}).then(() => work(store)));
}

// The permission can be changed in the phone's settings while the app is away.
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
    selectWanted(state, 'reminders') ? remindersOf(state, Date.now()) : [],
  );
}

async function registerPhone({ dispatch, getState, extra: { notifications } }) {
  const state = getState();
  if (selectPermission(state) !== 'granted' || !selectOnline(state)) return;
  for (const { id, role } of state.accounts.all) {
    const topics = ALERT_TOPICS[role].filter((topic) => selectWanted(state, topic));
    await dispatch(
      call(pushRequests.register({ ...(await notifications.pushAddress()), topics }), id),
    );
  }
}

export function watchNotifications(listen) {
  const schedule = inTurn(scheduleReminders);
  const register = inTurn(registerPhone);
  const preferences = [permissionRead, topicSwitched, languageChosen];

  listen({
    predicate: (action) =>
      restored.match(action) || (foregroundChanged.match(action) && action.payload),
    effect: readPermission,
  });
  listen({ actionCreator: permissionRead, effect: refreshOtherTrips });
  listen({
    matcher: isAnyOf(...preferences, tripReceived, starToggled, accountRemoved),
    effect: (_action, store) => schedule(store),
  });
  listen({
    matcher: isAnyOf(...preferences, accountAdded, accountRemoved, onlineChanged),
    async effect(_action, store) {
      store.cancelActiveListeners();
      const failed = () => register(store).catch((error) => !isFinal(problemOf(error)));
      while (await failed()) await store.delay(RETRY_AFTER);
    },
  });
  listen({
    actionCreator: accountRemoved,
    effect: (_action, { extra }) => extra.notifications.clearShown(),
  });
}
