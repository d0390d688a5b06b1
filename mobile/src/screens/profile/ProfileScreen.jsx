import { LANGUAGES } from '@solferd/rules/languages.js';
import { router } from 'expo-router';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chip';
import { Column } from '../../components/Layout';
import { NotificationSettings } from '../../components/notifications/NotificationSettings';
import { AccountChoice } from '../../components/profile/AccountChoice';
import { DeleteMyData } from '../../components/profile/DeleteMyData';
import { SignOut } from '../../components/profile/SignOut';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useWords } from '../../hooks/useWords';
import { languageChosen } from '../../store/settings/slice';

export default function ProfileScreen() {
  const { t, language } = useWords();
  const dispatch = useDispatch();
  const accounts = useSelector((state) => state.accounts.all);
  const active = useAccount();
  const signIn = () => router.push('/sign-in');

  return (
    <Screen title={t('tabs.profile')}>
      {active ? (
        <Section overline={t('profile.bookings', { context: active.role })}>
          <Column gap="sm" role="radiogroup" aria-label={t('profile.bookings')}>
            {accounts.map((account) => (
              <AccountChoice key={account.id} account={account} selected={account === active} />
            ))}
          </Column>
          <Button
            variant="secondary"
            icon="plus"
            label={t('profile.addBooking')}
            onPress={signIn}
          />
        </Section>
      ) : (
        <Card variant="navy">
          <Text variant="section" color="onNavy">
            {t('profile.booked')}
          </Text>
          <Text color="mutedOnNavy">{t('profile.whySignIn')}</Text>
          <Button label={t('signIn.title')} onPress={signIn} />
        </Card>
      )}
      <Section overline={t('profile.language')}>
        <Chips
          label={t('profile.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`profile.languages.${value}`) }))}
          value={language}
          onChange={(chosen) => dispatch(languageChosen(chosen))}
        />
      </Section>
      {active && <NotificationSettings />}
      {active && (
        <Card key={active.id}>
          <SignOut account={active} />
          {active.role === 'traveller' && <DeleteMyData />}
        </Card>
      )}
    </Screen>
  );
}
