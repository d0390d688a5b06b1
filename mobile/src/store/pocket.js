// A pocket is all that the phone keeps for one account: a booking, or a guide.
import { createAction } from '@reduxjs/toolkit';

/** Addresses an action to one account's pocket. Slow work names the account that it began for. */
export const forAccount = (account, action) => ({ ...action, meta: { ...action.meta, account } });

export const selectPocket = (state, account = state.accounts.activeId) => state.pockets[account];

/** Asks every feature to bring its part of the pocket up to date. */
export const refreshRequested = createAction('pocket/refreshRequested');

/** Empties the pocket of all but its unsent work. */
export const copiesDropped = createAction('pocket/copiesDropped');
