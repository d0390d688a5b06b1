import { MAX_PARTY } from '@solferd/rules/limits.js';

import { useWords } from '../../hooks/useWords';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { StepperRow } from '../StepperRow';

// Above MAX_PARTY, so that a group can enter its size and see why it is refused.
const MAX_STEPPER_VALUE = 30;

export function PartySize({ size, onChange }) {
  const { t } = useWords();
  return (
    <>
      <Card compact>
        <StepperRow
          label={t('common.travellers')}
          value={size}
          min={1}
          max={MAX_STEPPER_VALUE}
          onChange={onChange}
        />
      </Card>
      {size > MAX_PARTY && (
        <Notice
          tone="bad"
          title={t('errors.group_booking')}
          message={t('booking.groupAdvice', { max: MAX_PARTY })}
        />
      )}
    </>
  );
}
