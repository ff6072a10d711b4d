import { fixture, QUIET_FERRY, SKY_HARBOR, VELVET_SIGNAL } from '@/tests/support/books';
import { pagesInPicture, readPicture } from '@/tests/support/colors';
import { WINDOWS } from '@/tests/support/windows';

import { beginGesture, gesturesAt } from './support/input';
import { device, eventually, frameOf, labelOf, phone, screen } from './support/phone';

const books = () => Object.values(phone.store.getState().books).flatMap(Object.values);

async function launchWith(files, window?) {
  await phone.launch({ window });
  await phone.import(files);
}

async function chooseFromMenu(item: string) {
  await phone.longPress(phone.cover());
  await phone.press(item);
}

async function goToPage(page: number) {
  await phone.showChrome();
  await phone.slide('page-slider', page);
  await phone.expectPages(page);
}

async function openAsRightToLeftSpread() {
  await launchWith([SKY_HARBOR], WINDOWS.phoneOnItsSide);
  await phone.open();
  await phone.setReader('direction-rtl', 'layoutLandscape-spread');
}

test('1. Empty library, import', async () => {
  await phone.launch();
  await phone.findText('No books yet');
  await phone.import([SKY_HARBOR, VELVET_SIGNAL, QUIET_FERRY], '3 imported');
  await eventually(() => expect(screen.queryAllByTestId('cover-picture')).toHaveLength(3));

  await phone.press('History');
  await phone.press('Added');
  await eventually(() =>
    expect(screen.queryAllByTestId('history-row').map(labelOf).sort()).toEqual(
      ['Notes on Quiet Ferry', 'Sky Harbor', 'Velvet Signal'].map((title) => expect.stringContaining(title)),
    ),
  );
});

test('2. Duplicate', async () => {
  await launchWith([VELVET_SIGNAL]);
  await phone.import([VELVET_SIGNAL], '1 duplicate');
  expect(await phone.find('library-count')).toHaveTextContent('1 book');
  expect(phone.covers()).toHaveLength(1);
});

test('3. Filename rule', async () => {
  await launchWith([SKY_HARBOR]);
  await phone.cover('Sky Harbor, volume 3, by Kim');
  expect(books()).toMatchObject([{ author: ['Kim'], title: 'Sky Harbor', volume: 3 }]);
});

test('4. RTL spread', async () => {
  await openAsRightToLeftSpread();
  await phone.expectPages(1);
  await phone.tapPage('left');
  await phone.expectPages(3, 2);
  await phone.expectPixels(SKY_HARBOR, 2);
  await phone.expectPixels(SKY_HARBOR, 3);
});

test('5. Spread adjuster', async () => {
  await openAsRightToLeftSpread();
  await phone.setReader('spreadAdjuster');
  await phone.expectPages(1);
  const [page, blank] = [frameOf(await phone.find('page-1')), frameOf(await phone.find('page-blank'))];
  expect(blank.x).toBeCloseTo(page.x + page.width, 0);
  expect([blank.y, blank.height]).toEqual([page.y, page.height]);
});

test('6. Highlight', async () => {
  await launchWith([QUIET_FERRY]);
  await phone.open();
  // The search shows where the word is.
  await phone.key('KeyF');
  await phone.type('Search in Book', 'kaleidoscope');
  await phone.press(phone.find('search-hit'));
  await phone.expectPages(6);
  const word = frameOf(await phone.find('match-mark'));
  await phone.press('End search');

  const point = { x: word.x + word.width / 2, y: word.y + word.height / 2 };
  const hold = gesturesAt(point, 'Pan').find(({ gesture }) => gesture.config.testId === 'viewer-hold');
  beginGesture(hold, point).end();
  await phone.press('Highlight');
  await phone.type('Note', 'key');
  await phone.press('Save');
  await phone.find('highlight-mark');

  await goToPage(1);
  await phone.press(phone.find('reader-annotations'));
  await phone.press(/^Highlights/);
  const row = await phone.find('annotation-row');
  expect(row).toHaveTextContent(/kaleidoscope.*key/);
  await phone.press(row);
  await phone.expectPages(6);
});

test('7. ISBN validation', async () => {
  await launchWith([VELVET_SIGNAL]);
  await chooseFromMenu('Info/Edit');
  await phone.type('ISBN', '9780000000001');
  await phone.press('Save');
  await phone.findText(/Not a valid ISBN/);
  await phone.find('book-detail');
  expect(books()).toMatchObject([{ isbn: null }]);
});

test('8. Batch edit', async () => {
  const kinds = ['zip-stored', 'zip-deflated', 'zip-junk', 'rar4-solid', 'pdf-no-info'];
  await launchWith(kinds.map(fixture));
  await phone.press('Select');
  await phone.press('Select all');
  await phone.findText('5 selected');
  await phone.press('Batch Edit');
  await phone.type('Add tags', 'western');
  await phone.press('Apply');
  await phone.expectToast('5 books updated');
  expect(books().map(({ tags }) => tags)).toEqual(kinds.map(() => ['western']));

  await phone.press('Side Menu');
  expect(labelOf(await phone.find('filter-tags-western'))).toBe('western, 5 books');
});

test('9. Ghost and reattach', async () => {
  await launchWith([VELVET_SIGNAL]);
  await phone.open();
  await goToPage(3);
  await phone.press(phone.find('reader-bookmark'));
  await phone.closeBook();

  await chooseFromMenu('Make Ghost');
  await phone.press(phone.find('dialog-confirm'));
  await phone.cover('Ghost');
  await eventually(() => expect(device.disk.list().join()).not.toContain('.cbz'));

  await phone.import([VELVET_SIGNAL], '1 imported');
  expect(books()).toMatchObject([{ storageState: 'local' }]);
  await phone.open();
  await phone.expectPixels(VELVET_SIGNAL, 3);
  await phone.showChrome();
  await phone.press(phone.find('reader-annotations'));
  expect(await phone.find('annotation-row')).toHaveTextContent(/Page 3/);
});

test('10. Offline cloud book', async () => {
  await phone.launch();
  phone.offerFolder([VELVET_SIGNAL]);
  await phone.press('Use cloud folder');
  await phone.cover('In the cloud');
  device.setOnline(false);
  await phone.press(phone.cover());
  await phone.findText('Offline – download unavailable');
  expect(books()).toMatchObject([{ storageState: 'cloudOnly' }]);
});

test('11. Share page', async () => {
  await launchWith([SKY_HARBOR]);
  await phone.open();
  await goToPage(7);
  await phone.press('Share page');
  await eventually(() => expect(device.shared).toHaveLength(1));
  expect(pagesInPicture(SKY_HARBOR, await readPicture(device.shared[0].bytes))).toEqual([7]);
});

test('12. Resume', async () => {
  await launchWith([SKY_HARBOR]);
  await phone.open();
  await goToPage(40);
  await phone.closeBook();
  await phone.restart();
  await phone.open();
  await phone.expectPages(40);
  await phone.expectPixels(SKY_HARBOR, 40);
});
