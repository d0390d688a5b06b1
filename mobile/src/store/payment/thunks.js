import { randomUUID } from 'expo-crypto';

import { checkoutRequests } from '../../api/checkout';
import { isFinal, problemOf } from '../../api/client';
import { haptics } from '../../utils/haptics';
import { selectAccount } from '../accounts/slice';
import { adoptSession } from '../accounts/thunks';
import { call } from '../call';
import { forAccount } from '../pocket';
import { everythingOutdated } from '../remote';
import { selectLanguage } from '../settings/slice';
import { refreshTrip } from '../trip/thunks';
import { attemptChanged, attemptFailed, purchasePaid, purchaseRefused } from './slice';

// After these the same purchase can simply be tried again. Other refusals need a new choice.
const PASSING = ['hold_lapsed', 'payment_under_way', 'invalid_request'];

function payerOf(state, vault) {
  const { current, attempt } = state.purchase;
  const tokenKey = attempt.tokenKey ?? selectAccount(state, current.account)?.tokenKey;
  return { token: vault.get(tokenKey), language: selectLanguage(state) };
}

/** For a problem that came before any charge. */
const refuse = (problem) => (dispatch, getState) => {
  const purpose = getState().purchase.current?.order.purpose;
  haptics.failure();
  if (!isFinal(problem) || PASSING.includes(problem.code)) return dispatch(attemptFailed(problem));
  dispatch(everythingOutdated());
  return dispatch(purchaseRefused({ ...problem, purpose }));
};

/** Signs a visitor in to the booking that they have paid for, and answers its account. */
const collectSession =
  () =>
  async (dispatch, getState, { send, vault }) => {
    try {
      const { data } = await send(checkoutRequests.collectSession(), payerOf(getState(), vault));
      await dispatch(adoptSession(data));
      return data.account.id;
    } catch (error) {
      if (isFinal(problemOf(error))) return null;
      throw error;
    }
  };

const takeResult = (key, result) => async (dispatch, getState) => {
  const { current, attempt } = getState().purchase;
  if (attempt?.key !== key) return;
  if (result.status === 'pending') {
    dispatch(attemptChanged({ approval_url: result.approval_url }));
  } else if (result.status === 'failed') {
    haptics.failure();
    dispatch(attemptFailed({ code: result.reason, declined: true }));
  } else {
    const account = current.checkout ? await dispatch(collectSession()) : current.account;
    if (account) await dispatch(refreshTrip(account));
    haptics.success();
    dispatch(forAccount(account, purchasePaid({ ...current, account, amount: attempt.amount })));
    dispatch(everythingOutdated());
  }
};

/** Asks the server about the open attempt. `how` is the payment client's 'lookUp' or 'cancel'. */
export const settleAttempt =
  (how) =>
  async (dispatch, getState, { payments, vault }) => {
    const { key } = getState().purchase.attempt;
    try {
      await dispatch(takeResult(key, await payments[how](payerOf(getState(), vault), key)));
    } catch (error) {
      if (!isFinal(problemOf(error))) throw error;
      if (getState().purchase.attempt?.key === key) dispatch(attemptChanged({ state: 'unsent' }));
    }
  };

// An unsent attempt keeps its key, in case its request is still on its way.
const openAttempt =
  (amount) =>
  async (dispatch, getState, { vault, persistence }) => {
    const { current, attempt } = getState().purchase;
    const started =
      current.checkout &&
      !attempt &&
      (await dispatch(call(checkoutRequests.start(current.checkout))));
    const token = started ? vault.add(started.data.checkout_token) : {};
    dispatch(
      attemptChanged({ key: randomUUID(), tokenKey: token.key, ...attempt, amount, state: 'open' }),
    );
    await token.saved;
    return (await persistence.flush()) ? null : { code: 'not_saved' };
  };

/** The card goes straight to the payment client, and is never part of an action. */
export const pay =
  (amount, card) =>
  async (dispatch, getState, { payments, vault }) => {
    const obstacle = await dispatch(openAttempt(amount)).catch(problemOf);
    if (obstacle) return dispatch(refuse(obstacle));

    const { current, attempt } = getState().purchase;
    let result;
    try {
      result = await payments.pay(payerOf(getState(), vault), attempt.key, {
        ...current.order,
        amount,
        card,
      });
    } catch (error) {
      // With no clear "no", the attempt stays open, and is looked up until its result is known.
      const problem = problemOf(error);
      return problem.status < 500 && problem.code !== 'key_reused' && dispatch(refuse(problem));
    }
    return dispatch(takeResult(attempt.key, result));
  };
