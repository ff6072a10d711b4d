import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { selectBook } from '@/src/features/books/data/booksSlice';
import { BookCover } from '@/src/features/books/presentation/cover/BookCover';
import { t } from '@/src/infrastructure/localization';
import { useAppSelector } from '@/src/infrastructure/store/state';
import { space } from '@/src/infrastructure/theme/scales';

import { BookTouchable, type BookHandlers } from '../BookTouchable';
import { bookState, byline } from '../wording';

interface HistoryRowProps {
  bookId: string;
  compact: boolean;
  handlers: BookHandlers;
}

export function HistoryRow({ bookId, compact, handlers }: HistoryRowProps) {
  const book = useAppSelector((state) => selectBook(state, bookId));
  if (!book) return null;
  const state = bookState(book).join(' · ');
  return (
    <View style={styles.row}>
      <BookTouchable testID="history-row" book={book} handlers={handlers} style={styles.book}>
        <BookCover book={book} width={compact ? 36 : 52} />
        <View style={styles.words}>
          <Text variant={compact ? 'label' : 'strong'} numberOfLines={compact ? 1 : 2}>
            {book.title}
          </Text>
          <Text variant="note" tone="muted" numberOfLines={1}>
            {byline(book)}
          </Text>
          {state !== '' && (
            <Text variant="caption" tone="link" numberOfLines={1}>
              {state}
            </Text>
          )}
        </View>
      </BookTouchable>
      {!compact && (
        <IconButton
          icon="more"
          tone="muted"
          label={t('library.history.more', { title: book.title })}
          onPress={() => handlers.onMenu(book)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, paddingRight: space.sm },
  book: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  words: { flex: 1 },
});
