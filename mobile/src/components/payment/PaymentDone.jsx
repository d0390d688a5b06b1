import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useWords } from '../../hooks/useWords';
import { purchaseClosed } from '../../store/payment/slice';
import { selectPocket } from '../../store/pocket';
import { spacing } from '../../theme';
import { startOverAt } from '../../utils/navigation';
import { Button } from '../Button';
import { Card } from '../Card';
import { FactRow } from '../FactRow';
import { IconTile } from '../Icon';
import { Column } from '../Layout';
import { Picture } from '../Picture';
import { Screen } from '../Screen';
import { Text } from '../Text';

const ICON_SIZE = 56;

// iOS's back swipe would return to the form of the purchase that was just paid.
const SCREEN_OPTIONS = { gestureEnabled: false };

export function PaymentDone({ paid: { account, amount, checkout, title, done } }) {
  const { t, money } = useWords();
  const dispatch = useDispatch();
  const isShortScreen = useIsShortScreen();
  const trip = useSelector((state) => selectPocket(state, account)?.trip.data);
  const photoUrl = trip?.destination.photo_url;
  const heading = t(checkout ? 'payment.booked' : 'payment.thanks');
  const closePayment = () => startOverAt(done.href);

  useHardwareBack(closePayment);
  useAnnouncement(heading);
  useEffect(() => () => dispatch(purchaseClosed()), [dispatch]);

  return (
    <Screen
      title={t('payment.title')}
      subtitle={title}
      onBack={closePayment}
      footer={
        <Button label={t(checkout ? 'payment.toMyTrip' : 'common.done')} onPress={closePayment} />
      }>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <Card flush>
        {photoUrl && <Picture url={photoUrl} style={{ aspectRatio: isShortScreen ? 3 : 3 / 2 }} />}
        <Column
          align="center"
          gap="sm"
          aria-live="polite"
          style={[styles.confirmation, photoUrl && styles.overlapping]}>
          <IconTile name="check-bold" tone="good" size={ICON_SIZE} />
          <Text variant="section" align="center" role="heading" aria-level={2}>
            {heading}
          </Text>
          <Text color="muted" align="center">
            {done.message}
          </Text>
        </Column>
      </Card>
      <Card variant="cream" gap="sm">
        {trip && (
          <FactRow
            label={t('signIn.bookingNumber')}
            value={trip.booking.booking_number}
            variant={checkout ? 'heading' : 'strong'}
          />
        )}
        <FactRow label={t('payment.paid')} value={money(amount)} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  confirmation: { padding: spacing.lg },
  overlapping: { marginTop: -spacing.lg - ICON_SIZE / 2 },
});
