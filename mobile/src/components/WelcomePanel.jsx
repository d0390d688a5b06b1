import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import welcomeImage from '../../assets/welcome.jpg';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { radii } from '../theme';
import { NavyPanel } from './NavyPanel';
import { Text } from './Text';

/** The navy panel of the signed-out screens. Short screens omit the image so that the form fits. */
export function WelcomePanel({ title, showImage = true }) {
  const isShortScreen = useIsShortScreen();
  return (
    <NavyPanel gap="lg" compact>
      {showImage && !isShortScreen && (
        <Image source={welcomeImage} accessibilityLabel="" style={styles.image} />
      )}
      <Text variant={isShortScreen ? 'heading' : 'title'} color={isShortScreen ? 'gold' : 'onNavy'}>
        {title}
      </Text>
    </NavyPanel>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 7 / 3, borderRadius: radii.xl },
});
