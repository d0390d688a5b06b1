import NetInfo from '@react-native-community/netinfo';

import { problemOf, UNREACHABLE } from '../api/client';
import { accountRemoved, selectAccount } from './accounts/slice';
import { selectOnline } from './connection/slice';
import { selectLanguage } from './settings/slice';

/** Sends a request as this account, or with none as a visitor. Answers `{ status, data, etag }`. */
export const call =
  (request, accountId = null) =>
  async (dispatch, getState, { send, vault }) => {
    const currentKey = () => selectAccount(getState(), accountId)?.tokenKey;
    const tokenKey = currentKey();
    try {
      return await send(request, {
        token: vault.get(tokenKey),
        language: selectLanguage(getState()),
      });
    } catch (error) {
      const { code } = problemOf(error);
      if (code === 'signed_out' && tokenKey && tokenKey === currentKey())
        dispatch(accountRemoved(accountId));
      if (code === UNREACHABLE && selectOnline(getState())) NetInfo.refresh();
      throw error;
    }
  };
