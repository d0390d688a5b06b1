import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAction } from '@reduxjs/toolkit';

import { createSerialQueue } from '../utils/serialQueue';
import { savingChanged } from './connection/slice';
import { parseEntry, serialiseEntry } from './storedEntry';
import { assembleState, isAppKey, splitState } from './storedFormat';

export const restored = createAction('persistence/restored');

/** Keeps AsyncStorage in sync with the store, writing only the entries that have changed. */
export function createPersistence(store) {
  const enqueue = createSerialQueue();
  let storedEntries;
  let pendingWrite;

  async function writeChanges() {
    const entries = splitState(store.getState());
    const changedPairs = [...entries]
      .filter(([key, value]) => storedEntries.get(key) !== value)
      .map(([key, value]) => [key, serialiseEntry(value)]);
    const removedKeys = [...storedEntries.keys()].filter((key) => !entries.has(key));
    if (removedKeys.length > 0) await AsyncStorage.multiRemove(removedKeys);
    if (changedPairs.length > 0) await AsyncStorage.multiSet(changedPairs);
    storedEntries = entries;
  }

  async function saveState() {
    pendingWrite = undefined;
    const isSaved = await writeChanges().then(
      () => true,
      () => false,
    );
    if (store.getState().connection.saving !== isSaved) store.dispatch(savingChanged(isSaved));
    return isSaved;
  }

  /** Resolves to whether the current state was saved. Calls before a write starts share it. */
  function flush() {
    pendingWrite ??= enqueue(saveState);
    return pendingWrite;
  }

  async function restore() {
    const pairs = await AsyncStorage.multiGet((await AsyncStorage.getAllKeys()).filter(isAppKey));
    storedEntries = new Map(pairs.map(([key, text]) => [key, parseEntry(text)]));
    store.subscribe(flush);
    store.dispatch(restored(assembleState(storedEntries, store.getState())));
  }

  return { flush, restore, isRestored: () => storedEntries !== undefined };
}
