import type { RgbaPixels } from '../pdf/PdfBook';
import { WHOLE_PAGE, type Rect } from '../protocol/values';

/** Paper is never quite even, and dust covers only a little of any row or column. */
const PAPER_TOLERANCE = 16;
const DUST_SHARE = 0.06;

/** The picture without its margins, each side with a colour of its own. Unlike trimming, it ignores specks. */
export function findArtwork({ data, width, height }: RgbaPixels): Rect {
  function plainLines(
    first: number,
    lineStep: number,
    lineCount: number,
    pixelStep: number,
    pixelCount: number,
  ) {
    const paper = [0, 1, 2].map((channel) => {
      const levels = Uint8Array.from(
        { length: pixelCount },
        (_, pixel) => data[first + channel + pixel * pixelStep] ?? 0,
      );
      return levels.sort()[pixelCount >> 1] ?? 0;
    });
    for (let line = 0; line < lineCount; line++) {
      let marked = 0;
      for (let pixel = 0, at = first + line * lineStep; pixel < pixelCount; pixel++, at += pixelStep)
        if (paper.some((level, channel) => Math.abs((data[at + channel] ?? 0) - level) > PAPER_TOLERANCE))
          marked++;
      if (marked > pixelCount * DUST_SHARE) return line / lineCount;
    }
    return 1;
  }

  const rowBytes = width * 4;
  const x = plainLines(0, 4, width, rowBytes, height);
  const y = plainLines(0, rowBytes, height, 4, width);
  const w = 1 - x - plainLines(rowBytes - 4, -4, width, rowBytes, height);
  const h = 1 - y - plainLines((height - 1) * rowBytes, -rowBytes, height, 4, width);
  return w > 0 && h > 0 ? { x, y, w, h } : WHOLE_PAGE;
}
