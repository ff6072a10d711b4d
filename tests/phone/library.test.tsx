import { WINDOWS } from '@/tests/support/windows';

import { bookCalled, booksFromAToZ } from '../support/records';
import { eventually, frameOf, isAndroid, labelOf, phone } from './support/phone';

const SHELF = [
  bookCalled('Sky Harbor', { volume: 10, author: ['Kim'], tags: ['western'], genre: 'Adventure' }),
  bookCalled('Sky Harbor', { volume: 3, author: ['Kim'], status: 'reading', lastPage: 40, pageCount: 100 }),
  bookCalled('Éclipse', {
    format: 'pdf',
    tags: ['Western'],
    status: 'finished',
    pageCount: 900,
    genre: 'Noir',
  }),
  bookCalled('Alder', { tags: ['noir'], storageState: 'cloudOnly', cloudPath: 'Alder.cbz' }),
];

async function launchWith(books, options?) {
  await phone.launch(options);
  phone.store.dispatch(require('@/src/features/books/data/booksSlice').booksAdded(books));
  await phone.cover();
}

const changeSettings = (settings) =>
  phone.store.dispatch(require('@/src/features/settings/data/appSettingsSlice').appSettingsChanged(settings));

/** The covers' labels, as they lie from the top left. */
function labels() {
  return phone
    .covers()
    .map((cover) => ({ label: labelOf(cover), ...frameOf(cover) }))
    .sort((a, b) => a.y - b.y || a.x - b.x)
    .map(({ label }) => label);
}

const expectTitles = (...titles: string[]) =>
  eventually(() => expect(labels().map((label) => label.split(',')[0])).toEqual(titles));

test('the grid follows its settings, and narrows by search and filters', async () => {
  await launchWith(SHELF);
  await eventually(() =>
    expect(labels()).toEqual([
      'Alder, In the cloud',
      'Éclipse, Ghost, Finished',
      'Sky Harbor, volume 3, by Kim, Ghost, 40% read',
      'Sky Harbor, volume 10, by Kim, Ghost',
    ]),
  );
  for (const mark of ['badge-cloudOnly', 'badge-ghost', 'badge-finished', 'cover-progress'])
    await phone.find(mark);

  changeSettings({ coverAccessories: false, indexLabels: false, genreSections: true });
  await phone.gone(/^(badge-|cover-progress|index-labels)/);
  phone.resize(WINDOWS.twoThirdsSplit);
  await phone.findText('No genre');
  await expectTitles('Sky Harbor', 'Éclipse', 'Alder', 'Sky Harbor');
  changeSettings({ genreSections: false });

  await phone.press('Side Menu');
  await phone.press(/^western, 2 books$/i);
  await phone.press('noir, 1 book');
  await phone.press('CBZ, 2 books');
  await phone.press('Show 2 books');
  await expectTitles('Alder', 'Sky Harbor');
  await phone.press('Remove filter CBZ');
  await phone.type('Search books', 'ECLI');
  await expectTitles('Éclipse');
  expect(await phone.find('library-count')).toHaveTextContent('1 book');

  await phone.type('Search books', 'nothing');
  await phone.press('Clear search and filters');
  await expectTitles('Alder', 'Éclipse', 'Sky Harbor', 'Sky Harbor');
});

test('a larger library is reached by the index labels, and by a list of values that outlasts a resize', async () => {
  await launchWith(booksFromAToZ(3).map((book) => ({ ...book, author: [`Writer ${book.title[0]}`] })));
  const { x, y, height } = frameOf(await phone.find('index-labels'));
  const drag = await phone.gesture('Pan', { x: x + 10, y: y + 1 });
  drag.update({ y: (12.5 / 26) * height });
  await phone.cover('M 1');
  drag.end();
  expect(phone.covers().length).toBeLessThan(40);

  await phone.press('Side Menu');
  await phone.press('Show all 26');
  await phone.type(/^Author$/, 'r z');
  phone.resize(WINDOWS.tablet);
  await phone.gone('filter-author-Writer A');
  await phone.press('Writer Z, 3 books');
  await expectTitles('Z 1', 'Z 2', 'Z 3');
});

test('the menu marks and deletes, and a selection lasts through searches and an unsaved Batch Edit', async () => {
  await launchWith(SHELF);
  await phone.longPress(phone.cover('Alder'));
  await phone.control('Download');
  await phone.press(phone.find('status-finished'));
  await phone.longPress(phone.cover('Alder, In the cloud, Finished'));
  await phone.press('Delete');
  await phone.findText('Delete “Alder”?');
  await phone.press('Cancel');
  await phone.longPress(phone.cover('Éclipse'));
  await phone.control('Relink file');
  await phone.press('Delete');
  await phone.press(phone.find('dialog-confirm'));
  await phone.expectToast('1 book deleted');
  await expectTitles('Alder', 'Sky Harbor', 'Sky Harbor');

  await phone.press('Select');
  await phone.press(phone.cover('Alder'));
  await phone.type('Search books', 'kim');
  await expectTitles('Sky Harbor', 'Sky Harbor');
  await phone.press('Select all');
  await phone.findText('3 selected');

  await phone.press('Batch Edit');
  const { navigationRef } = require('@/src/infrastructure/navigation/routes');
  await eventually(() =>
    expect(navigationRef.getCurrentRoute().params?.bookIds).toEqual([SHELF[3].id, SHELF[1].id, SHELF[0].id]),
  );
  await phone.press('Back');
  await phone.findText('3 selected');
  await phone.store.dispatch(require('@/src/features/books/data/removal').deleteBooks([SHELF[0].id]));
  await phone.findText('2 selected');
  if (isAndroid) phone.back();
  else await phone.press('Done');
  await phone.control('Select');
});
