import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { radii, spacing } from '../../theme';
import { Card } from '../Card';
import { FactRow } from '../FactRow';
import { Icon } from '../Icon';
import { Column, Divider, Row } from '../Layout';
import { LinkRow } from '../LinkRow';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { flightWords } from './flightWords';
import { WaitMarks } from './WaitMarks';

function BookingSheet({ booking, onClose }) {
  const words = useWords();
  const { t, dateRange } = words;
  return (
    <Sheet title={t('inbox.booking', { number: booking.booking_number })} onClose={onClose}>
      <LinkRow
        icon="calendar-range"
        title={dateRange(booking.start_date, booking.end_date)}
        detail={booking.cancelled && t('errors.booking_cancelled')}
      />
      {booking.hotel_name && (
        <LinkRow icon="bed-outline" title={booking.hotel_name} detail={booking.room_type} />
      )}
      {booking.legs.map((leg) => (
        <LinkRow
          key={leg.direction}
          icon={leg.direction === 'out' ? 'airplane-landing' : 'airplane-takeoff'}
          {...flightWords(leg, words)}
        />
      ))}
      <Divider />
      {booking.party.map(({ name, age }, position) => (
        <FactRow
          key={position}
          icon="account-outline"
          label={name}
          value={t('inbox.age', { count: age })}
        />
      ))}
    </Sheet>
  );
}

/** Who a guide is talking to, in short. A tap shows the whole party and both flights. */
export function ThreadBooking({ thread, booking }) {
  const { t, facts, dateRange } = useWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Card gap="sm" onPress={() => setOpen(true)} style={styles.card}>
        <Row gap="sm">
          <Column grow gap="none">
            <Text variant="label">
              {facts(
                booking.hotel_name,
                t('common.travellerCount', { count: booking.party.length }),
              )}
            </Text>
            <Text variant="small" color="muted">
              {facts(
                dateRange(booking.start_date, booking.end_date),
                ...booking.legs.map((leg) => leg.flight_no),
              )}
            </Text>
          </Column>
          <Icon name="chevron-right" color="outline" />
        </Row>
        <WaitMarks thread={thread} booking={booking} />
      </Card>
      {open && <BookingSheet booking={booking} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radii.lg },
});
