import { useWords } from '../../hooks/useWords';
import { Screen } from '../Screen';
import { AskGuideState } from '../chat/AskGuideState';

/** Replaces the seat or tax-free screen when the booking has no eligible flight. */
export function NotOnThisTrip({ title, reason }) {
  const { t } = useWords();
  return (
    <Screen title={title}>
      <AskGuideState icon="airplane-off" title={reason} message={t('trip.notIncluded')} />
    </Screen>
  );
}
