import { UNREACHABLE } from '../../api/client';
import { useOnline } from '../../hooks/useOnline';
import { usePocket } from '../../hooks/usePocket';
import { useTask } from '../../hooks/useTask';
import { useTripRefresh } from '../../hooks/useTripRefresh';
import { useWords } from '../../hooks/useWords';
import { ErrorState } from '../EmptyState';
import { Screen } from '../Screen';
import { TripSkeleton } from './TripSkeleton';

/** Replaces a traveller's screens until the account's first `GET /trip` has succeeded. */
export function TripPlaceholder() {
  const { t } = useWords();
  const online = useOnline();
  const problem = usePocket((pocket) => pocket.trip.problem);
  const retry = useTask(useTripRefresh());

  if (online && !problem) {
    return (
      <Screen navy flush title={t('tabs.trip')}>
        <TripSkeleton />
      </Screen>
    );
  }
  return (
    <Screen title={t('tabs.trip')}>
      <ErrorState
        problem={problem ?? { code: UNREACHABLE }}
        busy={retry.busy}
        onRetry={retry.run}
      />
    </Screen>
  );
}
