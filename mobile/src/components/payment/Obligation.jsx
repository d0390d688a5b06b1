import { openBrowserAsync } from 'expo-web-browser';
import { StyleSheet } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { Row } from '../Layout';
import { Tap } from '../Tap';
import { Text } from '../Text';

/** What the law wants in view right above the button that books, wherever the screen is scrolled. */
export function Obligation({ purchase: { total, termsUrl }, amount }) {
  const { t, money, facts } = useWords();
  return (
    <Row>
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
  link: { textDecorationLine: 'underline' },
});
