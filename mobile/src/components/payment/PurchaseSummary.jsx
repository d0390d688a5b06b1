import { useWords } from '../../hooks/useWords';
import { Card } from '../Card';
import { FactRow } from '../FactRow';
import { PriceBox } from '../Price';
import { Text } from '../Text';

/** What is bought and what it costs. Given the `amount` to pay now, also the plan for the rest. */
export function PurchaseSummary({ purchase, amount = purchase.total }) {
  const { t, money, date } = useWords();
  const { title, facts, lines, total, dueDate } = purchase;
  return (
    <>
      {facts && (
        <Card>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {facts.map((fact) => (
            <FactRow key={fact.label} {...fact} />
          ))}
        </Card>
      )}
      <PriceBox title={t('payment.price')} lines={lines} total={total}>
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
