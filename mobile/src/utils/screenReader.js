import { AccessibilityInfo, Platform } from 'react-native';

/** React Native supports `aria-live` on Android only, so VoiceOver needs an explicit announcement. */
export function announceLiveRegion(text) {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
}
