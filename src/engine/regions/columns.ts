import { boundsOfInk, enclosing, inkShare, type Bounds, type Mask } from './ink';

/** As shares of the page's shorter side. */
const TALLEST_LINE = 0.04;
const NARROWEST_GUTTER = 0.011;
const NARROWEST_COLUMN = 0.17;
const SHORTEST_BLOCK = 0.05;
const SHORTEST_COLUMN = 0.1;
/** Lines are looked for in strips this narrow, which neither a rule beside them nor a skewed scan can spoil. */
const STRIP = 0.1;
/** Dot leaders are thinner than any text. */
const LEAST_INK = 0.07;
export const MOSTLY_TEXT = 0.4;
/** The columns of a table, which reads across, are seldom this alike. */
const WIDEST_RATIO = 1.7;

const heightOf = ({ top, bottom }: Bounds) => bottom - top;
const widthOf = ({ left, right }: Bounds) => right - left;
const unitOf = ({ width, height }: Mask) => Math.min(width, height);

/** Ink between blank rows: a line of text, a picture, or lines of several columns that are out of step. */
function bandsOf({ cells, width }: Mask, within: Bounds): Bounds[] {
  const bands: Bounds[] = [];
  let band: Bounds | undefined;
  for (let y = within.top; y < within.bottom; y++) {
    let { left, right } = within;
    while (left < right && cells[y * width + left] === 0) left++;
    if (left === right) continue;
    while (cells[y * width + right - 1] === 0) right--;
    if (band?.bottom !== y) bands.push((band = { left, top: y, right, bottom: y }));
    band.left = Math.min(band.left, left);
    band.right = Math.max(band.right, right);
    band.bottom++;
  }
  return bands;
}

/** How much of a block's ink stands in lines of text. */
export function shareOfText(ink: Mask, block: Bounds): number {
  const strip = Math.ceil(unitOf(ink) * STRIP);
  let [inLines, all] = [0, 0];
  for (let left = block.left; left < block.right; left += strip) {
    for (const band of bandsOf(ink, { ...block, left, right: Math.min(left + strip, block.right) })) {
      all += heightOf(band) * widthOf(band);
      if (heightOf(band) <= unitOf(ink) * TALLEST_LINE && (heightOf(band) > 8 || inkShare(ink, band) < 0.9))
        inLines += heightOf(band) * widthOf(band);
    }
  }
  return inLines / all;
}

/** 1 for each x at which the band has ink. */
function shadowOf({ cells, width }: Mask, { left, top, right, bottom }: Bounds): Uint8Array {
  const shadow = new Uint8Array(width);
  for (let y = top; y < bottom; y++)
    for (let x = left; x < right; x++) if (cells[y * width + x] !== 0) shadow[x] = 1;
  return shadow;
}

interface Gutter {
  x: number;
  /** The bands that it runs through. */
  first: number;
  end: number;
  /** Their height, where they have ink on both sides of it. */
  length: number;
}

/** Blank channels down through successive bands, the longest first. */
function guttersOf(ink: Mask, area: Bounds, bands: readonly Bounds[]): Gutter[] {
  const shadows = bands.map((band) => shadowOf(ink, band));
  const reach = Math.ceil((unitOf(ink) * NARROWEST_GUTTER) / 2);
  const inset = Math.round(unitOf(ink) * NARROWEST_COLUMN);
  const gutters: Gutter[] = [];
  for (let x = area.left + inset; x < area.right - inset; x++) {
    let gutter = { x, first: 0, end: 0, length: 0 };
    for (let index = 0; index <= bands.length; index++) {
      const band = bands[index];
      const nextInk = shadows[index]?.indexOf(1, x - reach) ?? x;
      if (band && (nextInk < 0 || nextInk >= x + reach)) {
        gutter.end = index + 1;
        if (band.left < x && band.right > x) gutter.length += heightOf(band);
        continue;
      }
      const isKnown = ({ first, end, x: other }: Gutter) =>
        first === gutter.first && end === gutter.end && x - other < inset;
      if (gutter.length > unitOf(ink) * SHORTEST_COLUMN && !gutters.some(isKnown)) gutters.push(gutter);
      gutter = { x, first: index + 1, end: index + 1, length: 0 };
    }
  }
  return gutters.sort((a, b) => b.length - a.length || b.end - b.first - (a.end - a.first));
}

function areColumns(ink: Mask, left: Bounds, right: Bounds): boolean {
  const ratio = Math.max(widthOf(left) / widthOf(right), widthOf(right) / widthOf(left));
  // One of three columns stands beside the other two.
  const alike =
    ratio < WIDEST_RATIO ||
    (ratio > 1.9 && ratio < 2.3 && [left, right].some((side) => findColumns(ink, side, false).length > 1));
  const sides = [left, right];
  return (
    alike &&
    sides.every((side) => inkShare(ink, side) > LEAST_INK) &&
    sides.some((side) => shareOfText(ink, side) > MOSTLY_TEXT)
  );
}

/** Columns of text, and the blocks that span them, in reading order. A page without columns is one block. */
export function findColumns(ink: Mask, area: Bounds, rightToLeft: boolean): Bounds[] {
  const bands = bandsOf(ink, area);
  for (const { x, first, end } of guttersOf(ink, area, bands).slice(0, 4)) {
    const beside = bands.slice(first, end).reduce(enclosing);
    const [left, right] = [
      boundsOfInk(ink, { ...beside, right: x }),
      boundsOfInk(ink, { ...beside, left: x }),
    ];
    if (!left || !right || !areColumns(ink, left, right)) continue;
    const above = boundsOfInk(ink, { ...area, bottom: beside.top });
    const below = boundsOfInk(ink, { ...area, top: beside.bottom });
    const parts = [above, ...(rightToLeft ? [right, left] : [left, right]), below];
    const blocks = parts.flatMap((part) => (part ? findColumns(ink, part, rightToLeft) : []));
    // A page number between the columns is not worth a step of its own.
    const [column, foot] = blocks.slice(-2) as [Bounds, Bounds];
    const joined = enclosing(column, foot);
    const isFolio = heightOf(foot) < unitOf(ink) * SHORTEST_BLOCK && widthOf(joined) < 1.15 * widthOf(column);
    return isFolio ? [...blocks.slice(0, -2), joined] : blocks;
  }
  return [area];
}
