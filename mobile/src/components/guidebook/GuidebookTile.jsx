import { usePocket } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { TripTile } from '../trip/TripTile';

function stateOf({ guidebook: { download, progress } }) {
  if (progress) return 'downloading';
  return download ? 'saved' : 'takeAlong';
}

export function GuidebookTile() {
  const { t } = useWords();
  const state = usePocket(stateOf);
  return (
    <TripTile
      icon="book-open-page-variant-outline"
      tone="orange"
      title={t('guidebook.tile')}
      fact={t(`guidebook.${state}`)}
      href="/guide"
    />
  );
}
