const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

// Each layer may import only the layers after it.
const LAYERS = ['app', 'src/components', 'src/state', 'src/engine', 'src/data', 'src/types'];
const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1),
}));

/** Neither Jest nor the browser preview reports a stray `{' '}`. */
const STRING_OUTSIDE_TEXT = {
  selector:
    "JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > Literal[value=type(string)]",
  message: 'React Native renders a string only inside Text.',
};
const PUSH_MESSAGE = 'Use router.navigate, which opens one screen after a double tap.';
const NETWORK_MESSAGE = 'Evenfall makes no network requests.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_METHODS = [
  ...NETWORK_GLOBALS,
  'sendBeacon',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
  'getExpoPushTokenAsync',
  'getDevicePushTokenAsync',
];
const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'localStorage', '__DEV__'];

const RESTRICTED_PACKAGES = [
  { name: 'expo/fetch', message: NETWORK_MESSAGE },
  { name: 'expo-file-system/legacy', message: NETWORK_MESSAGE },
  { name: 'date-fns', message: 'Import one function per path, such as date-fns/addDays.' },
  { name: '@expo/vector-icons', message: 'Use the Icon component.' },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            { target: ['app', 'src'], from: ['dev', 'test', 'e2e', 'bench'] },
            { target: [...LAYERS, 'src/constants'], from: ['src/services/device', 'modules'] },
            { target: ['src/engine', 'src/data', 'src/types'], from: 'src/services' },
            { target: 'src/services', from: ['app', 'src/components', 'src/state'] },
            { target: 'src/components/ui', from: 'src/state' },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        ...BROWSER_GLOBALS.map((name) => ({ name, message: 'Inject a stand-in from dev/.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_METHODS.map((property) => ({ property, message: NETWORK_MESSAGE })),
        { object: 'router', property: 'push', message: PUSH_MESSAGE },
      ],
      'no-restricted-imports': ['error', { paths: RESTRICTED_PACKAGES }],
      'no-restricted-syntax': ['error', STRING_OUTSIDE_TEXT],
    },
  },
  {
    files: ['src/engine/**', 'src/data/**', 'src/types/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: RESTRICTED_PACKAGES,
          patterns: [
            {
              regex: '^(react|expo|@expo|@react-|@reduxjs)',
              message: 'The engine is pure: no React, React Native, Expo or Redux.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['*.js', 'dev/*.js', 'plugins/**/*.js', 'test/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // Jest mock factories cannot use imports; the dev entry loads one platform's services.
    files: [...TEST_FILES, 'dev/createDevServices.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
