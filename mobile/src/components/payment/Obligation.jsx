import { openBrowserAsync } from 'expo-web-browser';
import { StyleSheet } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { spacing } from '../../theme';
import { Row } from '../Layout';
import { Tap } from '../Tap';
import { Text } from '../Text';

/** The total and the terms link, which the Package Travel Act requires next to the booking button. */
export function Obligation({ purchase: { total, termsUrl }, amount }) {
  const { t, money, facts } = useWords();
  return (
    <Row style={styles.row}>
      <Text grow variant="label">
        {facts(
          t('payment.inAll', { amount: money(total) }),
          amount < total && t('payment.ofItNow', { amount: money(amount) }),
        )}
      </Text>
      <Tap role="link" onPress={() => openBrowserAsync(termsUrl)}>
        <Text variant="label" color="navy" style={styles.link}>
          {t('payment.terms')}
        </Text>
      </Tap>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Offsets the link's 44-point touch target, which would make the footer taller.
  row: { marginVertical: -spacing.sm },
  link: { textDecorationLine: 'underline' },
});
