import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { use, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTask } from '../hooks/useTask';
import { useWords } from '../hooks/useWords';
import { colors, spacing } from '../theme';
import { goBack } from '../utils/navigation';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';

/** The padding and gaps of a screen's content, for a screen that brings its own list. */
export const screenContent = { gap: spacing.lg, padding: spacing.lg };

function TopBar({ title, subtitle, action, navy, onBack }) {
  const { t } = useWords();
  return (
    <Row style={styles.topBar}>
      {onBack && (
        <IconButton
          icon="arrow-left"
          variant={navy ? 'glass' : 'secondary'}
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <Column grow gap="none">
        <Text variant="section" color={navy ? 'onNavy' : 'text'} role="heading" aria-level={1}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="small" color={navy ? 'mutedOnNavy' : 'muted'} numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {action}
    </Row>
  );
}

function FocusedStatusBar({ navy }) {
  return useIsFocused() ? <StatusBar style={navy ? 'light' : 'dark'} /> : null;
}

/**
 * The frame of every screen: safe areas, the top bar, the offline banner, and a `footer` that
 * stays above the keyboard.
 *
 * - `title`, `subtitle`, `action`, `onBack`: the top bar. Without a title there is none
 * - `navy`: a navy top, for a screen that begins with a navy panel
 * - `offline`: this screen's words for the banner
 * - `flush`: no padding around the content
 * - `scroll={false}`: the content brings its own list
 * - `onRefresh`: an async function for pull to refresh
 */
export function Screen({
  navy,
  offline,
  flush,
  scroll = true,
  onRefresh,
  onBack,
  footer,
  children,
  ...top
}) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const inTabs = tabBarHeight !== undefined;
  const bottomInset = inTabs ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const refresh = useTask(onRefresh);

  const bottom = footer ? (
    <Column
      gap="sm"
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}>
      {footer}
    </Column>
  ) : (
    <View style={{ height: bottomInset }} />
  );

  return (
    <KeyboardAvoidingView
      enabled={!scroll}
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}>
      <FocusedStatusBar navy={navy} />
      <View style={[{ paddingTop: insets.top }, navy ? styles.navyHeader : styles.lightHeader]}>
        {top.title && (
          <TopBar {...top} navy={navy} onBack={onBack ?? (inTabs ? undefined : goBack)} />
        )}
      </View>
      <OfflineBanner message={offline} />
      {scroll ? (
        <KeyboardAwareScrollView
          tabIndex={0}
          bottomOffset={footerHeight + spacing.xxxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={
            onRefresh && <RefreshControl refreshing={refresh.busy} onRefresh={refresh.run} />
          }
          contentContainerStyle={!flush && screenContent}>
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <Column grow gap="none">
          {children}
        </Column>
      )}
      <KeyboardStickyView enabled={scroll} offset={{ opened: tabBarHeight ?? bottomInset }}>
        {bottom}
      </KeyboardStickyView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  navyHeader: { backgroundColor: colors.navy },
  lightHeader: { borderBottomWidth: 1, borderColor: colors.hairline },
  topBar: { minHeight: 64, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
});
