import { HOME_ZONE, offsetAt } from '@solferd/rules/zones.js';

import { useNow } from '../../hooks/useNow';
import { useTrip } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { Card } from '../Card';
import { IconTile } from '../Icon';
import { Column, Row } from '../Layout';
import { Section } from '../Section';
import { Text } from '../Text';

const FACTS = [
  { name: 'emergency_number', icon: 'phone-alert-outline', tone: 'bad' },
  { name: 'currency', icon: 'cash-multiple', tone: 'good' },
  { name: 'time', icon: 'clock-outline', tone: 'navy' },
  { name: 'plugs', icon: 'power-plug-outline', tone: 'orange' },
  { name: 'roaming', icon: 'cellphone-wireless', tone: 'navy' },
];

/** On the day of departure, and from then on as it is now, since summer time can change it. */
function useTimeDifference() {
  const { t, duration } = useWords();
  const { booking, destination, zones } = useTrip();
  const when = Math.max(useNow(), Date.parse(booking.departure_at));
  const ahead = offsetAt(zones[destination.time_zone], when) - offsetAt(zones[HOME_ZONE], when);
  if (ahead === 0) return t('guidebook.sameTime');
  return t(ahead > 0 ? 'guidebook.ahead' : 'guidebook.behind', { time: duration(Math.abs(ahead)) });
}

export function PracticalFacts({ practical }) {
  const { t } = useWords();
  const values = { ...practical, time: useTimeDifference() };
  return (
    <Card gap="lg">
      <Section overline={t('guidebook.practical')} title={t('guidebook.goodToKnow')} />
      {FACTS.filter(({ name }) => values[name]).map(({ name, icon, tone }) => (
        <Row key={name} accessible align="flex-start">
          <IconTile name={icon} tone={tone} />
          <Column grow gap="none">
            <Text variant="small" color="muted">
              {t(`guidebook.fact.${name}`)}
            </Text>
            <Text selectable variant="strong">
              {values[name]}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
