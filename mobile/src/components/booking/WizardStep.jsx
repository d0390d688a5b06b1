import { needsRooms } from '@solferd/rules/pricing.js';
import { useDispatch } from 'react-redux';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useWords } from '../../hooks/useWords';
import { draftChanged } from '../../store/booking/slice';
import { goBack } from '../../utils/navigation';
import { PriceBar } from '../Price';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { StepTrail } from './StepTrail';

const STEPS = ['departure', 'travellers', 'rooms', 'contact', 'summary'];

/**
 * One step's frame. `trip` has the product's `type` and `name`, and `bar` is for the `PriceBar`.
 * `guard(next)` gives the button's handler, and calls `next` only if the step is in order.
 */
export function WizardStep({ step, trip, bar, guard = (next) => next, children }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const steps = STEPS.filter((name) => name !== 'rooms' || needsRooms(trip.type));
  const at = steps.indexOf(step);
  const goTo = (position) => dispatch(draftChanged({ step: steps[position] }));
  const back = at === 0 ? goBack : () => goTo(at - 1);
  useHardwareBack(back);

  return (
    <Screen
      title={t('booking.title')}
      subtitle={trip.name}
      offline={t('booking.offline')}
      onBack={back}
      footer={
        <PriceBar
          caption={t('common.total')}
          label={t('common.continue')}
          onPress={guard(() => goTo(at + 1))}
          {...bar}
        />
      }>
      <StepTrail count={steps.length} at={at} />
      <Section
        overline={t('booking.stepOf', { number: at + 1, of: steps.length })}
        title={t(`booking.steps.${step}`, { context: trip.type })}>
        {children}
      </Section>
    </Screen>
  );
}
