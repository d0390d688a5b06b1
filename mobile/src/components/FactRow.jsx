import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** An icon, a label and a bold value. The value wraps to its own line if long, or always if `stacked`. */
export function FactRow({ icon, label, value, variant = 'strong', stacked }) {
  return (
    <Row accessible gap="sm" align="flex-start">
      {icon && <Icon name={icon} size={22} />}
      <Column grow gap="none" style={!stacked && styles.inline}>
        <Text variant={stacked ? 'small' : 'body'} color="muted">
          {label}
        </Text>
        <Text variant={variant}>{value}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
