import { findBox, type OrientedSize } from './parsing';

const CODESTREAM = 0xff0a;
const RATIOS = [0, 1, 12 / 10, 4 / 3, 3 / 2, 16 / 9, 5 / 4, 2];
const SIDE_BITS = [9, 13, 18, 30];

export const isJxl = (start: string) => start.startsWith('\xff\x0a') || start.startsWith('\0\0\0\x0cJXL ');

export function jxlSize(view: DataView): OrientedSize | null {
  const start = codestreamStart(view);
  if (start === null || view.getUint16(start) !== CODESTREAM) return null;

  let position = (start + 2) * 8;
  const bits = (count: number) => {
    let value = 0;
    for (let bit = 0; bit < count; bit++, position++)
      value |= ((view.getUint8(Math.floor(position / 8)) >> (position % 8)) & 1) << bit;
    return value;
  };

  const inEighths = bits(1);
  const side = () => (inEighths ? (bits(5) + 1) * 8 : bits(SIDE_BITS[bits(2)] ?? 0) + 1);
  const height = side();
  const ratio = RATIOS[bits(3)];
  // The margin keeps 4/3 and 16/9, which floats cannot hold, from rounding a whole width down.
  const width = ratio ? Math.floor(height * ratio + 1e-6) : side();
  const hasOrientation = !bits(1) && bits(1);
  return { width, height, orientation: hasOrientation ? bits(3) + 1 : 1 };
}

function codestreamStart(view: DataView): number | null {
  if (view.getUint16(0) === CODESTREAM) return 0;
  const box = findBox(view, ['jxlc', 'jxlp']);
  return box && box.start + (box.type === 'jxlp' ? 4 : 0);
}
