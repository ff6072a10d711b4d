import type { Size } from '../protocol/values';

/** A size as stored, with its EXIF orientation (1 to 8). */
export interface OrientedSize extends Size {
  orientation?: number;
}

/** The four-letter code at `offset`. */
export function ascii(view: DataView, offset: number): string {
  return String.fromCharCode(...[0, 1, 2, 3].map((index) => view.getUint8(offset + index)));
}

export interface Box {
  type: string;
  /** Where the content starts and ends. */
  start: number;
  end: number;
}

/** The ISO media boxes between two offsets, as AVIF, HEIF and JPEG XL files hold them. */
export function* boxes(view: DataView, from: number, to: number): Generator<Box> {
  for (let offset = from; offset + 8 <= to;) {
    const length = view.getUint32(offset);
    const start = offset + (length === 1 ? 16 : 8);
    const end = length === 0 ? to : offset + (length === 1 ? Number(view.getBigUint64(offset + 8)) : length);
    if (end < start) return;
    yield { type: ascii(view, offset + 4), start, end: Math.min(end, to) };
    offset = end;
  }
}

export function findBox(view: DataView, types: string[], from = 0, to = Infinity): Box | null {
  for (const box of boxes(view, from, to)) if (types.includes(box.type)) return box;
  return null;
}
