import { configureStore } from '@reduxjs/toolkit';

import { booksAdded, booksChanged, booksReducer, selectBook } from '@/src/features/books/data/booksSlice';
import {
  changeReaderSettings,
  makeReaderSettingsDefault,
  readerSettingsReducer,
  resetReaderSettings,
  selectReaderSettings,
} from '@/src/features/books/data/readerSettingsSlice';
import { allSeries } from '@/src/features/books/data/seriesIndex';
import { gapBetween, inReadingOrder, seriesFrom } from '@/src/features/books/domain/series';
import { booksInProgress } from '@/src/features/library/data/inProgress';
import { searchBooks } from '@/src/features/library/domain/search';
import { appSettingsChanged, appSettingsReducer } from '@/src/features/settings/data/appSettingsSlice';
import { DEFAULT_READER_SETTINGS } from '@/src/features/settings/domain/readerSettings';

import { bookCalled } from '../../support/records';

const volume = (number, facts = {}) =>
  bookCalled('Tide', { id: `v${number}`, series: 'Tide', volume: number, ...facts });
const readOn = (day, status) => ({ status, openedAt: `2024-05-0${day}T10:00:00.000Z` });
const seriesOf = (books) => seriesFrom('tide', books);

function library(books) {
  const { dispatch, getState } = configureStore({
    reducer: { books: booksReducer, readerSettings: readerSettingsReducer, appSettings: appSettingsReducer },
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
  });
  dispatch(booksAdded(books));
  return {
    dispatch,
    getState,
    settingsOf: (id) => selectReaderSettings(getState(), selectBook(getState(), id)),
  };
}

test('a series ignores case and accents, and one book alone is none', () => {
  const { getState } = library([volume(1), volume(2, { series: 'tidé' }), volume(3, { series: 'Moss' })]);
  expect(allSeries(getState().books).map(({ members }) => members.length)).toEqual([2]);
});

test('chapters order a series in which only some have a volume', () => {
  const books = [volume(null, { chapter: 9 }), volume(2, { chapter: 12 }), volume(1, { chapter: 3 })];
  expect(inReadingOrder(seriesOf(books)).map(({ chapter }) => chapter)).toEqual([3, 9, 12]);
});

test('Continue reading has one entry for a series, which moves on when a volume is finished', () => {
  const single = bookCalled('Moss', { id: 'moss', ...readOn(2, 'reading') });
  const { dispatch, getState } = library([
    volume(1, readOn(1, 'finished')),
    volume(2, readOn(3, 'reading')),
    volume(3),
    single,
  ]);
  const entries = () => booksInProgress(getState().books).map(({ id }) => id);
  expect(entries()).toEqual(['v2', 'moss']);
  dispatch(booksChanged([{ id: 'v2', changes: { status: 'finished' } }]));
  expect(entries()).toEqual(['v3', 'moss']);
  dispatch(booksChanged([{ id: 'v3', changes: readOn(4, 'finished') }]));
  expect(entries()).toEqual(['moss']);
});

test.each([
  [volume(2), volume(5), { unit: 'volume', first: 3, last: 4 }],
  [volume(2.5), volume(3), undefined],
  [volume(1, { fileName: 'Tide v01-03.cbz' }), volume(4), undefined],
  [volume(1, { chapter: 4 }), volume(2, { chapter: 6 }), { unit: 'chapter', first: 5, last: 5 }],
])('gap %#', (before, after, gap) => expect(gapBetween(before, after)).toEqual(gap));

describe('reader settings', () => {
  test('chosen once cover sixty volumes and a later one, but never the adjuster or an opened book', () => {
    const unread = Array.from({ length: 58 }, (_, index) => volume(index + 3));
    const { dispatch, settingsOf } = library([
      volume(1, readOn(1, 'finished')),
      volume(2, readOn(2, 'reading')),
      ...unread,
    ]);
    dispatch(changeReaderSettings(['v1'], { trim: true }));
    dispatch(changeReaderSettings(['v2'], { direction: 'rtl', spreadAdjuster: true }));
    dispatch(booksAdded([volume(61)]));
    for (const { id } of [...unread, volume(61)])
      expect(settingsOf(id)).toMatchObject({ direction: 'rtl', spreadAdjuster: false });
    expect(settingsOf('v1').direction).toBe('ltr');
  });

  test('that a file declares survive a reset, and freeze no others', () => {
    const manga = bookCalled('Manga', { declared: { direction: 'rtl' } });
    const { dispatch, settingsOf } = library([manga]);
    dispatch(appSettingsChanged({ defaultReader: { ...DEFAULT_READER_SETTINGS, style: 'stack' } }));
    expect(settingsOf(manga.id)).toMatchObject({ direction: 'rtl', style: 'stack' });
    dispatch(changeReaderSettings([manga.id], { direction: 'ltr' }));
    dispatch(resetReaderSettings(manga));
    expect(settingsOf(manga.id).direction).toBe('rtl');
  });

  test('made the default leave out the adjuster, and what the file declares', () => {
    const scan = bookCalled('Scan', { declared: { direction: 'rtl' } });
    const { dispatch, getState } = library([scan]);
    dispatch(changeReaderSettings([scan.id], { spreadAdjuster: true, trim: true }));
    dispatch(makeReaderSettingsDefault(scan));
    expect(getState().appSettings.defaultReader).toEqual({ ...DEFAULT_READER_SETTINGS, trim: true });
  });
});

test('search goes word by word, and a number finds its volume', () => {
  const books = [3, 37, 38].map((number) =>
    volume(number, { title: 'Mossbridge Couriers', folder: 'Comics/Manga' }),
  );
  expect(searchBooks(books, 'mossbridge 37')).toEqual([books[1]]);
  expect(searchBooks(books, 'manga couriers')).toEqual(books);
});
