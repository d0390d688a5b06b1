import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';

import { accountChosen, selectAccount } from '../store/accounts/slice';
import { startOverAt } from '../utils/navigation';
import { useParts } from './useParts';

/** A tapped notification opens its screen in its own booking, if that is still signed in. */
export function useNotificationTaps() {
  const store = useStore();
  const { notifications } = useParts();
  const pathname = usePathname();

  // The launch redirect from '/' would replace a screen that a tap opened just before it.
  const [hasLaunched, setHasLaunched] = useState(false);
  if (!hasLaunched && pathname !== '/') setHasLaunched(true);

  useEffect(() => {
    if (!hasLaunched) return undefined;
    return notifications.onTap(({ account, path }) => {
      if (!selectAccount(store.getState(), account)) return;
      store.dispatch(accountChosen(account));
      startOverAt(path);
    });
  }, [hasLaunched, notifications, store]);
}
