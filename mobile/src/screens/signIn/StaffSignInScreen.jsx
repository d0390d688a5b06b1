import { guideSignIn } from '@solferd/rules/signIn.js';

import { authRequests } from '../../api/auth';
import { SignInFlow } from '../../components/signIn/SignInFlow';
import { useWords } from '../../hooks/useWords';
import { EMAIL_KEYBOARD } from '../../utils/keyboards';

export default function StaffSignInScreen() {
  const { t } = useWords();
  return (
    <SignInFlow
      title={t('signIn.staffTitle')}
      welcome={t('signIn.staffWelcome')}
      schema={guideSignIn}
      fields={[
        {
          name: 'email',
          label: t('signIn.staffEmail'),
          hint: t('signIn.staffEmailHint'),
          ...EMAIL_KEYBOARD,
        },
      ]}
      request={authRequests.startGuide}
      home="/inbox"
    />
  );
}
