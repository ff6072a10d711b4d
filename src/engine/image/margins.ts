import type { RgbaPixels } from '../pdf/PdfBook';
import { WHOLE_PAGE, type Rect } from '../protocol/values';

const TRIM_TOLERANCE = 8;
const EDGE_SHARE = 0.02;
/** Less than this both ways is a page number or an ornament, which would fill the screen as a blur. */
const SMALLEST_CONTENT = 0.25;

/** The picture without its uniform margins, each side with a colour of its own. A blank one is left whole. */
export function findContent({ data, width, height }: RgbaPixels): Rect {
  const rowBytes = width * 4;
  const top = uniformLines(data, 0, rowBytes, height, 4, width);
  const bottom = uniformLines(data, (height - 1) * rowBytes, -rowBytes, height, 4, width);
  const left = uniformLines(data, 0, 4, width, rowBytes, height);
  const right = uniformLines(data, rowBytes - 4, -4, width, rowBytes, height);
  if (top + bottom >= height || left + right >= width) return WHOLE_PAGE;
  const [w, h] = [(width - left - right) / width, (height - top - bottom) / height];
  return Math.max(w, h) < SMALLEST_CONTENT ? WHOLE_PAGE : { x: left / width, y: top / height, w, h };
}

/** How many rows or columns, from the one at `first` inwards, keep that line's mean colour. */
function uniformLines(
  data: Uint8ClampedArray,
  first: number,
  lineStep: number,
  lineCount: number,
  pixelStep: number,
  pixelCount: number,
): number {
  let lines = lineCount;
  for (let channel = first; channel < first + 3; channel++) {
    let sum = 0;
    for (let pixel = 0; pixel < pixelCount; pixel++) sum += data[channel + pixel * pixelStep] ?? 0;
    const mean = Math.round(sum / pixelCount);
    for (let line = 0; line < lines; line++) {
      const start = channel + line * lineStep;
      for (let pixel = 0; pixel < pixelCount && line < lines; pixel++)
        if (Math.abs((data[start + pixel * pixelStep] ?? 0) - mean) > TRIM_TOLERANCE) lines = line;
    }
  }
  return lines;
}

/** The average colour of the picture's outer 2%, as #rrggbb. */
export function averageEdgeColor({ data, width, height }: RgbaPixels): string {
  const columns = Math.max(1, Math.round(width * EDGE_SHARE));
  const rows = Math.max(1, Math.round(height * EDGE_SHARE));
  const hex = (channel: number) => {
    let sum = 0;
    let count = 0;
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        if (y >= rows && y < height - rows && x >= columns && x < width - columns) continue;
        sum += data[(y * width + x) * 4 + channel] ?? 0;
        count++;
      }
    }
    return Math.round(sum / count)
      .toString(16)
      .padStart(2, '0');
  };
  return `#${hex(0)}${hex(1)}${hex(2)}`;
}
