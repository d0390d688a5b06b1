import { Pressable, StyleSheet } from 'react-native';

import { sizes } from '../theme';

/** A `Pressable` with the minimum touch target size and pressed feedback. It isn't dimmed while busy. */
export function Tap({ role = 'button', disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && !props['aria-busy'] && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touch, minHeight: sizes.touch, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
