import { MAX_LINE_QUANTITY } from '@solferd/rules/limits.js';
import { StyleSheet } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { spacing } from '../../theme';
import { haptics } from '../../utils/haptics';
import { Button, IconButton } from '../Button';
import { Column, Row } from '../Layout';
import { Stepper } from '../Stepper';
import { Text } from '../Text';
import { GoodsCardLayout } from './GoodsCardLayout';

/**
 * A product and its `qty` in the cart. `vertical` is the two-column grid's layout. `isCartLine` shows
 * the line total instead of the unit price, and a remove button.
 */
export function GoodsCard({ product, vertical, isCartLine, disabled, onChange }) {
  const { t, money, facts, decimal } = useWords();
  const { id, name, qty, volume_ml, alcohol_percent } = product;
  const volume =
    volume_ml < 1000
      ? `${volume_ml} ml`
      : t('taxFree.litres', { count: volume_ml / 1000, litres: decimal(volume_ml / 1000) });

  function addToCart() {
    haptics.pick();
    onChange(id, 1);
  }

  return (
    <GoodsCardLayout vertical={vertical} imageUrl={product.image_url}>
      <Column gap="none" style={styles.texts}>
        <Text variant="strong">{name}</Text>
        <Text variant="small" color="muted">
          {facts(
            t(`taxFree.categories.${product.category}`),
            volume_ml && volume,
            alcohol_percent && `${decimal(alcohol_percent)} %`,
          )}
        </Text>
      </Column>
      <Row spread wrap gap="none">
        <Text variant="heading" color="navy">
          {money(isCartLine ? qty * product.price : product.price)}
        </Text>
        {isCartLine && (
          <IconButton
            icon="trash-can-outline"
            variant="quiet"
            color="muted"
            label={t('taxFree.remove', { name })}
            onPress={() => onChange(id, 0)}
            style={styles.remove}
          />
        )}
      </Row>
      {qty > 0 ? (
        <Stepper
          spread={vertical}
          label={name}
          value={qty}
          max={MAX_LINE_QUANTITY}
          disabled={disabled}
          onChange={(quantity) => onChange(id, quantity)}
        />
      ) : (
        <Button
          compact
          variant="tinted"
          icon="cart-plus"
          label={t('taxFree.add')}
          aria-label={t('taxFree.addNamed', { name })}
          disabled={disabled}
          onPress={addToCart}
        />
      )}
    </GoodsCardLayout>
  );
}

const styles = StyleSheet.create({
  texts: { flexGrow: 1 },
  remove: { marginVertical: -spacing.sm },
});
