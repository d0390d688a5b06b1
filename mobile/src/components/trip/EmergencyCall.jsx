import { useTrip } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { CallRow } from './CallRow';

export function EmergencyCall() {
  const { t } = useWords();
  const { emergency_number: number, country } = useTrip().destination;
  if (!number) return null;
  return (
    <CallRow
      icon="phone-alert-outline"
      tone="bad"
      number={number}
      title={t('plan.emergency', { number })}
      detail={t('plan.emergencyDetail', { country })}
    />
  );
}
