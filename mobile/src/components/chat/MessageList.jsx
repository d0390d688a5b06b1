import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useRole } from '../../hooks/useAccount';
import { useClock } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { spacing } from '../../theme';
import { Column } from '../Layout';
import { Text } from '../Text';
import { Bubble } from './Bubble';
import { UnsentMessage } from './UnsentMessage';

// A new message doesn't move the history under someone who is reading it.
const HOLD_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

const writtenAt = (item) => item.sent_at ?? item.created_at;

const getNextMidnight = (instant) => new Date(instant).setHours(24, 0, 0, 0);

function Aside({ children }) {
  return (
    <Text variant="caption" color="muted" align="center" style={styles.aside}>
      {children}
    </Text>
  );
}

function DayDivider({ instant }) {
  const { t, day } = useWords();
  const now = useClock(getNextMidnight);
  const endOfYesterday = new Date(now).setHours(0, 0, 0, -1);
  const relativeLabels = {
    [day(endOfYesterday)]: t('common.yesterday'),
    [day(now)]: t('common.today'),
  };
  return <Aside>{relativeLabels[day(instant)] ?? day(instant)}</Aside>;
}

function StoredMessage({ message, answered }) {
  const own = useRole() === message.sender_role;
  const marker = answered && message.sender_role === 'traveller' ? 'answered' : 'delivered';
  return (
    <Bubble
      text={message.text}
      sentAt={message.sent_at}
      sender={message.sender_name}
      isNotice={message.is_notice}
      marker={own ? marker : undefined}
    />
  );
}

/** Both `unsent` and `messages` come newest first. */
export function MessageList({ thread, unsent, messages }) {
  const { t, day } = useWords();
  const list = useRef(null);
  const items = [...unsent, ...messages];
  const justWritten = unsent[0]?.client_id;
  const wasClosed = thread?.status === 'closed' && !justWritten && !messages[0].is_notice;

  useEffect(() => {
    if (justWritten) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [justWritten]);

  function renderItem({ item, index }) {
    const earlier = items[index + 1];
    const beginsDay = !earlier || day(writtenAt(earlier)) !== day(writtenAt(item));
    return (
      <Column gap="sm" style={styles.item}>
        {beginsDay && <DayDivider instant={writtenAt(item)} />}
        {item.number ? (
          <StoredMessage message={item} answered={item.number < thread?.answered_number} />
        ) : (
          <UnsentMessage entry={item} />
        )}
      </Column>
    );
  }

  return (
    <FlatList
      ref={list}
      inverted
      tabIndex={0}
      data={items}
      keyExtractor={(item) => item.id ?? item.client_id}
      renderItem={renderItem}
      ListHeaderComponent={<Column>{wasClosed && <Aside>{t('chat.closed')}</Aside>}</Column>}
      initialNumToRender={12}
      windowSize={7}
      maintainVisibleContentPosition={HOLD_POSITION}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  item: { paddingVertical: spacing.xs },
  aside: { paddingVertical: spacing.sm },
});
