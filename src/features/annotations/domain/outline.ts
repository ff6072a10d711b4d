import type { OutlineEntry } from '@/src/engine/protocol/values';

/** The index of the entry that began most recently before or on this page; -1 if none has. */
export function currentSection(outline: readonly OutlineEntry[], page: number): number {
  let current = -1;
  let latest = 0;
  outline.forEach((entry, index) => {
    if (entry.page === null || entry.page > page || entry.page < latest) return;
    current = index;
    latest = entry.page;
  });
  return current;
}
