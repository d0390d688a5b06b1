import { bookingStatus } from '@solferd/rules/booking.js';
import { mayWriteTips } from '@solferd/rules/tips.js';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { tipRequests } from '../../api/tips';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { categoryOptions } from '../../components/tips/categories';
import { OwnTip } from '../../components/tips/OwnTip';
import { TipCard } from '../../components/tips/TipCard';
import { TipComposer } from '../../components/tips/TipComposer';
import { TipList } from '../../components/tips/TipList';
import { useNow } from '../../hooks/useNow';
import { useTrip } from '../../hooks/usePocket';
import { useRemotePages } from '../../hooks/useRemote';
import { useWords } from '../../hooks/useWords';

export default function TipsScreen() {
  const { t } = useWords();
  const { id, name } = useLocalSearchParams();
  const trip = useTrip();
  const now = useNow();
  const [category, setCategory] = useState();
  const [whose, setWhose] = useState('everyone');
  const [writing, setWriting] = useState(false);

  const ownDestination = trip?.destination.id === id;
  const mayWrite = ownDestination && mayWriteTips(bookingStatus(trip.booking, now));
  const own = mayWrite && whose === 'own';
  const query = useRemotePages(own ? tipRequests.own() : tipRequests.published(id, { category }));

  function showSent() {
    setWriting(false);
    setWhose('own');
  }

  const header = (
    <Column>
      {mayWrite && (
        <Segments
          options={['everyone', 'own'].map((value) => ({ value, label: t(`tips.whose.${value}`) }))}
          value={whose}
          onChange={setWhose}
        />
      )}
      {!own && (
        <Chips
          label={t('tips.about')}
          options={[{ label: t('common.all') }, ...categoryOptions(t)]}
          value={category}
          onChange={setCategory}
        />
      )}
    </Column>
  );

  return (
    <Screen
      title={t('tips.title')}
      subtitle={ownDestination ? trip.destination.name : name}
      offline={t('tips.offline')}
      scroll={false}
      footer={
        mayWrite && (
          <Button icon="pencil-outline" label={t('tips.write')} onPress={() => setWriting(true)} />
        )
      }>
      <TipList
        key={whose}
        query={query}
        header={header}
        renderTip={(tip) => (own ? <OwnTip tip={tip} /> : <TipCard tip={tip} />)}
        empty={
          <EmptyState
            icon="lightbulb-on-outline"
            title={t(own ? 'tips.noneOwn' : 'tips.none')}
            message={t(mayWrite ? 'tips.invitation' : 'tips.whoWrites')}
          />
        }
      />
      {writing && (
        <TipComposer category={category} onSent={showSent} onClose={() => setWriting(false)} />
      )}
    </Screen>
  );
}
