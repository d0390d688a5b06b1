import { useDispatch } from 'react-redux';

import { useDraft, useStartBooking } from '../../hooks/useDraft';
import { useWords } from '../../hooks/useWords';
import { draftDiscarded } from '../../store/booking/slice';
import { Button } from '../Button';
import { Card } from '../Card';
import { Row } from '../Layout';
import { Section } from '../Section';

/** Leads back to a booking that was begun and not paid for. */
export function ResumeBooking() {
  const { t } = useWords();
  const dispatch = useDispatch();
  const { product, step } = useDraft();
  const startBooking = useStartBooking();
  if (!product || step === 'departure') return null;

  return (
    <Card variant="cream">
      <Section overline={t('booking.unfinished')} title={product.name}>
        <Row wrap gap="sm">
          <Button
            compact
            variant="navy"
            label={t('booking.resume')}
            onPress={() => startBooking(product)}
          />
          <Button
            compact
            variant="quiet"
            label={t('booking.discard')}
            onPress={() => dispatch(draftDiscarded())}
          />
        </Row>
      </Section>
    </Card>
  );
}
