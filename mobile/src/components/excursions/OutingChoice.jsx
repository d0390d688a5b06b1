import { useWords } from '../../hooks/useWords';
import { Card } from '../Card';
import { Choice } from '../Choice';
import { Column } from '../Layout';
import { Section } from '../Section';
import { StepperRow } from '../StepperRow';
import { Text } from '../Text';

/** The date, and up to `maxParticipants` participants. There is no `outing` when every date is full. */
export function OutingChoice({ excursion, outing, maxParticipants, onChange }) {
  const { t, date, money } = useWords();
  return (
    <Section title={t('common.chooseDate')}>
      <Column role="radiogroup" aria-label={t('common.chooseDate')} gap="sm">
        {excursion.dates.map(({ places_left: count, ...day }) => (
          <Choice
            key={day.date}
            title={date(day.date, 'heading')}
            value={day.time}
            detail={t('excursions.meetAt', { place: day.meeting_place })}
            selected={day.date === outing?.date}
            disabled={count === 0}
            onPress={() => onChange({ date: day.date })}>
            <Text variant="label" color={count > 0 ? 'good' : 'bad'}>
              {count > 0 ? t('common.placesLeft', { count }) : t('excursions.full')}
            </Text>
          </Choice>
        ))}
      </Column>
      {outing && (
        <Card compact>
          <StepperRow
            label={t('excursions.participants')}
            detail={`${money(excursion.price)} ${t('excursions.each')}`}
            value={outing.participants}
            min={1}
            max={maxParticipants}
            onChange={(participants) => onChange({ participants })}
          />
        </Card>
      )}
    </Section>
  );
}
