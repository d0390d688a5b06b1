import { createSlice } from '@reduxjs/toolkit';

import { accountRemoved } from '../accounts/slice';

// - `current`: what is being bought, as `usePurchase` describes it
// - `attempt`: `{ key, amount, tokenKey, state, approval_url }`, saved before anything is sent. Its
//   state is 'open' until its result is known, or 'unsent' once the server says that it never came
// - `problem`: why the last attempt failed
// - `refusal`: why the purchase itself was refused, for the screen that it came from
const NOTHING = { current: null, attempt: null, paid: null, problem: null, refusal: null };

export const purchaseSlice = createSlice({
  name: 'purchase',
  initialState: NOTHING,
  reducers: {
    purchaseBegun(purchase, { payload: current }) {
      // An unsent request can still arrive, so the same purchase keeps its idempotency key.
      const isSamePurchase = JSON.stringify(current) === JSON.stringify(purchase.current);
      return { ...NOTHING, current, attempt: isSamePurchase ? purchase.attempt : null };
    },
    attemptChanged(purchase, { payload: changes }) {
      purchase.attempt = { ...purchase.attempt, ...changes };
      purchase.problem = changes.state === 'unsent' ? { code: 'payment_not_sent' } : null;
    },
    attemptFailed: (purchase, { payload: problem }) => ({ ...purchase, attempt: null, problem }),
    purchasePaid: (purchase, { payload: paid }) => ({
      ...NOTHING,
      current: purchase.current,
      paid,
    }),
    purchaseRefused: (_purchase, { payload: refusal }) => ({ ...NOTHING, refusal }),
    refusalSeen: (purchase) => ({ ...purchase, refusal: null }),
    purchaseClosed: () => NOTHING,
  },
  extraReducers: (builder) =>
    builder.addCase(accountRemoved, (purchase, { payload: account }) =>
      purchase.current?.account === account ? NOTHING : purchase,
    ),
});

export const {
  purchaseBegun,
  attemptChanged,
  attemptFailed,
  purchasePaid,
  purchaseRefused,
  refusalSeen,
  purchaseClosed,
} = purchaseSlice.actions;

export const selectAwaitsResult = (state) => state.purchase.attempt?.state === 'open';

/** Whether this phone's pending payment holds places on the departure `departureId`. */
export const selectHoldsDeparture = (state, departureId) =>
  selectAwaitsResult(state) && state.purchase.current.checkout?.departure_id === departureId;
