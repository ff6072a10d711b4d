import { existsSync } from 'node:fs';

import { serve } from '../../../scripts/serve.mjs';

export default async function serveSite() {
  if (!existsSync('dist/index.html')) throw new Error('No site in dist/. Run `npm run build:web` first.');
  const site = await serve('dist', Number(process.env.TEST_PORT ?? 0));
  // Playwright's own default for `baseURL`.
  process.env.PLAYWRIGHT_TEST_BASE_URL = site.address;
  return site.close;
}
