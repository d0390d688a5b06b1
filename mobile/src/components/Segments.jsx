import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../theme';
import { haptics } from '../utils/haptics';
import { Row } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

/** Two or three tabs within a screen. Each of `options` is `{ value, label }`. */
export function Segments({ options, value, onChange }) {
  function selectOption(option) {
    haptics.pick();
    onChange(option.value);
  }

  return (
    <Row role="tablist" gap="xs" align="stretch" wrap style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tap
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => selectOption(option)}
            style={[styles.segment, selected && styles.selected]}>
            <Text variant="label" color={selected ? 'onNavy' : 'navy'} align="center">
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  segment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm, borderRadius: radii.md },
  selected: { backgroundColor: colors.navy },
});
