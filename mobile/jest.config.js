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

const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
  setupFilesAfterEnv: [
    '<rootDir>/test/support/setup.js',
    '<rootDir>/test/support/failOnConsole.js',
  ],
  // Jest has no XMLHttpRequest, so axios calls the test server through Node.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
});

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  globalSetup: './test/support/startServer.mjs',
  globalTeardown: './test/support/stopServer.mjs',
  // The default leaves a core idle. Beyond four workers, duplicated compilation outweighs the gain.
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 120_000,
};
