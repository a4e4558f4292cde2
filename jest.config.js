const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = ['@shopify/flash-list', '@sentry', '@exodus/bytes', 'react-error-boundary'];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/nativeModuleMocks.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
  };
}

// Tests that render (.tsx) run under both presets. The others do not depend on the platform and run once.
module.exports = {
  projects: [createProject('ios', ['**/*.test.ts?(x)']), createProject('android', ['**/*.test.tsx'])],
  // With an empty cache, the first test that renders also transforms React Native.
  testTimeout: 180_000,
  // Jest reports a worker that takes over 500 ms to exit as a leak, and releasing a larger heap can take that long.
  workerIdleMemoryLimit: '400MB',
};
