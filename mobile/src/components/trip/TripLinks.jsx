import { router } from 'expo-router';

import { useTrip } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { Card } from '../Card';
import { LinkRow } from '../LinkRow';
import { MOMENT_LOOKS } from '../plan/looks';
import { Section } from '../Section';
import { TipsLink } from '../tips/TipsLink';
import { EmergencyCall } from './EmergencyCall';

function TransferRow({ transfer }) {
  const { t, date } = useWords();
  const pickupTime = t('common.dateTime', {
    date: date(transfer.date, 'shortHeading'),
    time: transfer.time,
  });
  return (
    <LinkRow
      {...MOMENT_LOOKS.transfer}
      title={t(`plan.transfer.${transfer.direction}`)}
      detail={`${pickupTime}\n${transfer.place}`}
    />
  );
}

export function TripLinks() {
  const { t } = useWords();
  const { transfers } = useTrip();
  return (
    <Section title={t('trip.whileAway')}>
      <Card gap="lg">
        <LinkRow
          icon="calendar-clock-outline"
          title={t('plan.title')}
          detail={t('plan.summary')}
          onPress={() => router.navigate('/plan')}
        />
        {transfers.map((transfer) => (
          <TransferRow key={transfer.id} transfer={transfer} />
        ))}
        <TipsLink />
        <EmergencyCall />
      </Card>
    </Section>
  );
}
