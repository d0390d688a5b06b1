import { excursionRefundEndsAt } from '@solferd/rules/cutoffs.js';

import { extrasRequests } from '../../api/extras';
import { useTrip } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { Cancellation } from '../extras/Cancellation';
import { FactRow } from '../FactRow';
import { Divider } from '../Layout';
import { ExcursionCard } from './ExcursionCard';

/** When, where and how many, as both Payment and the confirmation show it. */
export const outingFacts = ({ t, date }, outing) => [
  { icon: 'calendar-blank-outline', label: t('payment.date'), value: date(outing.date, 'heading') },
  { icon: 'clock-outline', label: t('excursions.starts'), value: outing.time },
  { icon: 'map-marker-outline', label: t('excursions.meetingPlace'), value: outing.meeting_place },
  {
    icon: 'account-group-outline',
    label: t('excursions.participants'),
    value: outing.participants,
  },
];

export function OutingTicket({ outing }) {
  const words = useWords();
  const { t, money } = words;
  const { booking, destination, zones } = useTrip();
  const { status } = outing;

  return (
    <ExcursionCard
      excursion={outing}
      pill={{
        tone: status === 'confirmed' ? 'good' : 'bad',
        label: t(`excursions.status.${status}`),
      }}>
      {outingFacts(words, outing).map((fact) => (
        <FactRow key={fact.label} {...fact} />
      ))}
      {status === 'confirmed' && (
        <>
          <FactRow
            icon="ticket-confirmation-outline"
            label={t('signIn.bookingNumber')}
            value={booking.booking_number}
          />
          <FactRow
            icon="credit-card-outline"
            label={t('payment.paid')}
            value={money(outing.total)}
          />
          <Divider />
        </>
      )}
      <Cancellation
        extra={outing}
        endsAt={excursionRefundEndsAt(outing)}
        zone={zones[destination.time_zone]}
        request={extrasRequests.cancelOuting(outing.id)}
        label={t('excursions.cancel')}
        question={t('excursions.cancelQuestion')}
      />
    </ExcursionCard>
  );
}
