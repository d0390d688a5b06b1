import { isOpen } from '@solferd/rules/cutoffs.js';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useNow } from '../../hooks/useNow';
import { useOnline } from '../../hooks/useOnline';
import { useTrip } from '../../hooks/usePocket';
import { useTask } from '../../hooks/useTask';
import { useWords } from '../../hooks/useWords';
import { call } from '../../store/call';
import { everythingOutdated } from '../../store/remote';
import { refreshTrip } from '../../store/trip/thunks';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Confirm } from '../Sheet';
import { Text } from '../Text';

function Refund({ extra: { id, total } }) {
  const { t, money } = useWords();
  // An extra has its payment's id.
  const status = useTrip().payments.find((payment) => payment.id === id)?.refund_status;
  if (!status) return null;
  return (
    <Notice icon="cash-refund" message={t(`cancellation.${status}`, { amount: money(total) })} />
  );
}

/** The way to cancel a paid `extra` with `request` until `endsAt`, and afterwards its refund. */
export function Cancellation({ extra, endsAt, zone, request, label, question }) {
  const { t, money, dateTime } = useWords();
  const dispatch = useDispatch();
  const online = useOnline();
  const open = isOpen(endsAt, useNow([endsAt]));
  const [asking, setAsking] = useState(false);
  const cancel = useTask(async () => {
    await dispatch(call(request, extra.booking_id));
    await dispatch(refreshTrip(extra.booking_id));
    dispatch(everythingOutdated());
    setAsking(false);
  });

  if (extra.status === 'cancelled') return <Refund extra={extra} />;
  return (
    <>
      <Text variant="small" color="muted">
        {open
          ? t('cancellation.until', { when: dateTime(endsAt, zone) })
          : t('errors.too_late_to_cancel')}
      </Text>
      {open && (
        <Button
          compact
          variant="secondary"
          label={label}
          disabled={!online}
          onPress={() => setAsking(true)}
        />
      )}
      {asking && (
        <Confirm
          title={question}
          message={t('cancellation.means', { amount: money(extra.total) })}
          confirmLabel={t('cancellation.confirm')}
          keepLabel={t('cancellation.keep')}
          task={cancel}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
