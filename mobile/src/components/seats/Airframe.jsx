import { StyleSheet, View } from 'react-native';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { colors, radii, spacing } from '../../theme';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

const WALL_WIDTH = 8;
const NOSE = { height: 104, radius: 152 };
const COMPACT_NOSE = { height: 32, radius: 64 };

const WINDSCREEN_PANES = [
  { rotate: '-32deg', translateY: 14 },
  { rotate: '-10deg', translateY: 0 },
  { rotate: '10deg', translateY: 0 },
  { rotate: '32deg', translateY: 14 },
];

function Windscreen() {
  return (
    <Row gap="xs">
      {WINDSCREEN_PANES.map(({ rotate, translateY }) => (
        <View key={rotate} style={[styles.pane, { transform: [{ translateY }, { rotate }] }]} />
      ))}
    </Row>
  );
}

/** The nose, wings and tail around a cabin of inner `width`. Short screens get a compact nose. */
export function Airframe({ name, width, children }) {
  const isShortScreen = useIsShortScreen();
  const nose = isShortScreen ? COMPACT_NOSE : NOSE;
  return (
    <Row gap="none" align="stretch" style={styles.container}>
      <View style={[styles.wing, styles.left]} />
      <View style={[styles.wing, styles.right]} />
      <View style={[styles.hull, { width: width + 2 * WALL_WIDTH, borderRadius: nose.radius }]}>
        <Column align="center" gap="xxl" style={[styles.nose, { height: nose.height }]}>
          {!isShortScreen && <Windscreen />}
          <Text variant="overline" color="muted" maxFontSizeMultiplier={1.3} numberOfLines={1}>
            {name}
          </Text>
        </Column>
        {children}
        <View style={{ height: nose.radius }} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xs },
  hull: {
    paddingHorizontal: WALL_WIDTH - 2,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  nose: { justifyContent: 'flex-end' },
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
