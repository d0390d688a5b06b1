import { StyleSheet, View } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { EmptyState, ErrorState } from '../EmptyState';
import { Skeleton } from '../Skeleton';

function ResultsStatus({ query, empty, onRetry, onReset }) {
  const { t } = useWords();
  if (query.isError && !query.isFetching) {
    const retry = query.isFetchNextPageError ? query.fetchNextPage : onRetry;
    return <ErrorState problem={query.error} onRetry={retry} />;
  }
  if (!query.currentData || query.hasNextPage)
    return <Skeleton cards={empty ? 2 : 1} picture={190} />;
  if (!empty) return null;
  return (
    <EmptyState
      icon="map-search-outline"
      title={t('explore.nothing')}
      message={t('explore.nothingAdvice')}>
      <Button variant="secondary" label={t('explore.startOver')} onPress={onReset} />
    </EmptyState>
  );
}

/** What follows the results, or stands in their place: more loading, an error, or advice. */
export function ResultsEnd(props) {
  return (
    <View style={styles.end}>
      <ResultsStatus {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  end: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
