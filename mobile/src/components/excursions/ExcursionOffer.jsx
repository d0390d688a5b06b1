import { router } from 'expo-router';

import { useWords } from '../../hooks/useWords';
import { Icon } from '../Icon';
import { Divider, Row } from '../Layout';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { ExcursionCard } from './ExcursionCard';

const DATES_SHOWN = 3;

export function ExcursionOffer({ excursion }) {
  const { t, date, money } = useWords();
  const dates = excursion.dates.filter((day) => day.places_left > 0);
  const full = dates.length === 0;
  const hiddenDateCount = dates.length - DATES_SHOWN;

  return (
    <ExcursionCard
      excursion={excursion}
      pill={full && { tone: 'bad', label: t('excursions.full') }}
      onPress={() => router.navigate(`/excursions/${excursion.id}`)}>
      {!full && (
        <Row wrap gap="sm">
          {dates.slice(0, DATES_SHOWN).map((day) => (
            <Pill key={day.date} label={date(day.date, 'shortHeading')} />
          ))}
          {hiddenDateCount > 0 && (
            <Pill label={t('excursions.moreDates', { count: hiddenDateCount })} />
          )}
        </Row>
      )}
      <Divider />
      <Row>
        <Row grow wrap gap="sm" align="baseline">
          <Text variant="section" color="navy">
            {money(excursion.price)}
          </Text>
          <Text variant="small" color="muted">
            {t('excursions.each')}
          </Text>
        </Row>
        <Icon name="chevron-right" color="muted" />
      </Row>
    </ExcursionCard>
  );
}
