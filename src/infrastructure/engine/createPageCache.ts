import type { FileStore, StoredPath } from '@/src/infrastructure/files/contract';
import { splitPath } from '@/src/infrastructure/files/paths';
import { RecentMap } from '@/src/shared/RecentMap';

import { BookCache } from './BookCache';

export const CACHE_ROOT = 'cache/pages';
const LEDGER = `${CACHE_ROOT}/books.json`;
const RECORD = 'book.json';
/** Every book counts as this much at least, which bounds the ledger too. */
const MIN_BOOK_BYTES = 2 * 1024 ** 2;
const BOOKS_IN_MEMORY = 8;
const SAVE_DELAY_MS = 300;

export const cacheFolder = (hash: string): StoredPath => `${CACHE_ROOT}/${hash.replace(/\W/g, '-')}`;

export const isCachePath = (path: StoredPath) => path.startsWith(`${CACHE_ROOT}/`);

type Disk = Pick<FileStore, 'readText' | 'writeText' | 'list' | 'remove'>;

/**
 * Keeps the books of the page cache within `maxBytes`. It has a folder and a record for each, and a ledger of
 * their sizes from the coldest book to the one read last. Any of them may vanish, and no failure leaves here.
 */
export function createPageCache(disk: Disk, maxBytes: number) {
  const loaded = new RecentMap<StoredPath, Promise<BookCache>>();
  const unsaved = new Set<StoredPath>();
  /** Books shown since the last save. Any other is only passing through, and enters at the cold end. */
  const shown = new Set<StoredPath>();
  let ledger: RecentMap<StoredPath, number> | null = null;
  let timer: ReturnType<typeof setTimeout> | null = null;
  let lastUpkeep: Promise<unknown> = Promise.resolve();

  function book(folder: StoredPath): Promise<BookCache> {
    const cache =
      loaded.get(folder) ?? disk.readText(`${folder}/${RECORD}`).then(BookCache.parse, () => new BookCache());
    loaded.set(folder, cache);
    return cache;
  }

  async function update(folder: StoredPath, change: (cache: BookCache) => void) {
    unsaved.add(folder);
    timer ??= setTimeout(save, SAVE_DELAY_MS);
    change(await book(folder));
  }

  /** Changes to the disk take turns, so that no record is written into a folder that is being removed. */
  async function upkeep(work: () => Promise<void>) {
    await (lastUpkeep = Promise.allSettled([lastUpkeep.then(work)]));
  }

  async function readLedger(): Promise<RecentMap<StoredPath, number>> {
    const entries = await disk
      .readText(LEDGER)
      .then((text) => new RecentMap<StoredPath, number>(JSON.parse(text ?? '[]')))
      .catch(() => new RecentMap<StoredPath, number>());
    for (const name of await disk.list(CACHE_ROOT)) {
      const path = `${CACHE_ROOT}/${name}`;
      // A launch that ended before its first save leaves files that nothing accounts for.
      if (path !== LEDGER && !entries.has(path) && !loaded.has(path)) await disk.remove(path);
    }
    return entries;
  }

  async function removeBook(folder: StoredPath) {
    loaded.delete(folder);
    unsaved.delete(folder);
    ledger?.delete(folder);
    await disk.remove(folder);
  }

  async function saveWithin(limit: (total: number) => number) {
    const active = new Map<StoredPath, BookCache>();
    for (const folder of [...unsaved]) {
      unsaved.delete(folder);
      const cache = await book(folder);
      // A book with no file to its name was only imported, and reopens as fast without a record.
      if (cache.files.size > 0) active.set(folder, cache);
    }
    if (active.size === 0 && limit(0) > 0) return;

    const known = ledger ?? (await readLedger());
    const arrivals = [...active.keys()].filter((folder) => !known.has(folder));
    const order = new Map([...arrivals.map((folder) => [folder, 0] as const), ...known]);
    for (const [folder, cache] of active) order.set(folder, Math.max(cache.bytes, MIN_BOOK_BYTES));
    const books = (ledger = new RecentMap(order));
    for (const folder of shown) books.use(folder);
    shown.clear();

    const total = [...books.values()].reduce((sum, bytes) => sum + bytes, 0);
    let excess = total - limit(total);
    for (const [folder, bytes] of books) {
      if (excess <= 0) break;
      if (active.has(folder) || unsaved.has(folder)) continue;
      await removeBook(folder);
      excess -= bytes;
    }
    for (const [folder, cache] of active) {
      const before = cache.bytes;
      for (const name of cache.shed(excess)) await disk.remove(`${folder}/${name}`);
      excess -= before - cache.bytes;
      await disk.writeText(`${folder}/${RECORD}`, cache.serialize());
    }
    await disk.writeText(LEDGER, JSON.stringify([...books]));
  }

  function unloadAllBut(count: number) {
    for (const folder of loaded.keys())
      if (loaded.size > count && !unsaved.has(folder)) loaded.delete(folder);
  }

  async function save() {
    if (timer) clearTimeout(timer);
    timer = null;
    await upkeep(async () => {
      await saveWithin(() => maxBytes);
      unloadAllBut(BOOKS_IN_MEMORY);
    });
  }

  return {
    /** Look again after each wait, as a book that is not in use may be unloaded. */
    book,
    update,
    save,

    markShown(folder: StoredPath) {
      shown.add(folder);
    },

    /** Null for a file that the cache does not account for. */
    async fileBytes(path: StoredPath): Promise<number | null> {
      const { folder, name } = splitPath(path);
      return (await book(folder)).files.use(name) ?? null;
    },

    async addFile(path: StoredPath, bytes: number) {
      const { folder, name } = splitPath(path);
      if (isCachePath(path)) await update(folder, (cache) => cache.files.set(name, bytes));
    },

    /** Gives half of the cache back to a full disk. */
    shrink: () => upkeep(() => saveWithin((total) => total / 2)),

    forget: (folder: StoredPath) => upkeep(() => removeBook(folder)),

    clear: () =>
      upkeep(async () => {
        loaded.clear();
        unsaved.clear();
        ledger = null;
        await disk.remove(CACHE_ROOT);
      }),
  };
}
