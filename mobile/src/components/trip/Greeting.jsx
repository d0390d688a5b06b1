import { daysBetween } from '@solferd/rules/dates.js';

import { useTrip } from '../../hooks/usePocket';
import { useTravellerToday } from '../../hooks/useTripToday';
import { useWords } from '../../hooks/useWords';
import { Column } from '../Layout';
import { Text } from '../Text';

function TripDay() {
  const { t } = useWords();
  const { start_date, end_date } = useTrip().booking;
  const total = daysBetween(start_date, end_date) + 1;
  const elapsedDays = daysBetween(start_date, useTravellerToday());
  // Around midnight, Norway's date can lie just outside the trip's dates.
  const day = Math.min(Math.max(elapsedDays + 1, 1), total);
  return (
    <Text variant="overline" color="gold">
      {t('trip.day', { day, total })}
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
