const HAN_DIGITS = '〇一二三四五六七八九';
const HAN_POWERS = '十百千';

export const HAN_NUMERAL = `[${HAN_DIGITS}${HAN_POWERS}零两]{1,7}`;

/** Reads digits, and Han numerals written as 十二 or as 一二. */
export function readNumeral(text: string): number {
  if (/^\d/.test(text)) return Number(text);
  let total = 0;
  let digits = 0;
  for (const letter of text.replaceAll('零', '〇').replaceAll('两', '二')) {
    const power = HAN_POWERS.indexOf(letter) + 1;
    if (power > 0) total += (digits || 1) * 10 ** power;
    digits = power > 0 ? 0 : digits * 10 + HAN_DIGITS.indexOf(letter);
  }
  return total + digits;
}
