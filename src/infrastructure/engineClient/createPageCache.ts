import { CACHE_ROOT, isCachePath } from '@/src/engine/protocol/calls';
import type { FileStore, StoredPath } from '@/src/infrastructure/files/contract';
import { splitPath } from '@/src/infrastructure/files/paths';
import { logged } from '@/src/shared/log';
import { RecentMap } from '@/src/shared/RecentMap';
import { createLock } from '@/src/shared/slots';

import { BookCache } from './BookCache';
import { planEviction } from './eviction';

/** Raise it when cached pictures, listings or records change in meaning. Older folders then age out. */
const VERSION = 2;
const LEDGER = `${CACHE_ROOT}/books.json`;
const RECORD = 'book.json';
const BOOKS_IN_MEMORY = 8;
const SAVE_DELAY_MS = 300;

export const cacheFolder = (hash: string): StoredPath =>
  `${CACHE_ROOT}/${hash.replace(/\W/g, '-')}.${VERSION}`;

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
  const inTurn = createLock();

  async function readRecord(folder: StoredPath): Promise<BookCache> {
    if (ledger && !ledger.has(folder)) return new BookCache();
    return BookCache.parse(
      await disk.readText(`${folder}/${RECORD}`).catch(logged('Reading the page cache', null)),
    );
  }

  function book(folder: StoredPath): Promise<BookCache> {
    const cache = loaded.get(folder) ?? readRecord(folder);
    loaded.set(folder, cache);
    return cache;
  }

  async function update(folder: StoredPath, change: (cache: BookCache) => void) {
    unsaved.add(folder);
    timer ??= setTimeout(save, SAVE_DELAY_MS);
    change(await book(folder));
  }

  /** Changes to the disk take turns, so that no record is written into a folder that is being removed. */
  const upkeep = (work: () => Promise<void>) => inTurn(work).catch(logged('Tidying the page cache'));

  async function readLedger(): Promise<RecentMap<StoredPath, number>> {
    const entries = await disk
      .readText(LEDGER)
      .then((text) => new RecentMap<StoredPath, number>(JSON.parse(text ?? '[]')))
      .catch(logged('Reading the page cache', new RecentMap<StoredPath, number>()));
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

  /** Brings the ledger up to date with the books that changed, and returns them. */
  async function takeChanges(): Promise<Set<StoredPath>> {
    const changed = new Map<StoredPath, number>();
    for (const folder of [...unsaved]) {
      unsaved.delete(folder);
      const { bytes } = await book(folder);
      // A book with no file to its name was only imported, and reopens as fast without a record.
      if (bytes > 0) changed.set(folder, bytes);
    }
    if (changed.size > 0) {
      // A Map keeps each key's first place and its last value.
      const known = ledger ?? (await readLedger());
      const arrivals = [...changed].filter(([folder]) => !known.has(folder));
      ledger = new RecentMap(new Map([...arrivals, ...known, ...changed]));
      for (const folder of shown) ledger.use(folder);
      shown.clear();
    }
    return new Set(changed.keys());
  }

  async function saveWithinLimit(changed: Set<StoredPath>) {
    const books = new Map((ledger ??= await readLedger()));
    const allowances = planEviction(books, maxBytes, changed);
    for (const folder of new Set([...allowances.keys(), ...changed])) {
      const allowance = allowances.get(folder) ?? Infinity;
      if (allowance === 0) {
        books.delete(folder);
        await removeBook(folder);
        continue;
      }
      const cache = await book(folder);
      for (const name of cache.shedTo(allowance)) await disk.remove(`${folder}/${name}`);
      books.set(folder, cache.bytes);
      await disk.writeText(`${folder}/${RECORD}`, cache.serialize());
    }
    ledger = new RecentMap(books);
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
      const changed = await takeChanges();
      if (changed.size > 0) await saveWithinLimit(changed);
      unloadAllBut(BOOKS_IN_MEMORY);
    });
  }

  return {
    /** Look again after each wait, as a book that is not in use may be unloaded. */
    book,
    update,
    save,

    /** Reads the ledger and the latest records ahead of need. */
    async preload() {
      await upkeep(async () => void (ledger ??= await readLedger()));
      await Promise.all([...(ledger?.keys() ?? [])].slice(-BOOKS_IN_MEMORY).map(book));
    },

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

    forget: (folder: StoredPath) => upkeep(() => removeBook(folder)),

    clear: () =>
      upkeep(async () => {
        loaded.clear();
        unsaved.clear();
        ledger = new RecentMap();
        await disk.remove(CACHE_ROOT);
      }),
  };
}
