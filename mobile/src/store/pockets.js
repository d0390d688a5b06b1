import { combineReducers } from '@reduxjs/toolkit';

import { accountAdded, accountRemoved } from './accounts/slice';
import { messagePagesSlice, threadsSlice } from './chat/slice';
import { guidebookSlice } from './guidebook/slice';
import { listsSlice } from './lists/slice';
import { starsSlice } from './plan/slice';
import { copiesDropped } from './pocket';
import { queueSlice } from './queue/slice';
import { seatPicksSlice } from './seats/slice';
import { cartSlice } from './taxFree/slice';
import { tripSlice, weatherSlice } from './trip/slice';

const pocketReducer = combineReducers({
  trip: tripSlice.reducer,
  weather: weatherSlice.reducer,
  threads: threadsSlice.reducer,
  messagePages: messagePagesSlice.reducer,
  lists: listsSlice.reducer,
  guidebook: guidebookSlice.reducer,
  cart: cartSlice.reducer,
  seatPicks: seatPicksSlice.reducer,
  stars: starsSlice.reducer,
  queue: queueSlice.reducer,
});

export const EMPTY_POCKET = pocketReducer(undefined, { type: 'pocket/made' });

/** An action reaches only the pocket that it names, and none once that account has signed out. */
export function pocketsReducer(pockets = {}, action) {
  if (accountAdded.match(action)) return { [action.payload.id]: EMPTY_POCKET, ...pockets };
  if (accountRemoved.match(action)) {
    return Object.fromEntries(Object.entries(pockets).filter(([id]) => id !== action.payload));
  }

  const id = action.meta?.account;
  if (!pockets[id]) return pockets;
  const pocket = copiesDropped.match(action)
    ? { ...EMPTY_POCKET, queue: pockets[id].queue }
    : pocketReducer(pockets[id], action);
  return pocket === pockets[id] ? pockets : { ...pockets, [id]: pocket };
}
