import { daysBetween } from '@solferd/rules/dates.js';

import { useTrip } from '../../hooks/usePocket';
import { useDestinationToday } from '../../hooks/useTripToday';
import { useWords } from '../../hooks/useWords';
import { Column } from '../Layout';
import { Text } from '../Text';

function TripDay() {
  const { t } = useWords();
  const { start_date, end_date } = useTrip().booking;
  // A night flight can depart on the day before `start_date`.
  const day = Math.max(1, daysBetween(start_date, useDestinationToday()) + 1);
  return (
    <Text variant="overline" color="gold">
      {t('trip.day', { day, total: daysBetween(start_date, end_date) + 1 })}
    </Text>
  );
}

/** Replaces the countdown for `status` 'travelling', 'completed', 'cancelled' or 'flightCancelled'. */
export function Greeting({ status }) {
  const { t } = useWords();
  const travelling = status === 'travelling';
  return (
    <Column gap="xs">
      {travelling && <TripDay />}
      <Text variant="section" color={travelling ? 'onNavy' : 'gold'}>
        {t(`trip.greeting.${status}`)}
      </Text>
      {!travelling && <Text color="mutedOnNavy">{t(`trip.afterword.${status}`)}</Text>}
    </Column>
  );
}
