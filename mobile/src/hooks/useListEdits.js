import { MAX_LIST_ITEMS } from '@solferd/rules/limits.js';
import { additions, moves } from '@solferd/rules/lists.js';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'react-redux';

import { selectList } from '../store/lists/slice';
import { selectPocket } from '../store/pocket';
import { queued } from '../store/queue/slice';
import { usePocketDispatch } from './usePocket';

/** The ways to change the lists. They read a list when called, so a change redraws no caller. */
export function useListEdits() {
  const store = useStore();
  const dispatch = usePocketDispatch();
  const itemsOf = (list) => selectList(selectPocket(store.getState()), list);
  const enqueue = ({ list, text }, edit) => dispatch(queued('listEdit', { list, text, edit }));

  return {
    roomIn: (list) => MAX_LIST_ITEMS - itemsOf(list).length,
    add(list, texts) {
      const added = texts.map((text) => ({ id: randomUUID(), text }));
      for (const edit of additions(list, itemsOf(list), added)) enqueue(edit, edit);
    },
    change: (item, fields) =>
      enqueue({ ...item, ...fields }, { action: 'change', id: item.id, ...fields }),
    move({ id, list }, index) {
      const items = itemsOf(list);
      const moved = items.find((item) => item.id === id);
      if (moved) for (const edit of moves(items, id, index)) enqueue(moved, edit);
    },
    remove: (item) => enqueue(item, { action: 'delete', id: item.id }),
    restore: ({ id, list, text, done, position }) =>
      enqueue({ list, text }, { action: 'add', id, list, text, done, position }),
  };
}
