import sharp from 'sharp';

import { withPdfium } from '@/src/engine/pdf/sharedPdfium';
import { lines, writePdf } from '@/tests/support/pdfWriter';
import { noise } from '@/tests/unit/archive/support';

import { loadAsset, open } from './support';

const FILL_PAGE = 'q 300 0 0 400 0 0 cm /Im Do Q ';
const picture = (scale = 1) =>
  sharp(noise(90 * 120 * 3 * scale ** 2), { raw: { width: 90 * scale, height: 120 * scale, channels: 3 } });
const imageOf = (data, { more = '', scale = 1, colors = 'DeviceRGB' } = {}) => ({
  entries: `/Width ${90 * scale}/Height ${120 * scale}/ColorSpace/${colors}/BitsPerComponent 8/Filter/DCTDecode${more}`,
  data,
});

async function scanOf(data, { content = FILL_PAGE, entries, objects, ...image } = {}) {
  const { book } = await open(writePdf([{ content, entries, image: imageOf(data, image) }], { objects }));
  const jpeg = await book.scannedJpeg(1);
  return jpeg && Buffer.from(jpeg.bytes);
}

let jpeg;
beforeAll(async () => {
  jpeg = await picture().jpeg().toBuffer();
});

test.each([
  ['nothing else', {}],
  ['recognised text', { content: `${FILL_PAGE}3 Tr ${lines('hidden')}` }],
  ['a link', { entries: '/Annots[<</Subtype/Link/Rect[0 0 9 9]>>]' }],
  ['the default Decode array', { more: '/Decode[0 1 0 1 0 1]' }],
])('a scan with %s gives its own JPEG', async (_case, page) => {
  expect(await scanOf(jpeg, page)).toEqual(jpeg);
});

test.each([
  ['visible text', { content: FILL_PAGE + lines('stamp') }],
  ['a drawing', { content: `${FILL_PAGE}0 0 9 9 re f` }],
  ['an annotation', { entries: '/Annots[<</Subtype/Highlight/Rect[0 0 9 9]>>]' }],
  ['a margin', { content: '270 0 0 360 15 20 cm /Im Do' }],
  ['a flip', { content: '300 0 0 -400 0 400 cm /Im Do' }],
  ['a clip', { content: `0 0 150 400 re W n ${FILL_PAGE}` }],
  ['a rotation', { entries: '/Rotate 180' }],
  ['a CropBox', { entries: '/CropBox[0 0 150 400]' }],
  ['inverted colours', { more: '/Decode[1 0 1 0 1 0]' }],
  ['a colour mask', { more: '/Mask[0 99 0 99 0 99]' }],
  ['a soft mask', { more: '/SMask 4 0 R', objects: ['null'] }],
])('a scan with %s is drawn instead', async (_case, page) => {
  expect(await scanOf(jpeg, page)).toBeNull();
});

test('a CMYK scan is drawn instead', async () => {
  const cmyk = await picture().toColourspace('cmyk').jpeg().toBuffer();
  expect(await scanOf(cmyk, { colors: 'DeviceCMYK' })).toBeNull();
});

test("a scan's EXIF rotation, which a PDF ignores, is taken out", async () => {
  const turned = await picture().withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const { orientation, width } = await sharp(await scanOf(turned)).metadata();
  expect({ orientation, width }).toEqual({ orientation: undefined, width: 90 });
});

test('a scan is placed in its file, unless its bytes were changed or another stream is as long', async () => {
  const rangeOf = async (...images) => {
    const bytes = writePdf(images.map((data) => ({ content: FILL_PAGE, image: imageOf(data) })));
    const { book } = await open(bytes);
    let range;
    for (let page = 1; page <= images.length; page++) ({ range } = await book.scannedJpeg(page));
    return range && Buffer.from(bytes.subarray(range.offset, range.offset + range.length));
  };
  expect(await rangeOf(jpeg)).toEqual(jpeg);
  expect(await rangeOf(await picture().withMetadata({ orientation: 6 }).jpeg().toBuffer())).toBeNull();
  expect(await rangeOf(jpeg, jpeg)).toBeNull();
});

describe('a long scan', () => {
  const PAGES = 400;
  let bytes;
  let pageBytes;
  beforeAll(async () => {
    const data = await picture(6).jpeg().toBuffer();
    const image = imageOf(data, { scale: 6 });
    pageBytes = data.length;
    bytes = writePdf(
      Array.from({ length: PAGES }, (_, index) => ({
        content: `${FILL_PAGE}3 Tr ${lines(`page ${index + 1}`)}`,
        image,
      })),
    );
  });

  test('a deep page takes a few reads', async () => {
    const { book, source } = await open(bytes);
    await book.pageSize(390);
    expect((await book.scannedJpeg(390)).bytes).toHaveLength(pageBytes);
    expect((await book.text(390)).text).toBe('page 390');
    expect(source.reads).toBeLessThan(15);
    expect(source.bytesRead).toBeLessThan(2 * pageBytes);
  });

  test('its sizes are learnt without its pictures', async () => {
    const { book, source } = await open(bytes);
    for (let page = 100; page <= PAGES; page++) await book.pageSize(page);
    expect(source.bytesRead).toBeLessThan(bytes.length / 8);
  });

  test('reading it through keeps the heap flat, and every page right', async () => {
    const { book } = await open(bytes);
    const heapBytes = () => withPdfium(loadAsset, 'corrupt', async (pdfium) => pdfium.heapBytes);
    const heaps = [];
    for (let page = PAGES; page > 0; page--) {
      expect((await book.text(page)).text).toBe(`page ${page}`);
      if (page === PAGES / 2 || page === 1) heaps.push(await heapBytes());
    }
    expect(heaps[1]).toBe(heaps[0]);
  });
});
