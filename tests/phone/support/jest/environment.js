const { performance } = require('node:perf_hooks');

const { chromium } = require('@playwright/test');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const KILLED = 'The system has killed this process';

/** A killed app's timers must not fire into a sandbox that Jest has taken down. */
function confineTimers(sandbox) {
  const pending = new Set();
  let stopped = false;
  for (const name of ['setTimeout', 'setInterval']) {
    const start = sandbox[name];
    sandbox[name] = (...values) => {
      const timer = start(...values);
      if (stopped) clearTimeout(timer);
      else pending.add(new WeakRef(timer));
      return timer;
    };
  }
  return () => {
    stopped = true;
    pending.forEach((timer) => clearTimeout(timer.deref()));
  };
}

async function reachChromium() {
  const { webViewOptions } = await import('../../../../scripts/chromium.mjs');
  const shared = process.env.CHROMIUM_ENDPOINT;
  return shared ? chromium.connect(shared) : chromium.launch(webViewOptions());
}

/** Lends the tests what cannot be loaded inside Jest's sandbox: Chromium, Yoga and a precise clock. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { loadYoga } = await import('yoga-layout/load');
    this.stopTimers = confineTimers(this.global);
    this.global.bundledAssets = [];
    this.global.testHost = {
      killedMessage: KILLED,
      performance,
      yoga: await loadYoga(),
      browser: () => (this.browser ??= reachChromium()),
    };
  }

  /** A killed app's code unwinds with errors that nothing on a phone would live to see. */
  handleTestEvent({ name }, state) {
    const isLive = (error) => !String(error?.[0] ?? error).includes(KILLED);
    const test = state.currentlyRunningTest;
    if (name === 'hook_success' && test) test.errors = test.errors.filter(isLive);
    if (name !== 'run_finish') return;
    state.unhandledErrors = state.unhandledErrors.filter(isLive);
    this.stopTimers();
  }

  async teardown() {
    await (await this.browser)?.close();
    await super.teardown();
  }
};
