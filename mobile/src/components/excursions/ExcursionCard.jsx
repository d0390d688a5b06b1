import { StyleSheet } from 'react-native';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useWords } from '../../hooks/useWords';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { Column } from '../Layout';
import { Picture } from '../Picture';
import { Pill } from '../Pill';
import { Text } from '../Text';

/** An excursion's picture, duration and name over `children`. `pill` is for a second pill. */
export function ExcursionCard({ excursion, pill, onPress, children }) {
  const { duration } = useWords();
  const { name, photo_url, duration_min } = excursion;
  const pictureHeight = useIsShortScreen() ? 112 : 168;
  return (
    <Card flush onPress={onPress}>
      <Picture url={photo_url} style={[styles.top, photo_url && { height: pictureHeight }]}>
        <Pill tone="plain" icon="clock-outline" label={duration(duration_min)} />
        {pill && <Pill {...pill} />}
      </Picture>
      <Column style={styles.body}>
        <Text variant="section" role="heading" aria-level={2}>
          {name}
        </Text>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
  },
  body: { padding: spacing.lg },
});
