import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../hooks/useAccount';
import { useOnline } from '../../hooks/useOnline';
import { usePocketDispatch } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { copiesDropped, refreshRequested } from '../../store/pocket';
import { colors } from '../../theme';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

/** What shows in place of a screen that has crashed. A damaged stored copy can be the cause. */
export function Mishap({ retry }) {
  const { t } = useWords();
  const dispatch = usePocketDispatch();
  const account = useAccount();
  const online = useOnline();

  function fetchAnew() {
    dispatch(copiesDropped());
    dispatch(refreshRequested());
    retry();
  }

  return (
    <View style={styles.page}>
      <EmptyState
        icon="weather-partly-rainy"
        title={t('mishap.title')}
        message={t('mishap.message')}>
        <Button label={t('common.retry')} onPress={retry} />
        {account && online && (
          <Button variant="quiet" label={t('mishap.fetchAnew')} onPress={fetchAnew} />
        )}
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});
