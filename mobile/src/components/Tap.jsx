import { Pressable, StyleSheet } from 'react-native';

import { sizes } from '../theme';

/** A `Pressable` with the minimum touch target size and pressed feedback. */
export function Tap({ role = 'button', disabled, dimmed = disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        dimmed && styles.dimmed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touch, minHeight: sizes.touch, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  dimmed: { opacity: 0.45 },
});
