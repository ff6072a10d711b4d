import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Segments } from '@/components/ui/Segments';
import type { Rect } from '@/src/engine/protocol/values';
import type { Book } from '@/src/features/books/domain/book';
import { BookName } from '@/src/features/books/presentation/BookName';
import { BookCover } from '@/src/features/books/presentation/cover/BookCover';
import { t } from '@/src/infrastructure/localization';
import { space } from '@/src/infrastructure/theme/scales';

import type { AnnotationKind, Bookmark, Highlight } from '../domain/annotation';
import { AnnotationCard, type Note } from './AnnotationCard';
import { AnnotationEditor } from './AnnotationEditor';
import { ShareNotesButton } from './ShareNotesButton';

/** Without a note, it is the heading above a book's notes. */
export interface NoteRow {
  book: Book;
  note?: Note;
}

export function KindSwitch({
  kind,
  onChange,
}: {
  kind: AnnotationKind;
  onChange: (kind: AnnotationKind) => void;
}) {
  return (
    <Segments
      tabs
      testID="annotations"
      label={t('annotations.list.title')}
      options={['bookmarks', 'highlights']}
      labelOf={(option) => t(`annotations.list.${option}`)}
      value={kind}
      onChange={onChange}
    />
  );
}

interface AnnotationListProps {
  kind: AnnotationKind;
  rows: readonly NoteRow[];
  clearance?: number;
  onJump: (book: Book, page: number, spot?: Rect) => void;
}

export function AnnotationList({ kind, rows, clearance = space.lg, onJump }: AnnotationListProps) {
  const [edited, setEdited] = useState<Bookmark | Highlight | null>(null);
  return (
    <>
      {rows.length === 0 ? (
        <EmptyState
          icon={kind === 'bookmarks' ? 'bookmark' : 'highlight'}
          title={t(`annotations.list.empty.${kind}`)}
          message={t(`annotations.list.emptyHint.${kind}`)}
        />
      ) : (
        <FlashList
          key={kind}
          data={rows}
          getItemType={({ note }) => Number(note === undefined)}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom: clearance }}
          renderItem={({ item: { book, note } }) =>
            note ? (
              <AnnotationCard
                {...{ book, note }}
                onJump={(page, spot) => onJump(book, page, spot)}
                onEdit={setEdited}
              />
            ) : (
              <BookHeading book={book} />
            )
          }
        />
      )}
      {edited && <AnnotationEditor annotation={edited} onClose={() => setEdited(null)} />}
    </>
  );
}

function BookHeading({ book }: { book: Book }) {
  return (
    <View testID="notes-book" style={styles.heading}>
      <BookCover book={book} width={26} />
      <View style={styles.name}>
        <BookName book={book} role="heading" variant="strong" />
      </View>
      <ShareNotesButton book={book} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingRight: 7,
  },
  name: { flex: 1 },
});
