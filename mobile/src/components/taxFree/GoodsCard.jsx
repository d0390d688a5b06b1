import { MAX_LINE_QUANTITY } from '@solferd/rules/limits.js';
import { drinkOf } from '@solferd/rules/taxFree.js';
import { StyleSheet } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { spacing } from '../../theme';
import { haptics } from '../../utils/haptics';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column } from '../Layout';
import { Picture } from '../Picture';
import { Stepper } from '../Stepper';
import { Text } from '../Text';
import { decimal, litres } from './measures';

/** A product and its `qty` in the cart: half a row if `upright`, else with its picture at the side. */
export function GoodsCard({ product, upright, disabled, onChange }) {
  const { t, money, facts, language } = useWords();
  const { id, name, qty, volume_ml, alcohol_percent } = product;
  const volume = drinkOf(product) ? litres(volume_ml, language) : `${volume_ml} ml`;

  function add() {
    haptics.pick();
    onChange(id, 1);
  }

  return (
    <Card flush style={upright ? styles.upright : styles.lying}>
      <Picture url={product.image_url} style={upright ? styles.above : styles.beside} />
      <Column gap="sm" style={styles.body}>
        <Column gap="none" style={styles.words}>
          <Text variant="strong">{name}</Text>
          <Text variant="small" color="muted">
            {facts(
              t(`taxFree.categories.${product.category}`),
              volume_ml && volume,
              alcohol_percent && `${decimal(alcohol_percent, language)} %`,
            )}
          </Text>
        </Column>
        <Text variant="heading" color="orangeText">
          {money(product.price)}
        </Text>
        {qty > 0 ? (
          <Stepper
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
            onPress={add}
          />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  upright: { width: '48%' },
  lying: { flexDirection: 'row' },
  above: { aspectRatio: 1 },
  beside: { width: 116 },
  body: { flexGrow: 1, flexShrink: 1, padding: spacing.md },
  words: { flexGrow: 1 },
});
