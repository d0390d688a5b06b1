import { StyleSheet } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { PlanEntry } from './PlanEntry';

export function PlanDay({ day, today, nextId }) {
  const { t, date, formatRelativeDay } = useWords();
  const relativeDay = formatRelativeDay(day.date, today);
  const name = date(day.date, 'heading');

  return (
    <Column role="group" aria-label={name} gap="sm">
      <Column gap="none">
        {relativeDay && (
          <Text variant="overline" color="orangeText">
            {relativeDay}
          </Text>
        )}
        <Text variant="heading" role="heading" aria-level={2}>
          {name}
        </Text>
      </Column>
      {day.entries.length > 0 ? (
        <Card gap="none" style={styles.card}>
          {day.entries.map((entry) => (
            <PlanEntry
              key={entry.id}
              entry={entry}
              next={entry.id === nextId}
              last={entry === day.entries.at(-1)}
            />
          ))}
        </Card>
      ) : (
        <Row gap="sm">
          <Icon name="white-balance-sunny" color="orange" />
          <Text color="muted">{t('plan.freeDay')}</Text>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
});
