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
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
});

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000 };
