import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

import { device, discardDevice, newDevice } from './device';
import { isAndroid } from './disk';
import { connectReactNative } from './system';

const FRAME_MS = 16;

jest.unmock('expo-file-system/legacy');
jest.mock('react-native-keyboard-controller', () => ({
  ...require('react-native-keyboard-controller/jest'),
  ...require('./keyboard'),
}));
// The queries stand for eyes, which see what a modal sheet hides from a screen reader.
jest.mock('@testing-library/react-native/build/helpers/accessibility', () => ({
  ...jest.requireActual('@testing-library/react-native/build/helpers/accessibility'),
  isHiddenFromAccessibility: require('./queries').isOutOfSight,
}));
jest.mock('react-native-safe-area-context', () => require('./safeArea'));

// The app runs on real time, as on a phone: tests wait for what they expect rather than flush it with act().
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
globalThis.IS_REACT_ACT_ENVIRONMENT = false;
globalThis.performance = globalThis.testHost.performance;
globalThis.requestAnimationFrame = (draw) => setTimeout(() => draw(performance.now()), FRAME_MS);

const startTimer = setTimeout;
globalThis.setTimeout = (work, milliseconds, ...values) =>
  startTimer(() => device.process.whenResumed(() => work(...values)), milliseconds);

for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
  Object.defineProperty(globalThis, name, {
    value: function request() {
      device.violations.push(`The app used the network through ${name}`);
      throw new Error('No network');
    },
  });
}
console.error = (...parts) => {
  if (device.process.alive) device.violations.push(format(...parts));
};

const core = require('expo-modules-core');
for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const inert = core[lookUp];
  core[lookUp] = (name: string) => {
    const apple = require('./native/appleServices').appleServices[name];
    if (!apple) return require('./native/expoModules').expoModules[name] ?? inert(name);
    const absent =
      isAndroid || device.absentModules.has(name) || (name === 'VisionText' && !device.recognizeText);
    return absent ? null : apple;
  };
}
core.requireNativeViewManager = (name: string) =>
  name === 'ExpoImage' ? require('./views/ImageView').ImageView : name;

newDevice();
connectReactNative();

beforeEach(() => {
  discardDevice();
  newDevice();
  jest.resetModules();
});

afterEach(() => {
  require('./phone').phone.kill();
  expect(device.violations).toEqual([]);
});

afterAll(discardDevice);
