import { travellerSignIn } from '@solferd/rules/signIn.js';
import { router } from 'expo-router';

import { authRequests } from '../../api/auth';
import { Button } from '../../components/Button';
import { SignInFlow } from '../../components/signIn/SignInFlow';
import { useWords } from '../../hooks/useWords';
import { EMAIL_KEYBOARD } from '../../utils/keyboards';

export default function SignInScreen() {
  const { t } = useWords();
  const fields = [
    {
      name: 'booking_number',
      label: t('signIn.bookingNumber'),
      hint: t('signIn.bookingNumberHint'),
      inputMode: 'numeric',
      autoComplete: 'off',
    },
    {
      name: 'contact',
      label: t('signIn.contact'),
      hint: t('signIn.contactHint'),
      ...EMAIL_KEYBOARD,
    },
  ];

  return (
    <SignInFlow
      title={t('signIn.title')}
      welcome={t('signIn.welcome')}
      schema={travellerSignIn}
      fields={fields}
      request={authRequests.startTraveller}
      home="/trip">
      <Button
        compact
        variant="quiet"
        label={t('signIn.toStaff')}
        onPress={() => router.push('/staff-sign-in')}
      />
    </SignInFlow>
  );
}
