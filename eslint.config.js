const { readdirSync } = require('node:fs');
const path = require('node:path');

const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  '**/testing/**',
  'e2e/**',
  'bench/**',
  'playwright.config.ts',
];
const featureNames = readdirSync(path.join(__dirname, 'mobile/src/features'));

const devImportPattern = {
  regex: '^@dutymark/dev|^(\\.\\./)+dev/|/testing(/|$)',
  message: 'Production code does not import dev/ or test helpers.',
};

function createDirectoryPattern(directoryNames, message) {
  return { regex: `^(\\.\\./)+(${directoryNames.join('|')})(/|$)`, message };
}

function restrictImports(directory, ...patterns) {
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [devImportPattern, ...patterns] }] },
  };
}

function restrictAppLayer(layer, forbiddenDirectoryNames) {
  return restrictImports(
    `mobile/src/${layer}`,
    createDirectoryPattern(
      forbiddenDirectoryNames,
      'Imports run navigation -> features -> components -> data, store, ui -> services, and never between features.',
    ),
    { regex: '^@dutymark/backend', message: 'The app does not import the backend.' },
    {
      regex: '^lucide-react-native$',
      allowTypeImports: true,
      message: 'Import lucide-react-native/icons/<name>; the barrel adds 1.9 MB to the bundle.',
    },
  );
}

module.exports = defineConfig(
  { ignores: ['**/dist/', 'mobile/android/', 'mobile/ios/', 'screenshots/', 'test-results/'] },
  js.configs.recommended,
  { rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/testing/**/*.js'], languageOptions: { globals: globals.jest } },
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Services are plain objects of closures; none of their methods uses `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['{mobile,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports('packages', {
    regex: '^(react|firebase|node:|@dutymark/(backend|mobile))',
    message: 'Shared packages are pure: no React, Firebase or I/O.',
  }),
  {
    files: ['packages/**/*.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the current time as a parameter.' },
      ],
    },
  },
  restrictImports('backend/src', {
    regex: '^@dutymark/mobile',
    message: 'The backend does not import the app.',
  }),
  restrictImports('mobile/src'),
  featureNames.map((featureName) =>
    restrictAppLayer(`features/${featureName}`, [
      'navigation',
      'features',
      ...featureNames.filter((name) => name !== featureName),
    ]),
  ),
  restrictAppLayer('components', ['navigation', 'features']),
  restrictAppLayer('data', ['navigation', 'features', 'components', 'ui']),
  restrictAppLayer('store', ['navigation', 'features', 'components', 'data', 'ui']),
  restrictAppLayer('ui', ['navigation', 'features', 'components', 'data']),
  restrictAppLayer('services', ['navigation', 'features', 'components', 'data', 'store', 'ui']),
);
