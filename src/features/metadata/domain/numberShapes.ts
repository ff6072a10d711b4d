import type { Markers } from '@/src/features/books/domain/markers';
import { HAN_NUMERAL, readNumeral } from '@/src/shared/numerals';

/** Names and patterns are compared in this form. */
export function tidyName(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[０-９]/g, (digit) => String(digit.charCodeAt(0) - 0xff10))
    .replace(/[\s_]+/g, ' ')
    .trim();
}

/** A run of comics is known by its first year, as in "Vol.2000", which is no volume. */
export const YEAR = String.raw`(?:19|20)\d\d(?!\d)`;
export const DIGITS = String.raw`(?!${YEAR})\d{1,4}(?:\.\d{1,2})?(?!\.?\d)`;

const MARKER_GAP = '[.:#]?[ -]?#?';

/** A number with its marker: group 1 holds one that follows a word, and group 2 one that precedes a sign. */
export function markedNumber({ spelled, short, after }: Markers, spelledOnly: boolean): string {
  const word = `(?:${spelledOnly ? spelled : `${spelled}|${short}`})${MARKER_GAP}`;
  const restOfRun = String.raw`(?:[-–~+](?:${word})?\d{1,4}(?:\.\d)?)?`;
  return (
    String.raw`(?:(?:(?<![\p{Lu}\p{Ll}\d'’])|(?=[#№]))${word}(${DIGITS})${restOfRun}` +
    String.raw`|(?:[第제] ?|(?<![\d.全전]))(${DIGITS}|(?<=[第 ])${HAN_NUMERAL})${restOfRun} ?${after})`
  );
}

export const numberIn = (match: RegExpExecArray) => readNumeral(match.slice(1).find(Boolean) ?? '');
