import { PRODUCT_TYPES } from '@solferd/rules/booking.js';
import { useState } from 'react';

import { useWords } from '../../hooks/useWords';
import { Button } from '../Button';
import { Chips } from '../Chip';
import { TYPE_ICONS } from '../product/Labels';
import { SortSheet } from './WishSheets';

export function TypeChips({ wish, onChange }) {
  const { t } = useWords();
  const types = PRODUCT_TYPES.map((value) => ({
    value,
    label: t(`productTypes.${value}`),
    icon: TYPE_ICONS[value],
  }));
  return (
    <Chips
      label={t('explore.type')}
      options={[{ label: t('common.all') }, ...types]}
      value={wish.type}
      onChange={(type) => onChange({ type })}
    />
  );
}

export function SortButton({ wish, onChange }) {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  const order = t(`explore.sorts.${wish.sort}`);
  return (
    <>
      <Button
        compact
        variant="glass"
        icon="swap-vertical"
        label={order}
        aria-label={`${t('explore.sort')}: ${order}`}
        onPress={() => setOpen(true)}
      />
      {open && <SortSheet wish={wish} onChange={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}
