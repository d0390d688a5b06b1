import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { restoreStore } from '../../store/launch';
import { fontFiles } from '../../theme/fonts';
import { Mishap } from './Mishap';

preventAutoHideAsync();

/** Keeps the splash up until the fonts and the phone's store are read. It waits for no network. */
export function Launch({ children }) {
  const dispatch = useDispatch();
  const [state, setState] = useState('loading');

  useEffect(() => {
    if (state !== 'loading') {
      hide();
      return;
    }
    // The phone's own typeface will do if ours fails.
    Promise.allSettled([dispatch(restoreStore()), loadAsync(fontFiles)]).then(([store]) =>
      setState(store.status),
    );
  }, [dispatch, state]);

  if (state === 'rejected') return <Mishap retry={() => setState('loading')} />;
  return state === 'fulfilled' ? children : null;
}
