import type { Annotation } from '@/src/features/annotations/domain/annotation';
import { contentKey, type Book } from '@/src/features/books/domain/book';
import { areDefaultRules, sampleOf, type ExtractionRule } from '@/src/features/metadata/domain/rules';
import { DEFAULT_APP_SETTINGS, type AppSettings } from '@/src/features/settings/domain/appSettings';

const cloudKey = ({ cloudPath, fileSize }: Book) => (cloudPath === null ? '' : `${fileSize} ${cloudPath}`);

/** Makes the function that finds a backed-up book's record in this library. Each record is given out once. */
export function twinFinder(books: readonly Book[]): (restored: Book) => Book | undefined {
  const lookups = [({ id }: Book) => id, contentKey, cloudKey].map((keyOf) => {
    const byKey = new Map(books.map((book) => [keyOf(book), book]));
    byKey.delete('');
    return (restored: Book) => byKey.get(keyOf(restored));
  });
  const taken = new Set<Book>();
  return (restored) => {
    const fits = (book: Book) =>
      book.id === restored.id || !book.fileHash || !restored.fileHash || book.fileHash === restored.fileHash;
    const twin = lookups
      .map((find) => find(restored))
      .find((book) => book && fits(book) && (book.id === restored.id || !taken.has(book)));
    if (twin) taken.add(twin);
    return twin;
  };
}

/** The notes to add. One that was rewritten elsewhere since comes as a second note, so that neither text is lost. */
export function notesToRestore<Row extends Annotation>(
  restored: readonly Row[],
  ownRow: (id: string) => Row | undefined,
): Row[] {
  return restored
    .map((row) => {
      const own = ownRow(row.id);
      return own && (row.editedAt ?? '') > (own.editedAt ?? '')
        ? { ...row, id: `${row.id} ${row.editedAt}` }
        : row;
    })
    .filter(({ id }) => !ownRow(id));
}

/** The user's own rules of both libraries, then this one's default rules. */
export function joinRules(
  own: readonly ExtractionRule[],
  restored: readonly ExtractionRule[],
): ExtractionRule[] {
  const isIn = (rules: readonly ExtractionRule[]) => (rule: ExtractionRule) =>
    rules.some(({ id, pattern }) => id === rule.id || pattern === rule.pattern);
  if (areDefaultRules(own))
    return [
      ...restored,
      ...own.filter((rule) => !isIn(restored)(rule)).map((rule) => ({ ...rule, enabled: false })),
    ];
  const firstDefault = own.findIndex(sampleOf);
  return own.toSpliced(
    firstDefault < 0 ? own.length : firstDefault,
    0,
    ...restored.filter((rule) => !isIn(own)(rule)),
  );
}

/** The settings that have not been changed here. Sync is not among them: a folder is granted to one device. */
export function settingsToRestore(
  own: AppSettings,
  { syncEnabled: _sync, ...restored }: AppSettings,
): Partial<AppSettings> {
  const isUntouched = (name: keyof AppSettings) =>
    JSON.stringify(own[name]) === JSON.stringify(DEFAULT_APP_SETTINGS[name]);
  const entries = Object.entries(restored) as [keyof AppSettings, unknown][];
  return Object.fromEntries(
    entries.filter(([name, value]) => typeof value === typeof own[name] && isUntouched(name)),
  );
}
