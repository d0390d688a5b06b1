import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { usePlan } from '../../hooks/usePlan';
import { useWords } from '../../hooks/useWords';
import { colors, radii, spacing } from '../../theme';
import { momentText } from '../../utils/momentText';
import { Icon } from '../Icon';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { MOMENT_LOOKS } from './looks';

export function NextMoment() {
  const words = useWords();
  const { next, today } = usePlan();
  if (!next) return null;

  const { t, date, formatRelativeDay } = words;
  const { title } = momentText(next, words);
  const day = formatRelativeDay(next.date, today) ?? date(next.date, 'short');
  const when = (next.date === today && next.time) || day;

  return (
    <Tap
      role="link"
      aria-label={t('plan.nextUp', { title, when })}
      onPress={() => router.navigate(next.path)}
      style={styles.line}>
      <Icon name={MOMENT_LOOKS[next.kind].icon} size={18} color="gold" />
      <Text grow variant="label" color="onNavy" numberOfLines={1}>
        {title}
      </Text>
      <Text variant="label" color="onNavy">
        {when}
      </Text>
      <Icon name="chevron-right" size={18} color="mutedOnNavy" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.glass,
  },
});
