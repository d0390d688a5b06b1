import { replyClock, tripPhase } from '@solferd/rules/replyClock.js';

import { OWN_THREAD } from '../../api/chat';
import { useConversation } from '../../hooks/useConversation';
import { useNow } from '../../hooks/useNow';
import { useTrip } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { Notice } from '../Notice';

/** When the traveller can expect an answer. */
export function ReplyPromise() {
  const { t, time, date } = useWords();
  const { booking } = useTrip();
  const thread = useConversation(OWN_THREAD, 'thread');
  const now = useNow([booking.starts_at, booking.ends_at]);
  const phase = tripPhase(booking, now);
  const clock = thread && replyClock(thread, booking, now);

  if (phase !== 'during') {
    const firstDay = date(booking.start_date, 'dayMonth');
    return <Notice message={t(`chat.noPromise.${phase}`, { date: firstDay })} />;
  }
  if (clock && thread.escalated_at) {
    return <Notice tone="orange" icon="bell-ring-outline" message={t('chat.escalated')} />;
  }
  return (
    <Notice
      tone="good"
      icon="clock-fast"
      title={t('chat.promise')}
      message={clock && t('chat.answerBy', { time: time(clock.promisedBy) })}
    />
  );
}
