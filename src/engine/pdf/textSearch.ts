import { joinLines } from '../../shared/joinLines';
import { foldText } from '../../shared/text';
import type { SearchHit } from '../protocol/values';

const CONTEXT_BEFORE = 36;
const CONTEXT_AFTER = 80;

const NON_ASCII = /[^\0-\x7f]/;
/** A letter with its marks, or any other character outside ASCII. */
const FOLDABLE = /[^][\p{M}\uff9e\uff9f\u1160-\u11ff]+|[^\0-\x7f]/gu;
/** Accents that TeX sets as characters of their own, and characters without width. */
const IGNORED = /[¨¯´¸ˆˇ˘-˝\u200b-\u200f\u2060\ufeff]/g;
/** The vowel marks of Hebrew and Arabic, and the stroke that stretches an Arabic word. */
const UNWRITTEN =
  /[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u0640\u064b-\u065f\u0670]/g;
const DOT_LEADER = /\s*(?:[.·…_]\s*){4,}/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
/** Scripts without spaces, where a line may break between any two letters. */
const UNSPACED = /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;
/** What may stand inside a word: a hyphen at the end of a line, or TeX's grave accent. */
const WORD_GAP = '(?:[\\u00ad`]\\n?|- ?\\n)?';

function foldPiece(piece: string): string {
  return foldText(piece.replace(IGNORED, '')).replace(UNWRITTEN, '').replace(DASHES, '-');
}

function fold(text: string): string {
  return (NON_ASCII.test(text) ? text.replace(FOLDABLE, foldPiece) : text).toLowerCase();
}

/** For each unit of fold(text), and for its end, the offset in `text` of the letter that it came from. */
function sourceOffsets(text: string): number[] {
  const offsets: number[] = [];
  let position = 0;
  for (const { 0: piece, index } of text.matchAll(FOLDABLE)) {
    while (position < index) offsets.push(position++);
    for (let left = foldPiece(piece).length; left > 0; left--) offsets.push(index);
    position = index + piece.length;
  }
  while (position <= text.length) offsets.push(position++);
  return offsets;
}

function letterPattern(letter: string): string {
  if (letter === ' ') return '\\s+';
  if (letter === '-') return '[-\\u00ad]\\n?';
  return letter.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
}

/** Null for a query with nothing to look for. */
export function searchPattern(query: string): RegExp | null {
  const letters = [...fold(query).replaceAll('\u00ad', '').replace(/\s+/g, ' ').trim()];
  if (letters.length === 0) return null;
  const parts = letters.map((letter, index) => {
    const previous = letters[index - 1];
    if (previous === undefined || /[ -]/.test(previous + letter)) return letterPattern(letter);
    return (UNSPACED.test(previous + letter) ? '\\s*' : WORD_GAP) + letterPattern(letter);
  });
  return new RegExp(parts.join(''), 'g');
}

export function findHits(page: number, text: string, pattern: RegExp): SearchHit[] {
  const matches = [...fold(text).matchAll(pattern)];
  if (matches.length === 0) return [];
  const offsets = sourceOffsets(text);
  return matches.map(({ 0: found, index }) => {
    const start = offsets[index] ?? 0;
    // A match may end inside a ligature, which is then marked whole.
    let next = index + found.length;
    while (offsets[next] === offsets[next - 1]) next++;
    const end = offsets[next] ?? text.length;

    const context = (from: number, to: number) => joinLines(text.slice(from, to)).replace(DOT_LEADER, ' · ');
    const before = context(Math.max(0, start - CONTEXT_BEFORE), start);
    const after = context(end, end + CONTEXT_AFTER);
    return {
      page,
      start,
      end,
      before: start > CONTEXT_BEFORE ? `…${before.replace(/^\S{0,15} |^\p{Cs}/u, '')}` : before.trimStart(),
      match: joinLines(text.slice(start, end), text),
      after:
        end + CONTEXT_AFTER < text.length ? `${after.replace(/ \S{0,15}$|\p{Cs}$/u, '')}…` : after.trimEnd(),
    };
  });
}
