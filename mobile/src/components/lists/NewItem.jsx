import { itemText, linesOf } from '@solferd/rules/lists.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useListEdits } from '../../hooks/useListEdits';
import { useOnLeave } from '../../hooks/useOnLeave';
import { usePocket, usePocketDispatch } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { draftKept } from '../../store/lists/slice';
import { radii, sizes } from '../../theme';
import { IconButton } from '../Button';
import { Input } from '../Field';
import { Row } from '../Layout';
import { TextProblem } from './TextProblem';

const itemTexts = itemText.array().min(1, 'required');

export function NewItem({ list, onAdded }) {
  const { t } = useWords();
  const edits = useListEdits();
  const dispatch = usePocketDispatch();
  const draft = usePocket((pocket) => pocket.lists.draft);
  const [typed, setTyped] = useState(draft);
  const [problem, setProblem] = useState(null);

  useOnLeave(() => dispatch(draftKept(typed)));

  function add(lines) {
    const { data: texts, error } = itemTexts.safeParse(linesOf(lines));
    if (error) return setProblem(error.issues[0].message);
    if (texts.length > edits.roomIn(list)) return setProblem('no_room');
    edits.add(list, texts);
    setTyped('');
    setProblem(null);
    return onAdded();
  }

  function change(next) {
    setTyped(next);
    setProblem(null);
    if (next.includes('\n') && !typed.includes('\n')) add(next);
  }

  return (
    <>
      <TextProblem code={problem} />
      <Row gap="sm" align="flex-end">
        {/* A field of one line would join pasted lines into one. */}
        <Input
          multiline
          label={t('lists.newItem')}
          placeholder={t(`lists.prompt.${list}`)}
          value={typed}
          invalid={Boolean(problem)}
          returnKeyType="done"
          submitBehavior="submit"
          onChange={(next) => change(next.trimStart())}
          onSubmitEditing={() => add(typed)}
          style={styles.input}
        />
        <IconButton
          icon="plus"
          variant="primary"
          label={t('lists.add')}
          onPress={() => add(typed)}
          style={styles.add}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, maxHeight: 2 * sizes.control },
  add: { width: sizes.control, height: sizes.control, borderRadius: radii.lg },
});
