import { useState } from 'react';

import { showToast } from '@/components/ui/Toast';
import type { Destination, Rect, Size } from '@/src/engine/protocol/values';
import type { Book } from '@/src/features/books/domain/book';
import { printedNumber, type PageLabels } from '@/src/features/books/domain/pageLabels';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import { t } from '@/src/infrastructure/localization';
import { useAppDispatch, useAppSelector, useGetState } from '@/src/infrastructure/store/state';
import { logged } from '@/src/shared/log';

import { bookmarks, highlights } from '../data/annotationSlices';
import { newAnnotation, saveAnnotation, selectAnnotation } from '../data/editAnnotations';
import { highlightAt, type Bookmark, type Highlight } from '../domain/annotation';
import { lineRects } from '../domain/selection';
import { AnnotationEditor } from './AnnotationEditor';
import { PageMarks, type MarkedPage } from './marks/PageMarks';
import { SelectionBar } from './marks/SelectionBar';
import { useSelection } from './marks/useSelection';
import { useBookSearch } from './search/useBookSearch';
import { useLinks } from './useLinks';

interface OpenPages {
  book: Book;
  file: BookFile;
  labels: PageLabels;
  /** The pages being read, and the one of them that the reader is at. */
  sight: { pages: readonly number[]; page: number };
  /** How far the chrome reaches into the page from an edge. */
  lift: number;
  jumps: Record<'jumpTo' | 'jumpOn', (page: number, spot?: Rect) => unknown> & {
    followLink(destination: Destination): void;
  };
}

/** Bookmarks, highlights, selection and search for the open book: what the viewer draws, and what floats over it. */
export function useAnnotating({ book, file, labels, sight, lift, jumps }: OpenPages) {
  const { pages } = sight;
  const followLinkAt = useLinks(book, file, pages, jumps.followLink);
  const dispatch = useAppDispatch();
  const getState = useGetState();
  const ownHighlights = useAppSelector((state) => highlights.selectOfBook(state, book.id));
  const bookmark = useAppSelector((state) => bookmarks.selectOfBook(state, book.id)).find(
    ({ page }) => page >= sight.page && pages.includes(page),
  );
  const selecting = useSelection(file, pages);
  const search = useBookSearch(file, book.pageCount);
  // A toast can open an editor over another, whose text must stay.
  const [editors, setEditors] = useState<{ annotation: Bookmark | Highlight; isNew?: boolean }[]>([]);
  const setEditing = (editor: (typeof editors)[number]) =>
    setEditors((open) =>
      open.some(({ annotation }) => annotation.id === editor.annotation.id) ? open : [...open, editor],
    );
  const { selection } = selecting;

  function addBookmark() {
    if (bookmark) return setEditing({ annotation: bookmark });
    placeBookmark(
      { ...newAnnotation(book.id, sight.page), title: '' },
      pages.find((page) => page !== sight.page),
    );
  }

  function placeBookmark(annotation: Bookmark, facing?: number) {
    dispatch(saveAnnotation(annotation));
    showToast(
      t('reader.bookmarked', { page: printedNumber(annotation.page, labels) }),
      { label: t('reader.addNote'), onPress: () => setEditing({ annotation }) },
      facing !== undefined && {
        label: t('reader.bookmarkInstead', { page: printedNumber(facing, labels) }),
        onPress: () =>
          placeBookmark({ ...annotation, ...selectAnnotation(getState(), annotation.id), page: facing }),
      },
    );
  }

  async function showHit(index: number, goTo = jumps.jumpTo) {
    const hit = search.hits[index];
    if (!hit) return;
    search.setCurrent(index);
    const text = await engineClient
      .pageText(file, hit.page, { priority: 'screen' })
      .catch(logged('Finding a match on its page', null));
    goTo(hit.page, text ? lineRects(text, hit)[0] : undefined);
  }

  const onPdf = {
    locked: selection !== null,
    onPageLongPress: selecting.select,
    onPageLongPressDrag: (_page: number, x: number, y: number) => selecting.extend(x, y, 'word'),
    onPageTap(page: number, x: number, y: number, shown: Size) {
      const annotation = selection ? undefined : highlightAt(ownHighlights, page, x, y);
      if (annotation) setEditing({ annotation });
      selecting.clear();
      return selection !== null || annotation !== undefined || followLinkAt(page, x, y, shown);
    },
    renderOverlay: (overlay: MarkedPage) => (
      <PageMarks
        {...overlay}
        {...{ file, selecting }}
        highlights={ownHighlights}
        hits={search.hits}
        currentHit={search.hits[search.current ?? -1]}
      />
    ),
  };

  const controls = (
    <>
      {selection && (
        <SelectionBar
          bookId={book.id}
          {...{ selection, lift }}
          onClear={selecting.clear}
          onHighlight={(annotation) => {
            selecting.clear();
            setEditing({ annotation, isNew: true });
          }}
        />
      )}
      {editors.map((editor) => (
        <AnnotationEditor
          key={editor.annotation.id}
          {...editor}
          onClose={() => setEditors((open) => open.filter((other) => other !== editor))}
        />
      ))}
    </>
  );

  return {
    viewerProps: book.format === 'pdf' ? onPdf : { locked: false },
    controls,
    bookmarked: bookmark !== undefined,
    addBookmark,
    search,
    showHit: (index: number) => showHit(index),
    stepToHit: (index: number) => showHit(index, jumps.jumpOn),
  };
}

export type Annotating = ReturnType<typeof useAnnotating>;
