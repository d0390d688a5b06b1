import { useWords } from '../../hooks/useWords';
import { startOverAt } from '../../utils/navigation';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

export function NoExcursions({ icon, title }) {
  const { t } = useWords();
  return (
    <EmptyState icon={icon} title={title} message={t('excursions.askGuide')}>
      <Button
        variant="secondary"
        icon="chat-outline"
        label={t('tabs.ask')}
        onPress={() => startOverAt('/ask')}
      />
    </EmptyState>
  );
}
