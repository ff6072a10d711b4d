import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { selectBook } from '@/src/features/books/data/booksSlice';
import { t } from '@/src/infrastructure/localization';
import { formatDate } from '@/src/infrastructure/localization/format';
import { useAppSelector } from '@/src/infrastructure/store/state';
import { space } from '@/src/infrastructure/theme/scales';

import { isHighlight, type AnnotationKind, type Bookmark, type Highlight } from '../domain/annotation';
import { AnnotationEditor } from './AnnotationEditor';
import { Quote } from './Quote';

type Row = Bookmark | Highlight;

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
  rows: readonly Row[];
  /** Each row names its book. */
  allBooks?: boolean;
  clearance?: number;
  onJump: (row: Row) => void;
}

export function AnnotationList({
  kind,
  rows,
  allBooks = false,
  clearance = space.lg,
  onJump,
}: AnnotationListProps) {
  const [edited, setEdited] = useState<Row | null>(null);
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
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom: clearance }}
          renderItem={({ item }) => (
            <AnnotationCard row={item} {...{ kind, allBooks, onJump }} onEdit={setEdited} />
          )}
        />
      )}
      {edited && <AnnotationEditor annotation={edited} onClose={() => setEdited(null)} />}
    </>
  );
}

interface AnnotationCardProps extends Pick<AnnotationListProps, 'kind' | 'allBooks' | 'onJump'> {
  row: Row;
  onEdit: (row: Row) => void;
}

function AnnotationCard({ row, kind, allBooks, onJump, onEdit }: AnnotationCardProps) {
  const bookTitle = useAppSelector((state) => (allBooks ? selectBook(state, row.bookId)?.title : undefined));
  const page = t('common.page', { page: row.page });
  const words = isHighlight(row) ? row.text : row.title;
  const joined = (separator: string, ...parts: (string | undefined)[]) =>
    parts.filter(Boolean).join(separator);
  return (
    <Card style={styles.card}>
      <Touchable
        testID="annotation-row"
        aria-label={joined(', ', page, words, row.note, bookTitle)}
        onPress={() => onJump(row)}
        style={styles.body}
      >
        {isHighlight(row) ? (
          <Quote text={words} color={row.color} />
        ) : (
          <Text variant="strong">{words || page}</Text>
        )}
        {row.note !== '' && (
          <Text variant="small" numberOfLines={4}>
            {row.note}
          </Text>
        )}
        <Text variant="note" tone="muted" numberOfLines={2}>
          {joined(' · ', bookTitle, words && page, formatDate(row.createdAt))}
        </Text>
      </Touchable>
      <IconButton
        icon="edit"
        tone="muted"
        label={t(`annotations.list.edit.${kind}`)}
        onPress={() => onEdit(row)}
        style={styles.edit}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, marginBottom: space.md },
  body: { flex: 1, gap: 6, padding: space.lg, paddingRight: 0 },
  edit: { margin: 6 },
});
