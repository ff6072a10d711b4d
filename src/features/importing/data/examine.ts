import { engineErrorCode, type EngineErrorCode } from '@/src/engine/protocol/errors';
import type { BookIndex, EmbeddedMetadata } from '@/src/engine/protocol/values';
import { renumberBookmarks } from '@/src/features/annotations/data/editAnnotations';
import {
  booksChanged,
  selectAllBooks,
  selectBook,
  selectBooks,
  type BookChange,
} from '@/src/features/books/data/booksSlice';
import { fileOf, LATER_BOOK_FIELDS, type Book } from '@/src/features/books/domain/book';
import { selectRules } from '@/src/features/metadata/data/rulesSlice';
import { automaticChanges } from '@/src/features/metadata/domain/fields';
import { periodicalKey } from '@/src/features/metadata/domain/pdfInfo';
import { matchRules, type ExtractionRule } from '@/src/features/metadata/domain/rules';
import {
  automaticMetadata,
  embeddedFields,
  metadataAsImported,
} from '@/src/features/metadata/domain/sources';
import type { JobOptions } from '@/src/infrastructure/engineClient/contract';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import { saveIfPossible } from '@/src/infrastructure/store/persistence';
import type { AppThunk } from '@/src/infrastructure/store/state';
import { inSteps } from '@/src/shared/inSteps';
import { logged } from '@/src/shared/log';
import { createSlots } from '@/src/shared/slots';

import { declaredSettings } from '../domain/declaredSettings';
import { batched } from './batched';

/** Raise it when examining learns more, and every book is looked into once again. */
export const EXAMINER = 2;
const EXAMINED_AT_ONCE = 50;
/** These say nothing about the file. */
const PASSING_FAILURES: EngineErrorCode[] = ['cancelled', 'file-gone', 'disk-full', 'storage-failed'];

type Findings = { bookId: string; hash: string } & (
  | { failure: EngineErrorCode }
  | { failure: null; index: BookIndex; embedded: EmbeddedMetadata | undefined; renumbering: number[] }
);

const inEngineSlot = createSlots(2);

export const needsExamining = (book: Book) => book.storageState === 'local' && book.examinedBy < EXAMINER;

async function lookInto(book: Book | undefined, job: JobOptions): Promise<Findings | null> {
  const file = book && fileOf(book);
  if (!file) return null;
  const subject = { bookId: book.id, hash: file.hash };
  try {
    const index = await engineClient.index(file, job);
    if (index.objection && book.pageCount === 0) return { ...subject, failure: index.objection };
    const wasCountedOtherwise = book.examinedBy === LATER_BOOK_FIELDS.examinedBy && book.pageCount > 0;
    // Damaged metadata does not spoil a book whose pages are there.
    return {
      ...subject,
      failure: null,
      index,
      renumbering: wasCountedOtherwise ? await engineClient.renumbering(file, job) : [],
      embedded: await engineClient.metadata(file, job).catch(logged('Reading metadata')),
    };
  } catch (error) {
    return { ...subject, failure: engineErrorCode(error) };
  }
}

function changesFrom(
  book: Book,
  findings: Findings,
  rules: readonly ExtractionRule[],
): BookChange['changes'] {
  // A book that has been read keeps its old numbering until its file opens again.
  if (findings.failure)
    return { failure: findings.failure, examinedBy: book.pageCount > 0 ? book.examinedBy : EXAMINER };
  const { format, pageCount } = findings.index;
  const learnt = findings.embedded && {
    embedded: embeddedFields(findings.embedded, matchRules({ ...book, format }, rules)?.fields),
    declared: declaredSettings(findings.embedded),
    // A crop stays on the picture that it was made on.
    coverPage: book.coverCrop
      ? (findings.renumbering[0] ?? book.coverPage)
      : ([findings.embedded.coverPage].find((page = 0) => page <= pageCount) ?? 1),
  };
  return {
    // Only a book's first file fills its fields: a relinked book keeps what it had.
    ...(book.pageCount === 0 &&
      automaticChanges(book, metadataAsImported({ ...book, ...learnt, format }, rules))),
    ...learnt,
    format,
    pageCount,
    lastPage: findings.renumbering[book.lastPage - 1] ?? Math.min(book.lastPage, pageCount),
    failure: null,
    examinedBy: EXAMINER,
  };
}

/** Issues of a periodical that all carry one Title go by their file names. */
const tellIssuesApart =
  (newIds: string[]): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const issues = new Map(
      selectBooks(state, newIds).map((book): [string | null, Book[]] => [periodicalKey(book), []]),
    );
    issues.delete(null);
    if (issues.size === 0) return;
    for (const book of selectAllBooks(state)) issues.get(periodicalKey(book))?.push(book);
    const changed = [...issues.values()]
      .filter((books) => new Set(books.map(({ fileName }) => fileName)).size > 1)
      .flat()
      .filter(({ sharesTitle }) => !sharesTitle)
      .map((book) => {
        const { title } = automaticMetadata({ ...book, sharesTitle: true }, selectRules(state));
        return { id: book.id, changes: { sharesTitle: true, ...automaticChanges(book, { title }) } };
      });
    dispatch(booksChanged(changed));
  };

/** For a book that was opened, and so examined, while it waited its turn. */
const NOT_AGAIN = { renumbering: [] };

const record =
  (batch: Findings[]): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const changed = batch.flatMap((findings) => {
      const book = selectBook(state, findings.bookId);
      if (
        book?.fileHash !== findings.hash ||
        (findings.failure && PASSING_FAILURES.includes(findings.failure))
      )
        return [];
      if (!findings.failure && needsExamining(book))
        dispatch(renumberBookmarks(book.id, findings.renumbering));
      return {
        id: book.id,
        isNew: book.pageCount === 0,
        changes: changesFrom(
          book,
          needsExamining(book) ? findings : { ...findings, ...NOT_AGAIN },
          selectRules(state),
        ),
      };
    });
    dispatch(booksChanged(changed));
    dispatch(tellIssuesApart(changed.filter(({ isNew }) => isNew).map(({ id }) => id)));
  };

const recordInBatch = batched((batch: Findings[]) => async (dispatch) => {
  dispatch(record(batch));
  // A book whose findings were not saved is examined again at launch.
  await saveIfPossible();
  return [];
});

/**
 * Learns a local book's page count and embedded metadata, leaving the fields that the user has set.
 * Resolves to the reason why the book will not open, or null. A higher rank goes first.
 */
export const examineBook =
  (bookId: string, rank = 0): AppThunk<Promise<EngineErrorCode | null>> =>
  async (dispatch, getState) => {
    const currentBook = () => selectBook(getState(), bookId);
    const findings = await inEngineSlot(() => lookInto(currentBook(), { priority: 'background' }), rank);
    if (findings) await dispatch(recordInBatch(findings));
    // A book that was deleted meanwhile has not failed.
    return (currentBook()?.localPath && findings?.failure) || null;
  };

/** For a book that is being opened, before its turn or after a failure. Resolves like `examineBook`. */
export const examineAtOnce =
  (book: Book): AppThunk<Promise<EngineErrorCode | null>> =>
  async (dispatch) => {
    const findings = await lookInto(book, { priority: 'screen' });
    if (findings) dispatch(record([findings]));
    return findings?.failure ?? null;
  };

/** Finishes what an import left undone when the app was stopped. */
export const examineUnfinished = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const waiting = selectAllBooks(getState())
    .filter((book) => needsExamining(book) && !book.failure)
    .sort((a, b) => a.pageCount - b.pageCount);
  for (const step of inSteps(
    waiting.map(({ id }) => id),
    EXAMINED_AT_ONCE,
  ))
    await Promise.all(
      selectBooks(getState(), step)
        .filter(needsExamining)
        .map(({ id }) => dispatch(examineBook(id))),
    );
};
