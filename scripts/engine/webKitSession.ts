import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const PORT = Number(process.env.WEBKIT_PORT ?? 4455);
const START_ATTEMPTS = 100;

export interface WebKitSession {
  version: string;
  /** Runs a function body in the page, and waits for a promise that it returns. */
  run<Result>(script: string, ...args: unknown[]): Promise<Result>;
}

async function command<Value>(method: string, route: string, body?: object): Promise<Value> {
  const response = await fetch(`http://127.0.0.1:${PORT}${route}`, { method, body: JSON.stringify(body) });
  const { value } = await response.json();
  if (!response.ok) throw new Error(`WebKit: ${value.error}: ${value.message}`);
  return value;
}

async function waitForDriver() {
  for (let attempt = 0; attempt < START_ATTEMPTS; attempt++) {
    if (await command('GET', '/status').catch(() => null)) return;
    await sleep(100);
  }
  throw new Error('WebKitWebDriver did not start. On Debian: apt install webkit2gtk-driver xvfb xauth');
}

/** Opens a page in WebKitGTK, on a display of its own. */
export async function withWebKitPage(url: string, work: (session: WebKitSession) => Promise<void>) {
  const driver = spawn('xvfb-run', ['-a', 'WebKitWebDriver', `--port=${PORT}`], {
    detached: true,
    stdio: 'ignore',
  });
  try {
    await Promise.all([once(driver, 'spawn').catch(() => {}), waitForDriver()]);
    const { sessionId, capabilities } = await command<{
      sessionId: string;
      capabilities: { browserVersion: string };
    }>('POST', '/session', { capabilities: {} });
    await command('POST', `/session/${sessionId}/url`, { url });
    await work({
      version: capabilities.browserVersion,
      run: (script, ...args) => command('POST', `/session/${sessionId}/execute/sync`, { script, args }),
    });
  } finally {
    // The whole group: the display, the driver and the browser.
    if (driver.pid && driver.exitCode === null) process.kill(-driver.pid);
  }
}
