import { combineReducers, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { createClient } from '../api/client';
import { accountsSlice } from './accounts/slice';
import { draftSlice } from './booking/slice';
import { connectionSlice } from './connection/slice';
import { effects } from './effects';
import { notificationsSlice } from './notifications/slice';
import { purchaseSlice } from './payment/slice';
import { createPersistence, restored } from './persistence';
import { pocketsReducer } from './pockets';
import { remote } from './remote';
import { settingsSlice } from './settings/slice';
import { shortlistSlice } from './shortlist/slice';
import { createVault } from './vault';

const reducer = combineReducers({
  settings: settingsSlice.reducer,
  accounts: accountsSlice.reducer,
  draft: draftSlice.reducer,
  purchase: purchaseSlice.reducer,
  shortlist: shortlistSlice.reducer,
  notifications: notificationsSlice.reducer,
  pockets: pocketsReducer,
  connection: connectionSlice.reducer,
  remote: remote.reducer,
});

/**
 * Thunks and effects get, as their extra argument, the handed-in parts together with `send` (the
 * API client), `vault`, `persistence`, and `link`, the active account's socket while there is one.
 */
export function createStore(parts) {
  const extra = { ...parts, send: createClient(parts.apiUrl), vault: createVault(parts.secrets) };
  const listener = createListenerMiddleware({ extra });

  const store = configureStore({
    reducer: (state, action) =>
      reducer(restored.match(action) ? { ...state, ...action.payload } : state, action),
    // The two checks walk the whole state at each action, which a long thread makes slow.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: extra }, immutableCheck: false, serializableCheck: false })
        .prepend(listener.middleware)
        .concat(remote.middleware),
  });

  extra.persistence = createPersistence(store);
  for (const watch of effects) watch(listener.startListening);
  return store;
}
