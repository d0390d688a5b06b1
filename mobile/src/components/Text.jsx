import { Text as NativeText, StyleSheet } from 'react-native';

import { colors, typography } from '../theme';

// Large variants would break mid-word at the default maximum of 2.
const MAX_FONT_SCALE = { amount: 1.6, title: 1.4, figure: 1.2 };

/** `variant` names a typography of the theme, and `color` one of its colours. */
export function Text({ variant = 'body', color = 'text', align, grow, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE[variant] ?? 2}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color], textAlign: align },
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  grow: { flex: 1 },
});
