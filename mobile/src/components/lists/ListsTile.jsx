import { LISTS } from '@solferd/rules/lists.js';

import { usePocket } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { selectItems, tally } from '../../store/lists/slice';
import { TripTile } from '../trip/TripTile';

function describeProgress(items, t) {
  if (items.length === 0) return t('lists.start');
  if (items.every(({ done }) => done)) return t('lists.ready');
  return LISTS.flatMap((list) => {
    const counts = tally(items.filter((item) => item.list === list));
    return counts.total > 0 ? t(`lists.progress.${list}`, counts) : [];
  }).join('\n');
}

export function ListsTile() {
  const { t } = useWords();
  const items = usePocket(selectItems);
  return (
    <TripTile
      icon="clipboard-check-outline"
      title={t('lists.name.check')}
      fact={describeProgress(items, t)}
      href="/lists"
    />
  );
}
