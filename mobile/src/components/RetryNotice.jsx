import { StyleSheet, View } from 'react-native';

import { useOnline } from '../hooks/useOnline';
import { useWords } from '../hooks/useWords';
import { Button } from './Button';
import { Notice } from './Notice';

/** Reports a failed refresh of cached content. Hidden offline, where the banner reports it. */
export function RetryNotice({ message, busy, onRetry, style }) {
  const { t } = useWords();
  const online = useOnline();
  if (!online) return null;
  return (
    <View style={style}>
      <Notice tone="warning" message={message}>
        <Button
          compact
          variant="secondary"
          label={t('common.retry')}
          busy={busy}
          onPress={() => onRetry()}
          style={styles.retry}
        />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  retry: { alignSelf: 'flex-start' },
});
