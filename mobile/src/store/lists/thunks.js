import { skipsChanges } from '@solferd/rules/lists.js';

import { listRequests } from '../../api/lists';
import { call } from '../call';
import { forAccount, selectPocket } from '../pocket';
import { refreshTrip } from '../trip/thunks';
import { editAnswered } from './slice';

export const sendListEdit =
  ({ client_id, data: { edit } }, account) =>
  async (dispatch, getState) => {
    const request = listRequests.edit({ client_id, ...edit });
    const { data: answer } = await dispatch(call(request, account));
    if (answer?.id !== edit.id) throw new Error('Something other than our server answered');

    const { trip, lists } = selectPocket(getState(), account) ?? {};
    dispatch(forAccount(account, editAnswered(answer)));
    if (trip?.data && skipsChanges(trip.data, lists.answers, answer))
      dispatch(refreshTrip(account));
  };
