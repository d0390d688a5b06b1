import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useOnline } from '../hooks/useOnline';
import { useWords } from '../hooks/useWords';
import { colors, spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

function Banner({ icon, message }) {
  return (
    <Row role="status" aria-live="polite" gap="sm" style={styles.banner}>
      <Icon name={icon} size={18} color="warning" />
      <Text variant="label" color="warning">
        {message}
      </Text>
    </Row>
  );
}

/** Tells that the phone is offline, in the screen's own words if it has any, or that it can't save. */
export function OfflineBanner({ message }) {
  const { t } = useWords();
  const online = useOnline();
  const saving = useSelector((state) => state.connection.saving);
  return (
    <>
      {!online && <Banner icon="wifi-off" message={message ?? t('common.offline')} />}
      {!saving && <Banner icon="content-save-alert-outline" message={t('errors.not_saved')} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.gold,
    backgroundColor: colors.cream,
  },
});
