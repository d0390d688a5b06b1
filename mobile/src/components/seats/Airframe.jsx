import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

const WALL = 8;

const WINDSCREEN = [
  { turn: '-32deg', drop: 14 },
  { turn: '-10deg', drop: 0 },
  { turn: '10deg', drop: 0 },
  { turn: '32deg', drop: 14 },
];

/** The nose, wings and tail around a cabin that is `width` wide inside. */
export function Airframe({ name, width, children }) {
  const outside = width + 2 * WALL;
  return (
    <Row gap="none" align="stretch" style={styles.sky}>
      <View style={[styles.wing, styles.left]} />
      <View style={[styles.wing, styles.right]} />
      <View style={[styles.hull, { width: outside, borderRadius: outside / 2 }]}>
        <Column align="center" gap="xxl" style={[styles.nose, { height: outside * 0.36 }]}>
          <Row gap="xs">
            {WINDSCREEN.map(({ turn, drop }) => (
              <View
                key={turn}
                style={[styles.pane, { transform: [{ translateY: drop }, { rotate: turn }] }]}
              />
            ))}
          </Row>
          <Text variant="overline" color="muted" maxFontSizeMultiplier={1.3} numberOfLines={1}>
            {name}
          </Text>
        </Column>
        {children}
        <View style={{ height: outside * 0.42 }} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  sky: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xs },
  hull: {
    paddingHorizontal: WALL - 2,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  nose: { justifyContent: 'center', paddingTop: spacing.xxl },
  pane: { width: 34, height: 20, borderRadius: radii.sm / 2, backgroundColor: colors.navy },
  wing: {
    position: 'absolute',
    top: '36%',
    width: '50%',
    height: '20%',
    backgroundColor: colors.hairline,
  },
  left: { left: 0, transform: [{ skewY: '-32deg' }] },
  right: { right: 0, transform: [{ skewY: '32deg' }] },
});
