import { excursionRefundEndsAt, isOpen } from '@solferd/rules/cutoffs.js';

import { useNow } from './useNow';
import { useTrip } from './usePocket';
import { useWords } from './useWords';

/** `FactRow` props that state until when a booking for `excursionDate` can be cancelled. */
export function useCancellationFact(excursionDate) {
  const { t, dateTime } = useWords();
  const { destination, zones } = useTrip();
  const deadline = excursionDate ? excursionRefundEndsAt(excursionDate) : 0;
  const isRefundable = isOpen(deadline, useNow([deadline]));

  return {
    icon: 'cash-refund',
    label: t('cancellation.title'),
    value: isRefundable
      ? t('cancellation.freeUntil', { when: dateTime(deadline, zones[destination.time_zone]) })
      : t('cancellation.noRefund'),
  };
}
