/** Libraries with native code and no other implementation. Only native/ and index.js import them. */
const NATIVE_ONLY_LIBRARIES = [
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sentry/react-native',
  'expo-video',
  'react-native-blob-util',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-mmkv-storage',
  'react-native-permissions',
  'react-native-share',
];
const UI_LIBRARIES = ['react', 'react-native', ...NATIVE_ONLY_LIBRARIES];

/** The tests and the preview run on V8, so only the linter detects these. */
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'isWellFormed' },
  { property: 'toWellFormed' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'RegExp', property: 'escape' },
  { object: 'AbortSignal', property: 'timeout' },
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
  ].map(property => ({ object: 'Intl', property })),
];

const TEST_FILES = ['**/*.test.{ts,tsx}', '__tests__/**'];

function restrictImports(files, { directories, libraries = [] }) {
  const group = directories.flatMap(directory => [
    `./${directory}`,
    `../**/${directory}`,
  ]);
  const message = 'Imports run one way: see docs/architecture.md.';
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: libraries, patterns: [{ group, message }] },
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    '!.*.js',
    '/android',
    '/ios',
    '/catalog/build',
    '/coverage',
    '/out',
    '/server/dist',
    '/vendor',
  ],
  env: { es2022: true, node: true },
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  plugins: ['@typescript-eslint'],
  overrides: [
    { files: ['*.js', '*.mjs'], parser: '@typescript-eslint/parser' },
    restrictImports(['App.tsx', '{components,stylesheets,translation}/**'], {
      directories: ['dev', 'server', 'native'],
      libraries: NATIVE_ONLY_LIBRARIES,
    }),
    restrictImports(['stores/**'], {
      directories: ['dev', 'server', 'native', 'components'],
      libraries: UI_LIBRARIES,
    }),
    restrictImports(['services/**'], {
      directories: ['dev', 'server', 'native', 'components', 'stores'],
      libraries: UI_LIBRARIES,
    }),
    restrictImports(['models/**'], {
      directories: [
        'dev',
        'server',
        'native',
        'components',
        'stores',
        'services',
      ],
      libraries: UI_LIBRARIES,
    }),
    restrictImports(['server/**', 'catalog/**'], {
      directories: ['dev', 'native', 'components', 'stores', 'services'],
      libraries: UI_LIBRARIES,
    }),
    restrictImports(['index.js', 'native/**'], {
      directories: ['dev', 'server'],
    }),
    {
      files: [
        'App.tsx',
        '{components,models,native,services,stores,stylesheets,translation}/**',
      ],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-properties': [
          'error',
          ...MISSING_IN_HERMES.map(entry => ({
            ...entry,
            message: 'Hermes does not implement it.',
          })),
        ],
        'no-restricted-globals': [
          'error',
          'Buffer',
          'Temporal',
          'WebAssembly',
          'crypto',
          'document',
          'window',
        ],
      },
    },
  ],
};
