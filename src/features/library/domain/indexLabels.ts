import type { Book } from '@/src/features/books/domain/book';
import type { SeriesOf } from '@/src/features/books/domain/series';
import { groupBy } from '@/src/shared/groupBy';
import { perName } from '@/src/shared/memo';
import { SCRIPT_CHANGE } from '@/src/shared/nameOrder';

import { sortKey, type SortField } from './sort';

export interface IndexLabel {
  label: string;
  books: Book[];
}

const OTHER = '#';
/** Room for a whole alphabet. Chinese has far more initials, and so gets an even sample of them. */
const MOST_BEYOND_LATIN = 36;

function initialOf(key: string): string {
  if (key.startsWith(SCRIPT_CHANGE)) return String.fromCodePoint(key.codePointAt(1) ?? 0).toUpperCase();
  return key >= 'a' && key < '{' ? key.charAt(0).toUpperCase() : OTHER;
}

const labelOfKey = perName(initialOf);

/** The initials that the books have, in the order of the grid, so that dragging down always moves down. */
export function indexLabels(sorted: readonly Book[], field: SortField, seriesOf?: SeriesOf): IndexLabel[] {
  const groups = groupBy(sorted, (book) => {
    const key = sortKey(book, field, seriesOf);
    return typeof key === 'string' ? labelOfKey(key) : '';
  });
  groups.delete('');
  const perLabel = Math.ceil([...groups.keys()].filter((label) => label > 'Z').length / MOST_BEYOND_LATIN);
  const labels: IndexLabel[] = [];
  let beyondLatin = 0;
  for (const [label, books] of groups)
    if (label > 'Z' && beyondLatin++ % perLabel > 0) labels.at(-1)?.books.push(...books);
    else labels.push({ label, books });
  return labels;
}
