import { router } from 'expo-router';

import { tipRequests } from '../../api/tips';
import { useRemote } from '../../hooks/useRemote';
import { useWords } from '../../hooks/useWords';
import { Button } from '../Button';
import { Section } from '../Section';
import { Skeleton } from '../Skeleton';
import { TipCard } from './TipCard';

const PREVIEW_COUNT = 3;

/** The newest tips. It is left out where there are none; if they fail to load, the link remains. */
export function TipsPreview({ destination: { id, name } }) {
  const { t } = useWords();
  const { currentData, isError } = useRemote(tipRequests.published(id, { limit: PREVIEW_COUNT }));
  if (currentData?.items.length === 0) return null;

  return (
    <Section overline={t('tips.overline')} title={t('tips.title')}>
      {!currentData && !isError && <Skeleton cards={PREVIEW_COUNT} />}
      {currentData?.items.map((tip) => (
        <TipCard key={tip.id} tip={tip} />
      ))}
      <Button
        variant="secondary"
        label={t('tips.seeAll')}
        onPress={() => router.navigate({ pathname: '/tips/[id]', params: { id, name } })}
      />
    </Section>
  );
}
