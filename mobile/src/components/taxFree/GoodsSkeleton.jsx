import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Row } from '../Layout';
import { LoadingRegion, SkeletonLine } from '../Skeleton';
import { GoodsCardLayout } from './GoodsCardLayout';

const CARD_COUNT = 4;

export function GoodsSkeleton({ vertical }) {
  return (
    <LoadingRegion>
      <Row wrap spread gap="none" style={styles.grid}>
        {Array.from({ length: CARD_COUNT }, (_, index) => (
          <GoodsCardLayout key={index} vertical={vertical}>
            <SkeletonLine width="90%" />
            <SkeletonLine width="55%" />
            <SkeletonLine width="40%" />
            <SkeletonLine width="100%" height={sizes.touch} />
          </GoodsCardLayout>
        ))}
      </Row>
    </LoadingRegion>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: spacing.lg },
});
