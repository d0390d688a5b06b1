import { zodResolver } from '@hookform/resolvers/zod';
import { card } from '@solferd/rules/card.js';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';

import { useOnline } from '../../hooks/useOnline';
import { useTask } from '../../hooks/useTask';
import { useWords } from '../../hooks/useWords';
import { selectAwaitsResult } from '../../store/payment/slice';
import { submitPayment } from '../../store/payment/thunks';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { AmountChoice } from './AmountChoice';
import { AmountDue } from './AmountDue';
import { CardFields } from './CardFields';
import { Obligation } from './Obligation';
import { PaymentWait } from './PaymentWait';
import { PurchaseSummary } from './PurchaseSummary';

function Failure({ problem }) {
  const { t, explain } = useWords();
  // A processor may give a reason that we have no words for.
  const message = problem.declined
    ? t([`errors.${problem.code}`, 'errors.card_declined'])
    : explain(problem);
  return <Notice tone="bad" title={t('payment.failed')} message={message} />;
}

export function PaymentForm({ purchase }) {
  const { t, money } = useWords();
  const dispatch = useDispatch();
  const online = useOnline();
  const problem = useSelector((state) => state.purchase.problem);
  const awaitsResult = useSelector(selectAwaitsResult);
  const [amount, setAmount] = useState(purchase.options[0].amount);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(card),
    mode: 'onTouched',
    defaultValues: { number: '', expiry: '', cvc: '' },
  });
  const paymentTask = useTask((details) => dispatch(submitPayment(amount, details)));

  if (awaitsResult && !paymentTask.busy) return <PaymentWait purchase={purchase} />;

  const isFree = amount === 0;
  const label = isFree ? t('payment.confirm') : t('payment.pay', { amount: money(amount) });
  const submitForm = isFree
    ? () => paymentTask.run()
    : handleSubmit((details) => paymentTask.run(details));

  return (
    <Screen
      // Remounting resets the scroll position, so the failure notice at the top is visible.
      key={problem?.code}
      title={t('payment.title')}
      subtitle={purchase.title}
      offline={t('payment.offline')}
      footer={
        <>
          {purchase.checkout && <Obligation purchase={purchase} amount={amount} />}
          <Button
            icon={purchase.checkout ? undefined : 'lock-outline'}
            label={purchase.checkout ? t('payment.bookAndPay') : label}
            busy={paymentTask.busy}
            disabled={!online}
            onPress={submitForm}
          />
        </>
      }>
      {problem && <Failure problem={problem} />}
      <AmountDue amount={amount} />
      {purchase.options.length > 1 && (
        <AmountChoice purchase={purchase} amount={amount} onChange={setAmount} />
      )}
      {!isFree && <CardFields control={control} />}
      <PurchaseSummary purchase={purchase} amount={amount} />
    </Screen>
  );
}
