import { AskGuideState } from '../../components/chat/AskGuideState';
import { LegCard } from '../../components/flights/LegCard';
import { Screen } from '../../components/Screen';
import { StaleNotice } from '../../components/trip/StaleNotice';
import { useCurrentLeg } from '../../hooks/useCurrentLeg';
import { useTrip } from '../../hooks/usePocket';
import { useTripRefresh } from '../../hooks/useTripRefresh';
import { useWords } from '../../hooks/useWords';

export default function FlightsScreen() {
  const { t } = useWords();
  const { legs } = useTrip();
  // Once the outbound flight has landed, the return comes first.
  const topLeg = useCurrentLeg(legs);
  const otherLegs = legs.filter((leg) => leg !== topLeg);

  return (
    <Screen
      title={t('flights.title')}
      subtitle={topLeg && t('flights.localTimes')}
      offline={t('flights.offline')}
      onRefresh={useTripRefresh()}>
      <StaleNotice />
      {topLeg ? (
        <LegCard leg={topLeg} />
      ) : (
        <AskGuideState
          icon="airplane-off"
          title={t('flights.none')}
          message={t('trip.notIncluded')}
        />
      )}
      {otherLegs.map((leg) => (
        <LegCard key={leg.id} leg={leg} />
      ))}
    </Screen>
  );
}
