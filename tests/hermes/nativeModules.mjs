import { randomUUID } from 'node:crypto';
import fs from 'node:fs';

import { fabric, WINDOW } from './fabric.mjs';
import { app, inert } from './runtimes.mjs';
import { worklets } from './worklets.mjs';

const values = JSON.parse(fs.readFileSync('tests/fixtures/library-format-1/values.json', 'utf8'));

const constants = (given) => ({ getConstants: () => given });
const turboModules = {
  NativeDOMCxx: fabric,
  NativeMicrotasksCxx: { queueMicrotask },
  NativePerformanceCxx: { now: () => performance.now() },
  NativeReactNativeFeatureFlagsCxx: inert({}, () => undefined),
  DeviceInfo: constants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
  SourceCode: constants({ scriptURL: 'assets://index.bundle' }),
  PlatformConstants: constants({ Version: 35, reactNativeVersion: { major: 0, minor: 86 } }),
  RNCSafeAreaContext: constants({
    initialWindowMetrics: { frame: WINDOW, insets: { top: 0, bottom: 0, left: 0, right: 0 } },
  }),
  RNCAsyncStorage: {
    getAllKeys: (done) => done(null, Object.keys(values)),
    multiGet: (keys, done) =>
      done(
        null,
        keys.map((key) => [key, values[key]]),
      ),
    multiSet: (_pairs, done) => done(),
  },
  WorkletsModule: inert({ installTurboModule: () => (app.__workletsModuleProxy = worklets) }),
};
const ABSENT = /^(Expo|EX|NativeUnimodule|PlatformLocalStorage|RNC_|RNVectorIcons|_)/;

class NativeClass {
  addListener() {
    return { remove() {} };
  }
}
class Entry {
  exists = false;
  constructor(uri) {
    this.uri = uri;
  }
  validatePath() {}
  create() {}
  write() {}
  listAsRecords() {
    return [];
  }
}
const expoModules = {
  FileSystem: {
    FileSystemFile: Entry,
    FileSystemDirectory: Entry,
    documentDirectory: 'file:///files/',
    cacheDirectory: 'file:///cache/',
  },
  ExponentFileSystem: { documentDirectory: null, cacheDirectory: null, bundleDirectory: null },
  ExponentConstants: { manifest: null },
  ExpoAsset: { downloadAsync: async (name) => `file:///cache/${name}` },
  ExpoCrypto: { randomUUID },
  ExpoCryptoAES: { EncryptionKey: NativeClass, SealedData: NativeClass },
  ExpoFontLoader: { getLoadedFonts: () => [] },
  ExpoLinking: { getLinkingURL: () => null },
  ExpoLocalization: { getLocales: () => [{ languageTag: 'en-US' }] },
  ExpoSharing: { getSharedPayloads: () => [] },
};
const expoModule = (name) =>
  /Updates|ExpoGo|DevLauncher|Observe/.test(name)
    ? null
    : inert(Object.assign(new NativeClass(), expoModules[name]), async () => {});

/** What React Native and Expo put into the runtime before the bundle runs. */
export const nativeGlobals = (fail) => ({
  setTimeout,
  clearTimeout,
  setInterval,
  clearInterval,
  requestAnimationFrame: (draw) => setTimeout(draw, 16),
  cancelAnimationFrame: clearTimeout,
  RN$Bridgeless: true,
  RN$registerCallableModule() {},
  RN$handleException: fail,
  RN$LegacyInterop_UIManager_getConstants: () => ({}),
  RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
  __nativeComponentRegistry__hasComponent: () => true,
  nativeLoggingHook: (text, level) => level >= 2 && fail(text),
  nativeFabricUIManager: fabric,
  nativeModuleProxy: new Proxy(
    {},
    { get: (_, name) => turboModules[name] ?? (ABSENT.test(name) ? null : inert()) },
  ),
  __reanimatedModuleProxy: inert({ getStaticFeatureFlag: () => false, getSettledUpdates: () => [] }),
  expo: {
    EventEmitter: NativeClass,
    NativeModule: NativeClass,
    SharedObject: NativeClass,
    SharedRef: NativeClass,
    getViewConfig: () => ({ validAttributes: {} }),
    modules: new Proxy({}, { get: (_, name) => expoModule(name) }),
  },
});
