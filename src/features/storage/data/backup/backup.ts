import { z } from 'zod';

import { selectAllBooks } from '@/src/features/books/data/booksSlice';
import { selectCover } from '@/src/features/books/data/coversSlice';
import { isFileAbsent, type Book } from '@/src/features/books/domain/book';
import { makingRoom } from '@/src/infrastructure/engineClient/pageCache';
import type { StoredPath } from '@/src/infrastructure/files/contract';
import { discardFile } from '@/src/infrastructure/files/discardFile';
import { files } from '@/src/infrastructure/files/files';
import { temporaryPath } from '@/src/infrastructure/files/paths';
import { parseJson } from '@/src/infrastructure/store/format';
import { allFitShape, fitsShape, isFields, type Shape } from '@/src/infrastructure/store/shapes';
import type { RootState } from '@/src/infrastructure/store/state';
import { allRows } from '@/src/infrastructure/store/table';
import { upgrade } from '@/src/infrastructure/store/upgrade';
import { formatOfName } from '@/src/shared/fileName';
import { inSteps } from '@/src/shared/inSteps';

import { SCHEMA } from '../schema';
import { BackupError, copyPart, PARTS_AT_ONCE, readParts, writeParts, type Part } from './backupFile';

const BACKED_UP = [
  'appSettings',
  'bookmarks',
  'books',
  'cloudClaims',
  'covers',
  'highlights',
  'history',
  'readerSettings',
  'rules',
] as const;
const BACKUP_PATH = 'cache/backup';

export interface Backup {
  file: StoredPath;
  library: Pick<RootState, (typeof BACKED_UP)[number]>;
  /** By the path that each had on the other device, which here is only a name. */
  pictures: Map<string, Part>;
}

/** Writes everything but the book files, and the covers that can be drawn from them again. */
export async function writeBackup(
  state: RootState,
  onProgress: (fraction: number) => void,
): Promise<StoredPath> {
  const pictures: [path: StoredPath, size: number][] = [];
  const paths = selectAllBooks(state).flatMap(
    (book) => book.customCover ?? ((isFileAbsent(book) && selectCover(state, book.id)?.path) || []),
  );
  for (const step of inSteps(paths, PARTS_AT_ONCE)) {
    const sized = await Promise.all(step.map(async (path) => [path, await files.size(path)] as const));
    for (const [path, size] of sized) if (size) pictures.push([path, size]);
  }
  const records = {
    slices: Object.fromEntries(BACKED_UP.map((slice) => [slice, state[slice]])),
    pictures: pictures.map(([path]) => path),
  };
  const parts = [
    async () => new TextEncoder().encode(JSON.stringify(records)),
    ...pictures.map(
      ([path, size]) =>
        () =>
          files.readBytes(path, 0, size),
    ),
  ];
  await makingRoom(() => writeParts(BACKUP_PATH, parts, onProgress));
  return BACKUP_PATH;
}

const listOf = (shape: Shape) => z.array(z.custom((row) => fitsShape(row, shape)));
const historyEntries = listOf({ bookId: 'string', at: 'string' });

const tableOf = (slice: string) =>
  z.record(
    z.string(),
    z.custom((shard) => isFields(shard) && allFitShape(Object.values(shard), SCHEMA.rowShapes[slice] ?? {})),
  );

const recordsSchema = z.object({
  slices: z.object({
    ...Object.fromEntries(BACKED_UP.map((slice) => [slice, tableOf(slice)])),
    appSettings: z.record(z.string(), z.unknown()),
    history: z.object({ added: historyEntries, opened: historyEntries }),
    rules: z.object({ list: listOf({ id: 'string', pattern: 'string' }) }),
  }),
  pictures: z.array(z.string()),
});

/** A book's id and format name its file once it has one. */
const isSafeToStore = ({ id, format }: Book) =>
  /^[\da-z-]{1,64}$/i.test(id) && formatOfName(`book.${format}`) === format;

/** Checks the whole of a file that has been copied in. Rejects with a BackupError if it cannot be restored. */
export async function readBackup(
  file: StoredPath,
  size: number,
  onProgress: (fraction: number) => void,
): Promise<Backup> {
  const {
    format,
    parts: [recordsPart, ...pictureParts],
  } = await readParts(file, size, onProgress);
  if (!recordsPart) throw new BackupError('damaged');
  // Through a file, as only the system decodes text quickly.
  const draft = temporaryPath();
  const text = await copyPart(file, recordsPart, draft)
    .then(() => files.readText(draft))
    .finally(() => discardFile(draft));
  const { data } = recordsSchema.safeParse(parseJson(text));
  if (data?.pictures.length !== pictureParts.length) throw new BackupError('damaged');

  const library = upgrade(data.slices, format, SCHEMA) as unknown as Backup['library'];
  if (!allRows(library.books).every(isSafeToStore)) throw new BackupError('damaged');
  return {
    file,
    library,
    pictures: new Map(pictureParts.map((part, index) => [data.pictures[index] ?? '', part])),
  };
}
