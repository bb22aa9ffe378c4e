import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

// Each layer may import only those after it. Services are reached through the object that the app is handed.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'utils', 'constants'];

const folders = (names) => ({
  regex: `^(\\.\\.?/)+(${names.join('|')})/`,
  message: 'See "Layers" in docs/architecture.md.',
});
const UNSHIPPED = folders(['dev', 'test', 'content', 'scripts']);
const FIREBASE = { regex: '^@?firebase', message: 'Only src/services imports Firebase.' };
const REDUX = { regex: '^react-redux$|^(\\.\\./)+store/', message: 'Components take props.' };

const mayNotImport = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [UNSHIPPED, ...patterns] }] },
});

const NOT_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'supportedValuesOf' },
].map((member) => ({ ...member, message: 'Hermes lacks it.' }));

export default defineConfig([
  { ignores: ['.cache/', '**/.expo/', '**/dist/'] },
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/named': 'error',
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['*.config.*', 'dev/**', 'functions/**', 'scripts/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  mayNotImport(['index.js', 'src/**', 'functions/**']),
  mayNotImport(['src/services/**'], folders(LAYERS.slice(0, LAYERS.indexOf('utils')))),
  ...LAYERS.map((layer, at) =>
    mayNotImport(
      [`src/${layer}/**`],
      FIREBASE,
      folders(['services', ...LAYERS.slice(0, at)]),
      ...(layer === 'components' ? [REDUX] : []),
    ),
  ),
  {
    files: ['index.js', 'src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'process'],
      'no-restricted-properties': ['error', ...NOT_IN_HERMES],
    },
  },
]);
