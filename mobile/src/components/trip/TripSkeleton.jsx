import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { Column, Row } from '../Layout';
import { NavyPanel, Overlap } from '../NavyPanel';
import { LoadingRegion, SkeletonLine } from '../Skeleton';
import { TileCard } from './TripTile';

const TILE_COUNT = 6;

export function TripSkeleton() {
  return (
    <LoadingRegion gap="none">
      <NavyPanel>
        <SkeletonLine width="60%" height={spacing.xxxl} color="glass" />
        <SkeletonLine width="80%" color="glass" />
        <View style={styles.countdown} />
      </NavyPanel>
      <Overlap>
        <Row wrap align="stretch">
          {Array.from({ length: TILE_COUNT }, (_, index) => (
            <TileCard key={index}>
              <View style={styles.icon} />
              <Column gap="sm">
                <SkeletonLine width="55%" />
                <SkeletonLine width="90%" />
              </Column>
            </TileCard>
          ))}
        </Row>
      </Overlap>
    </LoadingRegion>
  );
}

const styles = StyleSheet.create({
  countdown: { height: 2 * sizes.control, borderRadius: radii.lg, backgroundColor: colors.glass },
  icon: { width: 40, height: 40, borderRadius: radii.md, backgroundColor: colors.navyTint },
});
