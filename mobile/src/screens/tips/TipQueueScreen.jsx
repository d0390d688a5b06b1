import { useIsFocused } from '@react-navigation/native';
import { MINUTE } from '@solferd/rules/dates.js';
import { TIP_STATUSES } from '@solferd/rules/tips.js';
import { useState } from 'react';

import { tipRequests } from '../../api/tips';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { TipList } from '../../components/tips/TipList';
import { TipToJudge } from '../../components/tips/TipToJudge';
import { useRemotePages } from '../../hooks/useRemote';
import { useWords } from '../../hooks/useWords';

export default function TipQueueScreen() {
  const { t } = useWords();
  const [status, setStatus] = useState('pending');
  // A tab stays mounted, so it reads anew each time that it comes into view.
  const query = useRemotePages(tipRequests.toReview(status), {
    skip: !useIsFocused(),
    pollingInterval: MINUTE,
  });

  return (
    <Screen title={t('tips.title')} offline={t('tips.offline')} scroll={false}>
      <TipList
        query={query}
        header={
          <Segments
            options={TIP_STATUSES.map((value) => ({ value, label: t(`tips.status.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
        }
        renderTip={(tip) => <TipToJudge tip={tip} />}
        empty={
          <EmptyState
            icon="lightbulb-on-outline"
            title={t('tips.none', { context: status })}
            message={t('tips.howTheyArrive')}
          />
        }
      />
    </Screen>
  );
}
