import type { Book } from '@/src/features/books/domain/book';

import { sortKey, type Sort } from './sort';

const OTHER = '#';
const LABELS = [OTHER, ...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const REVERSED_LABELS = [...LABELS].reverse();

/** In the order of the grid, so that dragging down the labels always moves down the books. */
export function indexLabels({ direction }: Sort): readonly string[] {
  return direction === 'ascending' ? LABELS : REVERSED_LABELS;
}

/** Where each label leads: its first book, else that of the next label that has one, else the last. */
export function labelTargets(sorted: readonly Book[], sort: Sort): Map<string, Book> {
  const firsts = new Map<string, Book>();
  for (const book of sorted) {
    const key = sortKey(book, sort.field);
    const initial = typeof key === 'string' ? key.charAt(0) : null;
    // Other scripts sort after Z, and empty values last: neither lies where # does.
    if (initial === null || initial > 'z') continue;
    const label = initial < 'a' ? OTHER : initial.toUpperCase();
    if (!firsts.has(label)) firsts.set(label, book);
  }
  const labels = indexLabels(sort);
  const targets = new Map<string, Book>();
  let next = firsts.get(labels.findLast((label) => firsts.has(label)) ?? OTHER);
  for (const label of [...labels].reverse()) {
    next = firsts.get(label) ?? next;
    if (next) targets.set(label, next);
  }
  return targets;
}
