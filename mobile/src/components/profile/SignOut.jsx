import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { usePocket } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { accountRemoved } from '../../store/accounts/slice';
import { LinkRow } from '../LinkRow';
import { Notice } from '../Notice';
import { Confirm } from '../Sheet';

export function SignOut({ account }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const [asking, setAsking] = useState(false);
  const queue = usePocket((pocket) => pocket.queue);
  const messages = queue.filter(({ kind }) => kind === 'message').length;

  return (
    <>
      <LinkRow icon="logout" title={t('profile.signOut')} onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          title={t('profile.signOutQuestion')}
          message={t('profile.signOutMeans', { context: account.role })}
          confirmLabel={t('profile.signOut')}
          task={{ run: () => dispatch(accountRemoved(account.id)) }}
          onClose={() => setAsking(false)}>
          {messages > 0 && (
            <Notice tone="warning" message={t('profile.unsentMessages', { count: messages })} />
          )}
          {queue.length > messages && <Notice tone="warning" message={t('profile.unsentEdits')} />}
        </Confirm>
      )}
    </>
  );
}
