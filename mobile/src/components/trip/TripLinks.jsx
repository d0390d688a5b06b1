import { router } from 'expo-router';

import { usePlan } from '../../hooks/usePlan';
import { useWords } from '../../hooks/useWords';
import { Card } from '../Card';
import { LinkRow } from '../LinkRow';
import { MOMENT_LOOKS } from '../plan/looks';
import { Section } from '../Section';
import { TipsLink } from '../tips/TipsLink';
import { EmergencyCall } from './EmergencyCall';

function TransferRow({ transfer }) {
  const { t, date, facts } = useWords();
  const pickupDate = date(transfer.date, 'shortHeading');
  const pickupTime = transfer.time
    ? t('common.dateTime', { date: pickupDate, time: transfer.time })
    : facts(pickupDate, t('plan.untimed.transfer', { context: transfer.direction }));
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
  const transfers = usePlan().entries.filter(({ kind }) => kind === 'transfer');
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
