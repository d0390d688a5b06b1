import { StyleSheet } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { Column } from '../Layout';
import { Picture } from '../Picture';
import { Text } from '../Text';

export function Article({ entry, number }) {
  const { t, facts } = useWords();
  return (
    <Card flush>
      {entry.photo_url && <Picture url={entry.photo_url} style={styles.picture} />}
      <Column gap="xs" style={styles.words}>
        <Text variant="overline" color="orangeText">
          {facts(t(`guidebook.section.${entry.section}`), String(number).padStart(2, '0'))}
        </Text>
        <Text variant="section" role="heading" aria-level={3}>
          {entry.title}
        </Text>
        <Text>{entry.text}</Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 16 / 9 },
  words: { padding: spacing.xl },
});
