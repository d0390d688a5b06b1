import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useMediaUrl } from '../hooks/useMediaUrl';
import { colors } from '../theme';

/** A picture that fills the box `style` gives it, under any `children`. With no `label` it is decoration. */
export function Picture({ url, label = '', style, children }) {
  const uri = useMediaUrl(url);
  return (
    <View style={[styles.frame, style]}>
      {uri && (
        <Image
          source={{ uri }}
          recyclingKey={url}
          accessibilityLabel={label}
          accessible={Boolean(label)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.navyTint },
});
