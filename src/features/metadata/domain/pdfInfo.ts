import type { EmbeddedMetadata } from '@/src/engine/protocol/values';
import type { Book, BookMetadata } from '@/src/features/books/domain/book';

import { foundFields, MAX_TEXT_LENGTH, splitList, tidyText } from './fields';

/** What layout programs and scanners write when nobody gave the document a title. */
const JUNK_TITLES = [
  /^(untitled|unknown|no title|none|null|title|(new |untitled )?(document|presentation|book|scan|layout|publication)|scanned (document|image)|powerpoint presentation|slide|print|cover|page|unbenannt|sans titre|sin título|без имени|無題|名称未設定|未命名)[ _-]?\d*$/i,
  /\.(indd|indb|qx[dp]|docx?|odt|rtf|txt|pages|pptx?|key|xlsx?|tex|dvi|e?ps|pdf|ai|psd|cdr|fm|pmd|p65|pub|jpe?g|png|tiff?|djvu|html?)$/i,
  /^microsoft (word|powerpoint|excel) - |^adobe (photoshop|illustrator|indesign|acrobat)( pdf| document)?$|^camscanner\b/i,
  /^[^\p{L}\p{N}\p{So}]*$/u,
  /^<[\da-f\s]+>?$|^[\da-f-]{16,}$/i,
];
/** Text in one encoding read as another: lost letters, UTF-8 as Latin-1, or a word of accented letters alone. */
const GARBLED = /\ufffd|^(þÿ|ÿþ|ï»¿)|[ÂÃÐÑ][\u0080-¿ˆ-˝–-›ƒ™ﬁﬂ€⁄−]|[¡-ÿ]{5}/;
const JUNK_AUTHOR = /^(unknown|anonymous|none|null|user|owner|admin|administrator)$/i;

/** Commas part whole names, as in "Ann Lee, Bob Roe", but not the halves of one, as in "Lee, Ann". */
function authorsIn(text: string): string[] {
  if (text.includes(';') || !text.includes(',')) return splitList(text, ';');
  const names = splitList(text, /,(?: and | & )?| and | & /);
  return names.every((name) => /\S \S*\p{L}{2}/u.test(name)) ? names : [text];
}

/** A PDF's Title and Author, unless they are junk. */
export function pdfInfoFields({ title, author }: EmbeddedMetadata): Partial<BookMetadata> {
  const tidy = tidyText(title ?? '').slice(0, 2 * MAX_TEXT_LENGTH);
  return foundFields({
    title: [...JUNK_TITLES, GARBLED].some((junk) => junk.test(tidy)) ? null : tidy,
    author: authorsIn(author ?? '').filter((name) => !JUNK_AUTHOR.test(name) && !GARBLED.test(name)),
  });
}

/** The same for issues of a periodical that all carry its name as their Title. */
export const periodicalKey = ({ format, embedded, fileName }: Book) =>
  format === 'pdf' && embedded.title ? `${embedded.title}\n${fileName.replace(/\d+/g, '')}` : null;
