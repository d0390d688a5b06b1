import { StyleSheet } from 'react-native';

import { useWords } from '../hooks/useWords';
import { spacing } from '../theme';
import { haptics } from '../utils/haptics';
import { announceLiveRegion } from '../utils/screenReader';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

/** A count with minus and plus. `label` tells screen readers what is counted. */
export function Stepper({ label, value, min = 0, max, disabled, spread, onChange }) {
  const { t } = useWords();

  function changeValue(delta) {
    haptics.pick();
    announceLiveRegion(String(value + delta));
    onChange(value + delta);
  }

  return (
    <Row gap="xs" spread={spread} role="group" aria-label={label}>
      <IconButton
        icon="minus"
        variant="tinted"
        label={t('common.fewer', { label })}
        disabled={disabled || value <= min}
        onPress={() => changeValue(-1)}
      />
      <Text variant="heading" align="center" aria-live="polite" style={styles.count}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        variant="tinted"
        label={t('common.more', { label })}
        disabled={disabled || value >= max}
        onPress={() => changeValue(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: spacing.xxxl },
});
