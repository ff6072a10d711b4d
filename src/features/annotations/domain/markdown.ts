import { isHighlight, type Bookmark, type Highlight } from './annotation';

export interface PlacedNote {
  note: Bookmark | Highlight;
  /** Such as "Page 185 (213)". */
  place: string;
  section: string | undefined;
}

/** Lines that every Markdown reader shows as they were typed. */
const asLines = (text: string) =>
  text
    .trim()
    .split(/\r\n?|\n/)
    .map((line) =>
      line
        .trim()
        .replace(/[\\`*_[\]<>#|~&$]|^[-+=]/g, '\\$&')
        .replace(/^(\d+)([.)])/, '$1\\$2'),
    );

const inline = (text: string) => asLines(text).join(' ');

/** A book's notes, which are in page order, under the headings of their sections. */
export function notesAsMarkdown(title: string, notes: readonly PlacedNote[]): string {
  const blocks = notes.flatMap(({ note, place, section }, index) => [
    section && section !== notes[index - 1]?.section && `## ${inline(section)}`,
    `**${inline(place)}**${!isHighlight(note) && note.title ? ` · ${inline(note.title)}` : ''}`,
    isHighlight(note) && `> ${inline(note.text)}`,
    asLines(note.note).join('  \n'),
  ]);
  return `${[`# ${inline(title)}`, ...blocks].filter(Boolean).join('\n\n')}\n`;
}
