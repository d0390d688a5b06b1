import { StyleSheet, View } from 'react-native';

import { radii, spacing, variants } from '../theme';
import { Tap } from './Tap';

/** With `onPress` the whole card is a button. `flush` lets a picture reach its edges. */
export function Card({ variant = 'plain', gap = 'md', flush, style, ...props }) {
  const Surface = props.onPress ? Tap : View;
  return (
    <Surface
      style={[
        styles.card,
        variants.card[variant],
        { gap: spacing[gap] },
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
  flush: { gap: 0, padding: 0, overflow: 'hidden' },
});
