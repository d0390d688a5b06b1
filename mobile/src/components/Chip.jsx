import { useEffect, useRef } from 'react';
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

function reveal(strip, layout) {
  if (layout) strip?.scrollTo({ x: layout.x - 2 * layout.height, animated: false });
}

/** One choice among `options` (`{ value, label, icon }`), in a row that scrolls to the screen's edges. */
export function Chips({ label, options, value, onChange }) {
  const strip = useRef(null);
  const layouts = useRef(new Map());

  // What is chosen may lie beyond the edge.
  useEffect(() => reveal(strip.current, layouts.current.get(value)), [value]);

  function measure(option, layout) {
    layouts.current.set(option.value, layout);
    if (option.value === value) reveal(strip.current, layout);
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
          onLayout={({ nativeEvent }) => measure(option, nativeEvent.layout)}
          onPress={() => choose(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  chips: { gap: 6, paddingHorizontal: spacing.lg },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
