import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../theme';
import { haptics } from '../utils/haptics';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

/** A radio button as a box, with a `detail` under its title and a `value` such as a price. */
export function Choice({ title, detail, value, selected, disabled, onPress, children }) {
  function choose() {
    haptics.pick();
    onPress();
  }

  return (
    <Tap
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={choose}
      style={[styles.box, selected && styles.selected]}>
      <Icon
        name={selected ? 'radiobox-marked' : 'radiobox-blank'}
        size={22}
        color={selected ? 'navy' : 'outline'}
      />
      <Column grow gap="none">
        <Row spread wrap gap="none" style={styles.heading}>
          <Text variant="strong">{title}</Text>
          {value && <Text variant="strong">{value}</Text>}
        </Row>
        {detail && (
          <Text variant="small" color={selected ? 'navy' : 'muted'}>
            {detail}
          </Text>
        )}
        {children}
      </Column>
    </Tap>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.navy, backgroundColor: colors.navyTint },
  heading: { columnGap: spacing.sm },
});
