import { router } from 'expo-router';

import { useWords } from '../../hooks/useWords';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

export function ShopInvitation({ icon, title }) {
  const { t } = useWords();
  return (
    <EmptyState icon={icon} title={title} message={t('taxFree.howItWorks')}>
      <Button
        variant="secondary"
        label={t('taxFree.browse')}
        onPress={() => router.dismissTo('/tax-free')}
      />
    </EmptyState>
  );
}
