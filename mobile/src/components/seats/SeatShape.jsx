import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

const LOOKS = {
  standard: { fill: 'navyTint', edge: 'outline', ink: 'navy' },
  extra_legroom: {
    fill: 'orangeTint',
    edge: 'orangeText',
    ink: 'orangeText',
    icon: 'seat-legroom-extra',
  },
  taken: { fill: 'hairline', edge: 'hairline', ink: 'text', icon: 'close' },
  picked: { fill: 'navy', edge: 'navy', ink: 'onNavy' },
  bought: { fill: 'good', edge: 'good', ink: 'onNavy' },
};

/** A seat from above. One whose `look` has no icon shows its `mark`: a letter or initials. */
export function SeatShape({ look, mark, size = 38 }) {
  const { fill, edge, ink, icon } = LOOKS[look];
  const paint = { backgroundColor: colors[fill], borderColor: colors[edge] };
  return (
    <View aria-hidden style={[styles.seat, paint, { width: size, height: size }]}>
      {icon ? (
        <Icon name={icon} size={size / 2} color={ink} />
      ) : (
        <Text variant="caption" color={ink} maxFontSizeMultiplier={1.2}>
          {mark}
        </Text>
      )}
      {look === 'bought' && (
        <View style={styles.badge}>
          <Icon name="check-circle" size={14} color="good" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  seat: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderBottomWidth: spacing.xs,
    borderRadius: radii.sm,
  },
  badge: {
    position: 'absolute',
    top: -5,
    right: -5,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
