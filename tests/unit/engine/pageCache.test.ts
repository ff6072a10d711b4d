import { cacheFolder, createPageCache } from '@/src/infrastructure/engineClient/createPageCache';

jest.mock('expo-crypto', () => ({}));

const LIMIT = 64_000;
const PAGE_BYTES = 300;

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

function setUp() {
  const stored = new Map();
  const under = (folder) => [...stored.keys()].filter((path) => `${path}/`.startsWith(`${folder}/`));
  const disk = {
    readText: async (path) => stored.get(path) ?? null,
    writeText: async (path, text) => void stored.set(path, text),
    list: async (folder) => [
      ...new Set(under(folder).map((path) => path.slice(folder.length).split('/')[1])),
    ],
    remove: async (path) => under(path).forEach((found) => stored.delete(found)),
  };
  const launch = () => createPageCache(disk, LIMIT);
  const pagePath = (hash, page) => `${cacheFolder(hash)}/${page}.page`;
  async function read(cache, hash, pageCount, { shown = true } = {}) {
    for (let page = 1; page <= pageCount; page++) {
      if (shown) cache.markShown(cacheFolder(hash));
      stored.set(pagePath(hash, page), 'page');
      await cache.addFile(pagePath(hash, page), PAGE_BYTES);
      await jest.advanceTimersByTimeAsync(100);
    }
    await cache.save();
  }
  const has = (hash, page) => stored.has(pagePath(hash, page));
  const pageBytes = () => [...stored.values()].filter((text) => text === 'page').length * PAGE_BYTES;
  return { stored, disk, launch, pagePath, read, has, pageBytes };
}

test('the index, page sizes, answers and files outlast a restart', async () => {
  const { launch, read, pagePath } = setUp();
  const first = launch();
  await first.update(cacheFolder('a'), (book) => {
    book.index = { format: 'cbz', pageCount: 3 };
    book.setPageSize(2, { width: 5, height: 7 });
    book.setAnswer('edgeColor', '2', '#102030');
  });
  await read(first, 'a', 1);

  const second = launch();
  const book = await second.book(cacheFolder('a'));
  expect(book.pageSizes()).toEqual([null, { width: 5, height: 7 }, null]);
  expect(book.answer('edgeColor', '2')).toBe('#102030');
  expect(await second.fileBytes(pagePath('a', 1))).toBe(PAGE_BYTES);
});

test('a long read stays within the bound and leaves other books their latest pages', async () => {
  const { launch, read, has, pageBytes } = setUp();
  await read(launch(), 'earlier', 100);
  await read(launch(), 'long', 600);
  expect(pageBytes()).toBeLessThanOrEqual(LIMIT);
  expect(pageBytes()).toBeGreaterThan(LIMIT * 0.9);
  expect([has('earlier', 1), has('earlier', 100)]).toEqual([false, true]);
  expect([has('long', 1), has('long', 600)]).toEqual([false, true]);
});

test('a large import stays bounded and pushes out no book that was read', async () => {
  const { stored, launch, read, has } = setUp();
  const cache = launch();
  await read(cache, 'read', 2);
  for (let book = 0; book < 300; book++) await read(cache, `imported${book}`, 1, { shown: false });
  expect(has('read', 1)).toBe(true);
  expect(JSON.parse(stored.get('cache/pages/books.json')).length).toBeLessThan(120);
  expect(stored.size).toBeLessThan(250);
});

test('after a preload, the latest book and an unknown one are looked up without a read', async () => {
  const { disk, launch, read, pagePath } = setUp();
  await read(launch(), 'a', 1);
  const cache = launch();
  await cache.preload();
  disk.readText = jest.fn();
  expect([await cache.fileBytes(pagePath('a', 1)), await cache.fileBytes(pagePath('b', 1))]).toEqual([
    PAGE_BYTES,
    null,
  ]);
  expect(disk.readText).not.toHaveBeenCalled();
});

test('a book that was only indexed writes nothing', async () => {
  const { stored, launch } = setUp();
  const cache = launch();
  await cache.update(cacheFolder('a'), (book) => (book.index = { format: 'pdf', pageCount: 1 }));
  await cache.save();
  expect(stored.size).toBe(0);
});

test.each(['', '{"sizes":[],"fi', '{"files":[["1.page",1]]}', '7'])(
  'records that read %j count as empty, and their files are swept away',
  async (text) => {
    const { stored, launch, read, has, pagePath } = setUp();
    await read(launch(), 'a', 1);
    await read(launch(), 'b', 1);
    for (const path of stored.keys()) if (path.endsWith('.json')) stored.set(path, text);
    const cache = launch();
    expect(await cache.fileBytes(pagePath('b', 1))).toBeNull();
    await read(cache, 'b', 1);
    expect([has('a', 1), has('b', 1)]).toEqual([false, true]);
  },
);

test('a disk that fails costs only the cache', async () => {
  const { disk, launch, read, pagePath } = setUp();
  for (const call of Object.keys(disk)) disk[call] = () => Promise.reject(new Error('EIO'));
  const cache = launch();
  await read(cache, 'a', 2);
  expect(await cache.fileBytes(pagePath('a', 2))).toBe(PAGE_BYTES);
});

test('forgets one book, and clears all', async () => {
  const { stored, launch, read, has, pagePath } = setUp();
  const cache = launch();
  await read(cache, 'a', 50);
  await read(cache, 'b', 50);
  await cache.forget(cacheFolder('a'));
  expect([has('a', 50), await cache.fileBytes(pagePath('a', 50)), has('b', 50)]).toEqual([false, null, true]);
  await cache.clear();
  expect([stored.size, await cache.fileBytes(pagePath('b', 50))]).toEqual([0, null]);
});

test('no hash can name a folder outside the cache', () => {
  expect(cacheFolder('../books')).toBe('cache/pages/---books.2');
});
