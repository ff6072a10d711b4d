import { clamp } from '@/src/shared/numbers';

import type { Bounds, Mask } from './ink';

/** A part of the page: in each row, from its first cell of ink to just past its last. */
export interface Piece {
  starts: Int16Array;
  ends: Int16Array;
  bounds: Bounds;
}

/** A straight line through a piece. One that runs `across` is y = offset + slope × x; any other has x and y swapped. */
export interface Cut {
  across: boolean;
  offset: number;
  slope: number;
  /** Low for a clear gutter between straight edges. */
  cost: number;
}

/** As shares of the page's shorter side. */
const NARROWEST_PANEL = 0.1;
/** Anything shorter is a caption, which stays with its panel. */
const SHORTEST_PANEL = 0.135;
const WALL_REACH = 0.012;
/** As shares of a gutter's length: what balloons and figures may cover, and what must be edged on each side. */
const MOST_CROSSED = { level: 0.5, slanted: 0.3 };
const LEVEL = 0.03;
const LEAST_WALLED = 0.75;
const PROBES = 64;
const STEEPEST = 0.4;

/** Where each of a number of evenly spaced lines, at right angles to the cut, enters and leaves the piece. */
function probe(
  { cells, width }: Mask,
  { starts, ends, bounds: { left, top, right, bottom } }: Piece,
  across: boolean,
) {
  const [from, to, start, end] = across ? [left, right, top, bottom] : [top, bottom, left, right];
  const lines = Array.from({ length: PROBES }, (_, index) => {
    const position = Math.floor(from + ((index + 0.5) * (to - from)) / PROBES);
    const edges: number[] = [];
    for (let depth = start, inside = false; depth <= end; depth++) {
      const x = across ? position : depth;
      const y = across ? depth : position;
      if (
        inside === (depth < end && cells[y * width + x] === 1 && x >= (starts[y] ?? 0) && x < (ends[y] ?? 0))
      )
        continue;
      inside = !inside;
      edges.push(depth - start);
    }
    return { position, edges };
  });
  return { lines, middle: (from + to) / 2, length: to - from, start, depth: end - start };
}

/** The likeliest gutter that parts a piece into two of a panel's size. */
export function findGutter(mask: Mask, piece: Piece, across: boolean): Cut | null {
  const unit = Math.min(mask.width, mask.height);
  const margin = Math.round(unit * (across ? SHORTEST_PANEL : NARROWEST_PANEL));
  const reach = Math.ceil(unit * WALL_REACH);
  const { lines, middle, length, start, depth } = probe(mask, piece, across);
  if (depth < 2 * margin) return null;
  /** How many of the probes a cut at each depth would find inside the piece. */
  const covered = new Int16Array(depth + 1);
  const at = (index: number) => covered[index] ?? 0;

  /** How steeply the cover rises where the valley ends, as a share of what is left to cover. */
  function wall(from: number, step: 1 | -1): number {
    const floor = at(from);
    let foot = from;
    while (foot > 0 && foot < depth && at(foot + step) <= floor + PROBES / 8) foot += step;
    let peak = 0;
    for (let index = 1; index <= reach; index++)
      peak = Math.max(peak, at(clamp(foot + index * step, 0, depth)));
    const isTooWide = floor > 0 && Math.abs(foot - from) > 3 * reach;
    return isTooWide ? 0 : (peak - floor) / (PROBES - floor);
  }

  let best = null as Cut | null;
  // A scan's thin gutters are nearly level, and need fine steps to be hit.
  for (let tilt = 0; tilt <= STEEPEST; tilt += (tilt < LEVEL ? 2 : 6) / length) {
    const kind = tilt < LEVEL ? 'level' : 'slanted';
    for (const slope of tilt === 0 ? [0] : [tilt, -tilt]) {
      covered.fill(0);
      for (const { position, edges } of lines) {
        const shift = Math.round(slope * (position - middle));
        for (let index = 0; index < edges.length; index++) {
          const edge = clamp((edges[index] ?? 0) - shift, 0, depth);
          covered[edge] = at(edge) + (index % 2 === 0 ? 1 : -1);
        }
      }
      let fewest = PROBES;
      for (let index = 0, count = 0; index <= depth; index++) {
        covered[index] = count += covered[index] ?? 0;
        if (count < fewest && index >= margin && index < depth - margin) fewest = count;
      }
      if (fewest > PROBES * MOST_CROSSED[kind]) continue;

      for (let first = margin; first < depth - margin; first++) {
        const crossed = at(first) / PROBES;
        if (crossed > MOST_CROSSED[kind] || at(first) > at(first - 1)) continue;
        let last = first;
        while (last < depth && at(last + 1) === at(first)) last++;
        const walls = at(last + 1) > at(first) ? [wall(first, -1), wall(last, 1)] : [0];
        const [weaker, stronger] = [Math.min(...walls), Math.max(...walls)];
        const holds =
          kind === 'level' && crossed < 0.05
            ? stronger >= LEAST_WALLED && weaker > 0.1
            : weaker >= LEAST_WALLED;
        const cost = crossed + (1 - weaker) / 2 + tilt / 4;
        if (holds && cost < (best?.cost ?? Infinity))
          best = { across, offset: start + (first + last + 1) / 2 - slope * middle, slope, cost };
        first = last;
      }
    }
    if (best && best.cost < 0.05 + tilt / 4) break;
  }
  return best;
}
