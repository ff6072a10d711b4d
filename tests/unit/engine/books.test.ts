import { readFileSync } from 'node:fs';

import { zipSync } from 'fflate';
import sharp from 'sharp';

import { createHandlers } from '@/src/engine/handlers';
import { memorySource } from '@/src/engine/io';
import { findBook, HEAD_BYTES } from '@/src/engine/protocol/format';
import { LIMITS } from '@/src/engine/protocol/limits';
import { NEUTRAL_FILTERS, WHOLE_PAGE } from '@/src/engine/protocol/values';
import { fixture, fixtures } from '@/tests/support/books';

/** The engine over a book in memory, which may claim to be larger than its bytes. */
function setUp(bytes, size = bytes.length) {
  const cache = new Map();
  const traffic = { bytesRead: 0, ranges: [], stored: [] };
  const io = {
    openBook: async () => ({
      size,
      read(offset, length) {
        traffic.bytesRead += Math.min(length, size - offset);
        return memorySource(bytes).read(offset, length);
      },
      storeRange: async (range) => void traffic.ranges.push(range),
    }),
    openCached: async (path) => (cache.has(path) ? memorySource(cache.get(path)) : null),
    deliverUntouched: (image) => image.store(),
    async store(path, load) {
      if (cache.has(path)) return;
      cache.set(path, Buffer.from(await load()));
      traffic.stored.push(path);
    },
    loadAsset: async () => readFileSync('node_modules/node-unrar-js/esm/js/unrar.wasm'),
  };
  const handlers = createHandlers(io);
  const book = { path: 'book', size, folder: 'cache' };
  const call = (method, params = {}, signal = new AbortController().signal) =>
    handlers[method]({ book, ...params }, signal);
  const box = { width: 400, height: 600 };
  const picture = (page, signal?) =>
    call(
      'picture',
      { page, box, region: WHOLE_PAGE, filters: NEUTRAL_FILTERS, shownAsIs: ['jpeg', 'png'] },
      signal,
    );
  return { cache, traffic, call, picture };
}

const bytesOf = (kind) => readFileSync(fixture(kind).path);

test('the first bytes decide the format', () => {
  const sniffFormat = (bytes) => findBook(bytes)?.format ?? null;
  for (const { name, path, expected } of fixtures)
    expect([name, sniffFormat(readFileSync(path))]).toEqual([name, expected.format]);
  expect(sniffFormat(Buffer.from(`${'\n'.repeat(500)}%PDF-1.4`))).toBe('pdf');
  expect(sniffFormat(zipSync({ 'a.pdf': [Buffer.from('%PDF-1.4'), { level: 0 }] }))).toBe('cbz');
});

describe('limits are refused after a few small reads', () => {
  test.each([
    ['pdf-too-large', '%PDF-1.7', LIMITS.pdfBytes + 1],
    ['archive-too-large', 'PK\x03\x04', LIMITS.archiveBytes + 1],
    ['archive-too-large', 'Rar!\x1a\x07\x01\x00', LIMITS.archiveBytes + 1],
    ['unknown-format', '<html>', 2 ** 40],
    ['empty', '', 0],
  ])('%s', async (code, start, size) => {
    const { call, traffic } = setUp(Buffer.from(start, 'latin1'), size);
    await expect(call('index')).rejects.toMatchObject({ code });
    expect(traffic.bytesRead).toBeLessThanOrEqual(
      code === 'unknown-format' ? HEAD_BYTES.usual + HEAD_BYTES.most : HEAD_BYTES.usual,
    );
  });

  test('page-too-many-pixels, which spoils no other page', async () => {
    const png = await sharp({ create: { width: 2, height: 3, channels: 3, background: 'red' } })
      .png()
      .toBuffer();
    const vast = Buffer.concat([png, Buffer.alloc(4_000_000)]);
    vast.writeUInt32BE(12_248, 16);
    vast.writeUInt32BE(12_248, 20);
    const { picture, traffic } = setUp(zipSync({ '1.png': vast, '2.png': png }, { level: 0 }));
    await expect(picture(1)).rejects.toMatchObject({ code: 'page-too-many-pixels' });
    expect(traffic.bytesRead).toBeLessThan(200_000);
    expect((await picture(2)).pageSize).toEqual({ width: 2, height: 3 });
  });
});

test('a stored page is a range of the book', async () => {
  const { picture, traffic } = setUp(bytesOf('zip-stored'));
  const { tiles, pageSize } = await picture(2);
  const [{ offset, length }] = traffic.ranges;
  expect([tiles, traffic.stored]).toEqual([
    [
      {
        path: 'cache/2.page',
        rect: WHOLE_PAGE,
        header: { format: 'jpeg', size: pageSize, reoriented: false },
      },
    ],
    [],
  ]);
  expect(await sharp(bytesOf('zip-stored').subarray(offset, offset + length)).metadata()).toMatchObject(
    pageSize,
  );
});

test('a page that does not exist or is no image fails alone', async () => {
  const { picture, call } = setUp(bytesOf('bad-page-image'));
  const { badPages, pageCount } = fixture('bad-page-image').expected;
  for (const page of [0, ...badPages, pageCount + 1])
    await expect(picture(page)).rejects.toMatchObject({ code: 'bad-page' });
  const sizes = await call('pageSizes', { pages: [badPages[0], 1] });
  expect(sizes).toEqual([null, expect.any(Object)]);
});

describe('a solid archive', () => {
  const { pageCount } = fixture('rar5-solid').expected;
  const backwards = Array.from({ length: pageCount }, (_, index) => pageCount - index);

  test('is unpacked once, in whatever order and however many pages are asked for', async () => {
    const { picture, call, traffic } = setUp(bytesOf('rar5-solid'));
    await Promise.all([...backwards.map((page) => picture(page)), call('pageSizes', { pages: backwards })]);
    const pages = traffic.stored.filter((path) => path.endsWith('.page'));
    expect(pages.sort()).toEqual(backwards.map((page) => `cache/${page}.page`).sort());

    traffic.bytesRead = 0;
    await call('close', { folder: null });
    for (const page of backwards) await picture(page);
    expect(traffic.bytesRead).toBeLessThanOrEqual(1024);
  });

  test('gives the same pages after the cache was purged', async () => {
    const { picture, cache } = setUp(bytesOf('rar5-solid'));
    for (const page of backwards) await picture(page);
    const before = new Map(cache);
    for (const page of backwards) {
      cache.clear();
      const [{ path }] = (await picture(page)).tiles;
      expect(cache.get(path).equals(before.get(path))).toBe(true);
    }
  });

  test('is not unpacked for a cancelled job', async () => {
    const { picture, traffic } = setUp(bytesOf('rar5-solid'));
    await expect(picture(1, AbortSignal.abort())).rejects.toMatchObject({ code: 'cancelled' });
    expect(traffic.stored).toEqual(['cache/entries.json']);
  });
});
