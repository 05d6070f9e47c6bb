const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = '@shopify/flash-list|uuid|@exodus/bytes|fast-check|pure-rand';

const sharedConfig = {
  // The React Native build of axios is an ES module.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  modulePathIgnorePatterns: ['<rootDir>/server/node_modules', '<rootDir>/server/dist'],
  restoreMocks: true,
  setupFiles: ['<rootDir>/tests/support/removeNonHermesGlobals.ts'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
  ),
};

const screenProjects = ['ios', 'android'].map((platform) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFilesAfterEnv: ['<rootDir>/tests/support/mockNativeViews.tsx'],
  testMatch: ['<rootDir>/tests/{app,adapters}/**/*.test.{ts,tsx}'],
}));

module.exports = {
  maxWorkers: 3,
  testTimeout: 120_000,
  projects: [
    ...screenProjects,
    {
      ...sharedConfig,
      displayName: 'node',
      transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
      testMatch: ['<rootDir>/tests/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/tests/(app|adapters)/'],
    },
  ],
};
