import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { accountChosen, selectAccount } from '../store/accounts/slice';
import { startOverAt } from '../utils/navigation';
import { useParts } from './useParts';

/** A tapped notification opens its screen in its own booking, if that is still signed in. */
export function useNotificationTaps() {
  const store = useStore();
  const { notifications } = useParts();

  useEffect(
    () =>
      notifications.onTap(({ account, path }) => {
        if (!selectAccount(store.getState(), account)) return;
        store.dispatch(accountChosen(account));
        startOverAt(path);
      }),
    [notifications, store],
  );
}
