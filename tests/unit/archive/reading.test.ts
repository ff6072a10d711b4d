import { openArchive } from '@/src/engine/archive/openArchive';
import { listPages } from '@/src/engine/archive/pages';
import { EngineError } from '@/src/engine/protocol/errors';
import { LIMITS } from '@/src/engine/protocol/limits';
import { unpackRar4Name } from '@/src/engine/rar/rar4Name';
import { warmUpUnrar } from '@/src/engine/rar/unrarModule';

import { digest, loadAsset, memorySource, noise, open, pack } from './support';

const PAGE_BYTES = 200_000;
const files = [0, 1, 2, 3].map((seed) => ({ name: `${seed}.jpg`, data: noise(PAGE_BYTES, seed) }));
const digests = files.map(({ data }) => digest(data));
const RANDOM_ACCESS = ['zip stored', 'zip deflated', 'rar stored', 'rar compressed'];
const readAll = (reader, order) =>
  Promise.all(order.map((at) => reader.read(reader.entries[at]).then(digest)));

describe.each([...RANDOM_ACCESS, 'rar solid'])('%s', (kind) => {
  const bytes = pack(kind, files);

  test('answers overlapping reads in any order', async () => {
    const { reader } = await open(bytes);
    const order = [2, 3, 0, 0, 3, 1];
    expect(await readAll(reader, order)).toEqual(order.map((at) => digests[at]));
    expect(reader.solid).toBe(kind === 'rar solid');
  });

  test('reopens from its cached entries, and then takes one read for each page in order', async () => {
    const cached = JSON.parse(JSON.stringify((await open(bytes)).reader.entries));
    const { reader, source } = await open(bytes, cached);
    expect(source.reads).toBe(0);
    expect(await readAll(reader, [0, 1, 2, 3])).toEqual(digests);
    expect(source.reads).toBe(4);
  });

  test('loses only the damaged page', async () => {
    const damaged = Buffer.from(bytes);
    damaged[Math.round(PAGE_BYTES * 1.5)] ^= 1;
    const { reader } = await open(damaged);
    await expect(reader.read(reader.entries[1])).rejects.toMatchObject({ code: 'bad-page' });
    expect(await readAll(reader, [2, 0, 3])).toEqual([digests[2], digests[0], digests[3]]);
  });

  test('is corrupt when cut short', async () => {
    await expect(open(bytes.subarray(0, -1000))).rejects.toMatchObject({ code: 'corrupt' });
  });

  test('passes on a failed read, and works again afterwards', async () => {
    const { reader, source } = await open(bytes);
    jest.spyOn(source, 'read').mockRejectedValueOnce(new EngineError('file-gone'));
    await expect(reader.read(reader.entries[2])).rejects.toMatchObject({ code: 'file-gone' });
    expect(await readAll(reader, [2])).toEqual([digests[2]]);
  });

  test('gives the range of a stored page, and of no other', async () => {
    const { reader } = await open(bytes);
    const range = await reader.storedRange(reader.entries[2]);
    const stored = range && digest(bytes.subarray(range.offset, range.offset + range.length));
    expect(stored).toBe(kind.endsWith('stored') ? digests[2] : null);
  });
});

test.each(RANDOM_ACCESS)('%s gives the start of a page without reading the rest', async (kind) => {
  const { reader, source } = await open(pack(kind, files));
  source.bytesRead = 0;
  const start = await reader.readStart(reader.entries[3], 4096);
  expect(digest(start.subarray(0, 4096))).toBe(digest(files[3].data.subarray(0, 4096)));
  expect(source.bytesRead).toBeLessThan(PAGE_BYTES / 2);
});

test.each(['zip stored', 'rar stored'])('%s lists many small entries in a few reads', async (kind) => {
  const small = Array.from({ length: 500 }, (_, at) => ({ name: `${at}.png`, data: noise(500) }));
  const { reader, source } = await open(pack(kind, small));
  expect(reader.entries).toHaveLength(500);
  expect(source.reads).toBeLessThan(8);
});

test('after a warm-up, the first compressed page does not load UnRAR', async () => {
  await warmUpUnrar(loadAsset);
  const load = jest.fn();
  const reader = await openArchive(memorySource(pack('rar compressed', files)), 'cbr', load);
  expect(await readAll(reader, [1])).toEqual([digests[1]]);
  expect(load).not.toHaveBeenCalled();
});

test('two solid archives can be read side by side', async () => {
  const books = [await open(pack('rar solid', files)), await open(pack('rar solid', files.toReversed()))];
  const pages = await Promise.all(books.map(({ reader }) => readAll(reader, [0, 1, 2, 3])));
  expect(pages).toEqual([digests, digests.toReversed()]);
});

test('a page that RAR kept as a link to an identical one is a page', async () => {
  const linked = [files[0], { ...files[0], name: 'blank.jpg', sameAs: '0.jpg' }, files[1]];
  const { reader } = await open(pack('rar solid', linked));
  expect(await readAll(reader, [0, 1, 2])).toEqual([digests[0], digests[0], digests[1]]);
});

test('a packed RAR4 name is unpacked by each kind of step', () => {
  const legacy = [...Buffer.from('a?'), 0xe0, 0xe1, ...Buffer.from('?.png'), 0];
  const steps = [0x04, 0b00_01_11_10, 0x61, 0x49, 0x80, 0x50, 0x8a, 0x30, 0b11_00_00_00, 2];
  expect(unpackRar4Name(Uint8Array.of(...legacy, ...steps))).toBe('aщабり.png');
});

test('a ZIP with bytes before and after it, and names that climb out of their folder, opens', async () => {
  const odd = [
    { ...files[0], name: '../1.jpg' },
    { ...files[1], name: '/2.jpg' },
  ];
  const { reader } = await open(Buffer.concat([Buffer.alloc(100), pack('zip stored', odd), noise(70_000)]));
  expect(listPages(reader.entries)).toHaveLength(2);
  expect(await readAll(reader, [0, 1])).toEqual(digests.slice(0, 2));
});

describe('refusals', () => {
  /** A ZIP of one entry, with a field of its directory record overwritten. */
  function zipClaiming(data, write) {
    const bytes = pack('zip deflated', [{ name: '1.jpg', data }]);
    write(bytes.subarray(bytes.lastIndexOf('PK\x01\x02')));
    return bytes;
  }

  test.each(['cbz', 'cbr'])('a %s past the size limit is not read at all', async (format) => {
    const source = { size: LIMITS.archiveBytes + 1, read: jest.fn() };
    await expect(openArchive(source, format, loadAsset)).rejects.toMatchObject({ code: 'archive-too-large' });
    expect(source.read).not.toHaveBeenCalled();
  });

  test.each([
    ['page-too-large', zipClaiming(noise(9), (record) => record.writeUInt32LE(LIMITS.pageBytes + 1, 24))],
    ['page-too-large', pack('rar compressed', [{ ...files[0], claimedSize: LIMITS.pageBytes + 1 }])],
    ['unsupported-compression', zipClaiming(noise(9), (record) => record.writeUInt16LE(14, 10))],
    ['unsupported-compression', pack('rar compressed', [files[0]], { dictionaryPower: 15 })],
  ])('%s is told from the directory alone', async (code, bytes) => {
    const { reader, source } = await open(bytes);
    source.reads = 0;
    await expect(reader.read(reader.entries[0])).rejects.toMatchObject({ code });
    expect(source.reads).toBe(0);
  });

  test('inflating stops at the size that the entry declares', async () => {
    const bytes = zipClaiming(noise(1_000_000), (record) => record.writeUInt32LE(100, 24));
    const { reader, source } = await open(bytes);
    source.bytesRead = 0;
    await expect(reader.read(reader.entries[0])).rejects.toMatchObject({ code: 'bad-page' });
    expect(source.bytesRead).toBeLessThan(100_000);
  });

  test('one part of a split archive', async () => {
    const zip = pack('zip stored', files);
    zip.writeUInt16LE(1, zip.length - 18);
    await expect(open(zip)).rejects.toMatchObject({ code: 'multi-volume' });
    await expect(open(pack('rar stored', files, { volume: true }))).rejects.toMatchObject({
      code: 'multi-volume',
    });
  });

  test('Deflate64, which Windows writes, is not refused', async () => {
    // Without long matches, a deflate stream is also a Deflate64 stream.
    const data = noise(5000).map((byte) => byte & 0x0f);
    const bytes = zipClaiming(data, (record) => record.writeUInt16LE(9, 10));
    bytes.writeUInt16LE(9, 8);
    expect(await readAll((await open(bytes)).reader, [0])).toEqual([digest(data)]);
  });
});
