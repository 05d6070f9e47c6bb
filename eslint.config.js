const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const tseslint = require('typescript-eslint');

const APP_SOURCE = ['index.ts', 'app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'];

/** Top to bottom. A layer imports from its own level and those below it, never from above. */
const LAYERS = [
  ['app'],
  ['src/components/domain'],
  ['src/hooks'],
  ['src/services'],
  ['src/stores', 'src/persistence', 'src/api/client.ts'],
  ['src/adapters'],
  ['src/components/ui'],
  ['src/theme', 'src/i18n'],
  ['src/domain'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports run one way; see LAYERS in eslint.config.js.',
}));

module.exports = defineConfig(
  {
    ignores: [
      'server',
      '**/dist',
      '**/.expo',
      'android',
      'ios',
      'src/api/generated',
      'test-results',
    ],
  },
  expoConfig,
  {
    // TypeScript checks these, and several times faster.
    rules: { 'import/namespace': 'off', 'import/no-unresolved': 'off' },
  },
  {
    // Playwright requires a fixture without dependencies to destructure nothing.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: [...APP_SOURCE, 'dev/**/*.{ts,tsx}', 'benchmarks/**/*.ts'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      ...Object.assign(
        {},
        ...tseslint.configs.recommendedTypeChecked.map((config) => config.rules),
      ),
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: APP_SOURCE,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: '.',
              from: ['dev', 'tests', 'e2e'],
              message: 'Production code must not import dev tooling.',
            },
            {
              target: '.',
              from: 'server',
              except: ['./src/rules'],
              message: 'The app shares only server/src/rules/.',
            },
          ],
        },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Alert'], message: 'Use ConfirmDialog or a toast.' },
        {
          name: 'expo-notifications',
          importNames: [
            'getExpoPushTokenAsync',
            'getDevicePushTokenAsync',
            'setAutoServerRegistrationEnabledAsync',
          ],
          message: 'These contact a push vendor.',
        },
      ],
    },
  },
);
