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
  const more = dates.length - DATES_SHOWN;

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
          {more > 0 && <Pill label={t('excursions.moreDates', { count: more })} />}
        </Row>
      )}
      <Divider />
      <Row>
        <Text grow variant="small" color="muted">
          <Text variant="heading" color="orangeText">
            {money(excursion.price)}
          </Text>{' '}
          {t('excursions.each')}
        </Text>
        <Icon name="chevron-right" color="muted" />
      </Row>
    </ExcursionCard>
  );
}
