import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const APPLICATIONS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

const UNWANTED_FEATURES = [
  // Each window would start a renderer for the browser's own toolbar.
  'InitialWebUI,PreloadTopChromeWebUI,WebUIReloadButton',
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup',
  // This switch replaces Playwright's, so the features that hold a paint or call home are named again.
  'PaintHolding,DestroyProfileOnBrowserClose,HttpsUpgrades,LensOverlay,MediaRouter',
  'OptimizationHints,NetworkTimeServiceQuerying,AimEnabled,PreconnectToSearch',
].join();

export function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const onPath = COMMANDS.flatMap((command) => folders.map((folder) => path.join(folder, command)));
  return [...onPath, ...APPLICATIONS, chromium.executablePath()].find((file) => existsSync(file));
}

/** How every suite and the benchmark start their browser. */
export function launchOptions(...moreArgs) {
  const executablePath = findChromium();
  if (!executablePath) throw new Error('No Chromium found. `npm test` installs one, or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: ['--disable-gpu', '--disable-quic', `--disable-features=${UNWANTED_FEATURES}`, ...moreArgs],
  };
}

/** As Android's WebView is with `allowFileAccessFromFileURLs`. */
export const webViewOptions = () => launchOptions('--allow-file-access-from-files');
