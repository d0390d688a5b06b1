import { paymentOptions } from '@solferd/rules/booking.js';
import { timetableLine } from '@solferd/rules/flights.js';
import { paymentPlan } from '@solferd/rules/pricing.js';

import { useDraft } from '../../hooks/useDraft';
import { useDraftPrice } from '../../hooks/useDraftPrice';
import { usePurchase } from '../../hooks/usePurchase';
import { useWords } from '../../hooks/useWords';
import { ProblemNotice } from '../Notice';
import { PurchaseSummary } from '../payment/PurchaseSummary';
import { WizardStep } from './WizardStep';

const FLIGHT_ICONS = { out: 'airplane-takeoff', home: 'airplane-landing' };

export function SummaryStep({ departure }) {
  const { t, dateRange } = useWords();
  const { buy, refusal } = usePurchase('trip');
  const { travellers, contact_email, contact_phone } = useDraft();
  const { heads, rooms, lines, total, problem } = useDraftPrice(departure);
  const plan = paymentPlan(departure.terms, { total, heads, startDate: departure.date });

  const purchase = {
    checkout: {
      departure_id: departure.id,
      travellers,
      rooms,
      contact_email,
      contact_phone,
      total,
    },
    title: departure.name,
    facts: [
      {
        icon: 'map-marker-outline',
        label: t(`productTypes.${departure.type}`),
        value: departure.destination_name,
      },
      {
        icon: 'calendar-outline',
        label: t('booking.dates'),
        value: dateRange(departure.date, departure.end_date),
      },
      ...departure.flights.map((flight) => ({
        icon: FLIGHT_ICONS[flight.direction],
        label: t(`directions.${flight.direction}`),
        value: timetableLine(flight),
      })),
      {
        icon: 'account-multiple-outline',
        label: t('common.travellers'),
        value: travellers.map(({ name }) => name.trim()).join(', '),
      },
      { icon: 'email-outline', label: t('booking.email'), value: contact_email },
      { icon: 'phone-outline', label: t('booking.phone'), value: contact_phone },
    ],
    lines: lines.map(({ kind, name, count, amount }) => ({
      label: `${count} × ${name ?? t(`booking.ageGroups.${kind}`)}`,
      amount,
    })),
    total,
    options: paymentOptions({ ...plan, paid_amount: 0 }, departure.today),
    dueDate: plan.balance_due_date,
    termsUrl: departure.terms.url,
    done: {
      message: t('booking.confirmationSent', { email: contact_email.trim() }),
      href: '/trip',
    },
  };

  return (
    <WizardStep
      step="summary"
      trip={departure}
      bar={{
        amount: total,
        label: t('common.toPayment'),
        disabled: Boolean(problem),
        onPress: () => buy(purchase),
      }}>
      <ProblemNotice problem={problem ?? refusal} />
      <PurchaseSummary purchase={purchase} />
    </WizardStep>
  );
}
