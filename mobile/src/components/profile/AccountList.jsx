import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useWords } from '../../hooks/useWords';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column } from '../Layout';
import { AccountChoice } from './AccountChoice';

export function AccountList({ activeId }) {
  const { t } = useWords();
  const accounts = useSelector((state) => state.accounts.all);
  return (
    <Card gap="sm" style={styles.card}>
      <Column gap="sm" role="radiogroup" aria-label={t('profile.bookings')}>
        {accounts.map((account) => (
          <AccountChoice key={account.id} account={account} selected={account.id === activeId} />
        ))}
      </Column>
      <Button
        compact
        variant="quiet"
        icon="plus"
        label={t('profile.addBooking')}
        onPress={() => router.push('/sign-in')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});
