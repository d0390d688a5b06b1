import { StyleSheet, View } from 'react-native';

import { radii, spacing, variants } from '../theme';
import { Tap } from './Tap';

/** With `onPress` the card is a button. `flush` removes the padding and `compact` reduces it. */
export function Card({ variant = 'plain', gap = 'md', flush, compact, style, ...props }) {
  const Surface = props.onPress ? Tap : View;
  return (
    <Surface
      style={[
        styles.card,
        variants.card[variant],
        { gap: spacing[gap] },
        compact && styles.compact,
        flush && styles.flush,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'flex-start',
    padding: spacing.xl,
    borderWidth: 1,
    borderRadius: radii.xl,
  },
  compact: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderRadius: radii.lg },
  flush: { gap: 0, padding: 0, overflow: 'hidden' },
});
