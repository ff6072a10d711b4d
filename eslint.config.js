const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const hermesBuiltIns = require('./tests/hermes/builtIns.json');

const features = require('./scripts/featureOrder').filter(({ barred }) => barred.length > 0);

const ONE_WAY = 'Features depend one way (scripts/featureOrder.js). Let a route join the two.';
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
  ...features.map(({ feature, barred }) => ({
    target: [`./src/features/${feature}/**`],
    from: barred.map((other) => `./src/features/${other}/**`),
    message: ONE_WAY,
  })),
];

const missingInHermes = (entry) => ({ ...entry, message: 'Hermes does not have it.' });
const hermesProperties = [
  { property: 'toSorted' },
  ...Object.entries(hermesBuiltIns)
    .filter(([object]) => /^[A-Z]\w+$/.test(object) && !/\dArray|ClampedArray/.test(object))
    .map(([object, names]) => ({ object, allowProperties: names.split(' ') })),
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'] },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Uint8Array', property: 'fromHex' },
  { property: 'toBase64' },
  { property: 'toHex' },
  { property: 'throwIfAborted' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'AbortSignal', property: 'timeout' },
].map(missingInHermes);
const hermesGlobals = Object.keys(globals.builtin)
  .filter((name) => name !== 'Intl' && !hermesBuiltIns.globalThis.split(' ').includes(name))
  .map((name) => missingInHermes({ name }));
const hermesSyntax = [
  'Literal[regex.flags=/v/]',
  // Iterator helpers, such as map.values().filter(…).
  'CallExpression[callee.property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/][callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.callee.object.name!="Object"]',
  'NewExpression[callee.name="TextDecoder"][arguments.length>0]',
].map((selector) => missingInHermes({ selector }));

const droppedErrors = [
  'CatchClause[param=null]',
  'CallExpression[callee.property.name="catch"] > :function[params.length=0]',
  'CallExpression[callee.property.name="allSettled"] > ArrayExpression',
].map((selector) => ({ selector, message: 'Let the error leave a trace: see src/shared/log.ts.' }));

function stateReads(slices) {
  const slice = `/^(${slices.join('|')})$/`;
  const state = (node) => `:matches([${node}.name="state"], [${node}.callee.name="getState"])`;
  return [
    `MemberExpression[property.name=${slice}]${state('object')}`,
    `VariableDeclarator${state('init')} > ObjectPattern > Property[key.name=${slice}]`,
    `CallExpression[callee.name=/^use(AppSelector|WhileFocused)$/] > :function :matches(MemberExpression[property.name=${slice}], Property[key.name=${slice}])`,
  ].map((selector) => ({ selector, message: ONE_WAY }));
}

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
      'no-restricted-syntax': ['error', ...droppedErrors],
    },
  },
  {
    files: APP_CODE,
    ignores: ['src/engine/**', '**/*.web.ts', '**/*.web.tsx'],
    rules: {
      'no-restricted-properties': ['error', ...hermesProperties],
      'no-restricted-globals': ['error', ...hermesGlobals],
      'no-restricted-syntax': ['error', ...droppedErrors, ...hermesSyntax],
    },
  },
  ...features.map(({ feature, barredSlices }) => ({
    files: [`src/features/${feature}/**`],
    rules: {
      'no-restricted-syntax': ['error', ...droppedErrors, ...hermesSyntax, ...stateReads(barredSlices)],
    },
  })),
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
