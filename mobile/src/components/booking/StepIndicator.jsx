import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { colors, radii } from '../../theme';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

export function StepIndicator({ stepCount, currentIndex }) {
  const { t } = useWords();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('booking.stepOf', { number: currentIndex + 1, of: stepCount })}
      gap="xs">
      {Array.from({ length: stepCount }, (_, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.line, index <= currentIndex && styles.completed]} />}
          <View
            style={[
              styles.step,
              index < currentIndex && styles.completed,
              index === currentIndex && styles.current,
            ]}>
            {index < currentIndex ? (
              <Icon name="check" size={16} color="onNavy" />
            ) : (
              <Text aria-hidden variant="label" maxFontSizeMultiplier={1}>
                {index + 1}
              </Text>
            )}
          </View>
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    borderRadius: radii.pill,
    backgroundColor: colors.hairline,
  },
  line: { flex: 1, height: 2, backgroundColor: colors.hairline },
  completed: { backgroundColor: colors.navy },
  current: { backgroundColor: colors.orange },
});
