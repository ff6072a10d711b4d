import { clamp } from '@/src/shared/numbers';

/** Of the whole cache: what a book may keep for its resume page, and the least that it counts for. */
const RESUME_SHARE = 1 / 64;
const MIN_SHARE = 1 / 512;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/**
 * The bytes that each book must shrink to, where 0 removes it. `books` holds their sizes, coldest first.
 * Half of the cache is kept for the latest pages of recent books, so one long read costs no other its reopen.
 */
export function planEviction<Key>(
  books: Map<Key, number>,
  maxBytes: number,
  inUse: Set<Key>,
): Map<Key, number> {
  const resumeBytes = maxBytes * RESUME_SHARE;
  const reserve = (bytes: number) => clamp(bytes, maxBytes * MIN_SHARE, resumeBytes);
  const allowances = new Map<Key, number>();
  let reserved = sum([...books.values()].map(reserve));
  let excess = sum([...books.values()]) - maxBytes;

  for (const [key, bytes] of books) {
    if (reserved <= maxBytes / 2) break;
    if (inUse.has(key)) continue;
    allowances.set(key, 0);
    reserved -= reserve(bytes);
    excess -= bytes;
  }

  for (const [key, bytes] of books) {
    if (excess <= 0) break;
    if (allowances.has(key) || bytes <= resumeBytes) continue;
    const allowance = Math.max(resumeBytes, bytes - excess);
    allowances.set(key, allowance);
    excess -= bytes - allowance;
  }
  return allowances;
}
