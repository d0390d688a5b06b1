import { outstandingAmount } from '@solferd/rules/booking.js';

import { useTrip } from '../../hooks/usePocket';
import { useHomeToday } from '../../hooks/useTripToday';
import { useWords } from '../../hooks/useWords';
import { TripTile } from '../trip/TripTile';

export function PaymentTile() {
  const { t, money, date, facts } = useWords();
  const { booking } = useTrip();
  const overdue = useHomeToday() >= booking.balance_due_date;
  const owed = outstandingAmount(booking);
  const settled = t(booking.cancelled ? 'payment.receipts' : 'payment.allPaid');
  const due = t(overdue ? 'payment.amountDueNow' : 'payment.amountDueOn', {
    amount: money(owed),
    date: facts(date(booking.balance_due_date, 'dayMonth')),
  });

  return (
    <TripTile
      icon="credit-card-outline"
      tone={owed ? 'orange' : 'good'}
      flag={owed && overdue ? 'bad' : undefined}
      title={t('payment.status')}
      fact={owed ? due : settled}
      href="/payments"
    />
  );
}
