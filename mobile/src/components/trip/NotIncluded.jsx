import { router } from 'expo-router';

import { useWords } from '../../hooks/useWords';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

/** The empty state of a screen whose subject is not part of the booking. */
export function NotIncluded({ icon, title }) {
  const { t } = useWords();
  return (
    <EmptyState icon={icon} title={title} message={t('trip.notIncluded')}>
      <Button
        variant="secondary"
        icon="chat-outline"
        label={t('tabs.ask')}
        onPress={() => router.dismissTo('/ask')}
      />
    </EmptyState>
  );
}
