import type { RootState } from '@/src/infrastructure/store/state';
import { rowsNotIn, type Table } from '@/src/infrastructure/store/table';
import { perObject } from '@/src/shared/memo';

import type { Book } from '../domain/book';
import { valueKey } from '../domain/filters';
import { seriesFrom, type Series, type SeriesOf } from '../domain/series';

let latest = { table: {} as Table<Book>, byKey: new Map<string, Series>() };

/** After a change, only the series that it touches are gathered again; the others stay the same objects. */
const indexOf = perObject((table: Table<Book>) => {
  const gone = new Set(rowsNotIn(latest.table, table));
  const touched = new Map<string, Book[]>();
  const membersOf = (name: string) => {
    const key = valueKey(name);
    let members = touched.get(key);
    if (!members)
      touched.set(key, (members = latest.byKey.get(key)?.members.filter((book) => !gone.has(book)) ?? []));
    return members;
  };
  for (const { series } of gone) if (series) membersOf(series);
  for (const book of rowsNotIn(table, latest.table)) if (book.series) membersOf(book.series).push(book);

  const byKey = new Map(latest.byKey);
  for (const [key, members] of touched)
    if (members.length > 0) byKey.set(key, seriesFrom(key, members));
    else byKey.delete(key);
  latest = { table, byKey };
  return byKey;
});

export const seriesLookup = perObject((table: Table<Book>): SeriesOf => {
  const byKey = indexOf(table);
  return (book) => {
    const series = book.series === null ? undefined : byKey.get(valueKey(book.series));
    return series && series.members.length > 1 ? series : undefined;
  };
});

export const allSeries = perObject((table: Table<Book>) =>
  [...indexOf(table).values()].filter(({ members }) => members.length > 1),
);

export const selectSeriesOf = (state: RootState, book: Pick<Book, 'series'>) =>
  seriesLookup(state.books)(book);
