import { Sheet, SheetHead } from '@/components/ui/Sheet';
import type { Rect } from '@/src/engine/protocol/values';
import { t } from '@/src/infrastructure/localization';
import { useAppSelector } from '@/src/infrastructure/store/state';

import { bookmarks, highlights } from '../data/annotationSlices';
import { spotOf } from '../domain/annotation';
import { AnnotationList, KindSwitch } from './AnnotationList';
import { useKind } from './useKind';

interface AnnotationsSheetProps {
  bookId: string;
  onJump: (page: number, spot?: Rect) => void;
  onClose: () => void;
}

export function AnnotationsSheet({ bookId, onJump, onClose }: AnnotationsSheetProps) {
  const rows = {
    bookmarks: useAppSelector((state) => bookmarks.selectOfBook(state, bookId)),
    highlights: useAppSelector((state) => highlights.selectOfBook(state, bookId)),
  };
  const [kind, setKind] = useKind(rows);
  return (
    <Sheet list beside title={t('annotations.list.title')} onClose={onClose}>
      <SheetHead>
        <KindSwitch kind={kind} onChange={setKind} />
      </SheetHead>
      <AnnotationList kind={kind} rows={rows[kind]} onJump={(row) => onJump(row.page, spotOf(row))} />
    </Sheet>
  );
}
