import { useFocusEffect } from '@react-navigation/native';
import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { PaymentDone } from '../../components/payment/PaymentDone';
import { PaymentForm } from '../../components/payment/PaymentForm';
import { PaymentWait } from '../../components/payment/PaymentWait';
import { accountChosen } from '../../store/accounts/slice';
import { selectAwaitsResult } from '../../store/payment/slice';
import { goBack } from '../../utils/navigation';

export default function PaymentScreen() {
  const dispatch = useDispatch();
  const current = useSelector((state) => state.purchase.current);
  const paid = useSelector((state) => state.purchase.paid);
  const awaitsResult = useSelector(selectAwaitsResult);
  // The user asked to pay for something else, so this purchase must not get a card form again.
  const isBlocking = Boolean(useLocalSearchParams().blocking);
  const isClosed = !current || (isBlocking && !awaitsResult && !paid);

  useFocusEffect(
    useCallback(() => {
      if (isClosed) goBack();
      else if (current?.account) dispatch(accountChosen(current.account));
    }, [current, dispatch, isClosed]),
  );

  if (paid) return <PaymentDone paid={paid} />;
  if (isClosed) return null;
  return isBlocking ? (
    <PaymentWait purchase={current} isBlocking />
  ) : (
    <PaymentForm purchase={current} />
  );
}
