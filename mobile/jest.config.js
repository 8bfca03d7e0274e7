const path = require('node:path');

// Packages that ship only ES modules or untransformed source.
const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@?expo',
  '@formatjs',
  '@gorhom',
  '@reduxjs',
  '@sentry/react-native',
  '@shopify',
  'immer',
  'lucide-react-native',
  'nativewind',
  'react-redux',
];

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    rootDir: __dirname,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
      '/node_modules/react-native-worklets/plugin/',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
      '^#domain/(.*)$': '<rootDir>/../domain/src/$1',
      '^#testing/(.*)$': '<rootDir>/../backend/test/support/$1',
      '^@gorhom/bottom-sheet$': path.join(
        require.resolve('@gorhom/bottom-sheet/package.json'),
        '../src/index.ts',
      ),
      // Its build for phones needs XMLHttpRequest, which Node lacks.
      '^axios$': require.resolve('axios'),
    },
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/nativeModules.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/eachTest.js'],
  };
}

// Keeps Node's own fetch: Expo's needs a phone.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/support/startServer.js',
  globalTeardown: '<rootDir>/test/support/stopServer.js',
  testTimeout: 60_000,
};
