import { WHOLE_PAGE } from '@/src/engine/protocol/values';
import {
  autoCrop,
  coverRecipe,
  isMarginColor,
  needsCover,
  shadowDepth,
  widestMargin,
} from '@/src/features/books/domain/cover';

import { bookCalled } from '../../support/records';

const page = (width: number, height: number, more = {}) => ({
  size: { width, height },
  content: WHOLE_PAGE,
  landscapeBook: false,
  ...more,
});

test('the shadow is a point deep for every 50 pages, from 1 to 8', () => {
  expect([0, 50, 125, 400, 2000].map(shadowDepth)).toEqual([1, 1, 2.5, 8, 8]);
});

describe('automatic cropping', () => {
  test('takes only paper and black for margins', () => {
    expect(['#ffffff', '#f2ead8', '#050505', '#1c2a4e', '#ffd166'].map(isMarginColor)).toEqual([
      true,
      true,
      true,
      false,
      false,
    ]);
  });

  test('removes margins', () => {
    const content = { x: 0.1, y: 0.05, w: 0.85, h: 0.8 };
    expect(widestMargin(content)).toEqual({ x: 0, y: expect.closeTo(0.85), w: 1, h: expect.closeTo(0.15) });
    expect(autoCrop(page(600, 900, { content }), 'ltr').region).toEqual(content);
  });

  test('leaves the plain band above a title', () => {
    expect(widestMargin({ x: 0, y: 0.08, w: 1, h: 0.92 })).toBeNull();
  });

  test('leaves a plain page with a small mark whole', () => {
    const content = { x: 0.05, y: 0.05, w: 0.6, h: 0.55 };
    expect(widestMargin(content)).toBeNull();
  });

  test("takes a wraparound's front by the reading direction", () => {
    expect(autoCrop(page(1200, 900), 'ltr')).toEqual({
      region: { x: 0.5, y: 0, w: 0.5, h: 1 },
      wraparound: true,
    });
    expect(autoCrop(page(1200, 900), 'rtl').region).toEqual({ x: 0, y: 0, w: 0.5, h: 1 });
  });

  test('does not halve a landscape book, a square one, or an upright cover on a wide scan', () => {
    const content = { x: 0.25, y: 0, w: 0.5, h: 1 };
    expect(autoCrop(page(1200, 900, { landscapeBook: true }), 'ltr').region).toEqual(WHOLE_PAGE);
    expect(autoCrop(page(950, 900), 'ltr').region).toEqual(WHOLE_PAGE);
    expect(autoCrop(page(1200, 900, { content }), 'ltr').region).toEqual(content);
  });

  test('takes the top of a strip, in the shape of a cover', () => {
    expect(autoCrop(page(800, 30_000), 'ltr').region).toEqual({
      x: 0,
      y: 0,
      w: 1,
      h: expect.closeTo(1200 / 30_000),
    });
  });
});

describe('a cover is made', () => {
  const book = bookCalled('Tide', {
    storageState: 'local',
    localPath: 'books/tide.cbz',
    pageCount: 9,
    fileHash: 'abc',
  });
  const cover = {
    bookId: book.id,
    path: 'covers/tide.jpg',
    aspect: 0.7,
    recipe: coverRecipe(book),
    direction: null,
  };

  test('once, whatever else changes', () => {
    expect(needsCover(book, undefined, 'ltr')).toBe(true);
    expect(needsCover({ ...book, title: 'Ebb', lastPage: 4 }, cover, 'rtl')).toBe(false);
  });

  test.each([{ coverAuto: false }, { coverCrop: { x: 0, y: 0, w: 0.5, h: 0.5 } }, { fileHash: 'def' }])(
    'again after %j',
    (change) => expect(needsCover({ ...book, ...change }, cover, 'ltr')).toBe(true),
  );

  test('again when the front of a wraparound changes sides', () => {
    expect(needsCover(book, { ...cover, direction: 'ltr' }, 'rtl')).toBe(true);
  });

  test.each([{ localPath: null }, { pageCount: 0 }, { customCover: 'covers/own.png' }])(
    'never with %j',
    (change) => expect(needsCover({ ...book, ...change }, undefined, 'ltr')).toBe(false),
  );
});
