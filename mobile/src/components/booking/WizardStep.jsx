import { needsRooms } from '@solferd/rules/pricing.js';
import { useDispatch } from 'react-redux';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useWords } from '../../hooks/useWords';
import { draftChanged } from '../../store/booking/slice';
import { goBack } from '../../utils/navigation';
import { ProblemNotice } from '../Notice';
import { PriceBar } from '../Price';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { StepIndicator } from './StepIndicator';

const STEPS = ['departure', 'travellers', 'rooms', 'contact', 'summary'];

/**
 * The layout of one wizard step.
 *
 * - `trip`: the product's `type` and `name`
 * - `bar`: props for the `PriceBar`
 * - `problem`: an error shown in the footer, next to the button that it blocks
 * - `guard(next)`: returns the button's handler, which calls `next` only if the step is valid
 */
export function WizardStep({ step, trip, bar, problem, guard = (next) => next, children }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const steps = STEPS.filter((name) => name !== 'rooms' || needsRooms(trip.type));
  const stepIndex = steps.indexOf(step);
  const openStep = (index) => dispatch(draftChanged({ step: steps[index] }));
  const handleBack = stepIndex === 0 ? goBack : () => openStep(stepIndex - 1);
  useHardwareBack(handleBack);

  return (
    <Screen
      title={t('booking.title')}
      subtitle={trip.name}
      offline={t('booking.offline')}
      onBack={handleBack}
      footer={
        <>
          <ProblemNotice problem={problem} />
          <PriceBar
            caption={t('common.total')}
            label={t('common.continue')}
            onPress={guard(() => openStep(stepIndex + 1))}
            {...bar}
          />
        </>
      }>
      <StepIndicator stepCount={steps.length} currentIndex={stepIndex} />
      <Section title={t(`booking.steps.${step}`, { context: trip.type })}>{children}</Section>
    </Screen>
  );
}
