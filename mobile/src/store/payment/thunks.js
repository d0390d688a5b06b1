import { randomUUID } from 'expo-crypto';

import { checkoutRequests } from '../../api/checkout';
import { failure, isFinal, problemOf } from '../../api/client';
import { haptics } from '../../utils/haptics';
import { selectAccount } from '../accounts/slice';
import { adoptSession } from '../accounts/thunks';
import { call } from '../call';
import { forAccount } from '../pocket';
import { everythingOutdated } from '../remote';
import { selectLanguage } from '../settings/slice';
import { refreshTrip } from '../trip/thunks';
import { attemptChanged, attemptFailed, purchasePaid, purchaseRefused } from './slice';

// After these the same purchase can be retried. Other 4xx codes require a new purchase.
const RETRYABLE_CODES = ['hold_lapsed', 'payment_under_way', 'invalid_request'];

const isCurrentAttempt = (state, key) => state.purchase.attempt?.key === key;

function getPayer(state, vault) {
  const { current, attempt } = state.purchase;
  const tokenKey = attempt.tokenKey ?? selectAccount(state, current.account)?.tokenKey;
  return { token: vault.get(tokenKey), language: selectLanguage(state) };
}

const rejectAttempt = (problem) => (dispatch, getState) => {
  haptics.failure();
  // Stock that was fetched during the attempt counts the attempt's own hold as sold.
  dispatch(everythingOutdated());
  if (!isFinal(problem) || RETRYABLE_CODES.includes(problem.code)) {
    dispatch(attemptFailed(problem));
    return;
  }
  const purpose = getState().purchase.current?.order.purpose;
  dispatch(purchaseRefused({ ...problem, purpose }));
};

/** Signs a visitor in to the booking that they have paid for, and returns its account id. */
const collectSession =
  () =>
  async (dispatch, getState, { send, vault }) => {
    try {
      const { data } = await send(checkoutRequests.collectSession(), getPayer(getState(), vault));
      await dispatch(adoptSession(data));
      return data.account.id;
    } catch (error) {
      if (isFinal(problemOf(error))) return null;
      throw error;
    }
  };

const completePurchase = () => async (dispatch, getState) => {
  const { current, attempt } = getState().purchase;
  const account = current.checkout ? await dispatch(collectSession()) : current.account;
  if (account) await dispatch(refreshTrip(account));
  // A concurrent lookup can have completed it, and another purchase can have begun since.
  if (!isCurrentAttempt(getState(), attempt.key)) return;
  haptics.success();
  dispatch(forAccount(account, purchasePaid({ ...current, account, amount: attempt.amount })));
  dispatch(everythingOutdated());
};

/** A `result` with none of the three statuses leaves the attempt open. */
const applyResult = (key, result) => async (dispatch, getState) => {
  if (!isCurrentAttempt(getState(), key)) return;
  if (result.status === 'pending') {
    dispatch(attemptChanged({ approval_url: result.approval_url }));
  } else if (result.status === 'failed') {
    dispatch(rejectAttempt({ code: result.reason, declined: true }));
  } else if (result.status === 'succeeded') {
    await dispatch(completePurchase());
  }
};

/** Asks the server about the open attempt. `method` is the payment client's 'lookUp' or 'cancel'. */
export const settleAttempt =
  (method) =>
  async (dispatch, getState, { payments, vault }) => {
    const { key } = getState().purchase.attempt;
    try {
      await dispatch(applyResult(key, await payments[method](getPayer(getState(), vault), key)));
    } catch (error) {
      const problem = problemOf(error);
      if (!isFinal(problem)) throw error;
      if (!isCurrentAttempt(getState(), key)) return;
      // Only a 404 shows that nothing was charged. A 401 says nothing about the payment.
      if (problem.code === 'not_found') dispatch(attemptChanged({ state: 'unsent' }));
      else dispatch(rejectAttempt(problem));
    }
  };

/** Saves the attempt and its idempotency key. An unsent attempt keeps its key and checkout token. */
const openAttempt =
  (amount) =>
  async (dispatch, getState, { vault, persistence }) => {
    const { current, attempt } = getState().purchase;
    const changes = { key: attempt?.key ?? randomUUID(), amount, state: 'open' };
    if (current.checkout && !attempt) {
      const { data } = await dispatch(call(checkoutRequests.start(current.checkout)));
      const token = vault.add(data.checkout_token);
      dispatch(attemptChanged({ ...changes, tokenKey: token.key }));
      await token.saved;
    } else {
      dispatch(attemptChanged(changes));
    }
    if (!(await persistence.flush())) throw failure({ code: 'not_saved' });
  };

/** `card` goes straight to the payment client, and is never part of an action. */
export const submitPayment =
  (amount, card) =>
  async (dispatch, getState, { payments, vault }) => {
    const unsentAttempt = getState().purchase.attempt;

    function handleRejection(problem) {
      // An unsent request can still arrive, so a transient error must not discard its key.
      const keepsKey = unsentAttempt && !isFinal(problem);
      dispatch(keepsKey ? attemptChanged(unsentAttempt) : rejectAttempt(problem));
    }

    try {
      await dispatch(openAttempt(amount));
    } catch (error) {
      handleRejection(problemOf(error));
      return;
    }

    const { current, attempt } = getState().purchase;
    const body = { ...current.order, amount, card };
    try {
      const result = await payments.pay(getPayer(getState(), vault), attempt.key, body);
      await dispatch(applyResult(attempt.key, result));
    } catch (error) {
      if (!isCurrentAttempt(getState(), attempt.key)) return;
      const problem = problemOf(error);
      // 'key_reused' means that the unsent attempt arrived after all, with its own amount.
      if (problem.code === 'key_reused') dispatch(attemptChanged({ amount: unsentAttempt.amount }));
      // After a 5xx or no response, the attempt stays open until a lookup finds its result.
      else if (problem.status < 500) handleRejection(problem);
    }
  };
