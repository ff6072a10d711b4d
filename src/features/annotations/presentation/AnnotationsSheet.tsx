import { Sheet, SheetHead } from '@/components/ui/Sheet';
import type { Rect } from '@/src/engine/protocol/values';
import type { Book } from '@/src/features/books/domain/book';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import { useAnswer } from '@/src/infrastructure/engineClient/useAnswer';
import { t } from '@/src/infrastructure/localization';
import { useAppSelector } from '@/src/infrastructure/store/state';

import { bookmarks, highlights } from '../data/annotationSlices';
import { AnnotationList, KindSwitch } from './AnnotationList';
import { ShareNotesButton } from './ShareNotesButton';
import { useKind } from './useKind';

interface AnnotationsSheetProps {
  book: Book;
  file: BookFile;
  onJump: (page: number, spot?: Rect) => void;
  onClose: () => void;
}

export function AnnotationsSheet({ book, file, onJump, onClose }: AnnotationsSheetProps) {
  const marks = useAppSelector((state) => bookmarks.selectOfBook(state, book.id));
  const quotes = useAppSelector((state) => highlights.selectOfBook(state, book.id));
  const { answer: comments = [] } = useAnswer(book.format === 'pdf' ? file.hash : null, (signal) =>
    engineClient.comments(file, { priority: 'visible', signal }),
  );
  const notes = { bookmarks: marks, highlights: [...quotes, ...comments] };
  const [kind, setKind] = useKind(notes);
  return (
    <Sheet
      list
      beside
      title={t('annotations.list.title')}
      onClose={onClose}
      action={marks.length + quotes.length > 0 && <ShareNotesButton book={book} />}
    >
      <SheetHead>
        <KindSwitch kind={kind} onChange={setKind} />
      </SheetHead>
      <AnnotationList
        kind={kind}
        rows={notes[kind].map((note) => ({ book, note }))}
        onJump={(_book, page, spot) => onJump(page, spot)}
      />
    </Sheet>
  );
}
