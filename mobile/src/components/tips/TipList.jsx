import { FlatList } from 'react-native';

import { useTask } from '../../hooks/useTask';
import { useWords } from '../../hooks/useWords';
import { flattenPages } from '../../utils/pages';
import { ErrorState } from '../EmptyState';
import { Column } from '../Layout';
import { Loaded } from '../Loaded';
import { RetryNotice } from '../RetryNotice';
import { screenContent } from '../Screen';
import { Skeleton } from '../Skeleton';

function ListEnd({ query }) {
  if (query.isFetchingNextPage) return <Skeleton cards={1} />;
  return query.isFetchNextPageError ? (
    <ErrorState problem={query.error} onRetry={query.fetchNextPage} />
  ) : null;
}

/** The tips of a `useRemotePages` query under a `header`, with more fetched as the end nears. */
export function TipList({ query, header, empty, renderTip }) {
  const { t } = useWords();
  const refresh = useTask(async () => query.refetch());
  const stale = query.currentData && query.isError && !query.isFetchNextPageError;
  const hasMore = query.hasNextPage && !query.isFetching && !query.isError;
  return (
    <FlatList
      tabIndex={0}
      data={flattenPages(query.currentData)}
      renderItem={({ item }) => renderTip(item)}
      refreshing={refresh.busy}
      onRefresh={refresh.run}
      onEndReached={() => hasMore && query.fetchNextPage()}
      contentContainerStyle={screenContent}
      ListHeaderComponent={
        <Column>
          {header}
          {stale && <RetryNotice message={t('tips.stale')} onRetry={refresh.run} />}
        </Column>
      }
      ListEmptyComponent={
        <Loaded query={query} skeleton={<Skeleton lines={4} />}>
          {() => empty}
        </Loaded>
      }
      ListFooterComponent={<ListEnd query={query} />}
    />
  );
}
