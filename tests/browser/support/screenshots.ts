import path from 'node:path';

import sharp from 'sharp';

import { WINDOWS } from '@/tests/support/windows';

import type { App } from './app';

const SIZES = [WINDOWS.phone, WINDOWS.overlay, WINDOWS.phoneOnItsSide, WINDOWS.tablet];
const SCHEMES = ['light', 'dark'] as const;

/** Saves one picture for each size and colour scheme, and `<name>.png` with all of them side by side. */
export async function saveScreenshots(app: Pick<App, 'page' | 'resize'>, name: string) {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  const { page } = app;
  const originalSize = page.viewportSize();
  const gap = 16;
  const rowHeight = WINDOWS.phone.height + gap;
  const tiles = [];
  let left = 0;
  for (const size of SIZES) {
    for (const [row, colorScheme] of SCHEMES.entries()) {
      await page.emulateMedia({ colorScheme });
      await app.resize(size);
      const file = path.join(folder, `${name}-${size.width}x${size.height}-${colorScheme}.png`);
      tiles.push({ input: await page.screenshot({ path: file }), left, top: row * rowHeight });
    }
    left += size.width + gap;
  }
  await sharp({
    create: { width: left, height: SCHEMES.length * rowHeight, channels: 3, background: '#888' },
  })
    .composite(tiles)
    .toFile(path.join(folder, `${name}.png`));
  await page.emulateMedia({ colorScheme: 'light' });
  await app.resize(originalSize);
}
