import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** An icon, a label and a bold value. A long value moves to a line of its own. */
export function FactRow({ icon, label, value, variant = 'strong' }) {
  return (
    <Row gap="sm" align="flex-start">
      {icon && <Icon name={icon} size={22} />}
      <Row grow spread wrap gap="none" style={styles.words}>
        <Text color="muted">{label}</Text>
        <Text variant={variant}>{value}</Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { columnGap: spacing.md },
});
