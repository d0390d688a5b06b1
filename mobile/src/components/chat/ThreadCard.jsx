import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useReplyClock } from '../../hooks/useReplyClock';
import { useWords } from '../../hooks/useWords';
import { colors, spacing } from '../../theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { LinkRow } from '../LinkRow';
import { Text } from '../Text';
import { WaitMarks } from './WaitMarks';

export function ThreadCard({ thread }) {
  const { dateRange, dateTime } = useWords();
  const { booking, latest } = thread;
  const wait = useReplyClock(thread, booking);
  const dates = !wait && dateRange(booking.start_date, booking.end_date);

  return (
    <Card
      gap="sm"
      onPress={() => router.navigate(`/thread/${thread.id}`)}
      style={[styles.card, wait?.urgent && styles.urgent]}>
      <LinkRow
        icon="account-outline"
        tone={wait?.urgent ? 'bad' : 'navy'}
        title={booking.lead_name ?? booking.booking_number}
        detail={[booking.hotel_name, dates].filter(Boolean).join('\n') || undefined}>
        <Icon name="chevron-right" color="outline" />
      </LinkRow>
      <Text numberOfLines={2}>
        {latest.sender_name && <Text color="muted">{`${latest.sender_name}: `}</Text>}
        {latest.text}
      </Text>
      <Row spread wrap gap="xs">
        <WaitMarks thread={thread} booking={booking} />
        {!wait && (
          <Text variant="small" color="muted">
            {dateTime(thread.first_unanswered_at ?? thread.handled_at)}
          </Text>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.md, padding: spacing.lg },
  urgent: { borderColor: colors.bad },
});
