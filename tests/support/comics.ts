import { zipSync } from 'fflate';
import sharp from 'sharp';

/** Boxes of [x, y, width, height, colour] on a ground. */
export function drawPage([width, height]: number[], ground = '#cc3333', boxes: (number | string)[][] = []) {
  const shapes = [[0, 0, width, height, ground], ...boxes].map(
    ([x, y, w, h, fill]) => `<rect x="${x}" y="${y}" width="${w}" height="${h}" fill="${fill}"/>`,
  );
  return sharp(Buffer.from(`<svg width="${width}" height="${height}">${shapes.join('')}</svg>`))
    .removeAlpha()
    .png()
    .toBuffer();
}

export async function writeComic(pages: Promise<Buffer>[], texts: Record<string, string> = {}) {
  const pictures = (await Promise.all(pages)).map((bytes, index) => [`${index + 1}.png`, bytes]);
  const others = Object.entries(texts).map(([name, text]) => [name, Buffer.from(text)]);
  return Buffer.from(zipSync(Object.fromEntries([...pictures, ...others]), { mtime: '2024-05-01' }));
}

/** On a page of 600 × 900, in a Western comic's order: two above, then a tall one beside two small ones. */
export const PANELS = [
  [30, 30, 330, 260, '#c03030'],
  [374, 30, 196, 260, '#30a030'],
  [30, 304, 230, 566, '#3060c0'],
  [274, 304, 296, 276, '#c08020'],
  [274, 594, 296, 276, '#9040b0'],
];

export const panelPage = (gutters = '#ffffff') => drawPage([600, 900], gutters, PANELS);
