import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { purchaseClosed, selectAwaitsResult } from '../store/payment/slice';

/** Reopens Payment at start if the app was closed before it learnt a payment's result. */
export function useUnfinishedPayment() {
  const store = useStore();
  useEffect(() => {
    if (selectAwaitsResult(store.getState())) router.navigate('/payment');
    else if (store.getState().purchase.paid) store.dispatch(purchaseClosed());
  }, [store]);
}
