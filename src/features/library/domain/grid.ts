import type { Size } from '@/src/engine/protocol/values';
import type { Book } from '@/src/features/books/domain/book';
import { genreSections } from '@/src/features/books/domain/filters';
import { clamp } from '@/src/shared/numbers';

const TABLET_SHORT_SIDE = 600;
const PHONE_COLUMNS = { min: 3, max: 10 };
const TABLET_COLUMNS = { min: 4, max: 16 };

export function columnRange(window: Size) {
  return Math.min(window.width, window.height) >= TABLET_SHORT_SIDE ? TABLET_COLUMNS : PHONE_COLUMNS;
}

/** The chosen count holds at the width where it was chosen, and covers keep their size from there. */
export function columnsFor(chosen: { columns: number; width: number }, gridWidth: number, window: Size) {
  const { min, max } = columnRange(window);
  return clamp(Math.round((chosen.columns * gridWidth) / chosen.width), min, max);
}

const NARROWEST_CAPTIONED_COVER = 64;

export interface CellGeometry {
  coverWidth: number;
  gap: number;
  /** Under a small cover a title would be a few letters, so it is left out. */
  captioned: boolean;
}

export function cellGeometry(rowWidth: number, columns: number): CellGeometry {
  const gap = clamp(Math.round(rowWidth / columns / 9), 4, 20);
  const coverWidth = (rowWidth - gap * (columns - 1)) / columns;
  return { coverWidth, gap, captioned: coverWidth >= NARROWEST_CAPTIONED_COVER };
}

export type GridRow =
  { kind: 'heading'; genre: string | null; count: number } | { kind: 'books'; books: readonly Book[] };

export function gridRows(books: readonly Book[], columns: number, byGenre: boolean): GridRow[] {
  const rows: GridRow[] = [];
  for (const section of byGenre ? genreSections(books) : [{ genre: null, books }]) {
    if (byGenre) rows.push({ kind: 'heading', genre: section.genre, count: section.books.length });
    for (let start = 0; start < section.books.length; start += columns)
      rows.push({ kind: 'books', books: section.books.slice(start, start + columns) });
  }
  return rows;
}

/** -1 when the grid does not hold the book. */
export function rowOfBook(rows: readonly GridRow[], bookId: string): number {
  return rows.findIndex((row) => row.kind === 'books' && row.books.some(({ id }) => id === bookId));
}

/** The first of these books in each genre section that has one, or the very first in a grid without sections. */
export function firstInEachSection(rows: readonly GridRow[], ids: ReadonlySet<string>): Book[] {
  const firsts: Book[] = [];
  let found = false;
  for (const row of rows) {
    const book: Book | undefined | false =
      row.kind === 'books' && !found && row.books.find(({ id }) => ids.has(id));
    if (book) firsts.push(book);
    found = row.kind === 'books' && (found || Boolean(book));
  }
  return firsts;
}
