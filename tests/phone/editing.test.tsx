import path from 'node:path';

import sharp from 'sharp';

import { QUIET_FERRY, SKY_HARBOR } from '@/tests/support/books';
import { WINDOWS } from '@/tests/support/windows';

import { bookCalled } from '../support/records';
import { books } from './support/library';
import { device, eventually, fireEvent, frameOf, phone, screen } from './support/phone';

const slice = () => require('@/src/features/books/data/booksSlice');
const stored = ({ id }) => slice().selectBook(phone.store.getState(), id);
const navigate = (route, params?) =>
  require('@/src/infrastructure/navigation/routes').navigationRef.navigate(route, params);
const input = (field) => screen.getByTestId(`field-${field}`);
const expectGone = (testId) => eventually(() => expect(screen.queryAllByTestId(testId)).toHaveLength(0));
const expectText = (field, text) => eventually(() => expect(input(field).props.value).toBe(text));

async function openDetail(book) {
  navigate('BookDetail', { bookId: book.id });
  await phone.find('book-detail');
}

async function launchWith(library) {
  await phone.launch();
  phone.store.dispatch(slice().booksAdded(library));
}

describe('Info/Edit', () => {
  test('shows each error by its field, then stores what was meant', async () => {
    const book = bookCalled('Moths', { genre: 'Noir' });
    await launchWith([book, bookCalled('Other', { tags: ['Western'] })]);
    await openDetail(book);
    await phone.type('Title', ' ');
    await phone.type('Published date', '03/04/2021');
    await phone.press('Save');
    await phone.findText('Enter a title.');
    await phone.findText(/ambiguous/);
    expect(stored(book)).toEqual(book);

    await phone.type('Title', '  Moth  Season ');
    await phone.type('Published date', '2021/3/7');
    await phone.type('ISBN', '0 8044 2957 x');
    await phone.type('Tags', 'wes');
    await phone.press('Add tag Western');
    await phone.control('Remove tag Western');
    await phone.type('Tags', 'half typed');
    await phone.press('Finished');
    await phone.press('Save');
    await phone.expectToast('Saved');
    await expectGone('book-detail');

    phone.kill();
    await phone.launch();
    expect(stored(book)).toMatchObject({
      title: 'Moth Season',
      publishedDate: '2021-03-07',
      isbn: '080442957X',
      tags: ['Western', 'half typed'],
      status: 'finished',
      editedFields: ['title', 'publishedDate', 'isbn', 'tags'],
    });
  });

  test('keeps typed text through a resize and a change in the store, and asks before losing it', async () => {
    const book = bookCalled('Moths');
    await launchWith([book]);
    await openDetail(book);
    await phone.type('Genre', 'Noi');
    phone.resize(WINDOWS.tablet);
    phone.store.dispatch(
      slice().booksChanged([{ id: book.id, changes: { series: 'Found', genre: 'Epic' } }]),
    );
    await expectText('series', 'Found');
    await expectText('genre', 'Noi');

    await phone.press('Back');
    await phone.press('Keep editing');
    await expectGone('dialog');
    await expectText('genre', 'Noi');
    await phone.press('Back');
    await phone.press('Discard');
    await expectGone('book-detail');
    expect(stored(book).genre).toBe('Epic');
  });

  test('fills the form from the PDF and from the rules, and stores neither before Save', async () => {
    await phone.launch();
    await phone.import([{ ...QUIET_FERRY, name: 'Lichens, Volume 2.pdf' }]);
    const [book] = books();
    await openDetail(book);
    await phone.press('Extract from PDF');
    await expectText('title', 'Notes on Quiet Ferry');
    await phone.type('Volume', '');
    await expectText('volume', '');
    await phone.press('Apply filename rules');
    await phone.press('Replace');
    await expectText('title', 'Lichens');
    await expectText('volume', '2');

    await phone.type('Title', 'Mine');
    await expectText('title', 'Mine');
    await phone.press('Extract from PDF');
    await phone.findText('Title: “Mine” becomes “Notes on Quiet Ferry”');
    await phone.press('Keep mine');
    await expectGone('dialog');
    await expectText('title', 'Mine');
    expect(stored(book)).toEqual(book);
  });

  test('crops the cover by dragging, replaces it with a picture, and refuses what is no picture', async () => {
    await phone.launch();
    await phone.import([SKY_HARBOR]);
    const [book] = books();
    await openDetail(book);
    await phone.press('Edit cover');
    await phone.press('Crop by hand');
    const area = await eventually(async () => {
      const frame = frameOf(await phone.find('crop-area'));
      expect(frame.width).toBeGreaterThan(100);
      return frame;
    });
    const drag = await phone.gesture('Pan', { x: area.x, y: area.y });
    drag.end({ translationX: area.width / 4, translationY: -50 });
    await eventually(async () =>
      expect(frameOf(await phone.find('crop-area')).width).toBeLessThan(area.width),
    );
    await phone.press('Close');
    await phone.press('Keep editing');
    await expectGone('dialog');
    await phone.press('Done');
    await phone.find('cover-sheet');
    expect(stored(book).coverCrop).toEqual({ x: expect.closeTo(0.25), y: 0, w: expect.closeTo(0.75), h: 1 });
    await phone.press('Auto crop');
    await phone.findText('Replace your crop?');
    await phone.press('Cancel');
    await expectGone('dialog');

    const covers = () => device.disk.list(path.join(device.disk.documents, 'library')).join();
    await phone.pick([QUIET_FERRY], phone.control('Choose an image'));
    await phone.expectToast('could not be used');
    expect(stored(book).customCover).toBeNull();

    const picture = { name: 'red.png', path: path.join(device.disk.newFolder(), 'red.png') };
    await sharp({ create: { width: 20, height: 30, channels: 3, background: 'red' } }).toFile(picture.path);
    await phone.pick([picture], phone.control('Choose an image'));
    await phone.control('Use the first page again');
    const { customCover } = stored(book);
    expect(covers()).toContain(customCover);

    await phone.press('Auto crop');
    await phone.findText('Replace your cover picture?');
    expect(stored(book).customCover).toBe(customCover);
    await phone.press('Replace');
    await eventually(() => expect(covers()).not.toContain(customCover));
    expect(stored(book)).toMatchObject({ customCover: null, coverCrop: null, coverAuto: true });
  });
});

describe('Batch Edit', () => {
  const LIBRARY = [
    bookCalled('One', {
      genre: 'Noir',
      series: 'A',
      publisher: 'Drift',
      embedded: { publisher: 'Drift' },
      tags: ['old'],
    }),
    bookCalled('Two', {
      genre: 'Epic',
      series: 'B',
      publisher: 'Drift',
      embedded: { publisher: 'Drift' },
      fileName: 'Kim - Two v02.cbz',
    }),
  ];

  async function openBatch() {
    await launchWith(LIBRARY);
    navigate('BatchEdit', { bookIds: LIBRARY.map(({ id }) => id) });
    await phone.find('batch-edit');
  }

  test('applies only the changes, and one Undo takes them all back', async () => {
    await openBatch();
    expect([input('genre').props.placeholder, input('publisher').props.value]).toEqual(['(mixed)', 'Drift']);
    await phone.press('Clear Series in all');
    await phone.type('Genre', 'Mistake');
    await phone.press('Leave Genre unchanged');
    await phone.type('Add tags', 'western,');
    await phone.press('Remove tag old');
    await phone.press('Apply filename rules');
    await phone.findText(/^1 of 2 file names match/);
    await phone.press('Reader settings');
    await phone.press(phone.find('direction-rtl'));
    await phone.press('Done');
    await phone.findText('1 setting will change');
    await phone.press('Apply');
    await phone.expectToast('2 books updated');

    const settings = () =>
      require('@/src/infrastructure/store/table').allRows(phone.store.getState().readerSettings);
    expect(LIBRARY.map(stored)).toMatchObject([
      { title: 'One', genre: 'Noir', series: null, publisher: 'Drift', tags: ['western'], volume: null },
      { title: 'Two', genre: 'Epic', series: null, publisher: 'Drift', tags: ['western'], volume: 2 },
    ]);
    expect(settings()).toMatchObject([{ direction: 'rtl' }, { direction: 'rtl' }]);

    await phone.press('Undo');
    await phone.expectToast('undone');
    expect(LIBRARY.map(stored)).toEqual(LIBRARY);
    expect(settings()).toMatchObject([0, 1].map(() => ({ direction: 'ltr', chosen: [] })));
  });

  test('closes when its books are deleted, even with changes pending', async () => {
    await openBatch();
    await phone.type('Genre', 'Pending');
    await phone.press('Delete');
    await phone.press(phone.find('dialog-confirm'));
    await expectGone('batch-edit');
    await phone.findText('No books yet');
    expect(screen.queryByTestId('dialog')).toBeNull();
  });
});

test('a rule is written against the preview, moved, switched off, deleted and used by the next import', async () => {
  await phone.launch();
  navigate('Rules');
  await phone.findText('Rule 3 matches');
  await phone.press('Add rule');
  await phone.findText('Finish the pattern to try it on the sample');
  await phone.type('Pattern', '[{author}]');
  await phone.findText('This pattern does not match the sample');
  await phone.type('Pattern', '{who}');
  await phone.findText(/^\{who\} is not a token/);
  await phone.type('Pattern', '{publisher} - ');
  await eventually(() => expect(screen.getByLabelText('Pattern').props.value).toBe('{publisher} - '));
  await phone.press('Insert {title}');
  await phone.findText('This pattern matches');
  fireEvent(screen.getByLabelText('Pattern'), 'submitEditing');
  await phone.findText('Rule 1 matches');

  await phone.press('Move rule 1 down');
  await phone.findText('Rule 2 matches');
  await phone.press('Use rule 2');
  await phone.findText('Rule 4 matches');
  await phone.press('Use rule 2');
  // The second half of a double tap lands on the rule that moves up.
  for (const bin of [await phone.control('Delete rule 2'), await phone.control('Delete rule 3')])
    fireEvent.press(bin);
  await phone.findText('Rule 3 matches');
  expect(phone.store.getState().rules.list).toHaveLength(8);
  await phone.press('Undo');
  await phone.findText('Rule 2 matches');

  await phone.restart();
  await phone.import([SKY_HARBOR]);
  expect(books()).toMatchObject([{ publisher: 'Kim', title: 'Sky Harbor v03', author: [] }]);
});
