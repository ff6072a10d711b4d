import type { Rect } from '@/src/engine/protocol/values';
import type { Book } from '@/src/features/library/domain/book';
import type { BookFile } from '@/src/infrastructure/engine/contract';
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
  onJump: (page: number, spot?: Rect) => void;
  onClose: () => void;
}

export function ReaderPanel({ panel, book, file, pages, rtl, onJump, onClose }: ReaderPanelProps) {
  const { wide } = useWindowClass();
  // A panel beside the page stays for the next jump; a sheet over it gets out of the way.
  const jump = (page: number, spot?: Rect) => {
    onJump(page, spot);
    if (!wide) onClose();
  };
  switch (panel) {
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
