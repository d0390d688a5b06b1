import { router } from 'expo-router';

import { useWords } from '../../hooks/useWords';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';

export function SignInPrompt() {
  const { t } = useWords();
  return (
    <Card gap="lg">
      <Text color="muted">{t('profile.whySignIn')}</Text>
      <Button label={t('signIn.title')} onPress={() => router.push('/sign-in')} />
    </Card>
  );
}
