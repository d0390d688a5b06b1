import { StyleSheet, View } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { colors, radii, spacing } from '../../theme';
import { Card } from '../Card';
import { Row } from '../Layout';

const ROW_COUNT = 8;
const SEATS_PER_SIDE = 3;

export function CabinSkeleton() {
  const { t } = useWords();
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')} gap="sm">
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <Row key={rowIndex} gap="sm">
          {Array.from({ length: 2 * SEATS_PER_SIDE }, (_, seatIndex) => (
            <View
              key={seatIndex}
              style={[styles.seat, seatIndex === SEATS_PER_SIDE && styles.afterAisle]}
            />
          ))}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  seat: { flex: 1, aspectRatio: 1, borderRadius: radii.sm, backgroundColor: colors.navyTint },
  afterAisle: { marginLeft: spacing.xl },
});
