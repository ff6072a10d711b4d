/** A comic's vocabulary, as SVG. A panel's contents count from its own top left corner. */

export type Point = [x: number, y: number];
type Frame = [x: number, y: number, width: number, height: number];

export const PAGE = { width: 1200, height: 1800 };
export const INK = '#141B33';

export interface ComicPage {
  width: number;
  svg: string;
}

export interface Comic {
  file: string;
  comicInfo: Record<string, string>;
  pages: ComicPage[];
}

export function page(paper: string, parts: string[], width = PAGE.width): ComicPage {
  const style = 'stroke-linecap="round" stroke-linejoin="round" font-family="Outfit"';
  return {
    width,
    svg: `<svg width="${width}" height="${PAGE.height}" ${style}>${fill(paper)}${parts.join('')}</svg>`,
  };
}

export function panel([x, y, width, height]: Frame, ...parts: string[]): string {
  const frame = `x="${x}" y="${y}" width="${width}" height="${height}"`;
  return `<svg ${frame}>${parts.join('')}</svg><rect ${frame} fill="none" stroke="${INK}" stroke-width="7"/>`;
}

export function place([x, y]: Point, scale: number, art: string, degrees = 0): string {
  return `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${art}</g>`;
}

export const fill = (color: string) => `<rect width="100%" height="100%" fill="${color}"/>`;
export const shape = (path: string, color: string) => `<path d="${path}" fill="${color}"/>`;
export const faded = (opacity: number, art: string) => `<g opacity="${opacity}">${art}</g>`;
export const outlined = (width: number, ...art: string[]) =>
  `<g stroke="${INK}" stroke-width="${width}">${art.join('')}</g>`;
export const line = (path: string, color: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
export const disc = ([x, y]: Point, radius: number, color: string, radiusY = radius) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radius}" ry="${radiusY}" fill="${color}"/>`;
export const box = ([x, y, width, height]: Frame, color: string, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${color}"/>`;

export function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

/** Looks random between 0 and 1, and is the same on every run. */
export function jitter(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898 + 1) * 43758.5453) % 1;
}

export function polar(radius: number, turns: number): string {
  return `${radius * Math.sin(turns * 2 * Math.PI)} ${-radius * Math.cos(turns * 2 * Math.PI)}`;
}

export function lettering([x, y]: Point, size: number, color: string, text: string, weight = 800): string {
  const rows = text
    .split('\n')
    .map((row, index) => `<tspan x="${x}" y="${y + index * size * 1.16}">${row}</tspan>`);
  return `<text font-size="${size}" font-weight="${weight}" fill="${color}" text-anchor="middle">${rows.join('')}</text>`;
}

export function soundEffect(at: Point, size: number, color: string, text: string, degrees: number): string {
  const art = `<g paint-order="stroke">${outlined(size / 7, lettering([0, 0], size, color, text))}</g>`;
  return place(at, 1, art, degrees);
}

const SPEECH_SIZE = 38;

function speech([x, y]: Point, text: string) {
  const rows = text.split('\n');
  const height = rows.length * SPEECH_SIZE * 1.16;
  return {
    width: Math.max(...rows.map((row) => row.length)) * SPEECH_SIZE * 0.48,
    height,
    art: lettering([x, y - height / 2 + SPEECH_SIZE * 0.9], SPEECH_SIZE, INK, text, 600),
  };
}

export function balloon([x, y]: Point, [tailX, tailY]: Point, text: string): string {
  const { width, height, art } = speech([x, y], text);
  const body =
    disc([x, y], width * 0.6 + 34, '#fff', height * 0.62 + 30) +
    shape(`M${x - 36} ${y}L${tailX} ${tailY}L${x + 36} ${y}Z`, '#fff');
  return outlined(10, body) + body + art;
}

export function caption([x, y]: Point, paper: string, text: string): string {
  const { width, height, art } = speech([x, y], text);
  return outlined(5, box([x - width / 2 - 26, y - height / 2 - 18, width + 52, height + 36], paper)) + art;
}

/** Lines that rush towards a point. */
export function burst(at: Point, clearing: number, color: string): string {
  const ray = (index: number) => {
    const turns = (index + jitter(index)) / 90;
    const tip = polar(clearing * (1 + jitter(index + 99) * 0.6), turns);
    return shape(`M${tip}L${polar(1600, turns - 0.002)}L${polar(1600, turns + 0.002)}Z`, color);
  };
  return place(at, 1, repeat(90, ray));
}
