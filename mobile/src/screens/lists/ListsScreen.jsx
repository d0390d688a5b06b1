import { LISTS } from '@solferd/rules/lists.js';
import { useState } from 'react';
import { useAnimatedRef } from 'react-native-reanimated';

import { ItemList } from '../../components/lists/ItemList';
import { ListProgress } from '../../components/lists/ListProgress';
import { NewItem } from '../../components/lists/NewItem';
import { RefusedEdits } from '../../components/lists/RefusedEdits';
import { UndoBar } from '../../components/lists/UndoBar';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { useListEdits } from '../../hooks/useListEdits';
import { usePocket } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';

const UNDO_TIME = 5000;

export default function ListsScreen() {
  const { t } = useWords();
  const place = usePocket((pocket) => pocket.trip.data?.destination.name);
  const edits = useListEdits();
  const scroller = useAnimatedRef();
  const [list, setList] = useState(LISTS[0]);
  const [undoable, setUndoable] = useState([]);

  const forget = (item) => setUndoable((items) => items.filter((other) => other !== item));

  function remove(item) {
    edits.remove(item);
    setUndoable((items) => [...items.filter(({ id }) => id !== item.id), item]);
    setTimeout(() => forget(item), UNDO_TIME);
  }

  function undo(item) {
    edits.restore(item);
    forget(item);
  }

  return (
    <Screen
      scroll={false}
      title={t('lists.title')}
      subtitle={place}
      offline={t('lists.offline')}
      footer={<NewItem list={list} onAdded={() => scroller.current?.scrollTo({ y: 0 })} />}>
      <ItemList list={list} scroller={scroller} onDelete={remove}>
        <Segments
          options={LISTS.map((value) => ({ value, label: t(`lists.name.${value}`) }))}
          value={list}
          onChange={setList}
        />
        <ListProgress list={list} />
        <RefusedEdits list={list} />
      </ItemList>
      {undoable.map((item) => (
        <UndoBar key={item.id} text={item.text} onUndo={() => undo(item)} />
      ))}
    </Screen>
  );
}
