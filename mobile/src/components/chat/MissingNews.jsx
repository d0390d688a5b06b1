import { useOnline } from '../../hooks/useOnline';
import { useWords } from '../../hooks/useWords';
import { Button } from '../Button';
import { Notice } from '../Notice';

/** Tells that newer messages could not be fetched. Offline, the banner does. */
export function MissingNews({ onRetry }) {
  const { t } = useWords();
  if (!useOnline()) return null;
  return (
    <Notice tone="warning" message={t('chat.stale')}>
      <Button compact variant="secondary" label={t('common.retry')} onPress={() => onRetry()} />
    </Notice>
  );
}
