import { useMessageDraft } from '../../hooks/useConversation';
import { useOnline } from '../../hooks/useOnline';
import { usePocketDispatch } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { entryRemoved } from '../../store/queue/slice';
import { Button } from '../Button';
import { Row } from '../Layout';
import { Notice } from '../Notice';
import { Bubble } from './Bubble';

function RefusalChoices({ entry: { client_id, data, refusal } }) {
  const { t, explain } = useWords();
  const dispatch = usePocketDispatch();
  const draft = useMessageDraft(data.key);
  const discard = () => dispatch(entryRemoved(client_id));

  function edit() {
    draft.change(`${data.text}\n${draft.typed}`.trim());
    discard();
  }

  return (
    <Notice tone="bad" message={explain({ code: refusal })}>
      <Row gap="sm" wrap>
        <Button compact variant="secondary" label={t('chat.edit')} onPress={edit} />
        <Button compact variant="danger" label={t('chat.discard')} onPress={discard} />
      </Row>
    </Notice>
  );
}

/** An entry of the queue. */
export function UnsentMessage({ entry }) {
  const progress = useOnline() && entry.sent ? 'sent' : 'waiting';
  return (
    <>
      <Bubble
        text={entry.data.text}
        sentAt={entry.created_at}
        marker={entry.refusal ? 'refused' : progress}
      />
      {entry.refusal && <RefusalChoices entry={entry} />}
    </>
  );
}
