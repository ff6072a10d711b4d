import type { Limits } from './camera';
import { BLANK_PAGE, fitSpread, type FittedSpread, type Frame, type PageFacts, type Room } from './fitting';
import { snap, union, type Box } from './geometry';
import { spreadBeside, type Half, type Pairing, type Spread } from './spreads';

/** A spread in its place among its neighbours. Only these few exist, however long the book is. */
export interface Cursor {
  /** Counts up by one with each turn forward. Only differences mean anything. */
  turn: number;
  spread: Spread;
  /** In continuous scroll, how far along the scroll the spread starts. */
  start: number;
}

export interface Leaf extends Cursor, Omit<FittedSpread, 'width' | 'height'> {
  box: Box;
}

export interface Scene {
  room: Room;
  /** In reading order. */
  leaves: Leaf[];
  current: Leaf;
  limits: Limits;
  /** The turns at which the book ends, where they are among the leaves. */
  firstTurn: number;
  lastTurn: number;
}

const SPREADS_AHEAD = 2;
const SPREADS_BEHIND = 1;
const SCREENS_AHEAD = 2.5;
const SCREENS_BEHIND = 1.5;
const MOST_SPREADS_EACH_WAY = 24;
const MAX_ZOOM = 6;
/** Stands for the rest of the book, so that a fling runs on while more leaves are laid out. */
const FAR = 1_000_000;

export const isContinuous = (room: Room) => room.settings.style === 'continuous';

function lengthOf(size: { width: number; height: number }, { settings }: Room): number {
  return settings.axis === 'horizontal' ? size.width : size.height;
}

function place(cursor: Cursor, { width, height, ...fitted }: FittedSpread, room: Room): Leaf {
  const { viewport, pixelRatio, settings } = room;
  const centred = (length: number, within: number) => snap(Math.max(within - length, 0) / 2, pixelRatio);
  const scrolls = isContinuous(room) ? settings.axis : null;
  const inset = scrolls === 'horizontal' ? cursor.start : centred(width, viewport.width);
  const x = settings.direction === 'rtl' ? snap(viewport.width, pixelRatio) - inset - width : inset;
  const y = scrolls === 'vertical' ? cursor.start : centred(height, viewport.height);
  const frames = fitted.frames.map((frame) => ({ ...frame, box: { ...frame.box, x: frame.box.x + x, y } }));
  const { turn, spread, start } = cursor;
  return { ...fitted, turn, spread, start, frames, box: { x, y, width, height } };
}

function leavesBeside(from: Leaf, direction: 1 | -1, pairing: Pairing, facts: PageFacts, room: Room) {
  const fewest = direction === 1 ? SPREADS_AHEAD : SPREADS_BEHIND;
  const screens = direction === 1 ? SCREENS_AHEAD : SCREENS_BEHIND;
  let uncovered = isContinuous(room) ? screens * lengthOf(room.viewport, room) : 0;
  const leaves: Leaf[] = [];
  let edge = from;
  while (leaves.length < fewest || (uncovered > 0 && leaves.length < MOST_SPREADS_EACH_WAY)) {
    const spread = spreadBeside(edge.spread, direction, pairing);
    if (!spread) break;
    const fitted = fitSpread(spread, facts, room);
    const start = edge.start + direction * (room.gap + lengthOf(direction === 1 ? edge.box : fitted, room));
    edge = place({ turn: edge.turn + direction, spread, start }, fitted, room);
    leaves.push(edge);
    uncovered -= lengthOf(fitted, room);
  }
  return leaves;
}

function scrollExtent(leaves: Leaf[], moreBefore: boolean, moreAfter: boolean, { settings }: Room): Box {
  const box = leaves.map((leaf) => leaf.box).reduce(union);
  const before = moreBefore ? FAR : 0;
  const after = moreAfter ? FAR : 0;
  if (settings.axis === 'vertical') return { ...box, y: box.y - before, height: box.height + before + after };
  const left = settings.direction === 'rtl' ? after : before;
  return { ...box, x: box.x - left, width: box.width + before + after };
}

export function layOut(cursor: Cursor, pairing: Pairing, facts: PageFacts, room: Room): Scene {
  const current = place(cursor, fitSpread(cursor.spread, facts, room), room);
  const before = leavesBeside(current, -1, pairing, facts, room);
  const after = leavesBeside(current, 1, pairing, facts, room);
  const first = before.at(-1) ?? current;
  const last = after.at(-1) ?? current;
  const moreBefore = first.spread.first > 1;
  const moreAfter = last.spread.last < pairing.pageCount;
  const leaves = [...before.reverse(), current, ...after];
  const { viewport } = room;
  return {
    room,
    leaves,
    current,
    limits: {
      viewport,
      content: isContinuous(room) ? scrollExtent(leaves, moreBefore, moreAfter, room) : current.box,
      maxScale: Math.max(MAX_ZOOM, (2 * viewport.width) / current.box.width),
    },
    firstTurn: moreBefore ? -Infinity : first.turn,
    lastTurn: moreAfter ? Infinity : last.turn,
  };
}

export function leafAt(scene: Scene, turn: number): Leaf | undefined {
  return scene.leaves.find((leaf) => leaf.turn === turn);
}

export function leafWith(scene: Scene, page: number, half: Half = 0): Leaf | undefined {
  return scene.leaves.find(
    ({ spread }) => page >= spread.first && page <= spread.last && (spread.half ?? half) === half,
  );
}

/** In reading order, without the adjuster's blank. */
export const pageFrames = (leaf: Leaf): Frame[] =>
  leaf.frames.filter(({ page }) => page !== BLANK_PAGE).sort((a, b) => a.page - b.page);
