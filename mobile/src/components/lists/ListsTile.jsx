import { shallowEqual } from 'react-redux';

import { usePocket } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { selectItems, tally } from '../../store/lists/slice';
import { TripTile } from '../trip/TripTile';

export function ListsTile() {
  const { t } = useWords();
  const { done, total } = usePocket((pocket) => tally(selectItems(pocket)), shallowEqual);
  const progress = done === total ? t('lists.ready') : t('lists.progress.both', { done, total });
  return (
    <TripTile
      icon="clipboard-check-outline"
      tone="navy"
      title={t('lists.name.check')}
      fact={total > 0 ? progress : t('lists.start')}
      href="/lists"
    />
  );
}
