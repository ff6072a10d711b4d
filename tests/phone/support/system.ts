import { AppState, Linking, NativeModules, ScrollView, TextInput, View } from 'react-native';

import { device } from './device';
import { isAndroid } from './disk';
import { hostOf, relativeFrame, scrollHost, windowFrame } from './layout';

/** Connects React Native's own modules, which Jest's preset leaves inert, to the device. */
export function connectReactNative() {
  Object.defineProperty(AppState, 'currentState', { get: () => device.appState });
  AppState.addEventListener = (type, listener) =>
    device.process.subscribe(type === 'change' ? 'appState' : type, listener);

  // React Native misses the URL that revives an app which Android has killed.
  Linking.getInitialURL = async () => (isAndroid ? null : device.process.latestUrl);
  Linking.addEventListener = (_type, listener) => device.process.subscribe('url', (url) => listener({ url }));

  const textRecognition = {
    async recognize(uri: string, script: string) {
      const text = await device.recognizeText(device.pathOf(uri), script);
      return { text, blocks: text ? [{ text, lines: [], recognizedLanguages: [] }] : [] };
    },
  };
  Object.defineProperty(NativeModules, 'TextRecognition', {
    get: () => (isAndroid && device.recognizeText ? textRecognition : undefined),
  });

  for (const { prototype } of [View, ScrollView, TextInput]) {
    Object.assign(prototype, {
      measure(receive) {
        const { x, y, width, height } = windowFrame(hostOf(this));
        receive(0, 0, width, height, x, y);
      },
      measureInWindow(receive) {
        this.measure((_x, _y, width, height, x, y) => receive(x, y, width, height));
      },
      measureLayout(ancestor, receive) {
        const { x, y, width, height } = relativeFrame(hostOf(this), hostOf(ancestor));
        receive(x, y, width, height);
      },
    });
  }
  Object.assign(ScrollView.prototype, {
    scrollTo(offset) {
      scrollHost(hostOf(this), offset);
    },
    scrollToEnd() {
      this.scrollTo({ x: Infinity, y: Infinity });
    },
  });
}
