const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const common = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/dev/dist/'],
};

/** Jest would load these libraries' CommonJS builds. Metro loads their sources, as mapped here. */
const PHONE_ENTRY_POINTS = {
  '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
  '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
  '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
  '^react-native-gesture-handler/ReanimatedSwipeable$':
    'react-native-gesture-handler/src/components/ReanimatedSwipeable',
};

/** Screens and device services run once per platform, on that platform's mocks. */
const createPlatformProject = (platform) => ({
  ...common,
  displayName: platform,
  moduleNameMapper: { ...common.moduleNameMapper, ...PHONE_ENTRY_POINTS },
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/test/screens/**/*.test.tsx', '<rootDir>/lib/device/**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts', '<rootDir>/test/support/setupNative.ts'],
  transformIgnorePatterns,
});

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...common,
      displayName: 'node',
      testMatch: ['<rootDir>/{lib,plugins,test/project}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/lib/device/'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
