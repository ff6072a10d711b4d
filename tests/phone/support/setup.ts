import { format } from 'node:util';

import 'react-native-gesture-handler/jestSetup';

import { device, discardDevice, newDevice } from './device';
import { connectReactNative } from './system';

const FRAME_MS = 16;

jest.unmock('expo-file-system/legacy');
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('./safeArea'));

// The app runs on real time, as on a phone: tests wait for what they expect rather than flush it with act().
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
globalThis.IS_REACT_ACT_ENVIRONMENT = false;
globalThis.performance = globalThis.testHost.performance;
globalThis.requestAnimationFrame = (draw) => setTimeout(() => draw(performance.now()), FRAME_MS);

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
  core[lookUp] = (name: string) => require('./native/expoModules').expoModules[name] ?? inert(name);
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
