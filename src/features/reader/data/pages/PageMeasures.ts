import { WHOLE_PAGE, type Rect, type Size } from '@/src/engine/protocol/values';
import type { BookFile, JobOptions } from '@/src/infrastructure/engineClient/contract';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import { logError, logged } from '@/src/shared/log';

import { UNKNOWN_PAGE_SIZE, type PageFacts } from '../../domain/fitting';
import { standsAlone } from '../../domain/spreads';

const PAGES_PER_JOB = 16;

/** What is known so far of an open book's page sizes and margins. */
export class PageMeasures implements PageFacts {
  /** The pages that stand alone, in order. */
  loners: readonly number[] = [];
  /** True once the sizes from earlier readings are in, so that pairs come out as they did then. */
  recalled = false;

  private readonly sizes = new Map<number, Size>();
  private readonly contents = new Map<number, Rect>();

  constructor(
    private readonly file: BookFile,
    private readonly onChange: (pages: number[]) => void,
  ) {}

  sizeOf(page: number): Size | undefined {
    return this.sizes.get(page);
  }

  contentOf(page: number): Rect | undefined {
    return this.contents.get(page);
  }

  /** Null is for a page that cannot be read, which counts as portrait until it can. */
  learnSize(page: number, size: Size | null): void {
    const learnt = this.store(page, [size]);
    if (learnt.length > 0) this.onChange(learnt);
  }

  async findContent(page: number, job: JobOptions): Promise<void> {
    if (this.contents.has(page)) return;
    // A page that cannot be read is left whole here, and reports its cause when it is drawn.
    const content = await engineClient
      .contentRect(this.file, page, job)
      .catch(logged('Finding margins', WHOLE_PAGE));
    if (job.signal?.aborted) return;
    this.contents.set(page, content);
    this.onChange([page]);
  }

  /** Learns every size in the background, as one wide page shifts all the pairs after it. */
  async survey(pageCount: number, signal: AbortSignal): Promise<void> {
    const known = await engineClient.knownPageSizes(this.file).catch(logged('Recalling page sizes', []));
    const recalled = known.flatMap((size, index) => (size ? this.keep(index + 1, size) : []));
    this.findLoners(recalled);
    this.recalled = true;
    this.onChange(recalled);

    try {
      for (let first = 1; first <= pageCount && !signal.aborted; first += PAGES_PER_JOB) {
        const last = Math.min(first + PAGES_PER_JOB - 1, pageCount);
        if (this.knowsAll(first, last)) continue;
        const sizes = await engineClient.pageSizes(this.file, first, last, {
          priority: 'background',
          signal,
        });
        this.onChange(this.store(first, sizes));
      }
    } catch (error) {
      logError('Surveying page sizes', error);
      // The survey only gets ahead of the reader: each page's picture brings its size too.
    }
  }

  private knowsAll(first: number, last: number): boolean {
    for (let page = first; page <= last; page++) if (!this.sizes.has(page)) return false;
    return true;
  }

  private store(first: number, sizes: (Size | null)[]): number[] {
    const learnt = sizes.flatMap((size, index) => this.keep(first + index, size));
    this.findLoners(learnt);
    return learnt;
  }

  private keep(page: number, size: Size | null): number[] {
    const known = this.sizes.get(page);
    if (known && (known !== UNKNOWN_PAGE_SIZE || !size)) return [];
    this.sizes.set(page, size ?? UNKNOWN_PAGE_SIZE);
    return [page];
  }

  private findLoners(pages: number[]): void {
    const found = pages.filter((page) => standsAlone(this.sizes.get(page) ?? UNKNOWN_PAGE_SIZE));
    if (found.length > 0) this.loners = [...this.loners, ...found].sort((a, b) => a - b);
  }
}
