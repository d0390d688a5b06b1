import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRole } from '../../hooks/useAccount';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import { useWords } from '../../hooks/useWords';
import { colors, radii, shadows, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { TABS } from './tabs';

function Tab({ name, icon, unread, selected, onPress }) {
  const { t } = useWords();
  const label = t(`tabs.${name}`);
  return (
    <Tap
      role="tab"
      aria-selected={selected}
      aria-label={unread ? t('tabs.withUnread', { label, count: unread }) : label}
      onPress={onPress}
      style={[styles.tab, selected && styles.selected]}>
      <Icon name={icon} size={24} color={selected ? 'orange' : 'mutedOnNavy'} />
      <Text
        variant="caption"
        color={selected ? 'onNavy' : 'mutedOnNavy'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      {unread > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" maxFontSizeMultiplier={1}>
            {Math.min(unread, 99)}
          </Text>
        </View>
      )}
    </Tap>
  );
}

export function TabCapsule({ state, navigation, insets }) {
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const tabs = TABS[useRole()];
  const unread = useUnreadCount();

  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      <Row role="tablist" gap="none" style={styles.capsule}>
        {tabs.map(({ name, route, icon, showsUnread }) => (
          <Tab
            key={name}
            name={name}
            icon={icon}
            unread={showsUnread ? unread : 0}
            selected={state.routes[state.index].name === route}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, backgroundColor: colors.page },
  capsule: { padding: 6, borderRadius: radii.xl, backgroundColor: colors.navy, ...shadows.card },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.lg,
  },
  selected: { backgroundColor: colors.glass },
  badge: {
    position: 'absolute',
    top: 2,
    left: '50%',
    marginLeft: spacing.xs,
    alignItems: 'center',
    width: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.orange,
  },
});
