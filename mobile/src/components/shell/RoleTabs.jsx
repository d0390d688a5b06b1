import { Tabs } from 'expo-router';

import { gateScreen } from './Gate';
import { TabCapsule } from './TabCapsule';

export function RoleTabs() {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={gateScreen}
      tabBar={(props) => <TabCapsule {...props} />}
    />
  );
}
