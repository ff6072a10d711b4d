const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const APP_CODE = ['index.ts', 'app/**', 'components/**', 'src/**'];
const layer = (name) => `./src/features/*/${name}/**`;

/** Imports point one way: app → presentation → data → domain. */
const zones = [
  { target: ['./src/**', './components/**'], from: ['./app/**'] },
  { target: ['./components/**', './src/infrastructure/**'], from: ['./src/features/**'] },
  { target: [layer('data')], from: [layer('presentation'), './components/**'] },
  {
    target: [layer('domain')],
    from: [layer('presentation'), layer('data'), './components/**', './src/infrastructure/**'],
  },
  { target: ['./src/infrastructure/**'], from: ['./components/**'] },
  {
    target: ['./src/engine/**'],
    from: ['./src/features/**', './src/infrastructure/**', './components/**'],
  },
  {
    target: ['./app/**', './components/**', './src/features/**', './src/infrastructure/**'],
    from: ['./src/engine/**'],
    except: ['**/src/engine/protocol/**'],
    message: 'The app knows the engine only by its protocol.',
  },
];

const missingInHermes = (entry) => ({ ...entry, message: 'Hermes does not have it.' });
const hermesProperties = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Uint8Array', property: 'fromHex' },
  { property: 'toBase64' },
  { property: 'toHex' },
  { property: 'throwIfAborted' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
].map(missingInHermes);
const hermesGlobals = ['WebAssembly', 'FinalizationRegistry', 'Iterator'].map((name) =>
  missingInHermes({ name }),
);
const hermesSyntax = [
  'Literal[regex.flags=/v/]',
  // Iterator helpers, such as map.values().filter(…).
  'CallExpression[callee.property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/][callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.callee.object.name!="Object"]',
  'NewExpression[callee.name="TextDecoder"][arguments.length>0]',
].map((selector) => missingInHermes({ selector }));

module.exports = defineConfig([
  { ignores: ['dist/', '.cache/', '.expo/', 'assets/', 'ios/', 'android/', 'test-results/'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: APP_CODE,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: APP_CODE,
    ignores: ['src/engine/**', '**/*.web.ts', '**/*.web.tsx'],
    rules: {
      'no-restricted-properties': ['error', ...hermesProperties],
      'no-restricted-globals': ['error', ...hermesGlobals],
      'no-restricted-syntax': ['error', ...hermesSyntax],
    },
  },
  {
    files: ['src/features/**', 'components/**', 'app/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Platform', 'Alert', 'Dimensions'],
          message: 'Use a contract with a .web twin, our own dialog, or useWindowDimensions.',
        },
      ],
    },
  },
  {
    files: ['src/engine/**', 'src/features/*/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo', 'expo-*', '@reduxjs/*', 'redux*'] },
      ],
    },
  },
  {
    files: ['tests/**', 'scripts/**', 'bench/**', 'plugins/**', '*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    // A restart of the app loads its modules afresh, which only require can follow.
    files: ['tests/phone/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
