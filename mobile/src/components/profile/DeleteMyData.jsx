import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useAccount } from '../../hooks/useAccount';
import { useTask } from '../../hooks/useTask';
import { useWords } from '../../hooks/useWords';
import { eraseAccount } from '../../store/accounts/thunks';
import { LinkRow } from '../LinkRow';
import { Confirm } from '../Sheet';

const FATES = [
  { name: 'now', icon: 'delete-outline', tone: 'bad' },
  { name: 'later', icon: 'calendar-clock-outline', tone: 'warning' },
  { name: 'kept', icon: 'archive-outline', tone: 'navy' },
];

function Question({ onClose }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const account = useAccount();
  const task = useTask(() => dispatch(eraseAccount(account.id)));

  return (
    <Confirm
      title={t('privacy.question')}
      message={t('privacy.means')}
      confirmLabel={t('privacy.confirm')}
      task={task}
      onClose={onClose}>
      {FATES.map(({ name, ...look }) => (
        <LinkRow
          key={name}
          title={t(`privacy.${name}.title`)}
          detail={t(`privacy.${name}.detail`)}
          {...look}
        />
      ))}
    </Confirm>
  );
}

export function DeleteMyData() {
  const { t } = useWords();
  const [asking, setAsking] = useState(false);

  return (
    <>
      <LinkRow
        icon="delete-outline"
        tone="bad"
        title={t('privacy.title')}
        onPress={() => setAsking(true)}
      />
      {asking && <Question onClose={() => setAsking(false)} />}
    </>
  );
}
