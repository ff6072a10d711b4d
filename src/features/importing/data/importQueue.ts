import { EngineError, engineErrorCode } from '@/src/engine/protocol/errors';
import { selectBook } from '@/src/features/books/data/booksSlice';
import { deleteBooks } from '@/src/features/books/data/removal';
import { fileOf, type Book } from '@/src/features/books/domain/book';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import { discardFile } from '@/src/infrastructure/files/discardFile';
import { stopIfCancelled, toFileError } from '@/src/infrastructure/files/failures';
import { splitPath, temporaryPath } from '@/src/infrastructure/files/paths';
import type { IncomingFile } from '@/src/infrastructure/incoming/contract';
import { newId } from '@/src/infrastructure/store/id';
import { saveIfPossible } from '@/src/infrastructure/store/persistence';
import type { AppThunk } from '@/src/infrastructure/store/state';
import { folderOf, formatOfName, withoutExtension } from '@/src/shared/fileName';
import { logError, logged } from '@/src/shared/log';
import { createLock, createSlots } from '@/src/shared/slots';

import type { ImportOutcome } from '../domain/outcome';
import { examineBook, needsExamining } from './examine';
import { importMarked } from './importingSlice';
import { isImporting, isLastOfRun, joinRun, type Ticket } from './importRun';
import { register, type Registered } from './register';
import { stageFile, type StagedFile, type UnpackedFile } from './stage';

/** A file to import, or one whose outcome is known without copying it. */
export type ImportSource = (
  IncomingFile | { name: string; fetch: () => Promise<UnpackedFile> } | ImportOutcome
) & { folder?: string | null };

export interface Relink {
  bookId: string;
  /** Whether the copied file may become this book's. */
  accepts: (file: StagedFile) => Promise<boolean>;
}

const CANCELLED: Registered = { result: 'cancelled', bookId: null, cause: null };
const ALMOST_COPIED = 0.99;
/** An archive can be made to hold itself. */
const MAX_NESTING = 3;
const inCopySlot = createSlots(4);
let requests = 0;

async function copy(
  source: ImportSource,
  { signal, cancelled, copying }: Ticket,
): Promise<StagedFile | Registered> {
  try {
    if ('result' in source) return source;
    stopIfCancelled({ signal });
    copying(0);
    const file = 'fetch' in source ? await Promise.race([source.fetch(), cancelled]) : source;
    if (!file) return CANCELLED;
    const onProgress = (bytes: number) => copying(file.size ? Math.min(bytes / file.size, ALMOST_COPIED) : 0);
    return await stageFile(file, source.folder ?? null, { signal, onProgress });
  } catch (error) {
    logError('Copying a file in', error);
    const cause = error instanceof EngineError ? error.code : toFileError(error).code;
    return cause === 'cancelled' ? CANCELLED : { result: 'failed', bookId: null, cause };
  } finally {
    copying(1);
  }
}

/** A book takes only a file that opens, and its page count in the same step. */
const relinkTo =
  (file: StagedFile, { bookId, accepts }: Relink): AppThunk<Promise<Registered>> =>
  async (dispatch) => {
    const opened = await engineClient
      .index({ path: file.path, size: file.fileSize, hash: file.fileHash }, { priority: 'screen' })
      .then(({ pageCount, objection }) => objection ?? pageCount, engineErrorCode);
    if (typeof opened === 'string') return { result: 'failed', bookId: null, cause: opened };
    return (await accepts(file)) ? dispatch(register({ ...file, id: bookId, pageCount: opened })) : CANCELLED;
  };

async function innerBooksOf(archive: Book): Promise<ImportSource[]> {
  const file = fileOf(archive);
  const job = { priority: 'visible' } as const;
  const index = file && (await engineClient.index(file, job).catch(logged('Listing an archive of books')));
  return (index?.innerBooks ?? []).map(({ name: entry, size }, position) => {
    const { folder, name } = splitPath(entry);
    async function fetch() {
      const path = temporaryPath();
      if (file) await engineClient.unpackBook(file, position, path, job);
      return { name, size, path };
    }
    return { name, fetch, folder: folderOf(archive.folder, withoutExtension(archive.fileName), folder) };
  });
}

interface Request {
  rank: number;
  nesting: number;
  relink?: Relink;
}

/** Null for an archive of books, which are imported in its place. */
const admit =
  (
    file: StagedFile,
    ticket: Ticket,
    { rank, nesting, relink }: Request,
  ): AppThunk<Promise<Registered | null>> =>
  async (dispatch, getState) => {
    const registered = await dispatch(relink ? relinkTo(file, relink) : register({ ...file, id: newId() }));
    const book = registered.bookId === null ? undefined : selectBook(getState(), registered.bookId);
    if (!book) await discardFile(file.path);
    if (!book || (book.pageCount > 0 && !needsExamining(book))) return registered;

    // After Cancel the book is still examined, but nobody waits for it.
    const cause = await Promise.race([
      dispatch(examineBook(book.id, rank)),
      ticket.cancelled.then(() => 'cancelled' as const),
    ]);
    if (cause === 'cancelled') return { ...registered, result: 'unchecked' };
    if (
      (cause === 'epub' || cause === 'office-document') &&
      !formatOfName(book.fileName) &&
      registered.result === 'imported'
    ) {
      await dispatch(deleteBooks([book.id]));
      return { result: 'failed', bookId: null, cause };
    }
    const inner = cause === 'holds-books' && nesting < MAX_NESTING ? await innerBooksOf(book) : [];
    if (inner.length === 0) return cause ? { ...registered, result: 'failed', cause } : registered;
    await dispatch(importAll(inner, { rank, nesting: nesting + 1 }));
    await dispatch(deleteBooks([book.id]));
    return null;
  };

const importAll =
  (sources: readonly ImportSource[], request: Request): AppThunk<Promise<(ImportOutcome | null)[]>> =>
  (dispatch) => {
    const inOrder = createLock();
    if (sources.length > 0) dispatch(importMarked(true));
    return Promise.all(
      sources.map(async (source) => {
        const ticket = joinRun(source.name, source.folder !== undefined);
        // Copies overlap but are recorded in the order given, so the first of two equal files is the one kept.
        const copying = inCopySlot(() => copy(source, ticket), request.rank);
        const copied = await inOrder(() => copying);
        const registered = 'result' in copied ? copied : await dispatch(admit(copied, ticket, request));
        const outcome = registered && {
          ...registered,
          name: 'fileName' in copied ? copied.fileName : source.name,
        };
        // On disk before the run is reported, or a quit just afterwards would pass for an interruption.
        if (isLastOfRun()) {
          dispatch(importMarked(false));
          await saveIfPossible();
        }
        ticket.finish(outcome);
        if (!isImporting()) dispatch(importMarked(false));
        return outcome;
      }),
    );
  };

/**
 * A file is copied, hashed and recorded, so that its book appears at once, and then opened for its page count
 * and metadata. A newer request goes ahead of one that is still running.
 */
export const importFiles = (sources: readonly ImportSource[], relink?: Relink) =>
  importAll(sources, { rank: ++requests, nesting: 0, relink });
