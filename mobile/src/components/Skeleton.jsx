import { StyleSheet, View } from 'react-native';

import { useWords } from '../hooks/useWords';
import { colors, radii, spacing } from '../theme';
import { Card } from './Card';
import { Column } from './Layout';

const LINE_WIDTHS = ['55%', '90%', '70%'];

/** Cards in the shape of what is loading: so many, with so many `lines`, under a `picture` so high. */
export function Skeleton({ cards = 3, lines = 2, picture = 0 }) {
  const { t } = useWords();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="lg">
      {Array.from({ length: cards }, (_, card) => (
        <Card key={card} flush>
          <View style={[styles.blank, { height: picture }]} />
          <Column style={styles.lines}>
            {Array.from({ length: lines }, (_, line) => (
              <View
                key={line}
                style={[
                  styles.blank,
                  styles.line,
                  { width: LINE_WIDTHS[line % LINE_WIDTHS.length] },
                ]}
              />
            ))}
          </Column>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  blank: { backgroundColor: colors.navyTint },
  lines: { padding: spacing.xl },
  line: { height: spacing.lg, borderRadius: radii.pill },
});
