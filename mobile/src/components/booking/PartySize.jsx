import { MAX_PARTY } from '@solferd/rules/limits.js';

import { useWords } from '../../hooks/useWords';
import { Card } from '../Card';
import { Row } from '../Layout';
import { Notice } from '../Notice';
import { Stepper } from '../Stepper';
import { Text } from '../Text';

// Well past the limit, so that a group learns why it can't book.
const MOST_TO_ENTER = 30;

export function PartySize({ size, onChange }) {
  const { t } = useWords();
  return (
    <Card>
      <Row spread wrap>
        <Text variant="strong">{t('common.travellers')}</Text>
        <Stepper
          label={t('common.travellers')}
          value={size}
          min={1}
          max={MOST_TO_ENTER}
          onChange={onChange}
        />
      </Row>
      {size > MAX_PARTY && (
        <Notice
          tone="bad"
          title={t('errors.group_booking')}
          message={t('booking.groupAdvice', { max: MAX_PARTY })}
        />
      )}
    </Card>
  );
}
