import { MARKERS } from '@/src/features/books/domain/markers';

import { DIGITS, markedNumber, numberIn, tidyName } from './numberShapes';
import { TAG, withoutTags } from './releaseTags';

/** What a collector's file name says, whatever its markers, order and tags. */
export interface NumberedName {
  /** Empty when neither the name nor its folder tells. */
  series: string;
  volume?: number;
  chapter?: number;
  /** The story's own title, or the whole name where the number may be a part of the title. */
  title: string;
  author?: string;
  year?: string;
}

interface Found {
  number: number;
  start: number;
  end: number;
}

const shapesFor = (spelledOnly: boolean) => ({
  volume: new RegExp(markedNumber(MARKERS.volume, spelledOnly), 'iu'),
  chapter: new RegExp(markedNumber(MARKERS.chapter, spelledOnly), 'iu'),
  issue: new RegExp(markedNumber(MARKERS.issue, spelledOnly), 'iu'),
});
const SHAPES = { document: shapesFor(true), archive: shapesFor(false) };

const BARE_NUMBER = new RegExp(
  String.raw`(?<![\d.,'’]|[\p{Lu}\p{Ll}](?!0))(${DIGITS})(?:[-–~]\d{1,4}|[a-d]| ?of ?\d+)?(?=$|[ ,:.-])`,
  'gu',
);
const EDGES = /^[\s,:.–—-]+|[\s,:–—-]+$/g;
const DASH_BEFORE = /[-–—] ?$/;
const DASH_AFTER = /^(?: ?[-–—:]|\.) /;
/** Download apps name a chapter after its translators, and its folder after the series. */
const TRANSLATORS = /^[^_]+_(?=(?:Vol\.\d+ )?(?:Ch\.|Chapter |Episode )\d)/;

const wordsOf = (text: string) =>
  text
    .split(TAG)
    .map((part) => part.replace(EDGES, ''))
    .filter(Boolean);

const foundIn = (match: RegExpExecArray | null): Found | undefined =>
  match ? { number: numberIn(match), start: match.index, end: match.index + match[0].length } : undefined;

/** The likeliest of the numbers without a marker. Others, as in "100 Bullets", belong to the title. */
function bareNumber(text: string, from = 0): Found | undefined {
  const all = [...text.matchAll(BARE_NUMBER)]
    .flatMap((match) => foundIn(match) ?? [])
    .filter(({ start }) => start >= from);
  const leads = ({ start }: Found) => wordsOf(text.slice(0, start)).length === 0;
  const padded = ({ start }: Found) => /^0\d/.test(text.slice(start));
  const ends = ({ end }: Found) => /^ ?(?:$|\u0001|(?:19|20)\d\d$)/.test(text.slice(end));
  const setOff = ({ end }: Found) => DASH_AFTER.test(text.slice(end));
  const inner = all.filter((found) => !leads(found));
  return (
    inner.find((found) => padded(found) && (ends(found) || setOff(found))) ??
    inner.find((found) => ends(found) && DASH_BEFORE.test(text.slice(0, found.start))) ??
    inner.find(padded) ??
    inner.find(setOff) ??
    all.find((found) => leads(found) && setOff(found)) ??
    inner.findLast(ends) ??
    all.find((found) => padded(found) || ends(found))
  );
}

function findNumbers(text: string, isDocument: boolean) {
  const shapes = isDocument ? SHAPES.document : SHAPES.archive;
  const volume = foundIn(shapes.volume.exec(text));
  const chapter = foundIn(shapes.chapter.exec(text));
  const issue = foundIn(shapes.issue.exec(text));
  if (chapter && !(issue && issue.end < chapter.start)) return { volume, chapter };
  if (!volume) return { volume: issue ?? (isDocument ? undefined : bareNumber(text)), unmarked: !issue };
  if (issue || isDocument) return { volume, chapter: issue };
  const beside = bareNumber(text, volume.end) ?? bareNumber(text.slice(0, volume.start));
  const follows =
    beside && beside.start > volume.start && wordsOf(text.slice(volume.end, beside.start)).length === 0;
  return {
    volume,
    chapter: follows || (beside && /^ ?- 0\d/.test(text.slice(beside.start - 3))) ? beside : undefined,
  };
}

function readOne(name: string, isDocument: boolean): NumberedName {
  const { text, year, credits, bracketed } = withoutTags(
    tidyName(name).replace(/(?<=\bv\d+)(?=ch?\d)/i, ' '),
  );
  const { volume, chapter, unmarked } = findNumbers(text, isDocument);
  const numbers = [volume, chapter].flatMap((found) => found ?? []);
  const start = Math.min(text.length, ...numbers.map((found) => found.start));
  const end = Math.max(start, ...numbers.map((found) => found.end));

  const lead = wordsOf(text.slice(0, start)).join(' ');
  const [rest = ''] = text
    .slice(end)
    .replace(/^(?: \u0001)+(?= -)/, '')
    .split(TAG);
  const story = DASH_AFTER.test(rest) || /^ \S+ \S/.test(rest) ? rest.replace(EDGES, '') : '';
  const mayBeTitle = unmarked && lead !== '' && text === `${lead} ${volume?.number}`;
  return {
    series: lead || (numbers.length > 0 && (credits[1] ?? credits[0])) || '',
    volume: numbers.length > 0 || isDocument ? volume?.number : bracketed,
    chapter: chapter?.number,
    title: mayBeTitle ? text : story,
    author: lead ? credits.at(-1) : credits.length > 1 ? credits[0] : undefined,
    year,
  };
}

const initialsOf = (name: string) => name.replace(/(\p{L})\p{L}*|[^\p{L}]/gu, '$1').toLowerCase();

/** "fl12" in the folder "Fjord Ledger" says no more than "12". */
function withoutShorthand(name: string, folder: string): string {
  const [, letters = '', number = name] = /^(\p{L}{2,})[ _-]?(\d+)$/u.exec(name) ?? [];
  const stands = [initialsOf(folder), folder.replaceAll(' ', '').toLowerCase()].includes(
    letters.toLowerCase(),
  );
  return stands ? number : name.replace(TRANSLATORS, '');
}

/** Null for a name without a number. In a document only a spelled-out marker counts: there, v2 is a version. */
export function readNumberedName(
  name: string,
  folder: string | null,
  isDocument: boolean,
): NumberedName | null {
  const folders = folder?.split('/').reverse() ?? [];
  const read = readOne(folders[0] && !isDocument ? withoutShorthand(name, folders[0]) : name, isDocument);
  if (read.volume === undefined && read.chapter === undefined) return null;

  for (const each of folders) {
    if (read.series) break;
    // A bare number in a folder's name, as in "Kettle Knight 100", is part of the series.
    const outer = readOne(each.replace(/(?<=^| )v(?=\d+(?:-v?\d+)?(?: |$))/i, 'vol '), true);
    if (
      !outer.series &&
      outer.volume !== undefined &&
      (read.volume === undefined || read.chapter === undefined)
    )
      Object.assign(read, { volume: outer.volume, chapter: read.chapter ?? read.volume });
    read.series = outer.series;
    read.author ??= outer.author;
  }
  return read;
}
