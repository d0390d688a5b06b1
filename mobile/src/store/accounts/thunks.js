import { authRequests } from '../../api/auth';
import { privacyRequests } from '../../api/privacy';
import { call } from '../call';
import { accountAdded, accountRemoved } from './slice';

/** Keeps a session that the server has just opened, and makes it the active one. */
export const adoptSession =
  ({ token, account }) =>
  async (dispatch, _getState, { vault, persistence }) => {
    const { key, saved } = vault.add(token);
    dispatch(accountAdded({ ...account, tokenKey: key }));
    await Promise.all([saved, persistence.flush()]);
  };

export const verifyCode = (entry) => async (dispatch) => {
  const { data } = await dispatch(call(authRequests.verify(entry)));
  await dispatch(adoptSession(data));
};

export const eraseAccount = (accountId) => async (dispatch) => {
  await dispatch(call(privacyRequests.erase(), accountId));
  dispatch(accountRemoved(accountId));
};
