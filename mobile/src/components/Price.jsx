import { StyleSheet } from 'react-native';

import { useWords } from '../hooks/useWords';
import { spacing } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { FactRow } from './FactRow';
import { Column, Divider, Row } from './Layout';
import { Text } from './Text';

/** The label wraps, so that the amounts stay in one right-aligned column. */
function PriceLine({ label, amount }) {
  const { t, money } = useWords();
  return (
    <Row accessible wrap gap="none" align="flex-start" style={styles.line}>
      <Text color="muted" style={styles.lineLabel}>
        {label}
      </Text>
      <Text variant="strong">{amount === 0 ? t('booking.included') : money(amount)}</Text>
    </Row>
  );
}

/** The cream box: `lines` of `{ label, amount }` over their `total`. */
export function PriceBox({ title, lines, total, totalLabel, children }) {
  const { t, money } = useWords();
  return (
    <Card variant="cream" gap="sm">
      {title && (
        <Text variant="overline" color="warning">
          {title}
        </Text>
      )}
      {lines.map((line, index) => (
        <PriceLine key={index} {...line} />
      ))}
      {lines.length > 0 && <Divider color="gold" />}
      <FactRow label={totalLabel ?? t('common.total')} value={money(total)} variant="section" />
      {children}
    </Card>
  );
}

/** A screen's footer: an `amount` under its `caption`, beside the main button, which takes the rest. */
export function PriceBar({ caption, amount, ...button }) {
  const { money } = useWords();
  return (
    <Row wrap gap="lg">
      {amount !== undefined && (
        <Column accessible gap="none" style={styles.price}>
          <Text variant="small" color="muted">
            {caption}
          </Text>
          <Text variant="section">{money(amount)}</Text>
        </Column>
      )}
      <Button {...button} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'flex-end', columnGap: spacing.md },
  lineLabel: { flexGrow: 1, flexBasis: '55%' },
  price: { maxWidth: '100%' },
  button: { flexGrow: 1 },
});
