import { usePocket } from '../../hooks/usePocket';
import { useTask } from '../../hooks/useTask';
import { useTripRefresh } from '../../hooks/useTripRefresh';
import { useWords } from '../../hooks/useWords';
import { RetryNotice } from '../RetryNotice';

/** Shown when the last refresh of the stored `part` ('trip' or 'weather') failed. */
export function StaleNotice({ part = 'trip', style }) {
  const { t } = useWords();
  const failed = usePocket((pocket) => Boolean(pocket[part].problem));
  const retry = useTask(useTripRefresh());
  return (
    failed && (
      <RetryNotice message={t('trip.stale')} busy={retry.busy} onRetry={retry.run} style={style} />
    )
  );
}
