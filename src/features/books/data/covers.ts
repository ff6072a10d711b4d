import { engineErrorCode } from '@/src/engine/protocol/errors';
import { WHOLE_PAGE, type Size } from '@/src/engine/protocol/values';
import type { Direction } from '@/src/features/settings/domain/readerSettings';
import type { BookFile, JobOptions } from '@/src/infrastructure/engineClient/contract';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import { discardFile } from '@/src/infrastructure/files/discardFile';
import { files } from '@/src/infrastructure/files/files';
import { newId } from '@/src/infrastructure/store/id';
import type { AppDispatch, AppThunk, RootState } from '@/src/infrastructure/store/state';
import { delay } from '@/src/shared/delay';
import { logged } from '@/src/shared/log';
import { createLock } from '@/src/shared/slots';

import { fileOf, type Book } from '../domain/book';
import { autoCrop, coverRecipe, isMarginColor, isWide, needsCover, widestMargin } from '../domain/cover';
import { booksChanged, selectBook } from './booksSlice';
import { coverFolder, coverLost, coversMade, selectCover } from './coversSlice';
import { markMissing } from './missing';
import { selectReaderSettings } from './readerSettingsSlice';

/** Sharp in the largest cell of the grid. */
const COVER_PIXELS: Size = { width: 480, height: 720 };

/** These may not happen again, so the cover is tried the next time that it is wanted. */
const PASSING_FAILURES = ['cancelled', 'storage-failed', 'disk-full', 'file-gone'];

async function withoutMargins(file: BookFile, page: number, job: JobOptions) {
  const content = await engineClient.artworkRect(file, page, job);
  const region = widestMargin(content);
  return region && isMarginColor(await engineClient.edgeColor(file, { page, region }, job))
    ? content
    : WHOLE_PAGE;
}

/** The part of the cover's page that automatic cropping takes. */
async function findAutoCrop(book: Book, file: BookFile, direction: Direction, job: JobOptions) {
  const page = book.coverPage;
  const [size] = await engineClient.pageSizes(file, page, page, job);
  if (!size) return { region: WHOLE_PAGE, wraparound: false };
  const content = await withoutMargins(file, page, job);
  const [next] =
    isWide(size) && book.pageCount > page ? await engineClient.pageSizes(file, page + 1, page + 1, job) : [];
  const landscapeBook = next ? isWide(next) : book.format === 'pdf';
  return autoCrop({ size, content, landscapeBook }, direction);
}

export function selectNeedsCover(state: RootState, bookId: string): boolean {
  const book = selectBook(state, bookId);
  if (!book?.localPath) return false;
  return needsCover(book, selectCover(state, bookId), selectReaderSettings(state, book).direction);
}

const drawCover =
  (bookId: string, asked: JobOptions): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const job = { ...asked, dispensable: true };
    const book = selectBook(getState(), bookId);
    const file = book && fileOf(book);
    if (!file || job.signal?.aborted || !selectNeedsCover(getState(), bookId)) return;
    const { direction } = selectReaderSettings(getState(), book);
    // Image caches go by path, so a new picture needs a new one.
    const path = `${coverFolder(bookId)}/${newId()}.jpg`;
    try {
      const { region, wraparound } =
        book.coverAuto && !book.coverCrop
          ? await findAutoCrop(book, file, direction, job)
          : { region: book.coverCrop ?? WHOLE_PAGE, wraparound: false };
      // Past cancelling from here: the engine would write the file all the same, and nothing would name it.
      const { width, height } = await engineClient.saveJpeg(
        file,
        { page: book.coverPage, box: COVER_PIXELS, region },
        path,
        { ...job, signal: undefined },
      );
      if (!selectBook(getState(), bookId)) return await discardFile(coverFolder(bookId));
      const previous = selectCover(getState(), bookId);
      dispatch(
        coversMade([
          {
            bookId,
            path,
            aspect: Number((width / height).toFixed(3)),
            recipe: coverRecipe(book),
            direction: wraparound ? direction : null,
          },
        ]),
      );
      if (previous) await discardFile(previous.path);
    } catch (error) {
      if (!PASSING_FAILURES.includes(engineErrorCode(error)))
        dispatch(booksChanged([{ id: bookId, changes: { undrawnCover: coverRecipe(book) } }]));
      if (engineErrorCode(error) === 'file-gone') await dispatch(markMissing(bookId));
      await discardFile(path);
    }
  };

const inTurn = createLock();

/**
 * Makes a book's cover, if it lacks one. Books go one at a time, so each cover appears as soon as it can
 * and the engine opens each book once. It never rejects: the book keeps its stand-in.
 */
export const makeCover =
  (bookId: string, job: JobOptions): AppThunk<Promise<void>> =>
  (dispatch) =>
    inTurn(() => dispatch(drawCover(bookId, job)));

async function makeEach(
  dispatch: AppDispatch,
  getState: () => RootState,
  ids: readonly string[],
  job: JobOptions,
) {
  for (const id of ids) {
    if (job.signal?.aborted) return;
    if (selectNeedsCover(getState(), id)) await dispatch(makeCover(id, job));
  }
}

/** Makes the covers that these books lack. Await it before removing their files. */
export const keepCovers =
  (bookIds: readonly string[], signal?: AbortSignal): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    makeEach(dispatch, getState, bookIds, { priority: 'visible', signal });

/** Goes through the whole library a shard at a time, leaving the thread free in between. */
export const makeRemainingCovers =
  (signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    for (const shard of Object.values(getState().books)) {
      await makeEach(dispatch, getState, Object.keys(shard), { priority: 'background', signal });
      if (signal.aborted) return;
      await delay(0);
    }
  };

const rechecked = new Set<string>();

/**
 * For a picture that would not load, as after a restore that brought no files: it is made again, once a
 * launch. A book without its file keeps the record, as the picture cannot be replaced.
 */
export const recheckCover =
  (bookId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const book = selectBook(getState(), bookId);
    if (book?.customCover) {
      const gone = (await files.size(book.customCover).catch(logged('Looking for a cover'))) === null;
      if (gone && selectBook(getState(), bookId)?.customCover === book.customCover)
        dispatch(booksChanged([{ id: bookId, changes: { customCover: null } }]));
      return;
    }
    const cover = selectCover(getState(), bookId);
    if (!cover || !book?.localPath || rechecked.has(bookId)) return;
    rechecked.add(bookId);
    dispatch(coverLost(bookId));
    void discardFile(cover.path);
  };
