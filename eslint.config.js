const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**/*.ts'];

// A layer may import only from the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'services',
  'adapters',
  'utils',
];

const ADAPTER_LIBRARIES = [
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'expo-calendar',
  'expo-contacts',
  'expo-file-system',
  'expo-notifications',
  'expo-secure-store',
  'expo-sharing',
  'expo-speech',
  'expo-speech-recognition',
  'react-native-passkeys',
  'react-native-webview',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `src/${higherLayer}`),
}));

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'server', 'src/services/api/generated']),
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      // tsc reports these, and the plugin parses every imported package to repeat the check.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-deprecated': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: TEST_FILES,
    extends: [typescriptEslint.configs.recommended],
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['index.ts', 'src'], from: ['dev', 'e2e'] }] },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/adapters/**'],
    rules: { 'no-restricted-imports': ['error', ...ADAPTER_LIBRARIES] },
  },
  {
    files: ['dev/testing/setup.js'],
    languageOptions: { globals: { jest: 'readonly', beforeEach: 'readonly' } },
  },
);
