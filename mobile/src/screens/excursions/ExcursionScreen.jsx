import { MAX_PARTY } from '@solferd/rules/limits.js';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { extrasRequests } from '../../api/extras';
import { EmptyState } from '../../components/EmptyState';
import { ExcursionCard } from '../../components/excursions/ExcursionCard';
import { OutingChoice } from '../../components/excursions/OutingChoice';
import { outingFacts } from '../../components/excursions/OutingTicket';
import { Loaded } from '../../components/Loaded';
import { Notice, ProblemNotice } from '../../components/Notice';
import { PriceBar } from '../../components/Price';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useOnline } from '../../hooks/useOnline';
import { useTrip } from '../../hooks/usePocket';
import { usePurchase } from '../../hooks/usePurchase';
import { useRemote } from '../../hooks/useRemote';
import { useWords } from '../../hooks/useWords';

/** What comes nearest to the traveller's wish with the places that are left. */
function nearest(dates, wish, partySize) {
  const open = dates.filter((day) => day.places_left > 0);
  const day =
    open.find(({ date }) => date === wish.date) ??
    open.find(({ places_left }) => places_left >= partySize) ??
    open[0];
  if (!day) return {};
  const most = Math.min(partySize, day.places_left, MAX_PARTY);
  return { most, outing: { ...day, participants: Math.min(wish.participants ?? most, most) } };
}

export default function ExcursionScreen() {
  const words = useWords();
  const { t, date } = words;
  const { id } = useLocalSearchParams();
  const { travellers, destination, excursion_bookings } = useTrip();
  const online = useOnline();
  const { buy, refusal } = usePurchase('excursion');
  const query = useRemote(extrasRequests.excursions());
  const [wish, setWish] = useState({});

  const excursion = query.currentData?.items.find((item) => item.id === id);
  const { outing, most } = nearest(excursion?.dates ?? [], wish, travellers.length);
  const total = outing && outing.participants * excursion.price;
  const earlier = excursion_bookings.find(
    (booked) => booked.excursion_id === id && booked.status === 'confirmed',
  );

  const pay = () =>
    buy({
      order: { excursion_id: id, date: outing.date, participants: outing.participants },
      title: excursion.name,
      facts: outingFacts(words, outing),
      lines: [{ label: t('excursions.count', { count: outing.participants }), amount: total }],
      total,
      done: { message: t('excursions.done'), href: '/excursions' },
    });

  return (
    <Screen
      title={t('excursions.one')}
      subtitle={destination.name}
      offline={t('excursions.offline')}
      footer={
        (outing || refusal) && (
          <>
            <ProblemNotice problem={refusal} />
            <PriceBar
              caption={outing && date(outing.date, 'shortHeading')}
              amount={total}
              label={t('common.toPayment')}
              disabled={!online || !outing?.participants}
              onPress={pay}
            />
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
                most={most}
                onChange={(change) => setWish({ ...wish, ...change })}
              />
            </>
          ) : (
            <EmptyState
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
