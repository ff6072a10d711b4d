import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { unzipSync } from 'fflate';
import sharp from 'sharp';

import { parseImageHeader, readImageHeader } from '@/src/engine/image/header';
import { fixtures } from '@/tests/support/books';

const pages = fixtures
  .filter(({ kind }) => /^(image|jpeg|png)-/.test(kind))
  .flatMap(({ kind, path, expected }) => {
    const entries = unzipSync(readFileSync(path));
    return expected.pages.map((name, index) => ({ kind, bytes: entries[name], size: expected.sizes[index] }));
  });

function reading(bytes) {
  const lengths = [];
  const header = readImageHeader(bytes.length, async (length) => {
    lengths.push(length);
    return bytes.subarray(0, length);
  });
  return { header, lengths };
}

const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });

test('gives the displayed size of every format and orientation from one small read', async () => {
  const formats = new Set();
  for (const { kind, bytes, size } of pages) {
    const { header, lengths } = reading(bytes);
    const { format, size: found } = await header;
    formats.add(format);
    expect([kind, found.width, found.height, lengths.length]).toEqual([kind, ...size, 1]);
  }
  expect([...formats].sort()).toEqual(['avif', 'gif', 'heif', 'jpeg', 'jxl', 'png', 'webp']);
});

test('reads an extended WebP and a turned AVIF', async () => {
  const webp = await blank(301, 17).ensureAlpha(0.5).webp().toBuffer();
  const avif = await blank(64, 32).withMetadata({ orientation: 6 }).avif({ effort: 0 }).toBuffer();
  expect(parseImageHeader(webp)).toMatchObject({ format: 'webp', size: { width: 301, height: 17 } });
  expect(parseImageHeader(avif)).toMatchObject({ format: 'avif', size: { width: 32, height: 64 } });
});

test('reads on past a long block of metadata and stray bytes', async () => {
  const jpeg = await blank(30, 20).jpeg().toBuffer();
  const comment = Buffer.concat([Buffer.from([0xff, 0xfe, 0xff, 0xff]), Buffer.alloc(0xfffd, 0xc0)]);
  const stray = Buffer.from([0, 0, 0xff]);
  const { header, lengths } = reading(Buffer.concat([jpeg.subarray(0, 2), comment, stray, jpeg.subarray(2)]));
  expect((await header).size).toEqual({ width: 30, height: 20 });
  expect(lengths).toHaveLength(2);
});

test('refuses what is no image at once, and an image cut off before its size', async () => {
  const text = reading(Buffer.alloc(5_000_000, 'text'));
  await expect(text.header).rejects.toMatchObject({ code: 'bad-page' });
  expect(text.lengths).toEqual([4096]);
  await expect(reading(pages[0].bytes.subarray(0, 7)).header).rejects.toMatchObject({ code: 'bad-page' });
  await expect(reading(new Uint8Array()).header).rejects.toMatchObject({ code: 'bad-page' });
});

test('a mutated header gives a whole, positive size or a refusal', () => {
  const byte = fc.oneof(fc.constantFrom(0, 1, 0x7f, 0x80, 0xff), fc.nat(255));
  const edits = fc.array(fc.tuple(fc.oneof(fc.nat(40), fc.nat(600)), byte), { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(fc.nat(pages.length - 1), edits, fc.nat(1200), (index, changes, length) => {
      const bytes = pages[index].bytes.slice(0, length);
      for (const [at, value] of changes) bytes[at] = value;
      const header = parseImageHeader(bytes);
      if (header === null || header === 'incomplete') return true;
      return [header.size.width, header.size.height].every((side) => Number.isInteger(side) && side >= 1);
    }),
    { seed: 1, numRuns: process.env.FULL_RUN ? 200_000 : 5000 },
  );
});
