import { useLocalSearchParams } from 'expo-router';

import { chatRequests } from '../../api/chat';
import { CloseThread } from '../../components/chat/CloseThread';
import { Conversation } from '../../components/chat/Conversation';
import { ThreadBooking } from '../../components/chat/ThreadBooking';
import { useConversation } from '../../hooks/useConversation';
import { useRemote } from '../../hooks/useRemote';
import { useWords } from '../../hooks/useWords';

export default function ThreadScreen() {
  const { t } = useWords();
  const { id } = useLocalSearchParams();
  const thread = useConversation(id, 'thread');
  const booking = useRemote(thread && chatRequests.booking(id)).currentData;

  return (
    <Conversation
      key={id}
      threadKey={id}
      title={booking?.lead_name ?? t('inbox.thread')}
      action={thread && <CloseThread thread={thread} />}
      pinned={thread && booking && <ThreadBooking thread={thread} booking={booking} />}
    />
  );
}
