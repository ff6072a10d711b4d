import { HAN_NUMERAL, readNumeral } from '@/src/shared/numerals';
import { compareKeys, naturalKey } from '@/src/shared/text';

const ASCII = /[\0-\x7f]/g;
const COMES_FIRST = /^(_|(front[ _-]?)?cover[ _-]?\d*$|front$|表紙$|封面$)/i;
const HAN_NUMBER = new RegExp(HAN_NUMERAL, 'g');
const LAST_NUMBER = /^(.*\D)?(\d{4,8})(\D*)$/s;

/** Puts `1/` before `1.5/` and `7.jpg` before `7-2.jpg`, whatever the separator's own place in Unicode. */
export const pathKey = (parts: readonly string[]) =>
  // Two folders in a misread code page may differ only in accents, and must not be shuffled together.
  parts.map((part) => `${naturalKey(part)}\0${part.normalize().replace(ASCII, '')}`).join('\0');

export function sortedByKeys<Named extends { name: string }>(
  items: readonly Named[],
  keys: readonly string[],
): Named[] {
  return items
    .map((item, index) => ({ item, key: keys[index] ?? '' }))
    .sort((a, b) => compareKeys(a.key, b.key) || compareKeys(a.item.name, b.item.name))
    .map(({ item }) => item);
}

/** `0304` is `03-04` where those two pages are absent, and `02` or `05` is there. */
function partingSpreads(stem: string, stems: ReadonlySet<string>): string {
  const [, before = '', digits = '', after = ''] = LAST_NUMBER.exec(stem) ?? [];
  const half = digits.length / 2;
  const first = Number(digits.slice(0, half));
  if (!Number.isInteger(half) || Number(digits.slice(half)) !== first + 1) return stem;
  const has = (number: number, length = half) =>
    stems.has((before + String(number).padStart(length, '0') + after).toLowerCase());
  const isOwnNumber = [-1, 1].some((step) => has(Number(digits) + step, digits.length));
  const fillsGap = !has(first) && !has(first + 1) && [-3, -1, 2, 4].some((step) => has(first + step));
  return fillsGap && !isOwnNumber ? `${before}${first}-${first + 1}${after}` : stem;
}

function asMeant(part: string): string {
  const numbered = part
    .replace(HAN_NUMBER, (numeral) => String(readNumeral(numeral)))
    // 23.5 comes after every page of 23.
    .replace(/(\d)\.(?=\d)/g, '$1\x7f');
  return COMES_FIRST.test(part) ? `\x01${numbered}` : numbered;
}

/** Natural order for names without their extensions, bent only where a person plainly means otherwise. */
export function orderKeys(stems: readonly string[]): string[] {
  const all = new Set(stems.map((stem) => stem.toLowerCase()));
  return stems.map((stem) => pathKey(partingSpreads(stem, all).split('/').map(asMeant)));
}
