import type { OutlineEntry } from '@/src/engine/protocol/values';
import { wordMatcher } from '@/src/shared/text';

/** The position of the entry that began most recently before or on this page; -1 if none has. */
export function latestBegun(pages: readonly (number | undefined)[], page: number): number {
  const begun = pages.map((start = Infinity) => (start <= page ? start : 0));
  return begun.some(Boolean) ? begun.lastIndexOf(Math.max(...begun)) : -1;
}

export interface OutlineRow extends OutlineEntry {
  position: number;
  /** Undefined for an entry without children. */
  unfolded?: boolean;
}

/** So short an outline is shown whole. */
const SHORT_OUTLINE = 40;

/** What is unfolded at first: just enough to show the current section. */
export function unfoldedAround(entries: readonly OutlineEntry[], current: number): Set<number> {
  if (entries.length <= SHORT_OUTLINE) return new Set(entries.keys());
  const ancestors = new Set<number>();
  let level = entries[current]?.level ?? 0;
  for (let position = current; level > 0 && position >= 0; position--) {
    if (entries[position]?.level !== level - 1) continue;
    ancestors.add(position);
    level--;
  }
  return ancestors;
}

/** The entries that hold every word of the filter; without one, those that no fold hides. */
export function outlineRows(
  entries: readonly OutlineEntry[],
  unfolded: ReadonlySet<number>,
  filter: string,
): OutlineRow[] {
  const matches = filter.trim() === '' ? null : wordMatcher(filter);
  const rows: OutlineRow[] = [];
  let hiddenBelow = Infinity;
  entries.forEach((entry, position) => {
    if (matches ? !matches(entry.title) : entry.level > hiddenBelow) return;
    const folds = !matches && (entries[position + 1]?.level ?? 0) > entry.level;
    rows.push({ ...entry, position, unfolded: folds ? unfolded.has(position) : undefined });
    hiddenBelow = unfolded.has(position) ? Infinity : entry.level;
  });
  return rows;
}
