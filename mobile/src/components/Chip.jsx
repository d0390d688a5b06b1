import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { radii, spacing, variants } from '../theme';
import { haptics } from '../utils/haptics';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

function Chip({ label, icon, selected, ...props }) {
  const { ink, surface } = variants.button[selected ? 'navy' : 'secondary'];
  return (
    <Tap role="radio" aria-checked={selected} style={[styles.chip, surface]} {...props}>
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </Tap>
  );
}

/** One choice among `options` (`{ value, label, icon }`), in a row that scrolls to the screen's edges. */
export function Chips({ label, options, value, onChange }) {
  const strip = useRef(null);
  const [first] = useState(value);

  // What is chosen from the start may lie beyond the edge.
  function reveal({ nativeEvent: { layout } }) {
    if (value === first)
      strip.current?.scrollTo({ x: layout.x - 2 * layout.height, animated: false });
  }

  function choose(option) {
    haptics.pick();
    onChange(option.value);
  }

  return (
    <ScrollView
      ref={strip}
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onLayout={option.value === first ? reveal : undefined}
          onPress={() => choose(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
