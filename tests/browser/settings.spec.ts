import { QUIET_FERRY, SKY_HARBOR, VELVET_SIGNAL } from '@/tests/support/books';

import { expect, test } from './support/test';

test('the theme, the Navigator switch and the cache limit take effect and are kept', async ({
  app,
  page,
}) => {
  const ground = async () => (await app.picture()).colorAt(0.01, 0.01);
  await app.import([VELVET_SIGNAL]);
  await app.press('Side Menu');
  await expect(app.control('Navigator')).toBeVisible();
  await page.keyboard.press('Escape');
  await app.press('Settings');
  await expect.poll(ground).toBe('#f8f9fa');
  for (const testId of ['theme-dark', 'navigator', 'cacheLimitMB-500'])
    await page.getByTestId(testId).click();

  await app.restart();
  await expect.poll(ground).toBe('#121212');
  await app.press('Side Menu');
  await expect(app.control('Filters')).toBeVisible();
  await expect(app.control('Navigator')).toHaveCount(0);
  await page.keyboard.press('Escape');
  await app.press('Settings');
  await expect(page.getByTestId('cacheLimitMB-500')).toBeChecked();
});

test('a book gives its settings to the defaults, and another is reset to them', async ({ app, page }) => {
  const openSettings = async () => {
    await app.showChrome();
    await page.getByTestId('reader-settings').click();
  };
  await app.import([SKY_HARBOR, QUIET_FERRY]);
  await app.open('Quiet Ferry');
  await app.closeBook();
  await app.open('Sky Harbor');
  await openSettings();
  await page.getByTestId('direction-rtl').click();
  await app.press('Make default');
  await page.keyboard.press('Escape');
  await app.closeBook();

  await app.open('Quiet Ferry');
  await openSettings();
  await expect(page.getByTestId('direction-ltr')).toBeChecked();
  await expect(page.getByTestId('trim')).toBeDisabled();
  await app.press('Reset to defaults');
  await expect(page.getByTestId('direction-rtl')).toBeChecked();
  await page.keyboard.press('Escape');
  await app.closeBook();

  await app.press('History');
  await app.press('Opened');
  await expect(page.getByTestId('history').getByRole('button')).toContainText(['Quiet Ferry', 'Sky Harbor']);
});
