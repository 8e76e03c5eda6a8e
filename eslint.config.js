const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js'];
const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'context'];

const DEV_AND_TEST_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test)(/|$)',
  message: 'Release code must not import from dev/ or test/.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|@react-|expo|@expo|@tanstack/|axios|node:)',
  message: 'This layer must not import React, Expo, Node or I/O modules.',
};
const ALERT_IMPORT = {
  name: 'react-native',
  importNames: ['Alert'],
  message: 'Use the dialog component from src/components.',
};

const TO_SORTED = {
  property: 'toSorted',
  message: 'Hermes has no Array.prototype.toSorted. Use [...array].sort().',
};
const ROUNDING_MESSAGE = 'Round through src/domain/rounding.js, which corrects binary float error.';
const ROUNDING_FUNCTIONS = [
  ...['round', 'floor', 'ceil'].map((property) => ({ object: 'Math', property })),
  { property: 'toFixed' },
].map((restriction) => ({ ...restriction, message: ROUNDING_MESSAGE }));

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i]',
  message: 'Take colors from src/constants/theme.js.',
};

/** Returns the config that stops `files` from importing `layers` and `extraPatterns`. */
function restrictImports(files, layers, extraPatterns = []) {
  const layerPatterns = layers.map((layer) => ({
    regex: `^(\\.\\./)+${layer}(/|$)`,
    message: 'Imports run one way: screens → hooks → db, sync → domain.',
  }));
  const patterns = [DEV_AND_TEST_IMPORTS, ...layerPatterns, ...extraPatterns];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: [ALERT_IMPORT], patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['build/', 'screenshots/', 'test-results/', 'server/', '**/.expo/', '**/*.d.ts']),
  expoConfig,
  prettierConfig,
  {
    // Parsing dependencies to list their exports takes seconds per file.
    settings: { 'import/ignore': ['node_modules', '\\.json$'] },
    rules: { 'no-restricted-properties': ['error', TO_SORTED] },
  },
  {
    files: [
      '*.js',
      'app/*.config.js',
      '{scripts,e2e,bench}/**/*.js',
      'app/{dev,test}/**/*.js',
      ...TEST_FILES,
    ],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  { files: ['app/test/**/*.js', ...TEST_FILES], languageOptions: { globals: globals.jest } },
  // The `use` parameter of a Playwright fixture is not a React hook.
  { files: ['e2e/**/*.js'], rules: { 'react-hooks/rules-of-hooks': 'off' } },

  restrictImports(['app/src/**/*.js'], []),
  restrictImports(['app/src/{components,hooks,context}/**/*.js'], ['screens']),
  restrictImports(['app/src/{sync,api,services}/**/*.js'], UI_LAYERS),
  restrictImports(['app/src/db/**/*.js'], [...UI_LAYERS, 'sync', 'services']),
  restrictImports(
    ['app/src/{domain,importers,documents}/**/*.js'],
    [...UI_LAYERS, 'db', 'sync', 'services'],
    [FRAMEWORK_IMPORTS],
  ),
  {
    files: ['app/src/{domain,db,screens,documents,hooks}/**/*.js'],
    ignores: ['app/src/domain/rounding.js', ...TEST_FILES],
    rules: { 'no-restricted-properties': ['error', TO_SORTED, ...ROUNDING_FUNCTIONS] },
  },
  {
    files: ['app/src/{screens,components}/**/*.js'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', COLOR_LITERAL] },
  },
]);
