import { openURL } from 'expo-linking';
import { router } from 'expo-router';

import { useTrip } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { Card } from '../Card';
import { LinkRow } from '../LinkRow';
import { MOMENT_LOOKS } from './looks';

export function OnTheGround() {
  const { t, date } = useWords();
  const { transfers, destination } = useTrip();
  const number = destination.emergency_number;

  return (
    <Card gap="lg">
      <LinkRow
        icon="calendar-clock-outline"
        title={t('plan.title')}
        detail={t('plan.summary')}
        onPress={() => router.push('/plan')}
      />
      {transfers.map((transfer) => (
        <LinkRow
          key={transfer.id}
          {...MOMENT_LOOKS.transfer}
          title={t(`plan.transfer.${transfer.direction}`)}
          detail={`${t('common.dateTime', { date: date(transfer.date, 'shortHeading'), time: transfer.time })}\n${transfer.place}`}
        />
      ))}
      {number && (
        <LinkRow
          icon="phone-alert-outline"
          tone="bad"
          title={t('plan.emergency', { number })}
          detail={t('plan.emergencyDetail', { country: destination.country })}
          onPress={() => openURL(`tel:${number.replace(/\s/g, '')}`)}
        />
      )}
    </Card>
  );
}
