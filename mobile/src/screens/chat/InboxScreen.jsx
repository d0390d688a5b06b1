import { THREAD_STATUSES } from '@solferd/rules/messages.js';
import { tripPhase } from '@solferd/rules/replyClock.js';
import { useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { chatRequests } from '../../api/chat';
import { InboxPanel } from '../../components/chat/InboxPanel';
import { ThreadCard } from '../../components/chat/ThreadCard';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Overlap } from '../../components/NavyPanel';
import { NotificationOffer } from '../../components/notifications/NotificationOffer';
import { RetryNotice } from '../../components/RetryNotice';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useRemotePages } from '../../hooks/useRemote';
import { useTask } from '../../hooks/useTask';
import { useWords } from '../../hooks/useWords';
import { spacing } from '../../theme';
import { flattenPages } from '../../utils/pages';

const PHASES = ['during', 'before', 'after'];

function PhaseHeading({ phase }) {
  const { t } = useWords();
  return (
    <Text variant="overline" color="orangeText" role="heading" aria-level={2} style={styles.phase}>
      {t(`inbox.phases.${phase}`)}
    </Text>
  );
}

export default function InboxScreen() {
  const { t } = useWords();
  const [status, setStatus] = useState('open');
  const query = useRemotePages(chatRequests.threads(status));
  const refresh = useTask(query.refetch);
  const threads = flattenPages(query.currentData);
  const now = useNow(threads.flatMap(({ booking }) => [booking.starts_at, booking.ends_at]));

  const byPhase = PHASES.map((key) => ({
    key,
    data: threads.filter(({ booking }) => tripPhase(booking, now) === key),
  })).filter(({ data }) => data.length > 0);

  const top = (
    <>
      <InboxPanel />
      <Overlap>
        <Segments
          options={THREAD_STATUSES.map((value) => ({ value, label: t(`inbox.filters.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
        {query.isError && query.currentData && (
          <RetryNotice message={t('chat.stale')} onRetry={query.refetch} />
        )}
        <Loaded query={query} skeleton={<Skeleton lines={4} />}>
          {() =>
            threads.length === 0 && (
              <EmptyState
                icon={status === 'open' ? 'check-all' : 'inbox-outline'}
                tone={status === 'open' ? 'good' : 'navy'}
                title={t(`inbox.empty.${status}`)}
                message={t(`inbox.emptyHint.${status}`)}
              />
            )
          }
        </Loaded>
      </Overlap>
    </>
  );

  return (
    <Screen navy scroll={false} offline={t('inbox.offline')}>
      <SectionList
        tabIndex={0}
        sections={status === 'open' ? byPhase : [{ key: status, data: threads }]}
        renderItem={({ item }) => <ThreadCard thread={item} />}
        renderSectionHeader={({ section }) =>
          status === 'open' ? <PhaseHeading phase={section.key} /> : null
        }
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={top}
        ListFooterComponent={query.currentData && <NotificationOffer style={styles.offer} />}
        refreshing={refresh.busy}
        onRefresh={refresh.run}
        onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  offer: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
  phase: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.md },
});
