import { useState } from 'react';
import { FlatList } from 'react-native';

import { extrasRequests } from '../../api/extras';
import { ExcursionOffer } from '../../components/excursions/ExcursionOffer';
import { OutingTicket } from '../../components/excursions/OutingTicket';
import { AskGuideState } from '../../components/chat/AskGuideState';
import { Loaded } from '../../components/Loaded';
import { Screen, screenContent } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Skeleton } from '../../components/Skeleton';
import { useNextOuting } from '../../hooks/useNextOuting';
import { useTrip } from '../../hooks/usePocket';
import { useRemote } from '../../hooks/useRemote';
import { useWords } from '../../hooks/useWords';

export default function ExcursionsScreen() {
  const { t } = useWords();
  const { destination, excursion_bookings: outings } = useTrip();
  const query = useRemote(extrasRequests.excursions());
  const [tab, setTab] = useState(useNextOuting() ? 'booked' : 'offered');
  const tabs = ['offered', 'booked'].map((value) => ({ value, label: t(`excursions.${value}`) }));

  return (
    <Screen
      scroll={false}
      title={t('excursions.title')}
      subtitle={destination.name}
      offline={t('excursions.offline')}>
      <FlatList
        tabIndex={0}
        data={tab === 'booked' ? outings : query.currentData?.items}
        contentContainerStyle={screenContent}
        renderItem={({ item }) =>
          tab === 'booked' ? <OutingTicket outing={item} /> : <ExcursionOffer excursion={item} />
        }
        ListHeaderComponent={
          outings.length > 0 && <Segments options={tabs} value={tab} onChange={setTab} />
        }
        ListEmptyComponent={
          <Loaded query={query} skeleton={<Skeleton picture={168} />}>
            {() => (
              <AskGuideState
                icon="sail-boat"
                title={t('excursions.none')}
                message={t('excursions.askGuide')}
              />
            )}
          </Loaded>
        }
      />
    </Screen>
  );
}
