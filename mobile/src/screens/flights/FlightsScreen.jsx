import { EmptyState } from '../../components/EmptyState';
import { LegCard } from '../../components/flights/LegCard';
import { Screen } from '../../components/Screen';
import { StaleNotice } from '../../components/trip/StaleNotice';
import { useTrip } from '../../hooks/usePocket';
import { useTripRefresh } from '../../hooks/useTripRefresh';
import { useWords } from '../../hooks/useWords';

export default function FlightsScreen() {
  const { t } = useWords();
  const { legs } = useTrip();
  return (
    <Screen
      title={t('flights.title')}
      subtitle={t('flights.localTimes')}
      offline={t('flights.offline')}
      onRefresh={useTripRefresh()}>
      <StaleNotice />
      {legs.map((leg) => (
        <LegCard key={leg.id} leg={leg} />
      ))}
      {legs.length === 0 && (
        <EmptyState icon="airplane-off" title={t('flights.none')} message={t('trip.notIncluded')} />
      )}
    </Screen>
  );
}
