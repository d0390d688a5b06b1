import { useState } from 'react';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useWords } from '../../hooks/useWords';
import { IconButton } from '../Button';
import { Column, Row } from '../Layout';
import { NavyPanel } from '../NavyPanel';
import { Text } from '../Text';
import { SortSheet } from './WishSheets';

/** The top of Explore during a search: low, so that results show above the keyboard. */
export function SearchTop({ wish, onChange, onBack }) {
  const { t } = useWords();
  const [sorting, setSorting] = useState(false);
  useHardwareBack(onBack);

  return (
    <NavyPanel compact>
      <Row>
        <IconButton
          icon="arrow-left"
          variant="glass"
          label={t('explore.leaveSearch')}
          onPress={onBack}
        />
        <Column grow gap="none">
          <Text variant="heading" color="onNavy" role="heading" aria-level={1}>
            {wish.topic?.name ?? t('explore.search')}
          </Text>
          <Text variant="small" color="mutedOnNavy">
            {t('explore.sortedBy', { order: t(`explore.sorts.${wish.sort}`) })}
          </Text>
        </Column>
        <IconButton
          icon="swap-vertical"
          variant="glass"
          label={t('explore.sort')}
          onPress={() => setSorting(true)}
        />
      </Row>
      {sorting && <SortSheet wish={wish} onChange={onChange} onClose={() => setSorting(false)} />}
    </NavyPanel>
  );
}
