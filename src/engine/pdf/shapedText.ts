import type { PdfBox } from './pageGeometry';

/** A character as PDFium gives it. */
export interface Placed {
  letter: string;
  box: PdfBox;
  /** A space or a line break that PDFium put in by its own guess. */
  guessed: boolean;
}

/** Scripts whose letters are drawn out of their order, or in clusters that PDFium takes for words and lines. */
export const SHAPED_SCRIPT = /[\u0590-\u0eff\ufb1d-\ufdff\ufe70-\ufefc]/;
const RIGHT_TO_LEFT = /[\u0590-\u065f\u066e-\u06ef\ufb1d-\ufdff\ufe70-\ufefc]/;

const middleOf = ({ box }: Placed) => (box.left + box.right) / 2;
const levelOf = ({ box }: Placed) => (box.top + box.bottom) / 2;
const distance = (a: PdfBox, b: PdfBox) => Math.max(a.left, b.left) - Math.min(a.right, b.right);
const NEIGHBOURS = 16;

/** Drops the guessed gaps within words, and the second copy that a cluster gets from a mark above it. */
function withoutFalseGaps(characters: readonly Placed[]): Placed[] {
  // Where a page has no spaces of its own, the guessed ones are all that parts its words.
  const widestFalseGap = characters.some(({ letter, guessed }) => !guessed && /[ \u0e00-\u0eff]/.test(letter))
    ? 0.2
    : 0.08;
  const lines: Placed[][] = [[]];
  characters.forEach((character, index) => {
    const { letter, box, guessed } = character;
    const line = lines.at(-1) ?? [];
    const gap = characters[index - 1];
    const near = characters.slice(Math.max(index - NEIGHBOURS, 0), index + NEIGHBOURS);
    const lineHeight = Math.max(...near.map((other) => other.box.top - other.box.bottom));
    const isBeside = (other: Placed) =>
      !other.guessed && distance(other.box, box) < widestFalseGap * lineHeight;
    const latest = line.slice(-NEIGHBOURS);
    if (guessed) return;
    if (
      gap?.guessed &&
      !latest.some((other) => Math.abs(levelOf(other) - levelOf(character)) < lineHeight / 2)
    ) {
      line.push({ ...gap, letter: '\n' });
      lines.push([character]);
    } else if (
      !latest.some((other) => other.letter === letter && isBeside(other) && other.box.top <= box.bottom)
    ) {
      if (gap?.guessed && !(SHAPED_SCRIPT.test(letter) && line.some(isBeside)))
        line.push({ ...gap, letter: ' ' });
      line.push(character);
    }
  });
  return lines.flat();
}

/** Puts the words of a right-to-left run, and the letters of each, in the order in which they stand from the right. */
function fromTheRight(run: readonly Placed[]): Placed[] {
  const words: Placed[][] = [[]];
  const spaces = run.filter(({ letter }) => letter === ' ');
  for (const character of run)
    if (character.letter === ' ' && character.guessed) words.push([]);
    else words.at(-1)?.push(character);
  const byPlace = (a?: Placed, b?: Placed) => (a && b ? middleOf(b) - middleOf(a) : 0);
  return words
    .map((word) => word.sort(byPlace))
    .sort((a, b) => byPlace(a[0], b[0]))
    .flatMap((word, index) => (index === 0 ? word : [spaces[index - 1] as Placed, ...word]));
}

/** The text as it was written, judged by where its letters stand. */
export function inWrittenOrder(characters: readonly Placed[]): Placed[] {
  const kept = withoutFalseGaps(characters);
  const kinds = kept
    .map(({ letter }) => (RIGHT_TO_LEFT.test(letter) ? 'R' : letter === ' ' ? ' ' : '.'))
    .join('');
  for (const { 0: run, index } of kinds.matchAll(/R[R ]*R/g))
    kept.splice(index, run.length, ...fromTheRight(kept.slice(index, index + run.length)));
  return kept;
}
