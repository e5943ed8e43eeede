/** Jest projects: the app as iOS and as Android, pure modules, and Chromium. */
const preset = require('@react-native/jest-preset');

/** Packages that ship only ES modules or untranspiled React Native source. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@noble',
  '@scure',
  'decode-uri-component',
  'filter-obj',
  'query-string',
  'split-on-first',
  'uuid',
];

const baseProject = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
};

const nativeProject = {
  ...baseProject,
  preset: '@react-native/jest-preset',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/support/setup/libraryMocks.ts',
    '<rootDir>/test/support/setup/listenerLimit.ts',
  ],
};

function createAppProject(platform) {
  return {
    ...nativeProject,
    displayName: platform,
    haste: { ...preset.haste, defaultPlatform: platform },
    testMatch: ['<rootDir>/test/{acceptance,features}/**/*.test.{ts,tsx}'],
    globalSetup: '<rootDir>/test/support/setup/globalSetup.ts',
    globalTeardown: '<rootDir>/test/support/setup/globalTeardown.ts',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup/appEnvironment.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Each test file loads the whole app, so a worker's heap grows until it restarts.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createAppProject('ios'),
    createAppProject('android'),
    {
      ...nativeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.{ts,tsx}'],
    },
    {
      ...baseProject,
      displayName: 'browser',
      testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
    },
  ],
};
