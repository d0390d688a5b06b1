import { itemText } from '@solferd/rules/lists.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useListEdits } from '../../hooks/useListEdits';
import { useOnLeave } from '../../hooks/useOnLeave';
import { usePocket } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { selectList } from '../../store/lists/slice';
import { spacing } from '../../theme';
import { Button, IconButton } from '../Button';
import { Card } from '../Card';
import { Input } from '../Field';
import { Row } from '../Layout';
import { TextProblem } from './TextProblem';

/** A row opened for editing. Its text is saved however it closes. */
export function ItemEditor({ item, index, onDelete, onClose }) {
  const { t } = useWords();
  const edits = useListEdits();
  const count = usePocket((pocket) => selectList(pocket, item.list).length);
  // Until something is typed, the text follows what the partner's phone does to it.
  const [typed, setTyped] = useState(null);
  const { data: text, error } = itemText.safeParse(typed ?? item.text);

  useOnLeave(() => text && text !== item.text && edits.change(item, { text }));

  function remove() {
    onClose();
    onDelete(item);
  }

  return (
    <Card gap="sm" style={styles.card}>
      <Input
        autoFocus
        label={t('lists.itemText')}
        value={typed ?? item.text}
        invalid={Boolean(error)}
        returnKeyType="done"
        onChange={setTyped}
        onSubmitEditing={error ? undefined : onClose}
      />
      <TextProblem code={error?.issues[0].message} />
      <Row gap="sm" wrap>
        <IconButton
          icon="arrow-up"
          variant="tinted"
          label={t('lists.moveUp')}
          disabled={index === 0}
          onPress={() => edits.move(item, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          variant="tinted"
          label={t('lists.moveDown')}
          disabled={index === count - 1}
          onPress={() => edits.move(item, index + 1)}
        />
        <IconButton
          icon="trash-can-outline"
          variant="danger"
          label={t('lists.delete')}
          onPress={remove}
        />
        <Button
          compact
          variant="navy"
          label={t('common.done')}
          disabled={Boolean(error)}
          onPress={onClose}
          style={styles.done}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  done: { marginLeft: 'auto' },
});
