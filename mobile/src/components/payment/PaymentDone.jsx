import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useWords } from '../../hooks/useWords';
import { purchaseClosed } from '../../store/payment/slice';
import { selectPocket } from '../../store/pocket';
import { radii } from '../../theme';
import { startOverAt } from '../../utils/navigation';
import { Button } from '../Button';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { FactRow } from '../FactRow';
import { Picture } from '../Picture';
import { Screen } from '../Screen';

export function PaymentDone({ paid: { account, amount, checkout, title, done } }) {
  const { t, money } = useWords();
  const dispatch = useDispatch();
  const trip = useSelector((state) => selectPocket(state, account)?.trip.data);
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
        {trip && (
          <FactRow
            label={t('signIn.bookingNumber')}
            value={trip.booking.booking_number}
            variant={checkout && 'section'}
          />
        )}
        <FactRow label={t('payment.paid')} value={money(amount)} />
      </Card>
      {checkout && trip?.destination.photo_url && (
        <Picture url={trip.destination.photo_url} style={styles.picture} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 3 / 2, borderRadius: radii.xl },
});
