import { AnnotationsSheet } from '@/src/features/annotations/presentation/AnnotationsSheet';
import { BookSearchSheet } from '@/src/features/annotations/presentation/search/BookSearchSheet';
import { TocSheet } from '@/src/features/annotations/presentation/TocSheet';
import type { Annotating } from '@/src/features/annotations/presentation/useAnnotating';
import type { Book } from '@/src/features/books/domain/book';
import type { PageLabels } from '@/src/features/books/domain/pageLabels';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';
import { textRecognizer } from '@/src/infrastructure/ocr/textRecognizer';
import { useWindowClass } from '@/src/infrastructure/theme/useWindowClass';

import { ReaderSettingsSheet } from './settings/ReaderSettingsSheet';
import { TextRecognitionSheet } from './TextRecognitionSheet';
import { ThumbnailsSheet } from './thumbnails/ThumbnailsSheet';
import type { Jumps } from './useJumps';

export type Tool = 'toc' | 'search' | 'thumbnails' | 'annotations' | 'recognition' | 'settings';

interface ToolSheetProps {
  tool: Tool;
  book: Book;
  file: BookFile;
  pages: readonly number[];
  labels: PageLabels;
  rtl: boolean;
  annotating: Annotating;
  jumps: Jumps;
  onClose: () => void;
}

export function ToolSheet({
  tool,
  book,
  file,
  pages,
  labels,
  rtl,
  annotating,
  jumps,
  onClose,
}: ToolSheetProps) {
  const { roomForPanel } = useWindowClass();
  // A sheet beside the page stays for the next jump; one over it gets out of the way.
  const makingWay =
    <Target extends unknown[]>(jump: (...target: Target) => unknown) =>
    (...target: Target) => {
      jump(...target);
      if (!roomForPanel) onClose();
    };
  const { format } = book;
  switch (tool) {
    case 'toc':
      return (
        <TocSheet
          {...{ file, format, labels, onClose }}
          page={pages.at(-1) ?? 1}
          onFollow={makingWay(jumps.follow)}
        />
      );
    case 'search':
      return (
        <BookSearchSheet
          {...{ format, labels, onClose }}
          search={annotating.search}
          onChoose={makingWay(annotating.showHit)}
        />
      );
    case 'annotations':
      return <AnnotationsSheet {...{ book, file, onClose }} onJump={makingWay(jumps.jumpTo)} />;
    case 'settings':
      return <ReaderSettingsSheet book={book} onClose={onClose} />;
    case 'thumbnails':
      return (
        <ThumbnailsSheet
          {...{ book, file, labels, rtl, onClose }}
          currentPages={pages}
          onJump={makingWay(jumps.jumpTo)}
        />
      );
    case 'recognition':
      return textRecognizer && <TextRecognitionSheet {...textRecognizer} {...{ file, pages, onClose }} />;
  }
}
