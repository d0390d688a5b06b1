import { StyleSheet } from 'react-native';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useWords } from '../../hooks/useWords';
import { spacing } from '../../theme';
import { IconButton } from '../Button';
import { Row } from '../Layout';
import { NavyPanel } from '../NavyPanel';

/** The top of Explore during a search: low, so that results show above the keyboard. */
export function SearchTop({ onBack, children }) {
  const { t } = useWords();
  useHardwareBack(onBack);
  return (
    <NavyPanel style={styles.panel}>
      <Row spread wrap>
        <IconButton
          icon="arrow-left"
          variant="glass"
          label={t('explore.leaveSearch')}
          onPress={onBack}
        />
        {children}
      </Row>
    </NavyPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxxl + spacing.md,
  },
});
