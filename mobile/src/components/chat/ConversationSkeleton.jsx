import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { LoadingRegion } from '../Skeleton';

export function ConversationSkeleton() {
  return (
    <LoadingRegion gap="sm">
      <View style={[styles.bubble, styles.own]} />
      <View style={[styles.bubble, styles.other]} />
      <View style={[styles.bubble, styles.own]} />
    </LoadingRegion>
  );
}

const styles = StyleSheet.create({
  bubble: { borderRadius: radii.lg, backgroundColor: colors.hairline },
  own: { alignSelf: 'flex-end', width: '62%', height: 64, borderBottomRightRadius: spacing.xs },
  other: { width: '78%', height: 88, borderBottomLeftRadius: spacing.xs, opacity: 0.6 },
});
