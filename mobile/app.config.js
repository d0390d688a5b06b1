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

// Libraries declare these, and Gradle would merge them into the app's manifest.
const UNUSED_PERMISSIONS = [
  // Expo's template and expo-file-system
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // androidx.biometric, through expo-secure-store
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // NetInfo, only for the Wi-Fi network's details
  'android.permission.ACCESS_WIFI_STATE',
  // notifee
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.USE_FULL_SCREEN_INTENT',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
  // Play's install referrer and ShortcutBadger, through expo-notifications
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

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
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  plugins: [
    ['expo-router', { sitemap: false }],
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
