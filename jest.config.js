const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify',
  '@noble',
];

const sharedOptions = {
  roots: ['src', 'test', 'dev', 'scripts'].map((directory) => `<rootDir>/${directory}`),
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-reanimated/plugin/',
  ],
};

/** @type {import('jest').Config} */
module.exports = {
  // The first render of a test file transforms the whole app when the cache is cold.
  testTimeout: 300_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'android' } }],
      },
    },
    {
      ...sharedOptions,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/native-mocks.js'],
    },
  ],
};
