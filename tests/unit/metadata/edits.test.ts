import { configureStore } from '@reduxjs/toolkit';
import fc from 'fast-check';

import {
  booksAdded,
  booksChanged,
  booksReducer,
  booksRemoved,
  selectBook,
} from '@/src/features/books/data/booksSlice';
import {
  changeReaderSettings,
  readerSettingsReducer,
  selectOwnReaderSettings,
  selectReaderSettings,
} from '@/src/features/books/data/readerSettingsSlice';
import { createBook } from '@/src/features/books/domain/book';
import { batchEdit, editBooks, undoBatchEdit } from '@/src/features/metadata/data/edits';
import { rulePlaced, ruleRemoved, rulesReducer } from '@/src/features/metadata/data/rulesSlice';
import { sharedValues } from '@/src/features/metadata/domain/bookEdit';
import { CORNERS, dragCrop } from '@/src/features/metadata/domain/crop';
import { DEFAULT_RULES } from '@/src/features/metadata/domain/rules';
import { sharedSettings } from '@/src/features/metadata/domain/sharedSettings';
import { appSettingsChanged, appSettingsReducer } from '@/src/features/settings/data/appSettingsSlice';
import { DEFAULT_READER_SETTINGS } from '@/src/features/settings/domain/readerSettings';

const IDS = ['a', 'b'];

function library() {
  const { dispatch, getState } = configureStore({
    reducer: { books: booksReducer, readerSettings: readerSettingsReducer, appSettings: appSettingsReducer },
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
  });
  const shared = { format: 'cbz', publisher: 'Drift' };
  dispatch(
    booksAdded([
      createBook({
        ...shared,
        id: 'a',
        title: 'A',
        fileName: 'Kim - Sky v01.cbz',
        genre: 'Noir',
        tags: ['Western'],
      }),
      createBook({
        ...shared,
        id: 'b',
        title: 'B',
        fileName: 'Kim - Sky v02.cbz',
        tags: ['old'],
        editedFields: ['title'],
      }),
    ]),
  );
  dispatch(changeReaderSettings(['a'], { sizing: 'fitWidth', filters: { gamma: 2 } }));
  const books = () => IDS.map((id) => selectBook(getState(), id));
  const settings = () => books().map((book) => book && selectReaderSettings(getState(), book));
  return { dispatch, getState, books, settings };
}

describe('a batch edit', () => {
  test('knows which fields and settings are mixed', () => {
    const { books, settings } = library();
    expect(sharedValues(books())).toMatchObject({ publisher: 'Drift', series: null, status: 'unread' });
    expect(Object.keys(sharedValues(books()))).toEqual(expect.not.arrayContaining(['title']));
    expect(sharedValues(books())).not.toHaveProperty('genre');
    expect(sharedSettings(settings())).toMatchObject({ direction: 'ltr', filters: { contrast: 1 } });
    expect(sharedSettings(settings())).not.toHaveProperty('sizing');
    expect(sharedSettings(settings())).not.toHaveProperty('filters.gamma');
  });

  test('applies only what was changed', () => {
    const { dispatch, books, settings } = library();
    const edit = {
      values: { series: 'Sky' },
      addedTags: ['western'],
      removedTags: ['OLD'],
      status: 'finished',
    };
    expect(dispatch(batchEdit(IDS, edit, { direction: 'rtl', filters: { contrast: 2 } }))).toBe(2);
    expect(books()).toMatchObject([
      {
        title: 'A',
        series: 'Sky',
        genre: 'Noir',
        tags: ['Western'],
        status: 'finished',
        editedFields: ['series'],
      },
      {
        title: 'B',
        series: 'Sky',
        genre: null,
        tags: ['western'],
        editedFields: ['title', 'series', 'tags'],
      },
    ]);
    expect(settings()).toMatchObject([
      { direction: 'rtl', sizing: 'fitWidth', filters: { gamma: 2, contrast: 2 } },
      { direction: 'rtl', sizing: 'showAll', filters: { gamma: 1, contrast: 2 } },
    ]);
  });

  test('with rules keeps edited fields, and lets typed values win', () => {
    const { dispatch, books } = library();
    dispatch(batchEdit(IDS, { values: { author: [] }, rules: DEFAULT_RULES }, {}));
    expect(books()).toMatchObject([
      { title: 'Sky', volume: 1, author: [] },
      { title: 'B', volume: 2, author: [] },
    ]);
  });

  test('that changes nothing leaves the state, and the last Undo, alone', () => {
    const { dispatch, getState, books } = library();
    dispatch(batchEdit(IDS, { values: { series: 'Sky' } }, {}));
    const before = getState();
    expect(dispatch(batchEdit(IDS, { values: { publisher: 'Drift' } }, { direction: 'ltr' }))).toBe(0);
    expect(getState()).toBe(before);
    dispatch(undoBatchEdit());
    expect(books()).toMatchObject([{ series: null }, { series: null }]);
  });

  test('is undone exactly, and once', () => {
    const { dispatch, getState, books, settings } = library();
    const before = [books(), settings()];
    const edit = { values: { genre: null }, addedTags: ['x'], status: 'reading', rules: DEFAULT_RULES };
    dispatch(batchEdit(IDS, edit, { direction: 'rtl' }));
    dispatch(undoBatchEdit());
    expect([books(), settings()]).toEqual(before);
    dispatch(appSettingsChanged({ defaultReader: { ...DEFAULT_READER_SETTINGS, direction: 'rtl' } }));
    expect(settings()[1].direction).toBe('rtl');
    const undone = getState();
    dispatch(undoBatchEdit());
    expect(getState()).toBe(undone);
  });

  test('is undone without losing later edits or bringing back deleted books', () => {
    const { dispatch, getState, books, settings } = library();
    dispatch(batchEdit(IDS, { values: { series: 'Sky', genre: 'Epic' } }, { direction: 'rtl' }));
    dispatch(editBooks(['b'], { values: { series: 'Later' } }));
    dispatch(changeReaderSettings(['b'], { trim: true }));
    dispatch(booksRemoved(['a']));
    dispatch(undoBatchEdit());
    expect(books()).toMatchObject([
      undefined,
      { series: 'Later', genre: null, editedFields: ['title', 'series'] },
    ]);
    expect(settings()[1]).toMatchObject({ trim: true, direction: 'ltr' });
    expect(selectOwnReaderSettings(getState(), 'a')).toBeUndefined();
  });

  test('takes its tag back from a book that has gained another since', () => {
    const { dispatch, books } = library();
    dispatch(batchEdit(IDS, { values: {}, addedTags: ['batch'] }, {}));
    dispatch(editBooks(['a'], { values: {}, addedTags: ['own'] }));
    expect(dispatch(undoBatchEdit())).toBe(0);
    expect(books()).toMatchObject([{ tags: ['Western', 'own'] }, { tags: ['old'] }]);
  });

  test('removes every spelling of a tag', () => {
    const { dispatch, books } = library();
    dispatch(editBooks(['a'], { values: { tags: ['shōnen'] } }));
    dispatch(editBooks(['b'], { values: { tags: ['shonen'] } }));
    dispatch(batchEdit(IDS, { values: {}, removedTags: ['shōnen'] }, {}));
    expect(books()).toMatchObject([{ tags: [] }, { tags: [] }]);
  });

  test('with rules leaves what ComicInfo.xml says', () => {
    const { dispatch, books } = library();
    const embedded = { title: 'Landfall', publishedDate: '2019-04-02' };
    dispatch(booksChanged([{ id: 'a', changes: { ...embedded, embedded, fileName: 'Sky v01 (2020).cbz' } }]));
    dispatch(batchEdit(['a'], { values: {}, rules: DEFAULT_RULES }, {}));
    expect(books()[0]).toMatchObject({ ...embedded, volume: 1 });
  });

  test('with a corrected rule keeps nothing of the wrong one', () => {
    const { dispatch, books } = library();
    for (const pattern of ['{publisher} - {series}', '{author} - {title}'])
      dispatch(
        batchEdit(['a'], { values: {}, rules: [{ id: 'own', order: 0, pattern, enabled: true }] }, {}),
      );
    expect(books()[0]).toMatchObject({
      title: 'Sky v01',
      author: ['Kim'],
      publisher: null,
      series: null,
      editedFields: [],
    });
  });
});

test('rules stay numbered by their place as they are added, moved and removed', () => {
  const [first, second, third] = DEFAULT_RULES;
  const actions = [
    rulePlaced({ id: 'new', order: 0, pattern: '{title}', enabled: true }),
    rulePlaced({ ...first, order: 2 }),
    ruleRemoved(third.id),
  ];
  const { list } = actions.reduce(rulesReducer, { list: [first, second, third] });
  expect(list.map(({ id, order }) => [order, id])).toEqual([
    [0, 'new'],
    [1, second.id],
    [2, first.id],
  ]);
});

test('no run of drags takes a crop off the page or collapses it', () => {
  const distance = fc.double({ min: -2, max: 2, noNaN: true });
  const drags = fc.array(
    fc.record({ grip: fc.constantFrom('whole', ...CORNERS), dx: distance, dy: distance }),
  );
  fc.assert(
    fc.property(drags, (run) => {
      const { x, y, w, h } = run.reduce(dragCrop, { x: 0, y: 0, w: 1, h: 1 });
      expect(Math.min(x, y, 1 - x - w, 1 - y - h)).toBeGreaterThan(-1e-9);
      expect(Math.min(w, h)).toBeGreaterThan(0.049);
    }),
    { seed: 5, numRuns: 300 },
  );
});
