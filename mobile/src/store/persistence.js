import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAction } from '@reduxjs/toolkit';

import { savingChanged } from './connection/slice';
import { entriesOf, isOurKey, serialise, stateFrom } from './storedFormat';

export const restored = createAction('persistence/restored');

/** Keeps AsyncStorage in step with the store, writing only the entries that have changed. */
export function createPersistence(store) {
  let written;
  let lastWrite = Promise.resolve();
  let nextWrite;

  async function write() {
    nextWrite = undefined;
    const entries = entriesOf(store.getState());
    const changed = [...entries].filter(([key, value]) => written.get(key) !== value);
    const gone = [...written.keys()].filter((key) => !entries.has(key));
    if (gone.length > 0) await AsyncStorage.multiRemove(gone);
    if (changed.length > 0)
      await AsyncStorage.multiSet(changed.map(([key, value]) => [key, serialise(value)]));
    written = entries;
  }

  function report(saving) {
    if (store.getState().connection.saving !== saving) store.dispatch(savingChanged(saving));
    return saving;
  }

  /** Answers, once it has tried, whether the state as it is now has reached the phone's storage. */
  function flush() {
    nextWrite ??= lastWrite = lastWrite.then(write).then(
      () => report(true),
      () => report(false),
    );
    return nextWrite;
  }

  async function restore() {
    const pairs = await AsyncStorage.multiGet((await AsyncStorage.getAllKeys()).filter(isOurKey));
    const state = stateFrom(pairs, store.getState());
    const entries = entriesOf(state);
    written = new Map(pairs.map(([key]) => [key, entries.get(key)]));
    store.subscribe(flush);
    store.dispatch(restored(state));
  }

  return { flush, restore };
}
