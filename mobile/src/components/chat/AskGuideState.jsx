import { useWords } from '../../hooks/useWords';
import { startOverAt } from '../../utils/navigation';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

/** An `EmptyState` whose button opens Ask a Guide. */
export function AskGuideState(props) {
  const { t } = useWords();
  return (
    <EmptyState {...props}>
      <Button
        variant="secondary"
        icon="chat-outline"
        label={t('tabs.ask')}
        onPress={() => startOverAt('/ask')}
      />
    </EmptyState>
  );
}
