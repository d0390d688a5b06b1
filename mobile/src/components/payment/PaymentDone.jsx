import { useDispatch, useSelector } from 'react-redux';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useWords } from '../../hooks/useWords';
import { purchaseClosed } from '../../store/payment/slice';
import { selectPocket } from '../../store/pocket';
import { startOverAt } from '../../utils/navigation';
import { Button } from '../Button';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { FactRow } from '../FactRow';
import { Screen } from '../Screen';
import { useEffect } from 'react';

export function PaymentDone({ paid: { account, amount, checkout, title, done } }) {
  const { t, money } = useWords();
  const dispatch = useDispatch();
  const number = useSelector(
    (state) => selectPocket(state, account)?.trip.data?.booking.booking_number,
  );
  const finish = () => startOverAt(done.href);

  useHardwareBack(finish);
  useEffect(() => () => dispatch(purchaseClosed()), [dispatch]);

  return (
    <Screen
      title={t('payment.title')}
      subtitle={title}
      onBack={finish}
      footer={<Button label={t(checkout ? 'payment.toMyTrip' : 'common.done')} onPress={finish} />}>
      <EmptyState
        icon="check-bold"
        tone="good"
        title={t(checkout ? 'payment.booked' : 'payment.thanks')}
        message={done.message}
      />
      <Card variant="cream">
        {number && <FactRow label={t('signIn.bookingNumber')} value={number} variant="section" />}
        <FactRow label={t('payment.paid')} value={money(amount)} />
      </Card>
    </Screen>
  );
}
