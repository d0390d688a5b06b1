import { paymentOptions } from '@solferd/rules/booking.js';
import { timetableLine } from '@solferd/rules/flights.js';
import { paymentPlan } from '@solferd/rules/pricing.js';

const FLIGHT_ICONS = { out: 'airplane-takeoff', home: 'airplane-landing' };

function buildFacts({ t, date, dateRange, facts }, departure, draft) {
  return [
    {
      icon: 'calendar-outline',
      label: facts(t('booking.dates'), t('common.nights', { count: departure.nights })),
      value: dateRange(departure.date, departure.end_date),
    },
    ...departure.flights.map((flight) => {
      const [flightNumber, route] = timetableLine(flight).split(' · ');
      return {
        icon: FLIGHT_ICONS[flight.direction],
        label: facts(t(`directions.${flight.direction}`), flightNumber),
        value: route,
      };
    }),
    ...draft.travellers.map(({ name, birth_date }, index) => ({
      icon: 'account-outline',
      label: facts(t('booking.traveller', { number: index + 1 }), date(birth_date)),
      value: name.trim(),
    })),
    {
      icon: 'email-outline',
      label: t('booking.contact'),
      value: `${draft.contact_email.trim()}\n${draft.contact_phone.trim()}`,
    },
  ];
}

/** Builds the `usePurchase` argument for the wizard's `draft`. `price` is from `useDraftPrice`. */
export function buildCheckoutPurchase(words, { departure, draft, price, photoUrl }) {
  const { t, facts } = words;
  const { travellers, contact_email, contact_phone } = draft;
  const { heads, rooms, lines, total } = price;
  const plan = paymentPlan(departure.terms, { total, heads, startDate: departure.date });

  return {
    checkout: {
      departure_id: departure.id,
      travellers,
      rooms,
      contact_email,
      contact_phone,
      total,
    },
    title: departure.name,
    subtitle: facts(t(`productTypes.${departure.type}`), departure.destination_name),
    photoUrl,
    facts: buildFacts(words, departure, draft),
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
}
