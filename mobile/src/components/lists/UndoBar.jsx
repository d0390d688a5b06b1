import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWords } from '../../hooks/useWords';
import { colors, radii, shadows, spacing } from '../../theme';
import { Row } from '../Layout';
import { Tap } from '../Tap';
import { Text } from '../Text';

export function UndoBar({ text, onUndo }) {
  const { t } = useWords();
  const message = t('lists.deleted', { text });
  useAnnouncement(message);

  return (
    <Row role="status" aria-live="polite" gap="none" style={styles.bar}>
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
