import { useTrip } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { Card } from '../Card';
import { FactRow } from '../FactRow';
import { Section } from '../Section';
import { BookingStatusPill } from './BookingStatusPill';

export function BookingFacts() {
  const { t, date } = useWords();
  const { booking, travellers, hotel } = useTrip();
  return (
    <Card>
      <Section
        overline={t(`productTypes.${booking.type}`)}
        title={booking.title}
        action={<BookingStatusPill booking={booking} />}>
        <FactRow icon="pound" label={t('signIn.bookingNumber')} value={booking.booking_number} />
        <FactRow
          icon="calendar-arrow-right"
          label={t('trip.firstDay')}
          value={date(booking.start_date)}
        />
        <FactRow
          icon="calendar-arrow-left"
          label={t('trip.lastDay')}
          value={date(booking.end_date)}
        />
        {!hotel && booking.room_type && (
          <FactRow
            icon="bed-outline"
            label={t('trip.room', { context: booking.type })}
            value={booking.room_type}
          />
        )}
        <FactRow
          stacked
          icon="account-multiple-outline"
          label={t('common.travellers')}
          value={travellers.map(({ name }) => name).join(', ')}
        />
      </Section>
    </Card>
  );
}
