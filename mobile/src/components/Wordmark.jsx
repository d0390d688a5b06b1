import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import mark from '../../assets/mark.png';
import { useWords } from '../hooks/useWords';
import { Row } from './Layout';
import { Text } from './Text';

export function Mark() {
  return <Image source={mark} accessibilityLabel="" style={styles.mark} />;
}

/** Our mark and name, for a navy ground. */
export function Wordmark() {
  const { t } = useWords();
  return (
    <Row gap="sm">
      <Mark />
      <Text variant="section" color="onNavy">
        {t('common.brand')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  mark: { width: 34, height: 34 },
});
