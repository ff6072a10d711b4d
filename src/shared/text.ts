const NON_ASCII = /[^\u0000-\u007f]/;
// Latin, Greek and Cyrillic accents only: a kana's voicing mark makes a different letter.
const ACCENTS = /[\u0300-\u036f]/g;
const UNDECOMPOSED: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(UNDECOMPOSED).join('')}]`, 'g');

/** Text without case, accents, ligatures or width variants, for matching and sorting. */
export function foldText(text: string): string {
  // On Android each normalize call crosses JNI, and most text needs none.
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => UNDECOMPOSED[letter] ?? letter)
    .normalize('NFC');
}

/** A key whose plain `<` order is the natural order of the text: 2 before 10, blind to case and accents. */
export function naturalKey(text: string): string {
  return foldText(text).replace(/\d+/g, (digits) => {
    const number = digits.replace(/^0+(?=\d)/, '');
    return `0${String.fromCharCode(number.length)}${number}`;
  });
}

export function compareKeys<Key extends string | number>(a: Key, b: Key): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

/** Makes the test of whether a text holds every word of a query, whatever its case and accents. */
export function wordMatcher(query: string): (text: string) => boolean {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return (text) => words.length === 0 || words.every((word) => foldText(text).includes(word));
}
