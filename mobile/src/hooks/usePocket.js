import { useDispatch, useSelector } from 'react-redux';

import { forAccount, selectPocket } from '../store/pocket';
import { EMPTY_POCKET } from '../store/pockets';

/** Selects from the active account's pocket. A visitor's is empty. */
export const usePocket = (select, isEqual) =>
  useSelector((state) => select(selectPocket(state) ?? EMPTY_POCKET), isEqual);

/** Dispatches plain actions to the active account's pocket. */
export function usePocketDispatch() {
  const dispatch = useDispatch();
  const account = useSelector((state) => state.accounts.activeId);
  return (action) => dispatch(forAccount(account, action));
}

/** The stored answer of `GET /trip`. Behind a traveller's `Gate` it is always there. */
export const useTrip = () => usePocket((pocket) => pocket.trip.data);
