import { MAX_PARTY } from '@solferd/rules/limits.js';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { extrasRequests } from '../../api/extras';
import { Card } from '../../components/Card';
import { AskGuideState } from '../../components/chat/AskGuideState';
import { ExcursionBar } from '../../components/excursions/ExcursionBar';
import { ExcursionCard } from '../../components/excursions/ExcursionCard';
import { OutingChoice } from '../../components/excursions/OutingChoice';
import { FactRow } from '../../components/FactRow';
import { Loaded } from '../../components/Loaded';
import { Notice, ProblemNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useCancellationFact } from '../../hooks/useCancellationFact';
import { useTrip } from '../../hooks/usePocket';
import { usePurchase } from '../../hooks/usePurchase';
import { useRemote } from '../../hooks/useRemote';
import { useWords } from '../../hooks/useWords';

/** Returns the bookable outing closest to `selection`, given the places left on each date. */
function resolveOuting(dates, selection, partySize) {
  const openDates = dates.filter((day) => day.places_left > 0);
  const day =
    openDates.find(({ date }) => date === selection.date) ??
    openDates.find(({ places_left }) => places_left >= partySize) ??
    openDates[0];
  if (!day) return {};
  const maxParticipants = Math.min(partySize, day.places_left, MAX_PARTY);
  return {
    maxParticipants,
    outing: {
      ...day,
      participants: Math.min(selection.participants ?? maxParticipants, maxParticipants),
    },
  };
}

export default function ExcursionScreen() {
  const words = useWords();
  const { t, date } = words;
  const { id } = useLocalSearchParams();
  const { travellers, destination, excursion_bookings } = useTrip();
  const { buy, refusal } = usePurchase('excursion');
  const query = useRemote(extrasRequests.excursions());
  const [selection, setSelection] = useState({});

  const excursion = query.currentData?.items.find((item) => item.id === id);
  const { outing, maxParticipants } = resolveOuting(
    excursion?.dates ?? [],
    selection,
    travellers.length,
  );
  const cancellationFact = useCancellationFact(outing);
  const earlier = excursion_bookings.find(
    (booked) => booked.excursion_id === id && booked.status === 'confirmed',
  );

  return (
    <Screen
      title={t('excursions.one')}
      subtitle={destination.name}
      offline={t('excursions.offline')}
      footer={
        (outing || refusal) && (
          <>
            <ProblemNotice problem={refusal} />
            {outing && <ExcursionBar excursion={excursion} outing={outing} onBuy={buy} />}
          </>
        )
      }>
      <Loaded query={query} skeleton={<Skeleton cards={1} picture={168} lines={6} />}>
        {() =>
          excursion ? (
            <>
              <ExcursionCard excursion={excursion}>
                <Text color="muted">{excursion.description}</Text>
              </ExcursionCard>
              {earlier && (
                <Notice
                  tone="good"
                  message={t('excursions.already', { date: date(earlier.date, 'dayMonth') })}
                />
              )}
              <OutingChoice
                excursion={excursion}
                outing={outing}
                maxParticipants={maxParticipants}
                onChange={(change) => setSelection({ ...selection, ...change })}
              />
              {outing && (
                <Card compact>
                  <FactRow stacked {...cancellationFact} />
                </Card>
              )}
            </>
          ) : (
            <AskGuideState
              icon="calendar-remove-outline"
              title={t('excursions.gone')}
              message={t('excursions.askGuide')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
