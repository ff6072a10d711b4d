import { clamp } from '@/src/shared/numbers';

import { findGutter, type Cut, type Piece } from './gutters';
import { enclosing, fillEnclosed, inkShare, type Bounds, type Mask } from './ink';

const MOST_PANELS = 120;
/** Comics are read in rows, so a gutter across wins over a slightly clearer one down. */
const ROWS_FIRST = 0.3;
/** As shares of the page's shorter side. */
const STAGGER = 0.09;
const TALLEST_CAPTION = 0.2;

/** The ink that lies, in each row, between the two limits that `spanAt` gives. */
function pieceOf(
  { cells, width, height }: Mask,
  within: Bounds,
  spanAt: (y: number) => [number, number],
): Piece {
  const [starts, ends] = [new Int16Array(height), new Int16Array(height)];
  const bounds = { left: width, top: height, right: 0, bottom: 0 };
  for (let y = within.top; y < within.bottom; y++) {
    let [start, end] = spanAt(y);
    while (start < end && cells[y * width + start] === 0) start++;
    while (start < end && cells[y * width + end - 1] === 0) end--;
    if (start >= end) continue;
    starts[y] = start;
    ends[y] = end;
    bounds.left = Math.min(bounds.left, start);
    bounds.right = Math.max(bounds.right, end);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = y + 1;
  }
  return { starts, ends, bounds };
}

/** What lies above or left of the cut, and the rest. */
function part(mask: Mask, { starts, ends, bounds }: Piece, { across, offset, slope }: Cut): Piece[] {
  const crossing = (y: number) =>
    clamp(
      Math.round(across ? (y + 0.25 - offset) / slope : offset + slope * y),
      starts[y] ?? 0,
      ends[y] ?? 0,
    );
  const left = pieceOf(mask, bounds, (y) => [starts[y] ?? 0, crossing(y)]);
  const right = pieceOf(mask, bounds, (y) => [crossing(y), ends[y] ?? 0]);
  return across && slope >= 0 ? [right, left] : [left, right];
}

/** Two stacks side by side are read across where they break at about the same height. */
function inRows(first: Bounds[], second: Bounds[], stagger: number): Bounds[] {
  const breaksIn = (panels: Bounds[]) =>
    panels.flatMap(({ top }, count) =>
      count > 0 && panels.slice(0, count).every(({ bottom }) => bottom < top + stagger) ? { top, count } : [],
    );
  for (const one of breaksIn(first)) {
    const other = breaksIn(second).find(({ top }) => Math.abs(top - one.top) < stagger);
    if (other)
      return [
        ...first.slice(0, one.count),
        ...second.slice(0, other.count),
        ...inRows(first.slice(one.count), second.slice(other.count), stagger),
      ];
  }
  return [...first, ...second];
}

/** Cuts a page along its gutters, again and again. Every cell of ink ends in one of the parts. */
export function findPanels(ink: Mask, area: Bounds, rightToLeft: boolean): Bounds[] {
  const blocks = fillEnclosed(ink);
  let count = 1;
  const unit = Math.min(ink.width, ink.height);
  const isCaption = (box: Bounds) =>
    box.bottom - box.top < unit * TALLEST_CAPTION && inkShare(blocks, box) < 0.5;

  function panelsOf(piece: Piece): Bounds[] {
    const across = findGutter(blocks, piece, true);
    const down = across && across.cost < ROWS_FIRST ? null : findGutter(blocks, piece, false);
    const cut = across && across.cost < (down?.cost ?? Infinity) + ROWS_FIRST ? across : down;
    if (!cut || ++count > MOST_PANELS) return [piece.bounds];
    const parts = part(blocks, piece, cut);
    const [first = [], second = []] = (rightToLeft && !cut.across ? parts.reverse() : parts).map(panelsOf);
    if (!cut.across) return inRows(first, second, unit * STAGGER);
    const both = [...first, ...second];
    const [caption, picture] = both as [Bounds, Bounds];
    const narrates =
      first.length === 1 &&
      isCaption(caption) &&
      picture.right - picture.left > 0.8 * (caption.right - caption.left);
    return narrates ? [enclosing(caption, picture), ...both.slice(2)] : both;
  }
  return panelsOf(pieceOf(blocks, area, () => [area.left, area.right]));
}
