import { newId } from '@/src/infrastructure/store/id';
import type { AppThunk, RootState } from '@/src/infrastructure/store/state';
import { getRow } from '@/src/infrastructure/store/table';

import { isHighlight, type Annotation, type Bookmark, type Highlight } from '../domain/annotation';
import { bookmarks, highlights } from './annotationSlices';

export const newAnnotation = (bookId: string, page: number): Annotation => ({
  id: newId(),
  bookId,
  page,
  note: '',
  createdAt: new Date().toISOString(),
});

export const saveAnnotation = (annotation: Bookmark | Highlight) =>
  isHighlight(annotation) ? highlights.saved([annotation]) : bookmarks.saved([annotation]);

export const selectAnnotation = (state: RootState, id: string): Bookmark | Highlight | undefined =>
  getRow(state.bookmarks, id) ?? getRow(state.highlights, id);

export const removeAnnotation = (annotation: Bookmark | Highlight) =>
  (isHighlight(annotation) ? highlights : bookmarks).removed([annotation.id]);

/** Keeps a book's bookmarks on their pictures when its pages are counted anew. Each moves only once. */
export const renumberBookmarks =
  (bookId: string, renumbering: readonly number[]): AppThunk =>
  (dispatch, getState) => {
    if (renumbering.every((page, index) => page === index + 1)) return;
    const unmoved = bookmarks.selectOfBook(getState(), bookId).filter(({ renumbered }) => !renumbered);
    dispatch(
      bookmarks.saved(
        unmoved.map((bookmark) => ({
          ...bookmark,
          page: renumbering[bookmark.page - 1] ?? bookmark.page,
          renumbered: true,
        })),
      ),
    );
  };
