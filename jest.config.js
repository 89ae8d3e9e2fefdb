require('dotenv').config({ quiet: true });

// A zone far from UTC exposes accidental use of the host's local time.
process.env.TZ = 'America/Los_Angeles';

/** Packages that are published as untranspiled source or as ES modules only. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@miblanchard',
  'supercluster',
  'kdbush',
  '@rapideditor',
  '@formatjs',
  '@sentry',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/{__tests__,components}/**/*.test.tsx',
      '<rootDir>/native/**/*.test.{ts,tsx}',
    ],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/flash-list/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/jest-setup.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
