const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'immer',
  'react-redux',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['/dist/'],
};

// Tests that need React Native: screens, components, state and device adapters.
const PLATFORM_TEST_PATTERN = '(/test/acceptance/|/src/(components|state|services)/|\\.tsx$)';

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/test/setup/platformEnvironment.js',
    testRegex: `^(?=.*${PLATFORM_TEST_PATTERN}).*\\.test\\.tsx?$`,
    testMatch: null,
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
    setupFilesAfterEnv: ['<rootDir>/test/setup/common.ts', '<rootDir>/test/setup/platform.ts'],
  };
}

module.exports = {
  // The first render in a file transforms every route, which is slow without a cache.
  testTimeout: 180_000,
  maxWorkers: '100%',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: '<rootDir>/test/setup/nodeEnvironment.js',
      testRegex: '\\.test\\.ts$',
      testPathIgnorePatterns: ['/node_modules/', PLATFORM_TEST_PATTERN],
      setupFilesAfterEnv: ['<rootDir>/test/setup/common.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
