import { Card } from '../../components/Card';
import { NavyPanel, Overlap } from '../../components/NavyPanel';
import { NotificationSettings } from '../../components/notifications/NotificationSettings';
import { AccountList } from '../../components/profile/AccountList';
import { DeleteMyData } from '../../components/profile/DeleteMyData';
import { LanguageSettings } from '../../components/profile/LanguageSettings';
import { SignInPrompt } from '../../components/profile/SignInPrompt';
import { SignOut } from '../../components/profile/SignOut';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { WelcomePanel } from '../../components/WelcomePanel';
import { Mark } from '../../components/Wordmark';
import { useAccount } from '../../hooks/useAccount';
import { useWords } from '../../hooks/useWords';

function VisitorProfile() {
  const { t } = useWords();
  return (
    <>
      <WelcomePanel title={t('profile.booked')} />
      <Overlap>
        <SignInPrompt />
        <LanguageSettings />
      </Overlap>
    </>
  );
}

function AccountProfile({ account }) {
  const { t } = useWords();
  return (
    <>
      <NavyPanel compact>
        <Text variant="overline" color="gold">
          {t('profile.bookings', { context: account.role })}
        </Text>
      </NavyPanel>
      <Overlap>
        <AccountList activeId={account.id} />
        <LanguageSettings />
        <NotificationSettings />
        <Card key={account.id}>
          <SignOut account={account} />
          {account.role === 'traveller' && <DeleteMyData />}
        </Card>
      </Overlap>
    </>
  );
}

export default function ProfileScreen() {
  const { t } = useWords();
  const account = useAccount();
  return (
    <Screen navy flush title={t('tabs.profile')} action={<Mark />}>
      {account ? <AccountProfile account={account} /> : <VisitorProfile />}
    </Screen>
  );
}
