import { useFocusEffect } from '@react-navigation/native';
import { router } from 'expo-router';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { purchaseBegun, refusalSeen, selectAwaitsResult } from '../store/payment/slice';

/**
 * The way to Payment for one purpose. `buy` takes:
 *
 * - `order`: the purpose's fields of `POST /payments`
 * - `title`, `lines` (`{ label, amount }`) and `total`: what Payment shows
 * - `subtitle`, `photoUrl` and `totalLabel`, all optional: more for Payment to show
 * - `options` (`{ kind, amount }`), where less than the total may be paid
 * - `done`: the `message` after paying, and the `href` that its button opens
 *
 * If the server refuses the purchase, Payment closes, open screens fetch anew, and `refusal` is
 * the problem. Once it is paid, `purchasePaid` reaches the pocket with what `buy` was given.
 */
export function usePurchase(purpose) {
  const dispatch = useDispatch();
  const activeId = useSelector((state) => state.accounts.activeId);
  const refusal = useSelector((state) => state.purchase.refusal);
  const awaitsResult = useSelector(selectAwaitsResult);

  useFocusEffect(useCallback(() => () => dispatch(refusalSeen()), [dispatch]));

  function buy({ order, ...purchase }) {
    // An earlier payment with an unknown result must be finished or cancelled first.
    if (awaitsResult) {
      router.push('/payment?blocking=true');
      return;
    }
    const options = [{ kind: 'full', amount: purchase.total }];
    const account = purchase.checkout ? null : activeId;
    dispatch(purchaseBegun({ options, ...purchase, account, order: { purpose, ...order } }));
    router.push('/payment');
  }

  return { buy, awaitsResult, refusal: refusal?.purpose === purpose ? refusal : null };
}
