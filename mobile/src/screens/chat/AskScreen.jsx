import { OWN_THREAD } from '../../api/chat';
import { Conversation } from '../../components/chat/Conversation';
import { ReplyPromise } from '../../components/chat/ReplyPromise';
import { EmptyState } from '../../components/EmptyState';
import { useTrip } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';

export default function AskScreen() {
  const { t, facts } = useWords();
  const { destination } = useTrip();
  return (
    <Conversation
      threadKey={OWN_THREAD}
      title={t('tabs.ask')}
      subtitle={facts(t('chat.yourGuides'), destination.name)}
      pinned={<ReplyPromise />}
      empty={
        <EmptyState
          icon="chat-question-outline"
          tone="orange"
          title={t('chat.emptyTitle')}
          message={t('chat.emptyMessage')}
        />
      }
    />
  );
}
