import { clearAllListeners } from '@reduxjs/toolkit';

import { remote } from '../../src/store/remote';

/** Simulates the end of the process: `store` runs no more effects or timers, and writes nothing. */
export function stopStore(store) {
  store.dispatch(clearAllListeners());
  store.dispatch(remote.util.resetApiState());
  store.replaceReducer((state) => state);
}
