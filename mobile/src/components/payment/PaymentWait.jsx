import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useOnline } from '../../hooks/useOnline';
import { useParts } from '../../hooks/useParts';
import { useTask } from '../../hooks/useTask';
import { useWords } from '../../hooks/useWords';
import { settleAttempt } from '../../store/payment/thunks';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Notice, ProblemNotice } from '../Notice';
import { Screen } from '../Screen';
import { PurchaseSummary } from './PurchaseSummary';

const POLL_INTERVAL_MS = 2000;

function useResultPolling(online) {
  const dispatch = useDispatch();
  useEffect(() => {
    let timer;
    let stopped = false;
    function schedulePoll() {
      if (!stopped) timer = setTimeout(pollResult, POLL_INTERVAL_MS);
    }
    function pollResult() {
      dispatch(settleAttempt('lookUp')).then(schedulePoll, schedulePoll);
    }
    if (online) pollResult();
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [dispatch, online]);
}

/** Shown for as long as a payment's result is unknown: at the bank, or after a lost answer. */
export function PaymentWait({ purchase, isBlocking }) {
  const { t, money } = useWords();
  const dispatch = useDispatch();
  const { payments } = useParts();
  const online = useOnline();
  const attempt = useSelector((state) => state.purchase.attempt);
  const openBank = useTask(() => payments.openBankPage(attempt.approval_url));
  const cancel = useTask(() => dispatch(settleAttempt('cancel')));
  useResultPolling(online);

  const context = attempt.approval_url ? 'bank' : undefined;
  return (
    <Screen
      title={t('payment.title')}
      subtitle={purchase.title}
      offline={t('payment.offlineWaiting')}
      footer={
        <>
          {context && (
            <Button
              icon="bank-outline"
              label={t('payment.openBank')}
              disabled={!online}
              onPress={openBank.run}
            />
          )}
          <Button
            compact
            variant="quiet"
            label={t('payment.giveUp')}
            busy={cancel.busy}
            disabled={!online}
            onPress={cancel.run}
          />
        </>
      }>
      {isBlocking && (
        <Notice tone="warning" message={t('payment.finishFirst', { title: purchase.title })} />
      )}
      <ProblemNotice problem={cancel.problem ?? openBank.problem} />
      <EmptyState
        icon={context ? 'shield-lock-outline' : 'progress-clock'}
        title={t('payment.waiting', { context })}
        message={t('payment.waitingMeans', { context, amount: money(attempt.amount) })}
      />
      <PurchaseSummary purchase={purchase} amount={attempt.amount} />
    </Screen>
  );
}
