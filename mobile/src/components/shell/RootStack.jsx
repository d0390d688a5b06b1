import { ThemeProvider } from '@react-navigation/native';
import { Stack } from 'expo-router';

import { useAlerts } from '../../hooks/useAlerts';
import { useNotificationTaps } from '../../hooks/useNotificationTaps';
import { useUnfinishedPayment } from '../../hooks/useUnfinishedPayment';
import { navigatorTheme } from '../../theme';
import { gateScreen } from './Gate';

export function RootStack() {
  useAlerts();
  useNotificationTaps();
  useUnfinishedPayment();

  return (
    <ThemeProvider value={navigatorTheme}>
      <Stack screenOptions={{ headerShown: false }} screenLayout={gateScreen} />
    </ThemeProvider>
  );
}
