import { useNextOuting } from '../../hooks/useNextOuting';
import { useWords } from '../../hooks/useWords';
import { TripTile } from '../trip/TripTile';

export function ExcursionsTile() {
  const { t, date, facts } = useWords();
  const next = useNextOuting();
  return (
    <TripTile
      icon="sail-boat"
      tone="good"
      title={t('excursions.title')}
      fact={next ? facts(next.name, date(next.date, 'short')) : t('excursions.invitation')}
      href="/excursions"
    />
  );
}
