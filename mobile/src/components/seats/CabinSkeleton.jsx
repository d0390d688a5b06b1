import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { Card } from '../Card';
import { Row } from '../Layout';
import { LoadingRegion } from '../Skeleton';

const ROW_COUNT = 8;
const SEATS_PER_SIDE = 3;

export function CabinSkeleton() {
  return (
    <LoadingRegion>
      <Card gap="sm">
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
    </LoadingRegion>
  );
}

const styles = StyleSheet.create({
  seat: { flex: 1, aspectRatio: 1, borderRadius: radii.sm, backgroundColor: colors.navyTint },
  afterAisle: { marginLeft: spacing.xl },
});
