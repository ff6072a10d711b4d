const { chromium } = require('@playwright/test');

/** One browser serves every WebView of the run. */
module.exports = async () => {
  const { webViewOptions } = await import('../../../../scripts/chromium.mjs');
  const port = Number(process.env.TEST_PORT ?? 0);
  globalThis.chromiumServer = await chromium.launchServer({ ...webViewOptions(), host: '127.0.0.1', port });
  process.env.CHROMIUM_ENDPOINT = globalThis.chromiumServer.wsEndpoint();
};
