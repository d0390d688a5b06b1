import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useAccount } from '../../hooks/useAccount';
import { useConversation } from '../../hooks/useConversation';
import { useTask } from '../../hooks/useTask';
import { useWords } from '../../hooks/useWords';
import { closeThread } from '../../store/chat/thunks';
import { goBack } from '../../utils/navigation';
import { Button } from '../Button';
import { Confirm } from '../Sheet';

function CloseQuestion({ thread, onClose }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const account = useAccount();
  // What arrives behind this sheet has not been seen.
  const [seen] = useState(useConversation(thread.id, 'seen'));
  const closing = useTask(async () => {
    await dispatch(closeThread(thread.id, seen, account.id));
    onClose();
    goBack();
  });

  return (
    <Confirm
      title={t('inbox.closeTitle')}
      message={t('inbox.closeMessage', { context: thread.status })}
      confirmLabel={t('inbox.closeThread')}
      keepLabel={t('inbox.backToThread')}
      task={closing}
      onClose={onClose}
    />
  );
}

export function CloseThread({ thread }) {
  const { t } = useWords();
  const [asking, setAsking] = useState(false);
  return (
    <>
      {thread.status !== 'closed' && (
        <Button
          compact
          variant="secondary"
          label={t('inbox.close')}
          onPress={() => setAsking(true)}
        />
      )}
      {asking && <CloseQuestion thread={thread} onClose={() => setAsking(false)} />}
    </>
  );
}
