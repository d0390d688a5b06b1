import { shallowEqual } from 'react-redux';

import { usePocket, usePocketDispatch } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { selectRefusedEdits } from '../../store/lists/slice';
import { entryRemoved, queued } from '../../store/queue/slice';
import { Button } from '../Button';
import { Row } from '../Layout';
import { Notice } from '../Notice';
import { Text } from '../Text';

export function RefusedEdits({ list }) {
  const { t, explain } = useWords();
  const dispatch = usePocketDispatch();
  const entries = usePocket((pocket) => selectRefusedEdits(pocket, list), shallowEqual);
  if (entries.length === 0) return null;

  const textsById = new Map(entries.map(({ data }) => [data.edit.id, data.text]));

  function discard() {
    for (const { client_id } of entries) dispatch(entryRemoved(client_id));
  }

  function sendAgain() {
    discard();
    for (const { kind, data } of entries) dispatch(queued(kind, data));
  }

  return (
    <Notice tone="bad" title={t('lists.notSent')} message={explain({ code: entries[0].refusal })}>
      {[...textsById].map(([id, text]) => (
        <Text key={id}>{text}</Text>
      ))}
      <Row gap="sm" wrap>
        <Button compact variant="secondary" label={t('common.retry')} onPress={sendAgain} />
        <Button compact variant="danger" label={t('lists.discard')} onPress={discard} />
      </Row>
    </Notice>
  );
}
