import { StyleSheet } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { radii } from '../../theme';
import { Card } from '../Card';
import { FactRow } from '../FactRow';
import { Column, Divider, Row } from '../Layout';
import { Picture } from '../Picture';
import { PriceBox } from '../Price';
import { Text } from '../Text';

function PurchaseDetails({ purchase: { title, subtitle, photoUrl, facts } }) {
  return (
    <Card>
      <Row>
        {photoUrl && <Picture url={photoUrl} style={styles.thumbnail} />}
        <Column grow gap="none">
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {subtitle && (
            <Text variant="small" color="muted">
              {subtitle}
            </Text>
          )}
        </Column>
      </Row>
      <Divider />
      {facts.map((fact) => (
        <FactRow key={fact.label} stacked {...fact} />
      ))}
    </Card>
  );
}

/** The purchase's details and price. If `amount` is below the total, also the payment plan. */
export function PurchaseSummary({ purchase, amount = purchase.total }) {
  const { t, money, date } = useWords();
  const { lines, total, totalLabel, dueDate } = purchase;
  return (
    <>
      {purchase.facts && <PurchaseDetails purchase={purchase} />}
      <PriceBox title={t('payment.price')} lines={lines} total={total} totalLabel={totalLabel}>
        {amount < total && (
          <>
            <FactRow label={t('payment.now')} value={money(amount)} />
            <FactRow
              label={t('payment.dueBy', { date: date(dueDate) })}
              value={money(total - amount)}
            />
          </>
        )}
      </PriceBox>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 64, height: 64, borderRadius: radii.md },
});
