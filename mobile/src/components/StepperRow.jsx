import { StyleSheet } from 'react-native';

import { Column, Row } from './Layout';
import { Stepper } from './Stepper';
import { Text } from './Text';

/** A `Stepper` with a visible `label` and an optional `detail` line. */
export function StepperRow({ label, detail, ...stepperProps }) {
  return (
    <Row spread wrap gap="sm">
      <Column gap="none" style={styles.labels}>
        <Text variant="strong">{label}</Text>
        {detail && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </Column>
      <Stepper label={label} {...stepperProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  labels: { maxWidth: '100%' },
});
