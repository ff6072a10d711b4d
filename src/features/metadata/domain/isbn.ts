export type IsbnProblem = 'isbnShape' | 'isbnChecksum';

const LABEL = /^ISBN(?:[ -]?1[03](?=[: ]))?:?/;
const SEPARATORS = /[\s\p{Pd}−]/gu;

function weightedSum(isbn: string, weightAt: (index: number) => number): number {
  return [...isbn].reduce(
    (sum, digit, index) => sum + (digit === 'X' ? 10 : Number(digit)) * weightAt(index),
    0,
  );
}

/** Reads an ISBN as it is printed or pasted, and gives its bare digits. */
export function parseIsbn(text: string): { value: string } | { problem: IsbnProblem } {
  const isbn = text.normalize('NFKC').trim().toUpperCase().replace(LABEL, '').replace(SEPARATORS, '');
  if (/^\d{9}[\dX]$/.test(isbn))
    return weightedSum(isbn, (index) => 10 - index) % 11 === 0
      ? { value: isbn }
      : { problem: 'isbnChecksum' };
  if (/^97[89]\d{10}$/.test(isbn))
    return weightedSum(isbn, (index) => (index % 2 ? 3 : 1)) % 10 === 0
      ? { value: isbn }
      : { problem: 'isbnChecksum' };
  return { problem: 'isbnShape' };
}
