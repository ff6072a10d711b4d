import { WHOLE_PAGE, type Rect, type Region, type Size } from '@/src/engine/protocol/values';
import type { Direction } from '@/src/features/settings/domain/readerSettings';
import type { BookFile, JobOptions, JobPriority } from '@/src/infrastructure/engineClient/contract';
import { engineClient, SIZES_PER_JOB } from '@/src/infrastructure/engineClient/engineClient';
import { logged } from '@/src/shared/log';

import { UNKNOWN_PAGE_SIZE, type PageFacts } from '../../domain/fitting';
import { standsAlone } from '../../domain/spreads';
import type { Arrangement } from '../../domain/Viewpoint';

/** What is known so far of an open book's page sizes and margins. */
export class PageMeasures implements PageFacts {
  /** The pages that stand alone, in order. */
  loners: readonly number[] = [];
  /** True once the sizes before the opening page are in, so that its pairs come out right. */
  recalled = false;

  private readonly sizes = new Map<number, Size>();
  private readonly contents = new Map<number, Rect>();

  private readonly regions = new Map<string, Region[]>();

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

  regionsOf(page: number, direction: Direction): Region[] | undefined {
    return this.regions.get(`${page} ${direction}`);
  }

  async findRegions(page: number, direction: Direction, job: JobOptions): Promise<void> {
    if (this.regionsOf(page, direction)) return;
    // A page without regions is read whole.
    const regions = await engineClient
      .regions(this.file, page, direction === 'rtl', { ...job, dispensable: true })
      .catch(logged('Finding panels', []));
    if (job.signal?.aborted || this.regionsOf(page, direction)) return;
    this.regions.set(`${page} ${direction}`, regions);
    this.onChange([page]);
  }

  /** Null is for a page that cannot be read, which counts as portrait until it can. */
  learnSize(page: number, size: Size | null): void {
    const learnt = this.keep(page, size);
    this.findLoners(learnt);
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
  async survey(
    { pageCount, paired }: Pick<Arrangement, 'pageCount' | 'paired'>,
    openedAt: number,
    signal: AbortSignal,
  ): Promise<void> {
    const learn = async (first: number, last: number, priority: JobPriority) => {
      if (signal.aborted || this.knowsAll(first, last)) return;
      // The survey only gets ahead of the reader: each page's picture brings its size too.
      this.takeIn(
        first,
        await engineClient
          .surveySizes(this.file, first, last, { priority, signal })
          .catch(logged('Surveying page sizes', [])),
      );
    };
    this.takeIn(1, await engineClient.knownPageSizes(this.file).catch(logged('Recalling page sizes', [])));
    if (paired && openedAt > 1) await learn(Math.max(openedAt - SIZES_PER_JOB, 1), openedAt - 1, 'screen');
    this.recalled = true;
    if (paired) this.onChange([]);
    for (let first = 1; first <= pageCount; first += SIZES_PER_JOB)
      await learn(first, Math.min(first + SIZES_PER_JOB - 1, pageCount), 'background');
  }

  private takeIn(first: number, sizes: (Size | null)[]): void {
    const learnt = sizes.flatMap((size, index) => (size ? this.keep(first + index, size) : []));
    this.findLoners(learnt);
    if (learnt.length > 0) this.onChange(learnt);
  }

  private knowsAll(first: number, last: number): boolean {
    for (let page = first; page <= last; page++) if (!this.sizes.has(page)) return false;
    return true;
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
