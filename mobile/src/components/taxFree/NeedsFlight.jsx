import { useTrip } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { NotOnThisTrip } from '../extras/NotOnThisTrip';

export function NeedsFlight({ children }) {
  const { t } = useWords();
  if (useTrip().legs.length > 0) return children;
  return <NotOnThisTrip title={t('taxFree.title')} reason={t('flights.none')} />;
}
