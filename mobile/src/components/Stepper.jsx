import { StyleSheet } from 'react-native';

import { useWords } from '../hooks/useWords';
import { spacing } from '../theme';
import { haptics } from '../utils/haptics';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

/** A count with minus and plus. `label` tells screen readers what is counted. */
export function Stepper({ label, value, min = 0, max, disabled, onChange }) {
  const { t } = useWords();

  function step(by) {
    haptics.pick();
    onChange(value + by);
  }

  return (
    <Row gap="xs" role="group" aria-label={label}>
      <IconButton
        icon="minus"
        variant="tinted"
        label={t('common.fewer', { label })}
        disabled={disabled || value <= min}
        onPress={() => step(-1)}
      />
      <Text variant="heading" align="center" aria-live="polite" style={styles.count}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        variant="tinted"
        label={t('common.more', { label })}
        disabled={disabled || value >= max}
        onPress={() => step(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: spacing.xxxl },
});
