const sharedConfig = {
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.ts'],
  modulePathIgnorePatterns: ['<rootDir>/build'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...sharedConfig, preset: 'jest-expo/ios', testMatch: ['<rootDir>/src/**/*.test.tsx'] },
    {
      ...sharedConfig,
      preset: 'jest-expo/android',
      testMatch: [
        '<rootDir>/src/**/{everyScreen,phoneEntry,platformRules,screenFaults,Sheet}.test.tsx',
      ],
    },
  ],
};
