import { StyleSheet } from 'react-native';

import { UNREACHABLE } from '../api/client';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { useWords } from '../hooks/useWords';
import { spacing } from '../theme';
import { Button } from './Button';
import { IconTile } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

/** Says why there is nothing here and what to do next. `children` are its buttons. */
export function EmptyState({ icon, tone, title, message, children }) {
  const isShortScreen = useIsShortScreen();
  return (
    <Column
      align="center"
      gap={isShortScreen ? 'md' : 'lg'}
      style={isShortScreen ? styles.compact : styles.regular}>
      <IconTile name={icon} tone={tone} size={isShortScreen ? 48 : 72} />
      <Column align="center" gap="xs" style={styles.texts}>
        <Text variant="section" align="center" role="heading" aria-level={2}>
          {title}
        </Text>
        {message && (
          <Text color="muted" align="center">
            {message}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

export function ErrorState({ problem, busy, onRetry }) {
  const { t, explain } = useWords();
  const unreachable = problem.code === UNREACHABLE;
  return (
    <EmptyState
      icon={unreachable ? 'wifi-off' : 'alert-circle-outline'}
      tone={unreachable ? 'navy' : 'bad'}
      title={t(unreachable ? 'common.noConnection' : 'common.notLoaded')}
      message={explain(problem)}>
      <Button
        variant="secondary"
        icon="refresh"
        label={t('common.retry')}
        busy={busy}
        onPress={() => onRetry()}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  regular: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxxl },
  compact: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  texts: { alignSelf: 'stretch' },
});
