import { useReplyClock } from '../../hooks/useReplyClock';
import { useWords } from '../../hooks/useWords';
import { Row } from '../Layout';
import { Pill } from '../Pill';

const STATUS_LOOKS = {
  open: { icon: 'chat-question-outline', tone: 'navy' },
  answered: { icon: 'check', tone: 'good' },
  closed: { icon: 'archive-outline', tone: 'navy' },
};

/** For the guides: how long a thread has waited, or with no clock running, its status. */
export function WaitMarks({ thread, booking }) {
  const { t, duration } = useWords();
  const wait = useReplyClock(thread, booking);
  return (
    <Row gap="xs" wrap>
      {wait ? (
        <Pill
          icon={wait.urgent ? 'alert-circle' : 'clock-outline'}
          tone={wait.urgent ? 'bad' : 'navy'}
          label={t(wait.urgent ? 'inbox.urgent' : 'inbox.waited', { time: duration(wait.minutes) })}
        />
      ) : (
        <Pill {...STATUS_LOOKS[thread.status]} label={t(`inbox.status.${thread.status}`)} />
      )}
      {thread.escalated_at && <Pill icon="bell-ring" tone="bad" label={t('inbox.escalated')} />}
    </Row>
  );
}
