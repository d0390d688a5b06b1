import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, variants } from '../theme';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

/** A screen has one `primary` button at most. */
export function Button({
  label,
  icon,
  variant = 'primary',
  compact,
  busy,
  disabled,
  style,
  ...props
}) {
  const { ink, surface } = variants.button[variant];
  return (
    <Tap
      aria-busy={busy}
      disabled={disabled || busy}
      dimmed={Boolean(disabled) && !busy}
      style={[styles.button, compact && styles.compact, surface, style]}
      {...props}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text variant="strong" color={ink} align="center">
        {label}
      </Text>
    </Tap>
  );
}

/** A round button whose `label` is for screen readers. */
export function IconButton({ label, icon, variant = 'secondary', color, style, ...props }) {
  const { ink, surface } = variants.button[variant];
  return (
    <Tap aria-label={label} style={[styles.round, surface, style]} {...props}>
      <Icon name={icon} size={22} color={color ?? ink} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.lg,
  },
  compact: { minHeight: sizes.touch, borderRadius: radii.md },
  round: {
    alignItems: 'center',
    width: sizes.touch,
    height: sizes.touch,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
