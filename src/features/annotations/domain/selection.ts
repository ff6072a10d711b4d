import type { PageText, Rect } from '@/src/engine/protocol/values';
import { joinLines } from '@/src/shared/joinLines';

/** From `start` up to, but not including, `end`, in a page's text. */
export interface TextRange {
  start: number;
  end: number;
}

/** How far from a letter, as a fraction of the page, a long press still means it. */
const PRESS_REACH = 0.04;
/** How many times farther a letter counts for being on another line. */
const OFF_LINE_WEIGHT = 12;
const WORD_LETTER = /[\p{L}\p{N}\p{M}\p{Cs}'’\u00ad]/u;
/** These scripts have no spaces, so a run of one of them stands in for a word. */
const UNSPACED_SCRIPTS = [/\p{sc=Han}/u, /\p{sc=Hiragana}/u, /[\p{sc=Katakana}ー]/u];

function boxAt({ boxes }: PageText, index: number): Rect | null {
  const [x = 0, y = 0, w = 0, h = 0] = index < 0 ? [] : boxes.slice(index * 4, index * 4 + 4);
  return w > 0 && h > 0 ? { x, y, w, h } : null;
}

const gap = (from: number, length: number, point: number) => Math.max(from - point, point - from - length, 0);

function nearestLetter(text: PageText, distanceTo: (box: Rect) => number, reach: number): number | null {
  let nearest: number | null = null;
  let least = reach;
  for (let index = 0; index < text.text.length; index++) {
    const box = boxAt(text, index);
    const distance = box && text.text[index] !== ' ' ? distanceTo(box) : Infinity;
    if (distance >= least) continue;
    nearest = index;
    least = distance;
  }
  return nearest;
}

/** The letter that a point means, if any is within reach. Beyond the end of a line, it is that line's last. */
export function letterAt(text: PageText, x: number, y: number, reach = Infinity): number | null {
  const distance = (weightX: number, weightY: number) => (box: Rect) =>
    Math.hypot(gap(box.x, box.w, x) * weightX, gap(box.y, box.h, y) * weightY);
  const nearest = nearestLetter(text, distance(1, 1), reach);
  if (nearest === null) return null;
  const runsAcross = directionAt(text, nearest).x !== 0;
  return (
    nearestLetter(text, runsAcross ? distance(1, OFF_LINE_WEIGHT) : distance(OFF_LINE_WEIGHT, 1), reach) ??
    nearest
  );
}

function wordKind(letter: string | undefined): number | null {
  return letter !== undefined && WORD_LETTER.test(letter)
    ? UNSPACED_SCRIPTS.findIndex((script) => script.test(letter))
    : null;
}

export function wordAround({ text }: PageText, index: number): TextRange {
  const kind = wordKind(text[index]);
  let start = index;
  let end = index + 1;
  while (kind !== null && wordKind(text[start - 1]) === kind) start--;
  while (kind !== null && wordKind(text[end]) === kind) end++;
  return { start, end };
}

export function wordAt(text: PageText, x: number, y: number): TextRange | null {
  const index = letterAt(text, x, y, PRESS_REACH);
  return index === null ? null : wordAround(text, index);
}

/** One letter, with both halves of a surrogate pair. */
export function letterAround({ text }: PageText, index: number): TextRange {
  const start = /[\udc00-\udfff]/.test(text.charAt(index)) ? index - 1 : index;
  return { start, end: start + ((text.codePointAt(start) ?? 0) > 0xffff ? 2 : 1) };
}

export const spanning = (a: TextRange, b: TextRange): TextRange => ({
  start: Math.min(a.start, b.start),
  end: Math.max(a.end, b.end),
});

function union(a: Rect, b: Rect): Rect {
  const x = Math.min(a.x, b.x);
  const y = Math.min(a.y, b.y);
  return { x, y, w: Math.max(a.x + a.w, b.x + b.w) - x, h: Math.max(a.y + a.h, b.y + b.h) - y };
}

/** Lines run across the page, or down it when it is rotated or set vertically. */
function continuesLine(line: Rect, box: Rect): boolean {
  const joined = union(line, box);
  const across = joined.h < 1.5 * Math.max(line.h, box.h) && joined.w < line.w + box.w + 3 * box.h;
  const down = joined.w < 1.5 * Math.max(line.w, box.w) && joined.h < line.h + box.h + 3 * box.w;
  return across || down;
}

/** One rectangle for each line of the range, in reading order. */
export function lineRects(text: PageText, { start, end }: TextRange): Rect[] {
  const lines: Rect[] = [];
  let line: Rect | null = null;
  for (let index = start; index < end; index++) {
    const box = boxAt(text, index);
    if (box && line && continuesLine(line, box)) line = lines[lines.length - 1] = union(line, box);
    else if (box) lines.push((line = box));
    if (/[\n\u00ad]/.test(text.text.charAt(index))) line = null;
  }
  return lines;
}

/** The words as a reader would quote them: lines joined, and hyphens at their ends gone. */
export function quotedText({ text }: PageText, { start, end }: TextRange): string {
  return joinLines(text.slice(start, end), text).trim();
}

export interface Grip {
  /** The letter at this end of a range. */
  letter: Rect;
  /** The corner of that letter that faces away from the range, as 1 or -1 on each axis. */
  outward: { x: number; y: number };
}

/** The way that the text runs at a letter, which on a rotated page is not to the right. */
function directionAt(text: PageText, index: number): { x: number; y: number } {
  for (const from of [index, index - 1]) {
    const [a, b] = [boxAt(text, from), boxAt(text, from + 1)];
    if (!a || !b || !continuesLine(a, b)) continue;
    const [x, y] = [b.x + b.w / 2 - a.x - a.w / 2, b.y + b.h / 2 - a.y - a.h / 2];
    if (x !== 0 || y !== 0)
      return Math.abs(x) > Math.abs(y) ? { x: Math.sign(x), y: 0 } : { x: 0, y: Math.sign(y) };
  }
  return { x: 1, y: 0 };
}

/** Where a handle belongs: above and before the first letter, or below and after the last. */
export function gripAt(text: PageText, range: TextRange, end: 'start' | 'end'): Grip | null {
  const index = end === 'start' ? range.start : range.end - 1;
  const letter = boxAt(text, index);
  const { x, y } = directionAt(text, index);
  const side = end === 'start' ? -1 : 1;
  return letter && { letter, outward: { x: side * (x - y), y: side * (x + y) } };
}
