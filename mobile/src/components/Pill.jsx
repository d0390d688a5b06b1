import { StyleSheet } from 'react-native';

import { colors, radii, spacing, tones } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const BORDER_WIDTH = 1;

/** A status or small fact. It fills a column's width unless that column aligns it. */
export function Pill({ label, icon, tone = 'navy', style }) {
  const { ink, tint, border = 'clear' } = tones[tone];
  return (
    <Row
      gap="xs"
      style={[styles.pill, { backgroundColor: colors[tint], borderColor: colors[border] }, style]}>
      {icon && <Icon name={icon} size={15} color={ink} />}
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md - BORDER_WIDTH,
    paddingVertical: spacing.xs - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.md,
  },
});
