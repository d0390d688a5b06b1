import { useWords } from '../../hooks/useWords';
import { Card } from '../Card';
import { Choice } from '../Choice';
import { Column } from '../Layout';
import { Text } from '../Text';

export function AmountChoice({ purchase: { options, total, dueDate }, amount, onChange }) {
  const { t, money, date } = useWords();
  return (
    <>
      <Card variant="navy" gap="xs">
        <Text variant="overline" color="gold">
          {t('payment.amountDue')}
        </Text>
        <Text variant="title" color="onNavy">
          {money(amount)}
        </Text>
      </Card>
      {options.length > 1 && (
        <Column gap="sm" role="radiogroup" aria-label={t('payment.amountDue')}>
          {options.map((option) => (
            <Choice
              key={option.kind}
              title={t(`payment.options.${option.kind}`)}
              value={money(option.amount)}
              detail={t(`payment.afterwards.${option.kind}`, {
                amount: money(total - option.amount),
                date: date(dueDate),
              })}
              selected={option.amount === amount}
              onPress={() => onChange(option.amount)}
            />
          ))}
        </Column>
      )}
    </>
  );
}
