import 'react-native-gesture-handler/jestSetup';

import { Agent } from 'node:http';

import { configure } from '@testing-library/react-native';
import axios from 'axios';

// Loading a test file blocks the event loop for so long that the server closes pooled sockets.
axios.defaults.httpAgent = new Agent({ keepAlive: false });

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
// `useScrollViewOffset` needs a native view tag, which the test renderer does not have.
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return {
    __esModule: true,
    ...reanimated,
    useScrollViewOffset: () => reanimated.useSharedValue(0),
  };
});
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'push-token' })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  setNotificationHandler: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'GoogleMap',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));
jest.mock('expo-video', () => {
  const player = Object.assign(new globalThis.expo.EventEmitter(), { play: jest.fn() });
  return { VideoView: 'VideoView', useVideoPlayer: jest.fn(() => player) };
});
jest.mock('../../src/config/routes', () => require('./routes'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: require('../../app.config') },
}));

configure({ asyncUtilTimeout: 20_000 });
// The app loads the icons' font at launch, which a test of one component skips.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
