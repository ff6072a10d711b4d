import sharp from 'sharp';

import { darken, isLightPage } from '@/src/engine/image/night';
import { WHOLE_PAGE } from '@/src/engine/protocol/values';
import { findRegions } from '@/src/engine/regions/findRegions';

import { drawPage, panelPage, PANELS } from '../../support/comics';
import { writePdf } from '../../support/pdfWriter';
import { open, rgbaAt } from '../pdf/support';

async function pixelsOf(png) {
  const { data, info } = await sharp(await png)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data: new Uint8ClampedArray(data), width: info.width, height: info.height };
}

const asRegion = ([x, y, w, h]) => ({
  x: expect.closeTo(x / 600, 1.5),
  y: expect.closeTo(y / 900, 1.5),
  w: expect.closeTo(w / 600, 1.5),
  h: expect.closeTo(h / 900, 1.5),
  text: false,
});

test.each(['#ffffff', '#000000', '#e8dcb8'])(
  'panels between gutters of %s are found in reading order',
  async (gutters) => {
    const pixels = await pixelsOf(panelPage(gutters));
    expect(findRegions(pixels, false)).toEqual(PANELS.map(asRegion));
    expect(findRegions(pixels, true)).toEqual([1, 0, 3, 4, 2].map((index) => asRegion(PANELS[index])));
  },
);

test('a blank page has no regions, and a single picture has one', async () => {
  const picture = [40, 40, 520, 820, '#336699'];
  expect(findRegions(await pixelsOf(drawPage([600, 900], '#ffffff')), false)).toEqual([]);
  expect(findRegions(await pixelsOf(drawPage([600, 900], '#ffffff', [picture])), false)).toEqual([
    asRegion(picture),
  ]);
});

test('the columns of a PDF are read one after the other', async () => {
  const sentences = [
    'the ferry left the quay at dawn, and',
    'nobody aboard had seen the islands',
    'until a gull flew by the wheelhouse',
  ];
  const column = (x) =>
    `BT /F 7 Tf 9 TL ${x} 370 Td ${Array.from({ length: 38 }, (_, line) => `(${sentences[line % 3]}) Tj T*`).join(' ')} ET`;
  const { book } = await open(writePdf([{ content: `${column(25)} ${column(160)}` }]));
  const regions = findRegions(await book.render(1, WHOLE_PAGE, { width: 750, height: 1000 }), false);
  expect(regions).toMatchObject([25, 160].map((x) => ({ x: expect.closeTo(x / 300, 1), text: true })));
});

test('Night swaps paper and ink, keeps a link blue, and leaves a picture alone', async () => {
  const pixels = await pixelsOf(
    drawPage([100, 100], '#ffffff', [
      [0, 0, 20, 20, '#000000'],
      [30, 0, 20, 20, '#0000c0'],
      [50, 50, 50, 50, '#f0c080'],
    ]),
  );
  darken(pixels, WHOLE_PAGE, [{ x: 0.5, y: 0.5, w: 0.5, h: 0.5 }]);
  const [paper, ink, link, picture] = [
    [0.1, 0.9],
    [0.1, 0.1],
    [0.4, 0.1],
    [0.7, 0.7],
  ].map((point) => rgbaAt(pixels, ...point));
  expect([paper[0] < 40, ink[0] > 200, link[2] > link[0], picture]).toEqual([
    true,
    true,
    true,
    [0xf0, 0xc0, 0x80, 255],
  ]);
  expect(isLightPage(pixels, [])).toBe(false);
});
