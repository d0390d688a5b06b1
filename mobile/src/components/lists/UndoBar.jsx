import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { colors, radii, shadows, spacing } from '../../theme';
import { Row } from '../Layout';
import { Tap } from '../Tap';
import { Text } from '../Text';

export function UndoBar({ text, onUndo }) {
  const { t } = useWords();
  const message = t('lists.deleted', { text });

  // iOS has no live regions, and the bar is gone before a screen reader would reach it.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Row role="status" gap="none" style={styles.bar}>
      <Text grow variant="label" color="onNavy" numberOfLines={1}>
        {message}
      </Text>
      <Tap onPress={onUndo} style={styles.undo}>
        <Text variant="strong" color="gold">
          {t('lists.undo')}
        </Text>
      </Tap>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.navy,
    ...shadows.raised,
  },
  undo: { paddingHorizontal: spacing.lg },
});
