import sharp from 'sharp';

import { fixture, SKY_HARBOR } from '@/tests/support/books';
import { colorDistance } from '@/tests/support/colors';
import { WINDOWS } from '@/tests/support/windows';

import { bookCalled } from '../support/records';
import { launchWith } from './storedLibrary';
import { expect, test } from './support/test';

async function openDetail(app, title) {
  await app.cover(title).click({ button: 'right' });
  await app.press('Info/Edit');
}

test('a form is filled from the keyboard, keeps its text and focus through a resize, and asks before Esc loses it', async ({
  app,
  page,
}) => {
  await launchWith(app, [bookCalled('Moths'), bookCalled('Other', { tags: ['western', 'noir'] })]);
  await openDetail(app, 'Moths');
  await app.screenshots('book-detail');
  const tags = page.getByTestId('tag-input');
  await tags.pressSequentially('night\nsea,we');
  await app.resize(WINDOWS.tablet);
  await expect(tags).toBeFocused();
  await expect(tags).toHaveValue('we');
  await app.screenshots('book-detail-tags');
  await app.press('Add tag western');
  await expect(app.control(/^Remove tag/)).toHaveText([/^night/, /^sea/, /^western/]);

  const date = page.getByTestId('field-publishedDate');
  await date.fill('2021-02-30');
  await expect(page.getByRole('alert')).toContainText('does not exist');
  await app.press('Save');
  await expect(date).toBeFocused();
  await date.fill('2021/3/7');
  await expect(page.getByRole('alert')).toHaveCount(0);

  await date.blur();
  await page.keyboard.press('Escape');
  await app.press('Keep editing');
  await app.press('Save');
  await expect(app.toast).toHaveText('Saved');
  await openDetail(app, 'Moths');
  await expect(date).toHaveValue('2021-03-07');
  await expect(app.control(/^Remove tag/)).toHaveCount(3);
});

test('a dragged crop and a chosen picture each become the cover', async ({ app, page }, testInfo) => {
  await app.import([SKY_HARBOR]);
  const coverColor = async () => (await app.picture(app.cover())).colorAt(0.5, 0.75);
  await openDetail(app, 'Sky Harbor');
  await app.press('Edit cover');
  await app.press('Crop by hand');
  await expect(page.getByTestId('crop-area')).toBeVisible();
  await app.settle();
  const whole = await page.getByTestId('crop-area').boundingBox();
  await page.mouse.move(whole.x, whole.y);
  await page.mouse.down();
  await page.mouse.move(whole.x + whole.width / 2, whole.y + whole.height * 0.7, { steps: 20 });
  await page.mouse.up();
  const cropped = await page.getByTestId('crop-area').boundingBox();
  expect(cropped.width / whole.width).toBeCloseTo(0.5, 1);
  expect(cropped.height / whole.height).toBeCloseTo(0.3, 1);
  await app.press('Done');
  const shape = () =>
    page
      .getByTestId('cover-sheet')
      .locator('img')
      .last()
      .evaluate((image) => image.naturalWidth / image.naturalHeight);
  await expect.poll(shape).toBeCloseTo(cropped.width / cropped.height, 1);

  await app.pick([fixture('not-a-book')], app.control('Choose an image'));
  await expect(app.toast).toContainText('could not be used');
  const picture = { name: 'cover.png', path: testInfo.outputPath('cover.png') };
  await sharp({ create: { width: 200, height: 300, channels: 3, background: '#10c060' } }).toFile(
    picture.path,
  );
  await app.pick([picture], app.control('Choose an image'));
  await expect(app.control('Use the first page again')).toBeVisible();
  await app.restart();
  await expect.poll(async () => colorDistance(await coverColor(), '#10c060')).toBeLessThan(12);
});

test('a token is inserted at the caret of a pattern', async ({ app, page }) => {
  await app.press('Settings');
  await app.press('Extraction Rules');
  await app.press('Add rule');
  const pattern = page.getByRole('textbox', { name: 'Pattern' });
  await pattern.pressSequentially(' - {title}');
  await pattern.press('Home');
  await app.press('Insert {series}');
  await page.keyboard.type('{*}');
  await expect(pattern).toHaveValue('{series}{*} - {title}');
  await expect(page.getByTestId('rule-sheet').getByTestId('rule-preview')).toContainText('Sky Harbor v03');
  await app.screenshots('rule');
});
