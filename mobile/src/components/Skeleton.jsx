import { StyleSheet, View } from 'react-native';

import { useWords } from '../hooks/useWords';
import { colors, radii, spacing } from '../theme';
import { Card } from './Card';
import { Column } from './Layout';

const LINE_WIDTHS = ['55%', '90%', '70%'];

/** A `Column` that screen readers announce as one loading indicator. */
export function LoadingRegion(props) {
  const { t } = useWords();
  return <Column accessible role="progressbar" aria-label={t('common.loading')} {...props} />;
}

export function SkeletonLine({ width, height = spacing.lg, color = 'navyTint' }) {
  return <View style={[styles.line, { width, height, backgroundColor: colors[color] }]} />;
}

/** Placeholder `cards`, each with a number of `lines` under an image of height `picture`. */
export function Skeleton({ cards = 3, lines = 2, picture = 0 }) {
  return (
    <LoadingRegion gap="lg">
      {Array.from({ length: cards }, (_, cardIndex) => (
        <Card key={cardIndex} flush>
          <View style={[styles.image, { height: picture }]} />
          <Column style={styles.lines}>
            {Array.from({ length: lines }, (_, lineIndex) => (
              <SkeletonLine key={lineIndex} width={LINE_WIDTHS[lineIndex % LINE_WIDTHS.length]} />
            ))}
          </Column>
        </Card>
      ))}
    </LoadingRegion>
  );
}

const styles = StyleSheet.create({
  image: { backgroundColor: colors.navyTint },
  lines: { padding: spacing.xl },
  line: { borderRadius: radii.pill },
});
