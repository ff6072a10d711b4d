import type { Rect } from '@/src/engine/protocol/values';
import { AnnotationsSheet } from '@/src/features/annotations/presentation/AnnotationsSheet';
import { BookSearchSheet } from '@/src/features/annotations/presentation/search/BookSearchSheet';
import { TocSheet } from '@/src/features/annotations/presentation/TocSheet';
import type { Annotating } from '@/src/features/annotations/presentation/useAnnotating';
import type { Book } from '@/src/features/books/domain/book';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';
import { recognizeText } from '@/src/infrastructure/ocr/recognizeText';
import { useWindowClass } from '@/src/infrastructure/theme/useWindowClass';

import { ReaderSettingsSheet } from './settings/ReaderSettingsSheet';
import { TextRecognitionSheet } from './TextRecognitionSheet';
import { ThumbnailsSheet } from './thumbnails/ThumbnailsSheet';

export type Panel = 'toc' | 'search' | 'thumbnails' | 'annotations' | 'recognition' | 'settings';

interface ReaderPanelProps {
  panel: Panel;
  book: Book;
  file: BookFile;
  pages: readonly number[];
  rtl: boolean;
  annotating: Annotating;
  onJump: (page: number, spot?: Rect) => void;
  onClose: () => void;
}

export function ReaderPanel({
  panel,
  book,
  file,
  pages,
  rtl,
  annotating,
  onJump,
  onClose,
}: ReaderPanelProps) {
  const { roomForPanel } = useWindowClass();
  // A panel beside the page stays for the next jump; a sheet over it gets out of the way.
  const makeWay = () => !roomForPanel && onClose();
  const jump = (page: number, spot?: Rect) => {
    onJump(page, spot);
    makeWay();
  };
  const chooseHit = (index: number) => {
    void annotating.showHit(index);
    makeWay();
  };
  switch (panel) {
    case 'toc':
      return <TocSheet {...{ file, onClose }} format={book.format} page={pages.at(-1) ?? 1} onJump={jump} />;
    case 'search':
      return (
        <BookSearchSheet
          format={book.format}
          search={annotating.search}
          onChoose={chooseHit}
          onClose={onClose}
        />
      );
    case 'annotations':
      return <AnnotationsSheet bookId={book.id} onJump={jump} onClose={onClose} />;
    case 'settings':
      return <ReaderSettingsSheet book={book} onClose={onClose} />;
    case 'thumbnails':
      return <ThumbnailsSheet {...{ book, file, rtl, onClose }} currentPages={pages} onJump={jump} />;
    case 'recognition':
      return (
        recognizeText && <TextRecognitionSheet {...{ file, pages, onClose }} recognize={recognizeText} />
      );
  }
}
