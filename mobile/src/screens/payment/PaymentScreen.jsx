import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { PaymentDone } from '../../components/payment/PaymentDone';
import { PaymentForm } from '../../components/payment/PaymentForm';
import { accountChosen } from '../../store/accounts/slice';
import { goBack } from '../../utils/navigation';

export default function PaymentScreen() {
  const dispatch = useDispatch();
  const current = useSelector((state) => state.purchase.current);
  const paid = useSelector((state) => state.purchase.paid);

  useFocusEffect(
    useCallback(() => {
      if (!current) goBack();
      else if (current.account) dispatch(accountChosen(current.account));
    }, [current, dispatch]),
  );

  if (paid) return <PaymentDone paid={paid} />;
  return current && <PaymentForm purchase={current} />;
}
