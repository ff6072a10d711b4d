import { resolveObjectURL } from 'node:buffer';

import { cachedUri, removeCached, storeBlob } from '@/src/infrastructure/engineClient/cachedFiles';

const mockDisk = new Map();

jest.mock('@/src/shared/opfs', () => ({ opfsFile: async (path) => mockDisk.get(path) }));
jest.mock('@/src/infrastructure/files/files', () => ({
  files: {
    size: async (path) => mockDisk.get(path)?.size ?? null,
    copyIn: async ({ source }, path) => void mockDisk.set(path, source),
    remove: async () => mockDisk.clear(),
  },
}));

const FOLDER = 'cache/pages/book';

async function showPages(count: number, bytes: number) {
  const blob = new Blob([new Uint8Array(bytes)]);
  const urls = [];
  for (let page = 1; page <= count; page++) {
    void storeBlob(`${FOLDER}/${page}`, blob);
    urls.push(await cachedUri(`${FOLDER}/${page}`, bytes));
  }
  return urls;
}

afterEach(() => removeCached(FOLDER));

test.each([
  ['pages', 100, 2 * 1024 ** 2, 16],
  ['thumbnails', 2000, 100, 500],
  ['huge pages', 20, 20 * 1024 ** 2, 8],
])('only the latest %s keep their object URLs', async (_, count, bytes, kept) => {
  const urls = await showPages(count, bytes);
  expect(urls.filter((url) => resolveObjectURL(url))).toEqual(urls.slice(-kept));
});

test('a revoked page comes back from the disk, unless it was cut short there', async () => {
  await showPages(600, 100);
  expect(resolveObjectURL(await cachedUri(`${FOLDER}/1`, 100)).size).toBe(100);
  expect(await cachedUri(`${FOLDER}/2`, 101)).toBeNull();
});

test('removing a book revokes its URLs, after its last write', async () => {
  const urls = await showPages(3, 100);
  await removeCached(FOLDER);
  expect([urls.filter((url) => resolveObjectURL(url)), mockDisk.size]).toEqual([[], 0]);
});
