import { useState } from 'react';

import { useWords } from '../../hooks/useWords';
import { Card } from '../Card';
import { FactRow } from '../FactRow';
import { LinkRow } from '../LinkRow';
import { Section } from '../Section';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

const ICONS = {
  trip: 'bag-suitcase-outline',
  seat: 'seat-passenger',
  excursion: 'map-marker-path',
  taxfree: 'shopping-outline',
};

export function Receipts({ booking, payments }) {
  const { t, money, day, facts } = useWords();
  const [openId, setOpenId] = useState(null);
  const open = payments.find(({ id }) => id === openId);
  const stateOf = (payment) =>
    t(payment.refund_status ? `payment.refund.${payment.refund_status}` : 'payment.paid');

  return (
    <Section title={t('payment.receipts')}>
      <Card>
        {payments.map((payment) => (
          <LinkRow
            key={payment.id}
            icon={ICONS[payment.purpose]}
            title={facts(t(`payment.purposes.${payment.purpose}`), money(payment.amount))}
            detail={facts(day(payment.created_at), payment.refund_status && stateOf(payment))}
            onPress={() => setOpenId(payment.id)}
          />
        ))}
        {payments.length === 0 && <Text color="muted">{t('payment.noReceipts')}</Text>}
      </Card>
      {open && (
        <Sheet title={t('payment.receipt')} onClose={() => setOpenId(null)}>
          <Card variant="cream">
            <FactRow
              label={t(`payment.purposes.${open.purpose}`)}
              value={money(open.amount)}
              variant="section"
            />
            <FactRow label={t('payment.state')} value={stateOf(open)} />
            <FactRow label={t('payment.date')} value={day(open.created_at)} />
            <FactRow label={t('signIn.bookingNumber')} value={booking.booking_number} />
            {open.provider_ref && (
              <FactRow label={t('payment.reference')} value={open.provider_ref} />
            )}
          </Card>
        </Sheet>
      )}
    </Section>
  );
}
