import type { RgbaPixels } from '../pdf/PdfBook';
import { isNeutral, type ImageFilters } from '../protocol/values';

/** Applies grayscale, gamma, contrast, brightness and sharpen, in that order and in place. */
export function applyFilters(pixels: RgbaPixels, filters: ImageFilters): void {
  if (isNeutral(filters)) return;
  const { data } = pixels;
  const tone = toneCurve(filters);
  for (let at = 0; at < data.length; at += 4) {
    let red = data[at] ?? 0;
    let green = data[at + 1] ?? 0;
    let blue = data[at + 2] ?? 0;
    if (filters.grayscale) red = green = blue = (red * 77 + green * 150 + blue * 29 + 128) >> 8;
    data[at] = tone[red] ?? 0;
    data[at + 1] = tone[green] ?? 0;
    data[at + 2] = tone[blue] ?? 0;
  }
  if (filters.sharpen > 0) sharpen(pixels, filters.sharpen);
}

/** A gamma above 1 lightens the mid-tones. Full brightness shifts by half the range, so the page stays legible. */
function toneCurve({ brightness, contrast, gamma }: ImageFilters): Uint8ClampedArray {
  return Uint8ClampedArray.from(
    { length: 256 },
    (_, level) => (((level / 255) ** (1 / gamma) - 0.5) * contrast + 0.5 + brightness / 2) * 255,
  );
}

/** Adds each pixel's difference from its four neighbours. */
function sharpen({ data, width, height }: RgbaPixels, amount: number): void {
  const source = data.slice();
  const rowBytes = width * 4;
  const weight = Math.round(amount * 256);
  for (let y = 0; y < height; y++) {
    const up = y > 0 ? rowBytes : 0;
    const down = y < height - 1 ? rowBytes : 0;
    for (let x = 0; x < width; x++) {
      const left = x > 0 ? 4 : 0;
      const right = x < width - 1 ? 4 : 0;
      const pixel = y * rowBytes + x * 4;
      for (let at = pixel; at < pixel + 3; at++) {
        const centre = source[at] ?? 0;
        const around =
          (source[at - up] ?? 0) +
          (source[at + down] ?? 0) +
          (source[at - left] ?? 0) +
          (source[at + right] ?? 0);
        data[at] = centre + (((centre * 4 - around) * weight + 128) >> 8);
      }
    }
  }
}
