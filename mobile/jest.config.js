const { availableParallelism } = require('node:os');

// East of UTC, a date that passes through UTC by mistake comes out a day early.
process.env.TZ = 'Europe/Oslo';

const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@notifee',
  'react-redux',
  '@reduxjs',
  'immer',
];

// Large files in those packages that are plain JavaScript already.
const PRECOMPILED_FILES = [
  '/react-native/Libraries/Renderer/implementations/',
  '/expo/virtual/streams',
];

// These files test the store, the API client and render counts, none of which depend on the platform.
const PLATFORM_INDEPENDENT_TESTS =
  '/test/(chat|client|corruptedStore|launch|payment|realtime|seatMap)\\.test';

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
  testPathIgnorePatterns: platform === 'ios' ? [PLATFORM_INDEPENDENT_TESTS] : [],
  setupFilesAfterEnv: [
    '<rootDir>/test/support/setup.js',
    '<rootDir>/test/support/failOnConsole.js',
  ],
  // Jest has no XMLHttpRequest, so axios calls the test server through Node.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`, ...PRECOMPILED_FILES],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: './test/support/startServer.mjs',
  globalTeardown: './test/support/stopServer.mjs',
  // The default leaves a core idle. Beyond four workers, duplicated compilation outweighs the gain.
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 120_000,
};
