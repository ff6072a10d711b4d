import fc from 'fast-check';

import { applyFilters } from '@/src/engine/image/filters';
import { averageEdgeColor, findContent } from '@/src/engine/image/margins';
import { MAX_TEXTURE_SIDE, planImage, planVector, slices, untouchedUse } from '@/src/engine/image/plan';
import { NEUTRAL_FILTERS, WHOLE_PAGE } from '@/src/engine/protocol/values';

function picture(width, height, colorAt) {
  const data = new Uint8ClampedArray(width * height * 4);
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++) data.set([...colorAt(x, y), 255], (y * width + x) * 4);
  return { width, height, data };
}

const gray = (level) => [level, level, level];
const INK = [200, 30, 30];

describe('trim', () => {
  const framed = (margin) =>
    picture(100, 200, (x, y) => (x >= 10 && x < 80 && y >= 40 && y < 180 ? INK : margin(x, y)));
  const CONTENT = { x: 0.1, y: 0.2, w: 0.7, h: 0.7 };

  test.each([255, 0, 240])('removes margins of level %d, with noise', (level) => {
    const noise = (x, y) => ((x * 7 + y * 3) % 6) * (level ? -1 : 1);
    expect(findContent(framed((x, y) => gray(level + noise(x, y))))).toEqual(CONTENT);
  });

  test('tolerates 8 of 255 in a channel, and not 9', () => {
    const speck = (blue) => framed((x, y) => (x === 50 && y === 20 ? [255, 255, blue] : gray(255)));
    expect(findContent(speck(247))).toEqual(CONTENT);
    expect(findContent(speck(246)).y).toBe(0.1);
  });

  test('gives each side a colour of its own', () => {
    const page = picture(100, 100, (x) => (x < 10 ? gray(0) : x >= 70 ? gray(255) : INK));
    expect(findContent(page)).toEqual({ x: 0.1, y: 0, w: 0.6, h: 1 });
  });

  test('leaves a blank page whole, and one of two flat halves', () => {
    expect(findContent(picture(20, 30, () => gray(250)))).toEqual(WHOLE_PAGE);
    expect(findContent(picture(20, 30, (_, y) => gray(y < 15 ? 0 : 255)))).toEqual(WHOLE_PAGE);
    expect(findContent(picture(1, 1, () => INK))).toEqual(WHOLE_PAGE);
  });
});

test('the edge colour is the average of the outer 2% alone', () => {
  const page = picture(100, 100, (x, y) => {
    if (Math.min(x, y, 99 - x, 99 - y) >= 2) return INK;
    return x < 50 ? [0, 64, 0] : [0, 0, 200];
  });
  expect(averageEdgeColor(page)).toBe('#002064');
});

describe('filters', () => {
  function filtered(colors, filters) {
    const page = picture(colors.length, 1, (x) => colors[x]);
    applyFilters(page, { ...NEUTRAL_FILTERS, ...filters });
    return colors.map((_, x) => [...page.data.subarray(x * 4, x * 4 + 3)]);
  }

  test.each([
    [{}, [0, 64, 192, 255]],
    [{ brightness: 0.4 }, [51, 115, 243, 255]],
    [{ brightness: -0.4 }, [0, 13, 141, 204]],
    [{ contrast: 0 }, [128, 128, 128, 128]],
    [{ contrast: 1.5 }, [0, 32, 224, 255]],
    [{ gamma: 2 }, [0, 128, 221, 255]],
    [{ gamma: 0.5 }, [0, 16, 145, 255]],
  ])('%j', (filters, levels) => {
    expect(filtered([0, 64, 192, 255].map(gray), filters)).toEqual(levels.map(gray));
  });

  test('grayscale weighs the channels as the eye does', () => {
    const colors = [[255, 0, 0], [0, 255, 0], [0, 0, 255], gray(255)];
    expect(filtered(colors, { grayscale: true })).toEqual([77, 149, 29, 255].map(gray));
  });

  test('sharpen steepens an edge and leaves flat areas and borders alone', () => {
    const step = [100, 100, 140, 140].map(gray);
    expect(filtered(step, { sharpen: 0.5 })).toEqual([100, 80, 160, 140].map(gray));
  });
});

describe('drawing plans', () => {
  test('an image is fitted and never enlarged; a PDF page is drawn at the size asked for', () => {
    const page = { width: 600, height: 900 };
    expect(planImage(page, WHOLE_PAGE, { width: 300, height: 2000 }).size).toEqual({
      width: 300,
      height: 450,
    });
    expect(planImage(page, WHOLE_PAGE, { width: 1200, height: 2000 }).size).toEqual(page);
    expect(planVector(page, WHOLE_PAGE, { width: 1200, height: 2000 }).size).toEqual({
      width: 1200,
      height: 1800,
    });
  });

  test('only images that a phone can draw are left untouched', () => {
    expect(untouchedUse({ width: 2400, height: 3400 })).toBe('any-region');
    expect(untouchedUse({ width: 4960, height: 7016 })).toBe('whole-page');
    expect(untouchedUse({ width: 800, height: 30_000 })).toBeNull();
    expect(untouchedUse({ width: 9000, height: 9000 })).toBeNull();
  });

  test('slices cover the region, join exactly and each fit a texture', () => {
    const size = fc.record({
      width: fc.integer({ min: 1, max: 9000 }),
      height: fc.integer({ min: 1, max: 60_000 }),
    });
    const share = fc.integer({ min: 1, max: 500 }).map((thousandths) => thousandths / 1000);
    const region = fc.record({ x: share, y: share, w: share, h: share });
    fc.assert(
      fc.property(size, region, size, (image, wanted, box) => {
        const drawing = planImage(image, wanted, box);
        let bottom = drawing.rect.y;
        expect(bottom).toBeLessThanOrEqual(wanted.y + 1e-6);
        for (const part of slices(drawing)) {
          expect(part.rect.y).toBeCloseTo(bottom, 9);
          expect(Math.max(part.size.width, part.size.height)).toBeLessThanOrEqual(MAX_TEXTURE_SIDE);
          bottom += part.rect.h;
        }
        expect(bottom).toBeGreaterThanOrEqual(wanted.y + wanted.h - 1e-6);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
