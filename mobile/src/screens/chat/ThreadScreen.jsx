import { id as anId } from '@solferd/rules/fields.js';
import { Redirect, useLocalSearchParams } from 'expo-router';

import { chatRequests } from '../../api/chat';
import { CloseThread } from '../../components/chat/CloseThread';
import { Conversation } from '../../components/chat/Conversation';
import { ThreadBooking } from '../../components/chat/ThreadBooking';
import { useConversation } from '../../hooks/useConversation';
import { useRemote } from '../../hooks/useRemote';
import { useWords } from '../../hooks/useWords';

function GuideThread({ id }) {
  const { t } = useWords();
  const thread = useConversation(id, 'thread');
  const booking = useRemote(thread && chatRequests.booking(id)).currentData;

  return (
    <Conversation
      threadKey={id}
      title={booking?.lead_name ?? t('inbox.thread')}
      action={thread && <CloseThread thread={thread} />}
      pinned={thread && booking && <ThreadBooking thread={thread} booking={booking} />}
    />
  );
}

export default function ThreadScreen() {
  const { data: id } = anId.safeParse(useLocalSearchParams().id);
  return id ? <GuideThread key={id} id={id} /> : <Redirect href="/inbox" />;
}
