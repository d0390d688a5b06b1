import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { radii, spacing, variants } from '../../theme';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { DatesSheet, PartySheet } from './WishSheets';

function datesInWords({ t, date }, { from, to }) {
  const [first, last] = [from, to].map((day) => day && date(day, 'short'));
  if (from && to) return from === to ? first : `${first} – ${last}`;
  if (from) return t('explore.fromDate', { date: first });
  return to ? t('explore.untilDate', { date: last }) : t('explore.anyTime');
}

function WishButton({ icon, label, value, variant, onPress }) {
  return (
    <Tap
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.button, variants.button[variant].surface]}>
      <Icon name={icon} size={18} />
      <Text variant="label" color="navy">
        {value}
      </Text>
    </Tap>
  );
}

/** When a party can leave and how many they are, each a button that opens its sheet. */
export function DatesAndParty({ wish, onChange, variant }) {
  const words = useWords();
  const { t } = words;
  const [open, setOpen] = useState(null);
  const sheet = { wish, onChange, onClose: () => setOpen(null) };

  return (
    <Row wrap gap="sm">
      <WishButton
        icon="calendar-outline"
        label={t('explore.dates')}
        value={datesInWords(words, wish)}
        variant={variant}
        onPress={() => setOpen('dates')}
      />
      <WishButton
        icon="account-multiple-outline"
        label={t('explore.party')}
        value={t('common.travellerCount', { count: wish.travellers })}
        variant={variant}
        onPress={() => setOpen('party')}
      />
      {open === 'dates' && <DatesSheet {...sheet} />}
      {open === 'party' && <PartySheet {...sheet} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.md,
  },
});
