import { cardBrand, formatCardNumber, formatExpiry } from '@solferd/rules/card.js';
import { useWatch } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { Card } from '../Card';
import { FormField } from '../Field';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

const MIN_SHORT_FIELD_WIDTH = 110;

export function CardFields({ control }) {
  const { t } = useWords();
  const { fontScale } = useWindowDimensions();
  const shortFieldStyle = {
    flexGrow: 1,
    flexBasis: MIN_SHORT_FIELD_WIDTH * Math.min(fontScale, 2),
  };
  const brand = cardBrand(useWatch({ control, name: 'number' }));
  const numericProps = { control, inputMode: 'numeric' };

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
        {...numericProps}
        name="number"
        label={t('payment.cardNumber')}
        autoComplete="cc-number"
        format={formatCardNumber}
      />
      <Row wrap align="flex-start">
        <View style={shortFieldStyle}>
          <FormField
            {...numericProps}
            name="expiry"
            label={t('payment.expiry')}
            placeholder={t('payment.expiryShape')}
            autoComplete="cc-exp"
            format={formatExpiry}
          />
        </View>
        <View style={shortFieldStyle}>
          <FormField
            {...numericProps}
            name="cvc"
            label={t('payment.cvc')}
            autoComplete="cc-csc"
            maxLength={4}
          />
        </View>
      </Row>
      <Row gap="xs" align="flex-start">
        <Icon name="lock-outline" size={18} color="good" />
        <Text variant="small" color="muted">
          {t('payment.notStored')}
        </Text>
      </Row>
    </Card>
  );
}
