import { replyClock, tripPhase } from '@solferd/rules/replyClock.js';

import { OWN_THREAD } from '../../api/chat';
import { useConversation } from '../../hooks/useConversation';
import { useNow } from '../../hooks/useNow';
import { usePocket, useTrip } from '../../hooks/usePocket';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import { useWords } from '../../hooks/useWords';
import { selectUnsent } from '../../store/chat/slice';
import { TripTile } from '../trip/TripTile';

export function AskTile() {
  const { t, time } = useWords();
  const { booking } = useTrip();
  const thread = useConversation(OWN_THREAD, 'thread');
  const unsent = usePocket((pocket) => selectUnsent(pocket, OWN_THREAD).length);
  const unread = useUnreadCount();
  const now = useNow([booking.starts_at, booking.ends_at]);
  const clock = thread && replyClock(thread, booking, now);

  function news() {
    if (unread > 0) return { fact: t('chat.unread', { count: unread }), flag: 'orange' };
    if (unsent > 0) return { fact: t('chat.unsent', { count: unsent }), flag: 'warning' };
    if (clock && !thread.escalated_at)
      return { fact: t('chat.answerBy', { time: time(clock.promisedBy) }) };
    if (thread?.status === 'open') return { fact: t('chat.awaitingAnswer') };
    return { fact: t(tripPhase(booking, now) === 'during' ? 'chat.promise' : 'chat.askAnything') };
  }

  return <TripTile icon="chat-outline" title={t('tabs.ask')} href="/ask" {...news()} />;
}
