import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';

/** A bar that is `value` out of `max` full. `label` is for screen readers. */
export function Meter({ label, value, max, color = 'good' }) {
  const percent = max > 0 ? Math.min(100, Math.round((value / max) * 100)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: colors.hairline },
  bar: { height: spacing.sm, borderRadius: radii.pill },
});
