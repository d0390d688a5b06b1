import { useWords } from '../../hooks/useWords';
import { Card } from '../Card';
import { Overlap } from '../NavyPanel';
import { Screen } from '../Screen';
import { WelcomePanel } from '../WelcomePanel';
import { Mark } from '../Wordmark';

export function SignInFrame({ welcome, showImage, secondaryAction, children, ...screenProps }) {
  const { t } = useWords();
  return (
    <Screen navy flush offline={t('signIn.offline')} action={<Mark />} {...screenProps}>
      <WelcomePanel title={welcome} showImage={showImage} />
      <Overlap>
        <Card>{children}</Card>
        {secondaryAction}
      </Overlap>
    </Screen>
  );
}
