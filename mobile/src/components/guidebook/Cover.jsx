import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { colors, navyFade, spacing } from '../../theme';
import { Card } from '../Card';
import { Column } from '../Layout';
import { Picture } from '../Picture';
import { Text } from '../Text';

export function Cover({ title, country, intro, photoUrl }) {
  return (
    <Card flush variant="navy">
      {photoUrl && (
        <Picture url={photoUrl} style={styles.picture}>
          <LinearGradient
            colors={navyFade}
            locations={[0.55, 0.85, 1]}
            style={StyleSheet.absoluteFill}
          />
        </Picture>
      )}
      <Column gap="sm" style={styles.words}>
        <Text variant="overline" color="gold">
          {country}
        </Text>
        <Text variant="title" color="onNavy" role="heading" aria-level={2}>
          {title}
        </Text>
        {intro && <Text color="mutedOnNavy">{intro}</Text>}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 16 / 9, marginBottom: -spacing.xxxl, backgroundColor: colors.navy },
  words: { padding: spacing.xl },
});
