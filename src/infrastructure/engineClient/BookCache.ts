import type { PageTile, StoredPicture } from '@/src/engine/protocol/calls';
import type { BookIndex, Rect, Region, Size } from '@/src/engine/protocol/values';
import { logError } from '@/src/shared/log';
import { RecentMap } from '@/src/shared/RecentMap';

const MAX_ANSWERS = 500;

export interface Answers {
  picture: StoredPicture;
  thumbnail: PageTile;
  contentRect: Rect;
  edgeColor: string;
  regions: Region[];
  pageLabels: string[];
}

interface Saved {
  index: BookIndex | null;
  /** Width and height of each page, with zeros for an unknown one. */
  sizes: number[];
  files: [name: string, bytes: number][];
  answers: [key: string, answer: Answers[keyof Answers]][];
}

/** What is known of one book, and which files its cache folder holds. */
export class BookCache {
  index: BookIndex | null = null;
  /** By name within the folder. */
  readonly files = new RecentMap<string, number>();
  private sizes: number[] = [];
  private readonly answers = new RecentMap<string, Answers[keyof Answers]>();

  /** Text that is missing or damaged gives an empty cache. */
  static parse(text: string | null): BookCache {
    if (text === null) return new BookCache();
    try {
      const saved: Saved = JSON.parse(text);
      const cache = new BookCache();
      cache.index = saved.index;
      cache.sizes = [...saved.sizes];
      for (const [name, bytes] of saved.files) cache.files.set(name, bytes);
      for (const [key, answer] of saved.answers) cache.answers.set(key, answer);
      return cache;
    } catch (error) {
      logError('Reading the page cache', error);
      return new BookCache();
    }
  }

  serialize(): string {
    const { index, sizes, files, answers } = this;
    return JSON.stringify({ index, sizes, files: [...files], answers: [...answers] } satisfies Saved);
  }

  get bytes(): number {
    return [...this.files.values()].reduce((sum, bytes) => sum + bytes, 0);
  }

  /** Forgets the files used longest ago until the rest fit, and names them. The latest always stays. */
  shedTo(maxBytes: number): string[] {
    const names: string[] = [];
    let excess = this.bytes - maxBytes;
    for (const [name, bytes] of this.files) {
      if (excess <= 0 || this.files.size === 1) break;
      this.files.delete(name);
      names.push(name);
      excess -= bytes;
    }
    return names;
  }

  pageSize(page: number): Size | null {
    const width = this.sizes[page * 2 - 2];
    const height = this.sizes[page * 2 - 1];
    return width && height ? { width, height } : null;
  }

  pageSizes(firstPage = 1, lastPage = this.index?.pageCount ?? this.sizes.length / 2): (Size | null)[] {
    return Array.from({ length: lastPage - firstPage + 1 }, (_, index) => this.pageSize(firstPage + index));
  }

  setPageSize(page: number, { width, height }: Size) {
    while (this.sizes.length < page * 2) this.sizes.push(0);
    this.sizes.splice(page * 2 - 2, 2, width, height);
  }

  answer<Kind extends keyof Answers>(kind: Kind, key: string) {
    return this.answers.use(`${kind} ${key}`) as Answers[Kind] | undefined;
  }

  setAnswer<Kind extends keyof Answers>(kind: Kind, key: string, answer: Answers[Kind]) {
    this.answers.set(`${kind} ${key}`, answer).keepLatest(MAX_ANSWERS);
  }
}
