import { MAX_MESSAGE_LENGTH } from '@solferd/rules/limits.js';

import { useWords } from '../../hooks/useWords';
import { Text } from '../Text';

/** How much of a message's room a draft from `useMessageDraft` takes, and what is wrong with it. */
export function DraftCounter({ draft: { typed, problem } }) {
  const { t, facts } = useWords();
  const length = [...typed.trim()].length;
  const fault = length > 0 && problem;
  return (
    <Text
      variant="caption"
      color={fault ? 'bad' : 'muted'}
      align="right"
      role={fault ? 'alert' : undefined}>
      {facts(fault && t(`invalid.${fault}`), `${length}/${MAX_MESSAGE_LENGTH}`)}
    </Text>
  );
}
