import { cardBrand, formatCardNumber, formatExpiry } from '@solferd/rules/card.js';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { Card } from '../Card';
import { FormField } from '../Field';
import { Row } from '../Layout';
import { Text } from '../Text';

export function CardFields({ control }) {
  const { t } = useWords();
  const brand = cardBrand(useWatch({ control, name: 'number' }));
  const digits = { control, inputMode: 'numeric' };

  return (
    <Card>
      <Row spread wrap gap="xs">
        <Text variant="heading" role="heading" aria-level={2}>
          {t('payment.card')}
        </Text>
        {brand && (
          <Text variant="label" color="navy">
            {brand}
          </Text>
        )}
      </Row>
      <FormField
        {...digits}
        name="number"
        label={t('payment.cardNumber')}
        autoComplete="cc-number"
        tidy={formatCardNumber}
      />
      <Row wrap align="flex-start">
        <View style={styles.half}>
          <FormField
            {...digits}
            name="expiry"
            label={t('payment.expiry')}
            placeholder={t('payment.expiryShape')}
            autoComplete="cc-exp"
            tidy={formatExpiry}
          />
        </View>
        <View style={styles.half}>
          <FormField
            {...digits}
            name="cvc"
            label={t('payment.cvc')}
            autoComplete="cc-csc"
            maxLength={4}
          />
        </View>
      </Row>
      <Text variant="small" color="muted">
        {t('payment.notStored')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: 120 },
});
