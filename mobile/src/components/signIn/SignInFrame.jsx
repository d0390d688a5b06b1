import { useWords } from '../../hooks/useWords';
import { Card } from '../Card';
import { NavyPanel, Overlap } from '../NavyPanel';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { Mark } from '../Wordmark';

export function SignInFrame({ welcome, below, children, ...screen }) {
  const { t } = useWords();
  return (
    <Screen navy flush offline={t('signIn.offline')} action={<Mark />} {...screen}>
      <NavyPanel gap="sm">
        <Text variant="overline" color="gold">
          {t('common.brand')}
        </Text>
        <Text variant="title" color="onNavy">
          {welcome}
        </Text>
      </NavyPanel>
      <Overlap>
        <Card gap="lg">{children}</Card>
        {below}
      </Overlap>
    </Screen>
  );
}
