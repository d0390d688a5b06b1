import { useOnline } from '../../hooks/useOnline';
import { usePocket } from '../../hooks/usePocket';
import { useTask } from '../../hooks/useTask';
import { useTripRefresh } from '../../hooks/useTripRefresh';
import { useWords } from '../../hooks/useWords';
import { Button } from '../Button';
import { Notice } from '../Notice';

/** Tells that the stored copy of the pocket's `part` could not be renewed. Offline, the banner does. */
export function StaleNotice({ part = 'trip' }) {
  const { t } = useWords();
  const online = useOnline();
  const failed = usePocket((pocket) => Boolean(pocket[part].problem));
  const retry = useTask(useTripRefresh());
  if (!online || !failed) return null;
  return (
    <Notice tone="warning" message={t('trip.stale')}>
      <Button
        compact
        variant="secondary"
        label={t('common.retry')}
        busy={retry.busy}
        onPress={retry.run}
      />
    </Notice>
  );
}
