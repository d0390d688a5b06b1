import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';

import { colors, radii, tones } from '../theme';

export function Icon({ name, size = 20, color = 'navy' }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

/** An icon on a pastel tile. */
export function IconTile({ name, tone = 'navy', size = 40 }) {
  const { ink, tint } = tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[tint] }]}>
      <Icon name={name} size={size * 0.55} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
});
