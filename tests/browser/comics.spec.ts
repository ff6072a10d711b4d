import { writeCollection } from '../support/collection';
import { colorDistance, readPicture } from '../support/colors';
import { drawPage, panelPage, PANELS, writeComic } from '../support/comics';
import { WINDOWS } from '../support/windows';
import { expect, test } from './support/test';
import { writtenBook } from './support/writtenBook';
import { expectLook } from './viewerHands';

test.use({ hasTouch: true });

const ONWARDS = [380, 420];
const BACK = [10, 420];

async function read(app, pages, texts?) {
  await app.import([writtenBook('Comic.cbz', await writeComic(pages, texts))]);
  await app.open();
}

async function expectInMiddle(app, color) {
  const { width, height } = app.page.viewportSize();
  const clip = { x: width / 2, y: height / 2, width: 1, height: 1 };
  await expect(async () => {
    const shown = (await readPicture(await app.page.screenshot({ clip }))).colorAt(0, 0);
    expect(colorDistance(shown, color), `${shown} is not ${color}`).toBeLessThan(12);
  }).toPass({ timeout: 20_000, intervals: [50] });
}

const colorOf = (panel) => PANELS[panel][4];

test('a double tap starts reading by panel, which lasts across pages, a resize and a restart', async ({
  app,
  page,
}) => {
  await read(app, [panelPage(), panelPage('#000000')]);
  await app.finger.doubleTap([130, 230]);
  for (const panel of [0, 1, 2, 3, 4, 0]) {
    await expectInMiddle(app, colorOf(panel));
    await app.finger.tap(ONWARDS);
  }
  await expectInMiddle(app, colorOf(1));
  await app.expectPages(2);
  await app.screenshots('panel');
  await app.resize(WINDOWS.halfSplit);
  await expectInMiddle(app, colorOf(1));
  await app.resize(WINDOWS.phone);
  await app.closeBook();
  await app.restart();
  await app.open();
  await expectInMiddle(app, colorOf(1));
  await app.finger.drag([300, 420], -200, 0);
  await expectInMiddle(app, colorOf(2));

  await app.settle();
  await app.finger.doubleTap([195, 420]);
  await expectLook(page, 2, { x: 0, width: 390 });
});

test('a manga’s wide page is read right half first, and stays on its half through a rotation', async ({
  app,
}) => {
  const [left, right] = ['#2040c0', '#20a040'];
  const wide = drawPage([1200, 900], left, [[600, 0, 600, 900, right]]);
  await read(app, [panelPage(), wide, panelPage()], {
    'ComicInfo.xml': '<ComicInfo><Manga>YesAndRightToLeft</Manga></ComicInfo>',
  });
  await app.setReader('splitWide');
  for (const color of [right, left]) {
    await app.finger.tap(BACK);
    await expectInMiddle(app, color);
    await app.settle();
  }
  await app.resize(WINDOWS.phoneOnItsSide);
  const whole = await app.picture();
  expect([whole.colorAt(0.4, 0.4), whole.colorAt(0.6, 0.4)]).toEqual([left, right]);
  await app.resize(WINDOWS.phone);
  await expectInMiddle(app, left);
});

test('a webtoon opens as one strip, which a tap moves by a screenful', async ({ app, page }) => {
  await read(
    app,
    ['#c03030', '#30a030', '#3060c0'].map((color) => drawPage([400, 4000], color)),
  );
  await expectLook(page, 1, { x: 0, y: 0, width: 390 });
  await app.finger.tap(ONWARDS);
  await expectLook(page, 1, { y: -0.9 * 844 });
  await app.resize(WINDOWS.tablet);
  await expectLook(page, 1, { width: 700, y: (-0.9 * 844 * 700) / 390 });
});

test('a collection comes in by its folder, and one volume leads into the next', async ({ app, page }) => {
  const { files } = await writeCollection(test.info().outputPath());
  await app.offerFolder(files);
  await app.tap('Import a folder');
  await expect(app.toast).toContainText(`${files.length} imported`, { timeout: 60_000 });
  await app.tap('Show');
  await app.screenshots('collection');
  await page.getByTestId('series-cover').and(page.getByLabel('Dandelion Engine')).tap();
  await app.screenshots('series');
  await page.getByTestId('series-book').first().tap();
  await app.expectPages(1);
  await app.finger.tap(ONWARDS);
  await app.expectPages(2);
  await app.finger.tap(ONWARDS);
  await expect(page.getByTestId('next-book')).toContainText('2');
  await app.screenshots('next book');
  await app.finger.drag([340, 300], -250, 0);
  await app.expectPages(1);
  await app.closeBook();
  await expect(page.getByTestId('series-book').first()).toHaveAccessibleName(/Finished/);
  await expect(page.getByTestId('series-book').nth(1)).toHaveAccessibleName(/50% read/);
});
