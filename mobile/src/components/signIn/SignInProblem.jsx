import { minutesUntil } from '@solferd/rules/countdown.js';
import { useState } from 'react';

import { useMinute } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { Notice, ProblemNotice } from '../Notice';

function LockNotice({ seconds }) {
  const { t } = useWords();
  const [opensAt] = useState(() => Date.now() + seconds * 1000);
  const count = minutesUntil(opensAt, useMinute(opensAt));
  if (count === 0) return <Notice message={t('signIn.unlocked')} />;
  return (
    <Notice
      tone="bad"
      icon="lock-clock"
      title={t('errors.locked')}
      message={t('signIn.lockedFor', { count })}
    />
  );
}

export function SignInProblem({ problem }) {
  const { t, explain } = useWords();
  if (problem.code === 'locked') return <LockNotice seconds={problem.retry_after_s} />;
  if (!['booking_not_found', 'unsupported_booking'].includes(problem.code))
    return <ProblemNotice problem={problem} />;
  return (
    <Notice tone="bad" title={explain(problem)} message={t(`signIn.advice.${problem.code}`)} />
  );
}
