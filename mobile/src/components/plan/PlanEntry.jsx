import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { colors, spacing } from '../../theme';
import { momentText } from '../../utils/momentText';
import { Icon, IconTile } from '../Icon';
import { Column, Row } from '../Layout';
import { Pill } from '../Pill';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { MOMENT_LOOKS } from './looks';

/** One stop on the timeline. A rail leads on from all but the day's `last`. */
export function PlanEntry({ entry, next, last }) {
  const words = useWords();
  const { t } = words;
  const { title, detail } = momentText(entry, words);
  const { icon, tone } = MOMENT_LOOKS[entry.kind];
  const leadsOn = entry.path !== '/plan';

  const content = (
    <Row align="stretch">
      <Column gap="none" align="center">
        <IconTile name={icon} tone={entry.cancelled ? 'bad' : tone} />
        {!last && <View style={styles.rail} />}
      </Column>
      <Row grow gap="xs" style={!last && styles.spaced}>
        <Column grow gap="none">
          <Row wrap gap="sm">
            <Text variant="label" color="navy">
              {entry.time ?? t(`plan.untimed.${entry.kind}`, { context: entry.direction })}
            </Text>
            {next && <Pill tone="orange" label={t('plan.next')} style={styles.mark} />}
            {entry.cancelled && (
              <Pill tone="bad" label={t('flights.status.cancelled')} style={styles.mark} />
            )}
          </Row>
          <Text variant="strong">{title}</Text>
          {detail && (
            <Text variant="small" color="muted">
              {detail}
            </Text>
          )}
        </Column>
        {leadsOn && <Icon name="chevron-right" color="muted" />}
      </Row>
    </Row>
  );
  return leadsOn ? <Tap onPress={() => router.navigate(entry.path)}>{content}</Tap> : content;
}

const styles = StyleSheet.create({
  rail: { flex: 1, width: 2, backgroundColor: colors.hairline },
  spaced: { paddingBottom: spacing.lg },
  mark: { paddingHorizontal: spacing.sm, paddingVertical: spacing.none },
});
