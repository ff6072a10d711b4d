const { availableParallelism } = require('node:os');

const SUPPORT = '<rootDir>/tests/phone/support';

const common = {
  roots: ['<rootDir>/tests'],
  testPathIgnorePatterns: process.env.FULL_RUN ? [] : ['\\.full\\.test\\.'],
  moduleNameMapper: {
    '^expo-localization$': '<rootDir>/tests/support/locales.ts',
    '^@/(.*)$': '<rootDir>/$1',
  },
};

const unit = {
  ...common,
  displayName: 'unit',
  testMatch: ['<rootDir>/tests/unit/**/*.test.ts'],
  // These ship only as ES modules.
  transformIgnorePatterns: ['/node_modules/(?!node-unrar-js/esm|encoding-sniffer|@exodus/bytes)'],
};

// The quick run takes these on the other platform alone.
const LEFT_TO_FULL_RUN = {
  ios: [
    'covers',
    'importing',
    'privacy',
    'reader',
    'reading',
    'series',
    'storage/cloud',
    'storage/persistence',
    'viewer',
  ],
  android: ['annotations', 'editing', 'errors', 'fit', 'library', 'reported', 'storage/screens'],
};

function phone(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [, { caller }] = preset.transform['\\.[jt]sx?$'];
  return {
    ...common,
    displayName: platform,
    testMatch: ['<rootDir>/tests/phone/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: process.env.FULL_RUN
      ? []
      : [...common.testPathIgnorePatterns, `/phone/(${LEFT_TO_FULL_RUN[platform].join('|')})\\.test\\.`],
    haste: preset.haste,
    moduleFileExtensions: preset.moduleFileExtensions,
    setupFiles: preset.setupFiles,
    setupFilesAfterEnv: [`${SUPPORT}/setup.ts`],
    globalSetup: `${SUPPORT}/jest/startChromium.js`,
    globalTeardown: `${SUPPORT}/jest/stopChromium.js`,
    testEnvironment: `${SUPPORT}/jest/environment.js`,
    runtime: `${SUPPORT}/jest/runtime.js`,
    resolver: `${SUPPORT}/jest/resolver.js`,
    transform: {
      '\\.[jt]sx?$': [
        `${SUPPORT}/jest/sharedBabel.js`,
        { caller: { ...caller, supportsReactCompiler: true } },
      ],
      '\\.(html|[ot]tf|png|jpg|pdf|cbz|cbr|zip|bin)$': `${SUPPORT}/jest/assetTransformer.js`,
    },
    transformIgnorePatterns: [
      '/node_modules/(?!@?react-native|@?expo|@react-navigation|@shopify/flash-list|standard-navigation|@embedpdf/fonts)',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@react-native-async-storage/async-storage$': `${SUPPORT}/native/asyncStorage.ts`,
      '^expo-asset$': `${SUPPORT}/native/asset.ts`,
      '^react-native-blob-util$': `${SUPPORT}/native/blobUtil.ts`,
      '^react-native-pager-view$': `${SUPPORT}/views/PagerView.tsx`,
      '^react-native-pdf$': `${SUPPORT}/views/PdfView.tsx`,
      '^react-native-webview$': `${SUPPORT}/views/WebView.tsx`,
      // Under the react-native condition these resolve to ES modules.
      '^(immer|react-redux)$': '<rootDir>/node_modules/$1/dist/cjs/index.js',
      ...common.moduleNameMapper,
      '^react-native($|/.*)': preset.moduleNameMapper['^react-native($|/.*)'],
    },
  };
}

module.exports = {
  projects: [unit, phone('ios'), phone('android')],
  // Jest's default would leave a core idle.
  maxWorkers: availableParallelism(),
  // The first test of a cold run also waits for the whole app to be compiled.
  testTimeout: 240_000,
};
