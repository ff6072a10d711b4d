import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { readComicTags } from '@/src/engine/archive/comicInfo';
import { crc32 } from '@/src/engine/archive/guards';
import { listPages } from '@/src/engine/archive/pages';
import { EngineError } from '@/src/engine/protocol/errors';
import { fixture } from '@/tests/support/books';

import { digest, open, pack } from './support';

const RUNS = { seed: 20270106, numRuns: process.env.FULL_RUN ? 600 : 40, endOnFailure: true };

/** Overwrites of one to four bytes in a row, at any of `places`. */
const edits = (places) =>
  fc.array(
    fc.record({
      at: fc.noBias(fc.nat(places.length - 1)).map((index) => places[index]),
      value: fc.oneof(fc.constantFrom(0, 0x7f, 0x80, 0xff), fc.nat(255)),
      length: fc.integer({ min: 1, max: 4 }),
    }),
    { minLength: 1, maxLength: 3 },
  );

function edited(original, changes) {
  const bytes = Buffer.from(original);
  for (const { at, value, length } of changes) bytes.fill(value, at, Math.min(at + length, bytes.length));
  return bytes;
}

const span = (start, end) => Array.from({ length: end - start }, (_, index) => start + index);

/** Mends RAR header checksums, so that the damage reaches the code behind them. */
function mendChecksums(bytes, entries) {
  for (const { headerOffset, dataOffset } of entries) {
    const header = bytes.subarray(headerOffset, dataOffset);
    if (bytes[6] === 1) header.writeUInt32LE(crc32(header.subarray(4)));
    else header.writeUInt16LE(crc32(header.subarray(2)) & 0xffff);
  }
}

const refusal = (error) => expect(error).toBeInstanceOf(EngineError);

test.each([
  'rar4-compressed',
  'rar4-solid',
  'rar5-stored',
  'rar5-solid',
  'zip-zip64',
  'zip-descriptors-deflated',
  'zip-names-shift-jis',
])('%s with damaged headers gives true pages or an EngineError', async (kind) => {
  const original = readFileSync(fixture(kind).path);
  const { reader: intact } = await open(original);
  const isRar = kind.startsWith('rar');
  const contents = await Promise.all(intact.entries.map((entry) => intact.read(entry).then(digest)));
  const places = [
    ...span(1, 30),
    ...intact.entries.flatMap(({ headerOffset }) => span(Math.max(1, headerOffset), headerOffset + 70)),
    ...span(original.length - (isRar ? 10 : 700), original.length),
  ];

  async function readAll(bytes) {
    const { reader } = await open(bytes);
    for (const page of listPages(reader.entries)) {
      const pageDigest = await reader.read(page).then(digest, refusal);
      if (pageDigest && page.crc) expect(contents).toContain(pageDigest);
    }
  }

  await fc.assert(
    fc.asyncProperty(edits(places), async (changes) => {
      const bytes = edited(original, changes);
      if (isRar) mendChecksums(bytes, intact.entries);
      await readAll(bytes).catch(refusal);
    }),
    RUNS,
  );
});

test.each(['comicinfo-utf8', 'comicinfo-utf16'])('%s, damaged, gives text or nothing', async (kind) => {
  const { reader } = await open(readFileSync(fixture(kind).path));
  const xml = await reader.read(reader.entries.find(({ name }) => name.endsWith('.xml')));
  await fc.assert(
    fc.asyncProperty(edits(span(0, xml.length)), async (changes) => {
      const book = await open(pack('zip stored', [{ name: 'ComicInfo.xml', data: edited(xml, changes) }]));
      const fields = Object.values((await readComicTags(book.reader)).comicInfo ?? {});
      expect(fields.filter((field) => typeof field !== 'string')).toEqual([]);
    }),
    RUNS,
  );
});
