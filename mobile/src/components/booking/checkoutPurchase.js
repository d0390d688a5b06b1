import { paymentOptions } from '@solferd/rules/booking.js';
import { contactDetails } from '@solferd/rules/checkout.js';
import { formatPhoneNumber } from '@solferd/rules/contact.js';
import { timetableLine } from '@solferd/rules/flights.js';
import { paymentPlan } from '@solferd/rules/pricing.js';

const FLIGHT_ICONS = { out: 'airplane-takeoff', home: 'airplane-landing' };

function buildFacts({ t, date, dateRange, facts }, departure, travellers, contact) {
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
        label: facts(t(`directions.${flight.direction}`), date(flight.date, 'short'), flightNumber),
        value: route,
      };
    }),
    ...travellers.map(({ name, birth_date }, index) => ({
      icon: 'account-outline',
      label: facts(t('booking.traveller', { number: index + 1 }), date(birth_date)),
      value: name.trim(),
    })),
    {
      icon: 'email-outline',
      label: t('booking.contact'),
      value: `${contact.contact_email}\n${formatPhoneNumber(contact.contact_phone)}`,
    },
  ];
}

/** Builds the `usePurchase` argument for the wizard's `draft`. `price` is from `useDraftPrice`. */
export function buildCheckoutPurchase(words, { departure, draft, price, photoUrl }) {
  const { t, facts } = words;
  const { travellers } = draft;
  // The normalised values are shown, because the confirmation is sent to those.
  const contact = contactDetails.parse(draft);
  const { heads, rooms, lines, total } = price;
  const plan = paymentPlan(departure.terms, { total, heads, startDate: departure.date });

  return {
    checkout: { departure_id: departure.id, travellers, rooms, ...contact, total },
    title: departure.name,
    subtitle: facts(t(`productTypes.${departure.type}`), departure.destination_name),
    photoUrl,
    facts: buildFacts(words, departure, travellers, contact),
    lines: lines.map(({ kind, name, count, amount }) => ({
      label: `${count} × ${name ?? t(`booking.ageGroups.${kind}`)}`,
      amount,
    })),
    total,
    options: paymentOptions({ ...plan, paid_amount: 0 }, departure.today),
    dueDate: plan.balance_due_date,
    termsUrl: departure.terms.url,
    done: {
      message: t('booking.confirmationSent', { email: contact.contact_email }),
      href: '/trip',
    },
  };
}
