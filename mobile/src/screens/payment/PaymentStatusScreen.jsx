import { outstandingAmount, paymentOptions } from '@solferd/rules/booking.js';

import { Card } from '../../components/Card';
import { FactRow } from '../../components/FactRow';
import { Divider, Row } from '../../components/Layout';
import { Meter } from '../../components/Meter';
import { ProblemNotice } from '../../components/Notice';
import { Receipts } from '../../components/payment/Receipts';
import { PriceBar } from '../../components/Price';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { BookingStatusPill } from '../../components/trip/BookingStatusPill';
import { StaleNotice } from '../../components/trip/StaleNotice';
import { useOnline } from '../../hooks/useOnline';
import { useTrip } from '../../hooks/usePocket';
import { usePurchase } from '../../hooks/usePurchase';
import { useTripRefresh } from '../../hooks/useTripRefresh';
import { useHomeToday } from '../../hooks/useTripToday';
import { useWords } from '../../hooks/useWords';

export default function PaymentStatusScreen() {
  const { t, money, date } = useWords();
  const { booking, destination, payments } = useTrip();
  const { buy, refusal } = usePurchase('trip');
  const online = useOnline();
  const today = useHomeToday();
  const amountDue = outstandingAmount(booking);

  const payBalance = () =>
    buy({
      title: booking.title ?? destination.name,
      lines: [
        { label: t('payment.tripPrice'), amount: booking.total_amount },
        { label: t('payment.paidSoFar'), amount: -booking.paid_amount },
      ].filter(({ amount }) => amount !== 0),
      total: amountDue,
      totalLabel: t('payment.outstanding'),
      options: paymentOptions(booking, today),
      dueDate: booking.balance_due_date,
      done: { message: t('payment.received'), href: '/payments' },
    });

  return (
    <Screen
      title={t('payment.status')}
      offline={amountDue > 0 ? t('payment.offline') : undefined}
      onRefresh={useTripRefresh()}
      footer={
        amountDue > 0 && (
          <PriceBar
            caption={t('payment.outstanding')}
            amount={amountDue}
            label={t('payment.payNow')}
            disabled={!online}
            onPress={payBalance}
          />
        )
      }>
      <StaleNotice />
      <ProblemNotice problem={refusal} />
      <Card variant="cream" role="group" aria-label={t('payment.balance')}>
        <Row spread wrap gap="xs">
          <Text variant="overline" color="warning">
            {t('payment.balance')}
          </Text>
          <BookingStatusPill booking={booking} />
        </Row>
        <Meter
          label={t('payment.paidSoFar')}
          value={booking.paid_amount}
          max={booking.total_amount}
        />
        <FactRow label={t('payment.tripPrice')} value={money(booking.total_amount)} />
        <FactRow label={t('payment.paidSoFar')} value={money(booking.paid_amount)} />
        <Divider color="gold" />
        <FactRow label={t('payment.outstanding')} value={money(amountDue)} variant="section" />
        {amountDue > 0 && (
          <FactRow
            label={t('payment.due')}
            value={
              today < booking.balance_due_date
                ? date(booking.balance_due_date)
                : t('payment.rightAway')
            }
          />
        )}
      </Card>
      <Receipts booking={booking} payments={payments} />
    </Screen>
  );
}
