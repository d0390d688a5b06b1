import { isAnyOf } from '@reduxjs/toolkit';

import { authRequests } from '../../api/auth';
import { isFinal, problemOf } from '../../api/client';
import { call } from '../call';
import { foregroundChanged, onlineChanged } from '../connection/slice';
import { purchaseClosed } from '../payment/slice';
import { restored } from '../persistence';
import { refreshRequested } from '../pocket';
import { accountAdded, accountRemoved, accountUpdated, selectAccount } from './slice';

/**
 * A token that nothing names any more is kept only until the server has ended its session. That
 * covers signing out offline, signing in twice, and the tokens that outlive an iOS uninstall.
 */
async function revokeLeftoverTokens(_action, { getState, extra: { send, vault } }) {
  const { accounts, purchase } = getState();
  const inUse = [...accounts.all, purchase.attempt].map((holder) => holder?.tokenKey);
  for (const key of vault.keys().filter((stored) => !inUse.includes(stored))) {
    const ended = await send(authRequests.signOut(), { token: vault.get(key) }).catch((error) =>
      isFinal(problemOf(error)),
    );
    if (ended) await vault.remove(key);
  }
}

export function watchAccounts(listen) {
  listen({
    matcher: isAnyOf(
      restored,
      accountAdded,
      accountRemoved,
      purchaseClosed,
      onlineChanged,
      foregroundChanged,
    ),
    effect: revokeLeftoverTokens,
  });

  listen({
    actionCreator: refreshRequested,
    async effect({ meta: { account } }, { dispatch, getState }) {
      if (selectAccount(getState(), account)?.role !== 'guide') return;
      const answer = await dispatch(call(authRequests.account(), account)).catch(() => null);
      if (answer) dispatch(accountUpdated(answer.data));
    },
  });
}
