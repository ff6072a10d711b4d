import type { BookFormat } from '@/src/engine/protocol/values';
import { MARKERS } from '@/src/features/books/domain/markers';
import { formatOfName, withoutExtension } from '@/src/shared/fileName';
import { HAN_NUMERAL } from '@/src/shared/numerals';

import { DIGITS, markedNumber, numberIn, tidyName, YEAR } from './numberShapes';

export const PATTERN_TOKENS = [
  'title',
  'author',
  'series',
  'volume',
  'chapter',
  'year',
  'publisher',
  '*',
] as const;
const MAX_PATTERN_LENGTH = 200;

export type PatternToken = (typeof PATTERN_TOKENS)[number];
export type Captures = Partial<Record<PatternToken, string>>;

export interface PatternProblem {
  problem: 'empty' | 'tooLong' | 'unknownToken' | 'repeatedToken' | 'strayBrace' | 'noField';
  token?: string;
}

/** A part with a `shape` matches at one position; one without takes as little text as the rest allows. */
interface Part {
  token?: PatternToken;
  shape?: RegExp;
}

export interface Pattern {
  parts: Part[];
  /** Null when the pattern applies to every file. */
  formats: BookFormat[] | null;
}

const ARCHIVE_ENDING = /\.cb\{\*\}$/i;
const TOKEN = /\{([^{}]*)\}/;
const SEPARATOR = /[\s,\-–—]/;
const YEAR_SHAPE = new RegExp(String.raw`(?<!\d)(${YEAR})`, 'y');

/** A marker written before a number token stands for every marker of its kind. */
const WRITTEN_MARKERS = {
  volume: /(?<!\p{L})(?:(vol)|v)$/iu,
  chapter: /(?<!\p{L})(?:(chapter)|ch?)$/iu,
};

function splitEnding(text: string): { body: string; formats: Pattern['formats'] } {
  if (ARCHIVE_ENDING.test(text)) return { body: text.replace(ARCHIVE_ENDING, ''), formats: ['cbz', 'cbr'] };
  const format = formatOfName(text);
  return format ? { body: withoutExtension(text), formats: [format] } : { body: text, formats: null };
}

function literal(text: string): Part {
  return { shape: new RegExp(text.replace(/[\\^$.*+?()[\]|]/g, '\\$&'), 'iy') };
}

function tokenParts(before: string, token: PatternToken, after: string): Part[] {
  if (token !== 'volume' && token !== 'chapter')
    return [literal(before), token === 'year' ? { token, shape: YEAR_SHAPE } : { token }];
  const [written = '', spelled] = WRITTEN_MARKERS[token].exec(before) ?? [];
  const markers = { ...MARKERS[token], short: `${MARKERS[token].short}|#` };
  const signFollows = new RegExp(`^${markers.after}`).test(after);
  const shapes = [
    !signFollows && markedNumber(markers, spelled !== undefined),
    written === '' && String.raw`(?<!\d)(${DIGITS}${signFollows ? `|${HAN_NUMERAL}` : ''})(?![-–~]v?\d)`,
  ];
  const shape = new RegExp(
    String.raw`(?:${shapes.filter(Boolean).join('|')})(?![\p{Lu}\p{Ll}](?!\d))`,
    'iuy',
  );
  return [literal(before.slice(0, before.length - written.length)), { token, shape }];
}

export function parsePattern(text: string): Pattern | PatternProblem {
  if (text.length > MAX_PATTERN_LENGTH) return { problem: 'tooLong' };
  const { body, formats } = splitEnding(tidyName(text));
  if (body === '') return { problem: 'empty' };

  const pieces = body.split(TOKEN);
  const parts: Part[] = [];
  for (let index = 0; index < pieces.length; index += 2) {
    const [before = '', name, after = ''] = pieces.slice(index, index + 3);
    if (/[{}]/.test(before)) return { problem: 'strayBrace' };
    if (name === undefined) {
      parts.push(literal(before));
      break;
    }
    const token = PATTERN_TOKENS.find((known) => known === name.trim().toLowerCase());
    if (!token) return { problem: 'unknownToken', token: `{${name}}` };
    if (token !== '*' && parts.some((part) => part.token === token))
      return { problem: 'repeatedToken', token: `{${token}}` };
    parts.push(...tokenParts(before, token, after));
  }
  return parts.some(({ token }) => token && token !== '*') ? { parts, formats } : { problem: 'noField' };
}

function withoutTrailingSeparators(text: string): string {
  let end = text.length;
  while (SEPARATOR.test(text.charAt(end - 1))) end--;
  return text.slice(0, end).trim();
}

const isLowSurrogate = (code: number) => code >= 0xdc00 && code <= 0xdfff;

/**
 * Free text that found no end from one position finds none from a later one, so each part walks the name
 * about once and no pattern can backtrack its way into a hang.
 */
export function matchPattern({ parts }: Pattern, name: string): Captures | null {
  const failedFrom: number[] = [];

  function matchFrom(index: number, start: number): Captures | null {
    const part = parts[index];
    if (!part) return start === name.length ? {} : null;
    const { token, shape } = part;

    if (shape) {
      shape.lastIndex = start;
      const found = shape.exec(name);
      if (!found) return null;
      const rest = matchFrom(index + 1, start + found[0].length);
      return rest && token ? { ...rest, [token]: String(numberIn(found)) } : rest;
    }

    if (start >= (failedFrom[index] ?? Infinity)) return null;
    let end = start;
    if (token !== '*') {
      while (SEPARATOR.test(name.charAt(end))) end++;
      end++;
    }
    for (; end <= name.length; end++) {
      const rest = isLowSurrogate(name.charCodeAt(end)) ? null : matchFrom(index + 1, end);
      if (!rest) continue;
      if (!token || token === '*') return rest;
      return { ...rest, [token]: withoutTrailingSeparators(name.slice(start, end)) };
    }
    failedFrom[index] = start;
    return null;
  }

  return matchFrom(0, 0);
}
