import {
  cachedBlob,
  holdIfWhole,
  removeBlobs,
  storeBlob,
} from '@/src/infrastructure/engineClient/cachedBlobs.web';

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

function storePages(count: number, bytes: number) {
  const blob = new Blob([new Uint8Array(bytes)]);
  const paths = Array.from({ length: count }, (_, index) => `${FOLDER}/${index + 1}`);
  return { paths, written: Promise.all(paths.map((path) => storeBlob(path, blob))) };
}

async function stillThere(paths: string[]) {
  const blobs = await Promise.all(paths.map(cachedBlob));
  return paths.filter((_, index) => blobs[index]);
}

afterEach(() => removeBlobs(FOLDER));

test.each([
  ['pages', 100, 2 * 1024 ** 2, 16],
  ['thumbnails', 2000, 100, 500],
  ['huge pages', 20, 20 * 1024 ** 2, 8],
])('only the latest %s outlive a purge', async (_, count, bytes, kept) => {
  const { paths, written } = storePages(count, bytes);
  await written;
  mockDisk.clear();
  expect(await stillThere(paths)).toEqual(paths.slice(-kept));
});

test('a page that was let go comes back from the disk, unless it was cut short there', async () => {
  storePages(600, 100);
  expect(await holdIfWhole(`${FOLDER}/1`, 100)).toBe(true);
  expect(await holdIfWhole(`${FOLDER}/2`, 101)).toBe(false);
});

test('removing a book lets its pages go, after its last write', async () => {
  const { paths } = storePages(3, 100);
  await removeBlobs(FOLDER);
  expect([await stillThere(paths), mockDisk.size]).toEqual([[], 0]);
});
