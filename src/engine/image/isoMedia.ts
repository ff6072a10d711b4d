import type { Size } from '../protocol/values';
import { boxes, findBox, type Box } from './parsing';

/** AVIF or HEIF, by the brands in the file's first box. */
export function isoFormat(start: string): 'avif' | 'heif' | null {
  if (start.slice(4, 8) !== 'ftyp') return null;
  const brands = start.slice(8, start.charCodeAt(3));
  if (/avi[fs]/.test(brands)) return 'avif';
  return /he[iv][cxms]|m[is]f1/.test(brands) ? 'heif' : null;
}

/** The primary image's size after its crop and rotation. */
export function isoSize(view: DataView): Size | null {
  let size: Size | null = null;
  for (const { type, start } of primaryProperties(view)) {
    if (type === 'ispe') {
      size = { width: view.getUint32(start + 4), height: view.getUint32(start + 8) };
    } else if (size && type === 'clap') {
      const side = (at: number) => Math.round(view.getUint32(at) / (view.getUint32(at + 4) || 1));
      size = { width: side(start), height: side(start + 8) };
    } else if (size && type === 'irot' && view.getUint8(start) & 1) {
      size = { width: size.height, height: size.width };
    }
  }
  return size;
}

function primaryProperties(view: DataView): Box[] {
  const meta = findBox(view, ['meta']);
  const primary = meta && findBox(view, ['pitm'], meta.start + 4, meta.end);
  const properties = meta && findBox(view, ['iprp'], meta.start + 4, meta.end);
  const list = properties && findBox(view, ['ipco'], properties.start, properties.end);
  const links = properties && findBox(view, ['ipma'], properties.start, properties.end);
  if (!primary || !list || !links) return [];
  const item = view.getUint8(primary.start)
    ? view.getUint32(primary.start + 4)
    : view.getUint16(primary.start + 4);
  const all = [...boxes(view, list.start, list.end)];
  return propertyNumbers(view, links, item).flatMap((number) => all[number - 1] ?? []);
}

function propertyNumbers(view: DataView, { start, end }: Box, item: number): number[] {
  const idBytes = view.getUint8(start) ? 4 : 2;
  const numberBytes = view.getUint8(start + 3) & 1 ? 2 : 1;
  for (let offset = start + 8; offset < end;) {
    const id = idBytes === 4 ? view.getUint32(offset) : view.getUint16(offset);
    const length = view.getUint8(offset + idBytes);
    const first = offset + idBytes + 1;
    if (id === item) {
      return Array.from({ length }, (_, index) =>
        numberBytes === 2 ? view.getUint16(first + index * 2) & 0x7fff : view.getUint8(first + index) & 0x7f,
      );
    }
    offset = first + length * numberBytes;
  }
  return [];
}
