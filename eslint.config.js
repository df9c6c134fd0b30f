import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const forbid = (target, ...from) => ({ target, from });
const inFrontend = (...folders) => folders.map((folder) => `frontend/${folder}`);

const IMPORT_DIRECTIONS = [
  forbid(['index.js', 'domain', 'frontend', 'backend'], 'dev', 'test', 'bench'),
  forbid('domain', 'frontend', 'backend'),
  forbid('frontend', 'backend'),
  forbid('backend', 'frontend'),
  forbid('backend/core', 'backend/features', 'backend/adapters'),
  forbid(['backend/features', 'backend/app.js', 'backend/reactions.js'], 'backend/adapters'),
  forbid('backend/adapters', 'backend/features', 'backend/core'),
  forbid('frontend/styles', ...inFrontend('app', 'components', 'hooks', 'contexts', 'services', 'store')),
  forbid('frontend/store', ...inFrontend('app', 'components', 'hooks', 'contexts', 'services')),
  forbid('frontend/services', ...inFrontend('app', 'components', 'hooks', 'contexts')),
  forbid(inFrontend('components', 'hooks', 'contexts'), 'frontend/app'),
  forbid('frontend/components/ui', ...inFrontend('services', 'store')),
];

const COLOUR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
  message: 'Take colours from styles/theme.js.',
};
const DIFFERS_ON_HERMES = {
  selector: 'Identifier[name=/^(Intl$|toLocale)/]',
  message: 'Intl differs on Hermes: use moment.',
};

// Neither Hermes nor React Native's polyfills can be relied on for these, and Node and browsers hide that.
const MISSING_ON_PHONES = [
  ...['toSorted', 'toWellFormed', 'isWellFormed', 'throwIfAborted', 'isSubsetOf', 'symmetricDifference'].map(
    (property) => ({ property }),
  ),
  ...['PluralRules', 'DisplayNames', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
].map((restriction) => ({ ...restriction, message: 'Phones may lack this built-in.' }));

export default [
  { ignores: ['dist', '.expo', 'test-results'] },
  ...expo,
  {
    settings: { 'import/resolver': { typescript: { project: 'jsconfig.json' } } },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { zones: IMPORT_DIRECTIONS }],
    },
  },
  {
    files: ['backend/**', 'dev/**', 'bench/**', 'test/**', '*.config.js'],
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['backend/**', 'domain/**', 'dev/**', 'bench/**'],
    rules: { 'import/extensions': ['error', 'ignorePackages'] },
  },
  {
    files: ['backend/features/*/*.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^\\.\\./[a-z-]+/(?!index\\.js)', message: "Use the feature's index.js." }] },
      ],
    },
  },
  { files: ['domain/**'], rules: { 'no-restricted-syntax': ['error', DIFFERS_ON_HERMES] } },
  {
    files: ['frontend/**'],
    ignores: ['frontend/styles/theme.js'],
    rules: { 'no-restricted-syntax': ['error', COLOUR_LITERAL] },
  },
  {
    files: ['domain/**', 'frontend/**'],
    rules: { 'no-restricted-properties': ['error', ...MISSING_ON_PHONES] },
  },
  // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
  { files: ['test/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  {
    files: ['test/frontend/**', 'test/fixtures/write-device.js'],
    languageOptions: { globals: globals.jest },
  },
];
