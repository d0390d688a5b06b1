import { StyleSheet } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { Row } from '../Layout';
import { Text } from '../Text';

export function AmountDue({ amount }) {
  const { t, money } = useWords();
  return (
    <Card accessible compact variant="navy" style={styles.card}>
      <Row spread wrap gap="xs">
        <Text variant="overline" color="gold">
          {t('payment.amountDue')}
        </Text>
        <Text variant="amount" color="onNavy">
          {money(amount)}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.lg },
});
