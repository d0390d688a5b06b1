import { contactDetails } from '@solferd/rules/checkout.js';

import { useDraftForm } from '../../hooks/useDraft';
import { useDraftPrice } from '../../hooks/useDraftPrice';
import { useWords } from '../../hooks/useWords';
import { EMAIL_KEYBOARD } from '../../utils/keyboards';
import { Card } from '../Card';
import { FormField } from '../Field';
import { Text } from '../Text';
import { WizardStep } from './WizardStep';

export function ContactStep({ departure }) {
  const { t } = useWords();
  const { total } = useDraftPrice(departure);
  const { control, handleSubmit, setFocus } = useDraftForm(contactDetails);

  return (
    <WizardStep step="contact" trip={departure} guard={handleSubmit} bar={{ amount: total }}>
      <Card gap="lg">
        <Text color="muted">{t('booking.contactUse')}</Text>
        <FormField
          control={control}
          name="contact_email"
          label={t('booking.email')}
          onNext={() => setFocus('contact_phone')}
          {...EMAIL_KEYBOARD}
        />
        <FormField
          control={control}
          name="contact_phone"
          label={t('booking.phone')}
          inputMode="tel"
          autoComplete="tel"
        />
      </Card>
    </WizardStep>
  );
}
