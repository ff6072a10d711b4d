import type { SearchRequest } from '../protocol/calls';
import type { SearchBatch } from '../protocol/values';
import { findHits, searchPattern } from './textSearch';

const MAX_REMEMBERED_CHARACTERS = 10_000_000;

export type BookSearch = (request: SearchRequest) => Promise<SearchBatch>;

/** Searches a range of pages. It remembers their text, which makes the next search instant. */
export function createBookSearch(
  pageCount: number,
  readText: (page: number, gently: boolean) => Promise<string>,
): BookSearch {
  const texts = new Map<number, Promise<string>>();
  let characters = 0;

  function textOf(page: number, gently: boolean): Promise<string> {
    const known = texts.get(page);
    if (known) return known;
    const pending = readText(page, gently);
    if (characters < MAX_REMEMBERED_CHARACTERS) {
      texts.set(page, pending);
      pending.then(
        (text) => (characters += text.length),
        () => texts.delete(page),
      );
    }
    return pending;
  }

  return async ({ query, firstPage, lastPage, gently }) => {
    const pattern = searchPattern(query);
    const length = Math.min(lastPage, pageCount) - firstPage + 1;
    const pages = await Promise.all(Array.from({ length }, (_, index) => textOf(firstPage + index, gently)));
    return {
      hits: pattern ? pages.flatMap((text, index) => findHits(firstPage + index, text, pattern)) : [],
      hasText: pages.some((text) => /\S/.test(text)),
    };
  };
}
