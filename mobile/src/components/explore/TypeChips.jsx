import { PRODUCT_TYPES } from '@solferd/rules/booking.js';

import { useWords } from '../../hooks/useWords';
import { Chips } from '../Chip';

export function TypeChips({ wish, onChange }) {
  const { t } = useWords();
  const types = PRODUCT_TYPES.map((value) => ({
    value,
    label: t(`productTypes.${value}`),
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
