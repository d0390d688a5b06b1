const path = require('node:path');

const { version } = require('./package.json');

const {
  API_URL,
  APP_ID = 'no.solferd.app',
  BUILD_NUMBER = '1',
  GOOGLE_MAPS_ANDROID_KEY,
  GOOGLE_MAPS_IOS_KEY,
  GOOGLE_SERVICES_FILE,
} = process.env;

const NAVY = '#173B6C';
const ORANGE = '#F28C28';

// notifee has no config plugin, and ships its Android library as a local Maven repository.
const notifeeRepository = path.join(
  path.dirname(require.resolve('@notifee/react-native/package.json')),
  'android/libs',
);

module.exports = {
  name: 'Solferd',
  slug: 'solferd',
  scheme: 'solferd',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    googleServicesFile: GOOGLE_SERVICES_FILE,
    // A restored backup would hold bookings without their tokens.
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: NAVY,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'SCHEDULE_EXACT_ALARM',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-image',
    'expo-video',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['nb', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 140, backgroundColor: NAVY }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: ORANGE, defaultChannel: 'alerts' },
    ],
    ['expo-build-properties', { android: { extraMavenRepos: [notifeeRepository] } }],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
      },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: {
    apiUrl: API_URL,
    hasMapsKey: { android: Boolean(GOOGLE_MAPS_ANDROID_KEY), ios: Boolean(GOOGLE_MAPS_IOS_KEY) },
  },
};
