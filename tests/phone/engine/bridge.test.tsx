import fs from 'node:fs';

import sharp from 'sharp';

import { NEUTRAL_FILTERS } from '@/src/engine/protocol/values';
import { fixture, QUIET_FERRY, VELVET_SIGNAL } from '@/tests/support/books';
import { colorDistance, pagesInPicture, readPicture } from '@/tests/support/colors';
import { longPdf } from '@/tests/support/pdfWriter';
import { writeSparseZip } from '@/tests/support/sparseZip';

import { device, eventually, phone } from '../support/phone';
import { BOX, bytesAt, colorAt, expectPage, JOB, launchEngine, onDisk, placeBook, scratchFile } from './rig';

/** Noise does not compress, so this is a page of several bridge chunks. */
const largePage = (mean: number) =>
  sharp({
    create: {
      width: 800,
      height: 900,
      channels: 3,
      background: 'black',
      noise: { type: 'gaussian', mean, sigma: 40 },
    },
  })
    .png({ compressionLevel: 0 })
    .toBuffer();

test('the last pages of a 5 GB ZIP64 book arrive untouched, and a stored one never crosses the bridge', async () => {
  const pages = await Promise.all([60, 120, 180].map(largePage));
  const path = scratchFile();
  const size = writeSparseZip(path, [
    { name: '1.png', bytes: pages[0] },
    { name: 'extras.bin', hole: 5 * 1024 ** 3 },
    { name: '2.png', bytes: pages[1] },
    { name: '3.png', bytes: pages[2], deflated: true },
  ]);
  const engine = await launchEngine();
  const file = placeBook({ path });
  const isUntouched = async (page) =>
    bytesAt((await engine.picture(file, { page, box: BOX }, JOB)).tiles[0]).equals(pages[page - 1]);

  expect(size).toBeGreaterThan(5 * 1024 ** 3);
  expect(await engine.index(file, JOB)).toEqual({ format: 'cbz', pageCount: 3 });
  const before = device.bridge.toEngine + device.bridge.fromEngine;
  expect([await isUntouched(1), await isUntouched(2)]).toEqual([true, true]);
  expect(device.bridge.toEngine + device.bridge.fromEngine - before).toBeLessThan(20_000);

  const written = device.disk.bytesWritten;
  await Promise.all(
    [100, 200].map((width) => engine.picture(file, { page: 3, box: { width, height: 900 } }, JOB)),
  );
  expect(await isUntouched(3)).toBe(true);
  // Once on its way in from past 2 GiB, and once to the cache.
  expect((device.disk.bytesWritten - written) / pages[2].length).toBeLessThan(2.3);
  expect(device.disk.list(onDisk('temporary'))).toEqual([]);
});

test('a WebView that dies, at work or at rest, is replaced without a failed call', async () => {
  const engine = await launchEngine();
  const file = placeBook(QUIET_FERRY);
  device.onAccess = ({ target }) => {
    if (target !== onDisk(file.path)) return;
    device.onAccess = null;
    device.killWebViews();
  };
  await expectPage(engine, QUIET_FERRY, file, 1);
  expect(device.onAccess).toBeNull();

  device.killWebViews();
  device.disk.purgeCache();
  await expectPage(engine, QUIET_FERRY, file, 2);

  device.warnOfMemory();
  await eventually(() => expect(phone.views('WebView')).toHaveLength(0));
});

test('after a restart the last page read is shown without starting the engine', async () => {
  const book = fixture('rar5-compressed');
  const first = await launchEngine();
  const file = placeBook(book);
  await first.index(file, JOB);
  await expectPage(first, book, file, 7);
  device.setAppState('background');
  await eventually(() =>
    expect(fs.readFileSync(onDisk(`cache/pages/${file.hash}.2/book.json`), 'utf8')).toContain('"picture 7"'),
  );
  phone.kill();
  device.disk.moveAppFolder();

  const engine = await launchEngine();
  const { messages } = device.bridge;
  expect(await engine.index(file, JOB)).toEqual({ format: 'cbr', pageCount: 9 });
  const { pageSize } = await expectPage(engine, book, file, 7);
  expect((await engine.knownPageSizes(file))[6]).toEqual(pageSize);
  expect([device.bridge.messages, phone.views('WebView')]).toEqual([messages, []]);

  const controller = new AbortController();
  const cancelled = engine.picture(file, { page: 7, box: BOX }, { ...JOB, signal: controller.signal });
  controller.abort();
  await expect(cancelled).rejects.toMatchObject({ code: 'cancelled' });

  fs.rmSync(onDisk(file.path));
  await expect(engine.index(file, JOB)).rejects.toMatchObject({ code: 'file-gone' });
});

test('a purged or damaged cache is rebuilt, and a full disk or a lost book is named', async () => {
  const engine = await launchEngine();
  const solid = fixture('rar5-solid');
  const [solidFile, file] = [placeBook(solid), placeBook(VELVET_SIGNAL)];
  await expectPage(engine, solid, solidFile, 9);
  device.disk.purgeCache();
  const { tiles } = await expectPage(engine, solid, solidFile, 9);
  fs.truncateSync(onDisk(tiles[0].path), 100);
  await expectPage(engine, solid, solidFile, 9);

  device.disk.freeBytes = 100;
  await expect(engine.picture(file, { page: 1, box: BOX }, JOB)).rejects.toMatchObject({ code: 'disk-full' });
  await expect(engine.saveJpeg(file, { page: 1, box: BOX }, 'covers/a.jpg', JOB)).rejects.toMatchObject({
    code: 'disk-full',
  });
  expect(fs.existsSync(onDisk('covers/a.jpg'))).toBe(false);
  device.disk.freeBytes = 1024 ** 3;
  await expectPage(engine, VELVET_SIGNAL, file, 1);
  await expectPage(engine, solid, solidFile, 9);

  const solidFolder = onDisk(`cache/pages/${solidFile.hash}.2`);
  expect(fs.existsSync(solidFolder)).toBe(true);
  await engine.forget(solidFile);
  expect(fs.existsSync(solidFolder)).toBe(false);
  fs.rmSync(onDisk(file.path));
  await expect(engine.thumbnail(file, 20, 100, JOB)).rejects.toMatchObject({ code: 'file-gone' });
});

test('draws slices, regions, filters, margins, edge colours and JPEG files', async () => {
  const engine = await launchEngine();
  const webtoon = fixture('shape-webtoon');
  const strip = await engine.picture(
    placeBook(webtoon),
    { page: 2, box: { width: 1170, height: 30_000 } },
    JOB,
  );
  const slices = await Promise.all(strip.tiles.map((tile) => sharp(bytesAt(tile)).metadata()));
  expect(slices.map(({ width, height }) => [width, height])).toEqual([
    ...Array(9).fill([800, 2048]),
    [800, 1568],
  ]);

  const trimmed = fixture('trim-white');
  const file = placeBook(trimmed);
  const [[width, height]] = trimmed.expected.sizes;
  const [{ x, y, w, h }] = trimmed.expected.trim;
  const region = await engine.contentRect(file, 1, JOB);
  expect(region).toEqual({ x: x / width, y: y / height, w: w / width, h: h / height });
  expect(colorDistance(await engine.edgeColor(file, { page: 1 }, JOB), '#fcfcfc')).toBeLessThan(3);
  expect(await engine.saveJpeg(file, { page: 1, region, box: BOX }, 'covers/a.jpg', JOB)).toEqual({
    width: w,
    height: h,
  });
  expect(await sharp(onDisk('covers/a.jpg')).metadata()).toMatchObject({
    format: 'jpeg',
    width: w,
    height: h,
  });
  expect((await sharp(bytesAt(await engine.thumbnail(file, 1, 120, JOB))).metadata()).width).toBe(120);

  const filters = { ...NEUTRAL_FILTERS, grayscale: true };
  const gray = await engine.picture(file, { page: 1, region, box: BOX, filters }, JOB);
  expect(gray.tiles.map(({ rect }) => rect)).toEqual([region]);
  expect(await colorAt(gray, ...trimmed.expected.probe)).toMatch(/^#(..)\1\1$/);
});

test("a scan's JPEG is handed over as it lies in the PDF", async () => {
  const book = fixture('pdf-scanned');
  const engine = await launchEngine();
  const { tiles } = await expectPage(engine, book, placeBook(book), 2);
  expect(fs.readFileSync(book.path).includes(bytesAt(tiles[0]))).toBe(true);
});

test('a WebView that decodes no AVIF, JPEG XL or HEIF still draws them', async () => {
  const book = fixture('image-all-formats');
  const engine = await launchEngine();
  const file = placeBook(book);
  await engine.index(file, JOB);
  phone.views('WebView')[0].parent.instance.injectJavaScript(`{
    delete window.ImageDecoder;
    const decode = createImageBitmap;
    createImageBitmap = (source) => (source instanceof Blob ? Promise.reject(new Error('old')) : decode(source));
  }`);
  for (const [index, name] of book.expected.pages.entries()) {
    const thumbnail = engine.thumbnail(file, index + 1, 200, JOB);
    if (!/\.(avif|jxl|hei[cf])$/.test(name))
      await expect(thumbnail).rejects.toMatchObject({ code: 'bad-page' });
    else expect(pagesInPicture(book, await readPicture(bytesAt(await thumbnail)))).toEqual([index + 1]);
  }
});

test('a large scan is trimmed to within four pixels, and never into its content', async () => {
  const content = { left: 201, top: 333, width: 1803, height: 2501 };
  const ink = { create: { ...content, channels: 3, background: 'navy' } };
  const bytes = await sharp({ create: { width: 2403, height: 3401, channels: 3, background: 'white' } })
    .composite([{ input: ink, left: content.left, top: content.top }])
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4' })
    .toBuffer();
  const path = scratchFile();
  writeSparseZip(path, [{ name: '1.jpg', bytes }]);
  const { x, y, w, h } = await (await launchEngine()).contentRect(placeBook({ path }), 1, JOB);
  const spare = [201 - x * 2403, 333 - y * 3401, (x + w) * 2403 - 2004, (y + h) * 3401 - 2834];
  expect(Math.min(...spare)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...spare)).toBeLessThan(4);
});

test("a long PDF's text is read by workers, which the page's policy allows", async () => {
  const path = scratchFile();
  fs.writeFileSync(path, longPdf());
  const engine = await launchEngine();
  const { hits } = await engine.search(placeBook({ path }), 'LIGHTHOUSE', 1, 90, JOB);
  expect(hits.map(({ page }) => page)).toEqual([10, 20, 30, 40, 50, 60, 70, 80, 90]);
  expect(device.bridge.workersStarted).toBeGreaterThan(0);
});
