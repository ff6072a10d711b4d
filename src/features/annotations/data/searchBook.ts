import type { SearchHit } from '@/src/engine/protocol/values';
import type { BookFile, JobOptions } from '@/src/infrastructure/engineClient/contract';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import { logged } from '@/src/shared/log';

export interface SearchProgress {
  hits: SearchHit[];
  searchedPages: number;
  hasText: boolean;
}

/** Enough to keep the engine's text workers busy, and few enough that matches stream in. */
const PAGES_PER_JOB = 32;
const REPORT_MS = 300;
/** More would be a single letter's worth, which nobody reads through. */
const MAX_HITS = 20_000;

/** A book heavier than this is made of pictures, which are not worth reading on a guess. */
const MAX_PREPARED_PAGE_BYTES = 100_000;

/** Has the engine read the book's text while the query is being typed, so that the search finds it ready. */
export function prepareSearch(file: BookFile, pageCount: number, signal: AbortSignal): void {
  if (file.size / pageCount > MAX_PREPARED_PAGE_BYTES) return;
  // The search itself will meet any failure again, and show it.
  searchBook(file, pageCount, '', { priority: 'background', signal }, () => {}).catch(
    logged('Reading text ahead of a search'),
  );
}

/** Reports the matches so far as they come, and resolves when the search is over. */
export async function searchBook(
  file: BookFile,
  pageCount: number,
  query: string,
  job: JobOptions,
  report: (progress: SearchProgress) => void,
): Promise<void> {
  const searchAfter = (page: number) => {
    const batch = engineClient.search(file, query, page + 1, Math.min(page + PAGES_PER_JOB, pageCount), job);
    // The batch asked for ahead may never be awaited.
    batch.catch(logged('Searching ahead'));
    return batch;
  };
  const hits: SearchHit[] = [];
  let hasText = false;
  let reportedAt = -Infinity;
  let next = searchAfter(0);
  for (let searchedPages = 0, over = false; !over;) {
    const current = next;
    searchedPages = Math.min(searchedPages + PAGES_PER_JOB, pageCount);
    // The engine starts on the next batch while this one's answer travels.
    if (searchedPages < pageCount) next = searchAfter(searchedPages);
    const batch = await current;
    const firstHits = hits.length === 0 && batch.hits.length > 0;
    batch.hits.forEach((hit) => hits.push(hit));
    hasText ||= batch.hasText;
    over = searchedPages === pageCount || hits.length >= MAX_HITS;
    if (!over && !firstHits && performance.now() - reportedAt < REPORT_MS) continue;
    reportedAt = performance.now();
    report({ hits: [...hits], searchedPages, hasText });
  }
}
