import { MARKERS } from '@/src/features/books/domain/markers';

import { markedNumber, YEAR } from './numberShapes';

/** Stands where a tag was dropped. */
export const TAG = '\u0001';

const BRACKETED = /\[[^[\]]*\]|\([^()]*\)|\{[^{}]*\}/g;
const DATED = new RegExp(String.raw`^(?:[\p{L}.]+,? |\d\d?[ ./-]){0,3}(${YEAR})(?![px])`, 'u');
const PART_OF_RUN = /^#?(\d{1,3}) ?(?:of|de|von|sur|из) ?\d{1,3}$/i;
const LOOSE_TAGS = new RegExp(
  String.raw`(?<=^|[ -])(?:c2c|ctc|noads|webrip|digital(?= |$)(?<=\d.*)|(?:v|vol\.? ?|volume )${YEAR})(?= |$)|[全전]\d+[巻卷권]`,
  'giu',
);
const ANY_NUMBER = Object.values(MARKERS)
  .map((markers) => markedNumber(markers, false))
  .join('|');
const NUMBERS_ALONE = new RegExp(`^(?:(?:${ANY_NUMBER})[ ,-]*){1,2}$`, 'iu');
/** A corrected release, as in "c07[v2]", and a convention, as in "(C94)". */
const LOOKS_LIKE_A_NUMBER = /^(?:\[v\d\]|\(C\d{2,3}\))$/;
const EASTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]/u;

/** Sites that allow no spaces put dots, plus signs or hyphens between the words. */
function withSpaces(name: string): string {
  const spaced = name.replaceAll('%20', ' ');
  if (spaced.replace(BRACKETED, '').trim().includes(' ')) return spaced;
  if (/\p{L}[.+]\p{L}|\p{L}\.\d+\./u.test(spaced)) return spaced.replace(/\+|(?<!\d)\.|\.(?!\d(?!\d))/g, ' ');
  return spaced.replace(/(?<!\d|^\p{L})-(?=.*-\D*\d|\D{0,8}\d)|(?<=\d)-(?=\p{L}{2})/gu, ' ');
}

export interface UntaggedName {
  /** With TAG in place of each tag. Brackets that hold only numbers are opened instead. */
  text: string;
  year?: string;
  /** Japanese, Chinese and Korean names in square brackets at the start: the author, and perhaps the title. */
  credits: string[];
  /** A bare number in brackets, which counts only if the name has no other. */
  bracketed?: number;
}

export function withoutTags(name: string): UntaggedName {
  const found: Omit<UntaggedName, 'text'> = { credits: [] };
  const plain = withSpaces(
    name.replace(/[（）［］【】＃]/g, (mark) => '()[][]#'.charAt('（）［］【】＃'.indexOf(mark))),
  );
  const open = (group: string, at: number, whole: string) => {
    const inside = group.slice(1, -1).trim();
    if (NUMBERS_ALONE.test(inside) && !LOOKS_LIKE_A_NUMBER.test(group)) return ` ${inside} `;
    if (PART_OF_RUN.test(inside)) return inside.replace(PART_OF_RUN, ' #$1 ');
    if (/^\d{1,3}$/.test(inside)) found.bracketed ??= Number(inside);
    found.year ??= DATED.exec(inside)?.[1];
    const leads = whole.slice(0, at).replace(BRACKETED, '').trim() === '';
    if (leads && group.startsWith('[') && EASTERN.test(inside)) found.credits.push(inside);
    return ` ${TAG} `;
  };
  const text = plain.replace(BRACKETED, open).replace(BRACKETED, ` ${TAG} `).replace(LOOSE_TAGS, TAG);
  return { ...found, text: text.replace(/ +/g, ' ').trim() };
}
