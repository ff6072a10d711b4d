import type { EmbeddedMetadata } from '../protocol/values';

const KEY = 'ComicBookInfo/1.0';

/** ComicInfo's name for each field. */
const FIELDS = {
  title: 'title',
  series: 'series',
  issue: 'number',
  volume: 'volume',
  publisher: 'publisher',
  genre: 'genre',
  tags: 'tags',
  publicationYear: 'year',
  publicationMonth: 'month',
  writers: 'writer',
};

/** Reads the JSON that some taggers put in a ZIP's comment, as the fields of a ComicInfo.xml. */
export function parseComicBookInfo(comment: string): EmbeddedMetadata['comicInfo'] {
  if (!comment.includes(KEY)) return null;
  const info: { credits?: { person?: string; role?: string }[] } = JSON.parse(comment)[KEY];
  const writers = info.credits
    ?.filter(({ role }) => role?.toLowerCase() === 'writer')
    .map(({ person }) => person);
  const values: Record<string, unknown> = { ...info, writers };
  const fields = Object.entries(FIELDS).map(([own, name]) => [name, [values[own]].flat().join(', ')]);
  return Object.fromEntries(fields.filter(([, text]) => text));
}
