import { useDispatch } from 'react-redux';

import { tipRequests } from '../api/tips';
import { call } from '../store/call';
import { outdated } from '../store/remote';
import { useAccount } from './useAccount';
import { useTask } from './useTask';

/** A task whose `run(request)` changes a tip, and then has every list of tips read anew. */
export function useTipChange(onDone) {
  const dispatch = useDispatch();
  const account = useAccount();
  const { own, toReview, published } = tipRequests;
  return useTask(async (request) => {
    await dispatch(call(request, account.id));
    dispatch(outdated(own(), toReview(), published(account.destination_id)));
    onDone();
  });
}
