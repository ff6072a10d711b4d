import type { Book } from '@/src/features/books/domain/book';
import type { Series, SeriesOf } from '@/src/features/books/domain/series';

/** A series in one cell of the grid, with those of its books that the search and filters leave. */
export interface Stack {
  series: Series;
  books: Book[];
}

export interface Cells {
  /** A book for each cell. A stack stands in the cell of its first book. */
  leads: readonly Book[];
  stacks: ReadonlyMap<Series | undefined, Stack>;
}

export function stackSeries(shown: readonly Book[], seriesOf: SeriesOf): Cells {
  const stacks = new Map<Series | undefined, Stack>();
  const leads = shown.filter((book) => {
    const series = seriesOf(book);
    if (stacks.get(series)?.books.push(book)) return false;
    if (series) stacks.set(series, { series, books: [book] });
    return true;
  });
  // A search for one volume shows that volume.
  for (const [series, { books }] of stacks) if (books.length === 1) stacks.delete(series);
  return { leads, stacks };
}
