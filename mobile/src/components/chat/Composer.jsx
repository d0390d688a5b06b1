import { StyleSheet } from 'react-native';

import { useRole } from '../../hooks/useAccount';
import { useMessageDraft } from '../../hooks/useConversation';
import { usePocketDispatch } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { queued } from '../../store/queue/slice';
import { sizes, spacing } from '../../theme';
import { haptics } from '../../utils/haptics';
import { IconButton } from '../Button';
import { Input } from '../Field';
import { Column, Row } from '../Layout';
import { DraftCounter } from './DraftCounter';

export function Composer({ threadKey }) {
  const { t } = useWords();
  const dispatch = usePocketDispatch();
  const draft = useMessageDraft(threadKey);
  const label = t('chat.write', { context: useRole() });

  function sendMessage() {
    haptics.pick();
    dispatch(queued('message', { key: threadKey, text: draft.text }));
    draft.change('');
  }

  return (
    <Column gap="xs">
      {draft.typed !== '' && <DraftCounter draft={draft} />}
      <Row gap="sm" align="flex-end">
        <Input
          multiline
          label={label}
          placeholder={label}
          value={draft.typed}
          invalid={draft.typed.trim() !== '' && !draft.text}
          onChange={draft.change}
          style={styles.input}
        />
        <IconButton
          icon="send"
          variant="primary"
          label={t('chat.send')}
          disabled={!draft.text}
          onPress={sendMessage}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: sizes.touch,
    maxHeight: 3 * sizes.touch,
    paddingTop: spacing.md - 1,
    paddingBottom: spacing.md - 1,
  },
});
