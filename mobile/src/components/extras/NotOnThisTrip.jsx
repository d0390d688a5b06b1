import { useWords } from '../../hooks/useWords';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';

/** Stands in for a screen that sells something on flights, when the trip has none to sell it on. */
export function NotOnThisTrip({ title, reason }) {
  const { t } = useWords();
  return (
    <Screen title={title}>
      <EmptyState icon="airplane-off" title={reason} message={t('trip.notIncluded')} />
    </Screen>
  );
}
