import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { threadRead, threadRequested } from '../store/chat/slice';
import { forAccount } from '../store/pocket';
import { useAccount } from './useAccount';

/**
 * Fetches thread `key` on focus, and marks it read up to `latestNumber` while it is visible.
 * Returns a function that fetches again.
 */
export function useThreadSync(key, latestNumber) {
  const dispatch = useDispatch();
  const { id } = useAccount();
  const focused = useIsFocused();
  const foreground = useSelector((state) => state.connection.foreground);

  useEffect(() => {
    if (focused) dispatch(forAccount(id, threadRequested({ key })));
  }, [dispatch, id, key, focused]);

  useEffect(() => {
    if (focused && foreground && latestNumber)
      dispatch(forAccount(id, threadRead({ key, seen: latestNumber })));
  }, [dispatch, id, key, focused, foreground, latestNumber]);

  return () => dispatch(forAccount(id, threadRequested({ key })));
}
