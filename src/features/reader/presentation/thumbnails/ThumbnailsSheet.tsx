import { useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Segments } from '@/components/ui/Segments';
import { Sheet, SheetHead } from '@/components/ui/Sheet';
import { bookmarks } from '@/src/features/annotations/data/annotationSlices';
import type { Book } from '@/src/features/books/domain/book';
import type { PageLabels } from '@/src/features/books/domain/pageLabels';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';
import { t } from '@/src/infrastructure/localization';
import { useAppSelector } from '@/src/infrastructure/store/state';

import { ThumbnailGrid } from './ThumbnailGrid';

const MODES = ['all', 'bookmarks'] as const;

interface ThumbnailsSheetProps {
  book: Book;
  file: BookFile;
  currentPages: readonly number[];
  labels: PageLabels;
  rtl: boolean;
  onJump: (page: number) => void;
  onClose: () => void;
}

export function ThumbnailsSheet({ book, onClose, ...grid }: ThumbnailsSheetProps) {
  const [mode, setMode] = useState<(typeof MODES)[number]>('all');
  const marks = useAppSelector((state) => bookmarks.selectOfBook(state, book.id));
  const bookmarked = new Set(marks.map(({ page }) => page));
  const pages =
    mode === 'all' ? Array.from({ length: book.pageCount }, (_, index) => index + 1) : [...bookmarked];
  return (
    <Sheet list beside title={t('reader.thumbnails')} onClose={onClose}>
      <SheetHead>
        <Segments
          tabs
          testID="thumbnails"
          label={t('reader.thumbnails')}
          options={MODES}
          labelOf={(option) => t(`reader.thumbnailModes.${option}`)}
          value={mode}
          onChange={setMode}
        />
      </SheetHead>
      {pages.length === 0 ? (
        <EmptyState
          icon="bookmark"
          title={t('annotations.list.empty.bookmarks')}
          message={t('annotations.list.emptyHint.bookmarks')}
        />
      ) : (
        <ThumbnailGrid key={mode} pages={pages} bookmarked={bookmarked} {...grid} />
      )}
    </Sheet>
  );
}
