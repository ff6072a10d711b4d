import path from 'node:path';

import { WINDOWS } from '@/tests/support/windows';

import { accessibilityFaults, layoutFaults } from './support/audit';
import { expect, test } from './support/test';
import { TOURS } from './support/tour';

const QUICK_RUN = [
  [WINDOWS.overlay, 'light'],
  [WINDOWS.tablet, 'dark'],
] as const;
const FULL_RUN = Object.values(WINDOWS).flatMap((size) =>
  (['light', 'dark'] as const).map((scheme) => [size, scheme]),
);

for (const [viewport, colorScheme] of process.env.FULL_RUN ? FULL_RUN : QUICK_RUN) {
  const window = `${viewport.width}x${viewport.height} ${colorScheme}`;

  test.describe(window, () => {
    test.use({ viewport, colorScheme, hasTouch: true });

    for (const [name, tour] of Object.entries(TOURS)) {
      test(`the ${name} screens fit the window and pass axe-core`, async ({ app, page }) => {
        test.slow();
        await tour(app, async (screen) => {
          await app.settle();
          const folder = process.env.SCREENSHOTS;
          if (folder) await page.screenshot({ path: path.join(folder, window, `${screen}.png`) });
          const faults = [...(await layoutFaults(page)), ...(await accessibilityFaults(page))];
          expect.soft(faults, screen).toEqual([]);
        });
      });
    }
  });
}
