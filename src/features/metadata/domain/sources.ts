import type { BookFormat, EmbeddedMetadata } from '@/src/engine/protocol/values';
import type { BookMetadata } from '@/src/features/books/domain/book';
import { withoutExtension } from '@/src/shared/fileName';

import { calendarDate } from './date';
import { foundFields, lengthOf, MAX_TAG_LENGTH, splitList, tidyText, uniqueTags } from './fields';
import { matchRules, type ExtractionRule } from './rules';

type ComicInfo = NonNullable<EmbeddedMetadata['comicInfo']>;

/** What layout programs and scanners write when nobody gave the document a title. */
const JUNK_TITLES = [
  /^(untitled|unknown|no title|none|null|title|(new |untitled )?(document|presentation|book|scan)|powerpoint presentation|slide|無題)[ _-]?\d*$/i,
  /\.(indd|indb|qx[dp]|docx?|odt|rtf|txt|pages|pptx?|key|xlsx?|tex|dvi|e?ps|pdf|ai|psd|cdr|fm|pmd|p65|pub|jpe?g|png|tiff?|djvu|html?)$/i,
  /^microsoft (word|powerpoint|excel) - /i,
  /^[^\p{L}\p{N}\p{So}]*$/u,
];
const JUNK_AUTHOR = /^(unknown|anonymous|none|null|user|owner|admin|administrator)$/i;

const wholeNumber = (text = '') => (/^\s*0*[1-9]\d{0,3}\s*$/.test(text) ? Number(text) : undefined);

function comicVolume({ number = '', volume }: ComicInfo): number | undefined {
  const issue = /^\s*#?(\d{1,6}(?:\.\d{1,3})?)\s*$/.exec(number)?.[1];
  if (issue) return Number(issue);
  // Western comics put the year that a run began in Volume.
  const counted = wholeNumber(volume);
  return counted !== undefined && counted < 1900 ? counted : undefined;
}

/** As much of the date as is valid. Taggers write -1 for a part that they do not know. */
function comicDate(info: ComicInfo): string | null {
  const [year, month, day] = [info.year, info.month, info.day].map(wholeNumber);
  if (year === undefined) return null;
  return calendarDate(year, month, day) ?? calendarDate(year, month) ?? calendarDate(year);
}

function comicInfoFields(info: ComicInfo): Partial<BookMetadata> {
  return foundFields({
    title: tidyText(info.title ?? '') || info.series,
    series: info.series,
    volume: comicVolume(info),
    author: splitList(info.writer ?? '', ','),
    publisher: info.publisher,
    genre: splitList(info.genre ?? '', ',')[0],
    tags: uniqueTags(splitList(info.tags ?? '', ',').filter((tag) => lengthOf(tag) <= MAX_TAG_LENGTH)),
    publishedDate: comicDate(info),
  });
}

/** A PDF's Title and Author as they stand. Empty ones are left out. */
export function pdfInfoFields({ title, author }: EmbeddedMetadata): Partial<BookMetadata> {
  return foundFields({ title, author: splitList(author ?? '', ';') });
}

function trustedPdfFields(embedded: EmbeddedMetadata): Partial<BookMetadata> {
  const { title = '', author = [] } = pdfInfoFields(embedded);
  return foundFields({
    title: JUNK_TITLES.some((junk) => junk.test(title)) ? null : title,
    author: author.filter((name) => !JUNK_AUTHOR.test(name)),
  });
}

export function readsRightToLeft({ comicInfo }: EmbeddedMetadata): boolean {
  return comicInfo?.manga?.trim().toLowerCase() === 'yesandrighttoleft';
}

/** Each field from the first source that has it: ComicInfo.xml, a file name rule, PDF info, the bare name. */
export function automaticMetadata(
  fileName: string,
  rules: readonly ExtractionRule[],
  { format, embedded }: { format?: BookFormat; embedded?: EmbeddedMetadata } = {},
): Partial<BookMetadata> & Pick<BookMetadata, 'title'> {
  return {
    title: fileName,
    ...foundFields({ title: withoutExtension(fileName) }),
    ...(embedded && trustedPdfFields(embedded)),
    ...matchRules(fileName, rules, format)?.fields,
    ...(embedded?.comicInfo && comicInfoFields(embedded.comicInfo)),
  };
}
