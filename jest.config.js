const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const common = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/dev/dist/'],
};

/** Screens and device services run once per platform, on that platform's mocks. */
const createPlatformProject = (platform) => ({
  ...common,
  displayName: platform,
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
