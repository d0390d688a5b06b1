import { useBookingStatus } from '../../hooks/useBookingStatus';
import { useWords } from '../../hooks/useWords';
import { Pill } from '../Pill';

const TONES = {
  pending_payment: 'warning',
  deposit_paid: 'navy',
  paid: 'good',
  travelling: 'orange',
  completed: 'navy',
  cancelled: 'bad',
};

export function BookingStatusPill({ booking }) {
  const { t } = useWords();
  const status = useBookingStatus(booking);
  return <Pill tone={TONES[status]} label={t(`trip.status.${status}`)} />;
}
