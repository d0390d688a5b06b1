import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../theme';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

export function StepTrail({ count, at }) {
  return (
    <Row gap="xs" aria-hidden>
      {Array.from({ length: count }, (_, step) => (
        <Fragment key={step}>
          {step > 0 && <View style={[styles.line, step <= at && styles.passed]} />}
          <View style={[styles.step, step < at && styles.passed, step === at && styles.current]}>
            {step < at ? (
              <Icon name="check" size={16} color="onNavy" />
            ) : (
              <Text variant="label" maxFontSizeMultiplier={1}>
                {step + 1}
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
  passed: { backgroundColor: colors.navy },
  current: { backgroundColor: colors.orange },
});
