import { useState } from 'react';

import { showToast } from '@/components/ui/Toast';
import type { Rect } from '@/src/engine/protocol/values';
import type { Book } from '@/src/features/books/domain/book';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import { t } from '@/src/infrastructure/localization';
import { useAppDispatch, useAppSelector } from '@/src/infrastructure/store/state';
import { logged } from '@/src/shared/log';

import { bookmarks, highlights } from '../data/annotationSlices';
import { newAnnotation, saveAnnotation } from '../data/editAnnotations';
import { highlightAt, type Bookmark, type Highlight } from '../domain/annotation';
import { lineRects } from '../domain/selection';
import { AnnotationEditor } from './AnnotationEditor';
import { PageMarks, type MarkedPage } from './marks/PageMarks';
import { SelectionBar } from './marks/SelectionBar';
import { useSelection } from './marks/useSelection';
import { useBookSearch } from './search/useBookSearch';

interface OpenPages {
  book: Book;
  file: BookFile;
  pages: readonly number[];
  /** How far the chrome reaches into the page from an edge. */
  lift: number;
  goTo: (page: number, spot?: Rect) => void;
}

/** Bookmarks, highlights, selection and search for the open book: what the viewer draws, and what floats over it. */
export function useAnnotating({ book, file, pages, lift, goTo }: OpenPages) {
  const dispatch = useAppDispatch();
  const ownHighlights = useAppSelector((state) => highlights.selectOfBook(state, book.id));
  const bookmark = useAppSelector((state) => bookmarks.selectOfBook(state, book.id)).find(({ page }) =>
    pages.includes(page),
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
    const annotation = { ...newAnnotation(book.id, pages[0] ?? 1), title: '' };
    dispatch(saveAnnotation(annotation));
    showToast(t('reader.bookmarked', { page: annotation.page }), {
      label: t('reader.addNote'),
      onPress: () => setEditing({ annotation }),
    });
  }

  async function showHit(index: number) {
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
    onPageTap(page: number, x: number, y: number) {
      const annotation = selection ? undefined : highlightAt(ownHighlights, page, x, y);
      if (annotation) setEditing({ annotation });
      selecting.clear();
      return selection !== null || annotation !== undefined;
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
    showHit,
  };
}

export type Annotating = ReturnType<typeof useAnnotating>;
