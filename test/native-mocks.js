jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
// expo-router/testing-library swaps Reanimated for this mock, which lacks hooks that sheets call.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
