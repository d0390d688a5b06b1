import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';

/** `gap` names a spacing of the theme. */
export function Column({ gap = 'md', align, grow, style, ...props }) {
  return (
    <View style={[gapStyles[gap], { alignItems: align }, grow && styles.grow, style]} {...props} />
  );
}

export function Row({ align = 'center', wrap, spread, style, ...props }) {
  return (
    <Column
      align={align}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
      {...props}
    />
  );
}

export function Divider({ color = 'hairline' }) {
  return <View style={[styles.divider, { backgroundColor: colors[color] }]} />;
}

// Each axis is set separately, so that `style` can override one of them.
const gapStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(spacing).map(([name, size]) => [name, { rowGap: size, columnGap: size }]),
  ),
);

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  divider: { alignSelf: 'stretch', height: 1 },
});
