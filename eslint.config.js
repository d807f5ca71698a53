const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const PRODUCTION_FILES = ['index.ts', '{app,components,constants,lib}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Node has these, so Jest would not notice them, but Hermes does not. */
const MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['RelativeTimeFormat', 'Segmenter', 'PluralRules', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((entry) => ({ ...entry, message: 'Hermes does not implement it.' }));

/** Forbids imports of development code and of `patterns` in `files`. */
function restrictImports(files, patterns) {
  const group = ['@/dev/*', '**/dev/*', '@/test/*', ...patterns];
  const message = 'It breaks the dependency direction in docs/architecture.md.';
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

const DEVICE = ['@/lib/device', '**/device/*'];
const UI = ['@/app/*', '@/components/*'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: [...PRODUCTION_FILES, 'dev/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.json' },
    },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-globals': ['error', 'Temporal', '__DEV__'],
      'no-restricted-properties': ['error', ...MISSING_FROM_HERMES],
    },
  },
  restrictImports(['index.ts'], []),
  restrictImports(['app/**'], DEVICE),
  restrictImports(['components/**'], [...DEVICE, '@/app/*']),
  restrictImports(['constants/**', 'lib/{data,hooks,services}/**'], [...DEVICE, ...UI]),
  restrictImports(['lib/device/**'], [...UI, '@/lib/data/*']),
  restrictImports(
    ['lib/*.ts'],
    [...DEVICE, ...UI, '**/data/*', '**/hooks/*', 'react', 'react-*', 'expo', 'expo-*'],
  ),
]);
