import { EVENTS } from '@solferd/rules/events.js';
import { latestRevision } from '@solferd/rules/lists.js';

import { selectAccount } from '../accounts/slice';
import { frameOf } from '../connection/slice';
import { refreshRequested, selectPocket } from '../pocket';
import { languageChosen } from '../settings/slice';
import { refreshTrip, refreshTripAndWeather } from './thunks';

const BURST = 150;

export function watchTrip(listen) {
  listen({
    actionCreator: refreshRequested,
    async effect({ meta: { account } }, { dispatch, getState }) {
      if (selectAccount(getState(), account)?.role !== 'traveller') return;
      await dispatch(refreshTripAndWeather(account));
    },
  });

  listen({
    actionCreator: frameOf(EVENTS.tripChanged),
    async effect(
      { payload, meta: { account } },
      { dispatch, getState, cancelActiveListeners, delay },
    ) {
      // Changes come in bursts, and one fetch covers them all.
      cancelActiveListeners();
      await delay(BURST);
      const { trip, lists } = selectPocket(getState(), account) ?? {};
      const known = trip?.data && latestRevision(trip.data, lists.answers);
      if (known !== payload.revision) await dispatch(refreshTrip(account));
    },
  });

  listen({
    actionCreator: languageChosen,
    effect(_action, { dispatch, getState }) {
      for (const { id, role } of getState().accounts.all) {
        if (role === 'traveller') dispatch(refreshTrip(id));
      }
    },
  });
}
