import { useWords } from '../../hooks/useWords';
import { Choice } from '../Choice';
import { Column } from '../Layout';

export function AmountChoice({ purchase: { options, total, dueDate }, amount, onChange }) {
  const { t, money, date } = useWords();
  return (
    <Column gap="sm" role="radiogroup" aria-label={t('payment.amountDue')}>
      {options.map((option) => (
        <Choice
          key={option.kind}
          title={t(`payment.options.${option.kind}`)}
          value={money(option.amount)}
          detail={t(`payment.afterwards.${option.kind}`, {
            amount: money(total - option.amount),
            date: date(dueDate).replaceAll(' ', '\u00a0'),
          })}
          selected={option.amount === amount}
          onPress={() => onChange(option.amount)}
        />
      ))}
    </Column>
  );
}
